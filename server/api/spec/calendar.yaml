paths:
  /calendar:
    get:
      operationId: getCalendar
      description: At most 62 days. Without `calendar.all`, the caller's own calendar. Omits cancelled appointments.
      tags: [Appointments]
      x-access-level: member
      parameters: [{ $ref: '#/components/parameters/From' }, { $ref: '#/components/parameters/To' }]
      responses:
        '200':
          description: The appointments and each staff member's hours.
          content: { application/json: { schema: { $ref: '#/components/schemas/Calendar' } } }
        default: { $ref: '#/components/responses/Error' }
  /time-off:
    get:
      operationId: listTimeOff
      tags: [Appointments]
      x-access-level: member
      responses:
        '200':
          description: The periods of the next two years.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/TimeOff' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTimeOff
      description: Time off for another member or the whole business needs `calendar.all`. Cancels nothing.
      tags: [Appointments]
      x-access-level: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TimeOffInput' } } }
      responses:
        '201':
          description: The time off and the appointments that it overlaps.
          content: { application/json: { schema: { $ref: '#/components/schemas/TimeOffResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /time-off/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    delete:
      operationId: deleteTimeOff
      tags: [Appointments]
      x-access-level: member
      responses:
        '204':
          description: The time off is deleted.
        default: { $ref: '#/components/responses/Error' }
  /date-hours:
    get:
      operationId: listDateHours
      tags: [Appointments]
      x-access-level: member
      responses:
        '200':
          description: The dates of the next two years that have hours of their own.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/DateHours' } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: setDateHours
      description: Replaces the hours of the same date and staff member.
      tags: [Appointments]
      x-access-level: settings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DateHoursInput' } } }
      responses:
        '200':
          description: The stored hours.
          content: { application/json: { schema: { $ref: '#/components/schemas/DateHours' } } }
        default: { $ref: '#/components/responses/Error' }
  /date-hours/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    delete:
      operationId: deleteDateHours
      tags: [Appointments]
      x-access-level: settings
      responses:
        '204':
          description: The date follows the weekly hours again.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Calendar:
      type: object
      required: [days, appointments]
      properties:
        days: { type: array, items: { $ref: '#/components/schemas/CalendarDay' } }
        appointments: { type: array, items: { $ref: '#/components/schemas/Appointment' } }
    CalendarDay:
      type: object
      required: [date, staff]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        staff:
          {
            type: array,
            description: One per active bookable member.,
            items: { $ref: '#/components/schemas/StaffDay' },
          }
    StaffDay:
      type: object
      required: [staffId, openRanges, blockedRanges, openMinutes, bookedMinutes]
      properties:
        staffId: { $ref: '#/components/schemas/ID' }
        openRanges:
          description: Working hours less breaks and time off.
          type: array
          items: { $ref: '#/components/schemas/MinuteRange' }
        blockedRanges: { type: array, items: { $ref: '#/components/schemas/BlockedRange' } }
        openMinutes: { type: integer }
        bookedMinutes: { type: integer, description: The occupied part of `openMinutes`. }
    BlockedRange:
      type: object
      description: Time off if it has `timeOffId`, else a break.
      required: [startMinute, endMinute]
      properties:
        startMinute: { $ref: '#/components/schemas/MinuteOfDay' }
        endMinute: { $ref: '#/components/schemas/MinuteOfDay' }
        timeOffId: { $ref: '#/components/schemas/ID' }
        reason: { type: string }
    TimeOffInput:
      type: object
      description: Without `staffId` it closes the whole business.
      required: [startsAt, endsAt, reason]
      properties:
        staffId: { $ref: '#/components/schemas/ID' }
        startsAt: { $ref: '#/components/schemas/Instant' }
        endsAt: { $ref: '#/components/schemas/Instant' }
        reason: { type: string, maxLength: 100 }
    TimeOff:
      allOf:
        - $ref: '#/components/schemas/TimeOffInput'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/ID' }
    TimeOffResult:
      type: object
      required: [timeOff, overlappingAppointments]
      properties:
        timeOff: { $ref: '#/components/schemas/TimeOff' }
        overlappingAppointments:
          { type: array, items: { $ref: '#/components/schemas/Appointment' } }
    DateHoursInput:
      type: object
      description: Without `staffId` they are the business's hours for the date.
      required: [date, startMinute, endMinute]
      properties:
        staffId: { $ref: '#/components/schemas/ID' }
        date: { $ref: '#/components/schemas/LocalDate' }
        startMinute: { $ref: '#/components/schemas/MinuteOfDay' }
        endMinute: { $ref: '#/components/schemas/MinuteOfDay' }
    DateHours:
      allOf:
        - $ref: '#/components/schemas/DateHoursInput'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/ID' }
