paths:
  /reports:
    get:
      operationId: getReport
      tags: [Payments, Appointments]
      x-access-level: reports
      parameters: [{ $ref: '#/components/parameters/From' }, { $ref: '#/components/parameters/To' }]
      responses:
        '200':
          description: The figures of a range of at most 5 years.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports/payments:
    get:
      operationId: exportPayments
      tags: [Exports]
      x-access-level: reports
      parameters: [{ $ref: '#/components/parameters/From' }, { $ref: '#/components/parameters/To' }]
      responses:
        '200':
          description: A spreadsheet with one row per receipt or credit note of a range of at most 5 years.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Report:
      type: object
      required: [revenue, appointmentsByStatus, newClientCount, returningClientCount]
      properties:
        revenue: { $ref: '#/components/schemas/Revenue' }
        appointmentsByStatus:
          type: array
          description: Counts the appointments that start in the range, without expired holds.
          items: { $ref: '#/components/schemas/StatusCount' }
        newClientCount: { type: integer, description: Clients whose first visit is in the range. }
        returningClientCount:
          { type: integer, description: Clients with a visit in the range and one before it. }
    Revenue:
      type: object
      description: Each breakdown sums to `receivedAgorot`. All but `byDay` have the largest amount first.
      required: [receivedAgorot, previousPeriod, byDay, byMethod, byStaff, byService]
      properties:
        receivedAgorot: { type: integer }
        previousPeriod: { $ref: '#/components/schemas/PeriodRevenue' }
        byDay:
          {
            type: array,
            items: { $ref: '#/components/schemas/DayRevenue' },
            description: Every date of the range.,
          }
        byMethod: { type: array, items: { $ref: '#/components/schemas/MethodTotal' } }
        byStaff: { type: array, items: { $ref: '#/components/schemas/NamedRevenue' } }
        byService:
          type: array
          description: A punch card counts toward its service. All products share one entry.
          items: { $ref: '#/components/schemas/NamedRevenue' }
    PeriodRevenue:
      type: object
      required: [from, to, receivedAgorot]
      properties:
        from: { $ref: '#/components/schemas/LocalDate' }
        to: { $ref: '#/components/schemas/LocalDate' }
        receivedAgorot: { type: integer }
    DayRevenue:
      type: object
      required: [date, receivedAgorot]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        receivedAgorot: { type: integer }
    NamedRevenue:
      type: object
      required: [name, receivedAgorot]
      properties:
        name: { type: string }
        receivedAgorot: { type: integer }
    StatusCount:
      type: object
      required: [status, count]
      properties:
        status: { $ref: '#/components/schemas/AppointmentStatus' }
        count: { type: integer }
