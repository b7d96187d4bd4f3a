paths:
  /slots:
    post:
      operationId: listSlots
      description: Free times inside working hours. The lead time and advance limit do not bind staff.
      tags: [Appointments]
      x-access-level: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffSlotQuery' } } }
      responses:
        '200':
          description: The date's slots in time order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ServiceChoice:
      type: object
      description: Without `staffId`, anyone who performs the service.
      required: [serviceId]
      properties:
        serviceId: { $ref: '#/components/schemas/ID' }
        staffId: { $ref: '#/components/schemas/ID' }
    ServiceChoices:
      {
        type: array,
        minItems: 1,
        maxItems: 5,
        items: { $ref: '#/components/schemas/ServiceChoice' },
      }
    StaffSlotQuery:
      type: object
      required: [date, items]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        items: { $ref: '#/components/schemas/AppointmentItemsInput' }
        excludeAppointmentId: { $ref: '#/components/schemas/ID' }
    Slot:
      type: object
      required: [startsAt, startMinute, durationMinutes, priceAgorot, staffIds, isRecommended]
      properties:
        startsAt: { $ref: '#/components/schemas/Instant' }
        startMinute: { $ref: '#/components/schemas/MinuteOfDay' }
        durationMinutes: { type: integer }
        priceAgorot: { type: integer }
        staffIds:
          { type: array, description: One per item., items: { $ref: '#/components/schemas/ID' } }
        isRecommended: { type: boolean, description: It leaves no gap too short to sell. }
