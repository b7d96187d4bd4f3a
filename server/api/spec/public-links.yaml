paths:
  /public/links/{token}:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    get:
      operationId: getLink
      description: Every link operation fails with 404 `not_found` or 410 `link_expired`.
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: What the page at `/m/{token}` shows.
          content: { application/json: { schema: { $ref: '#/components/schemas/Link' } } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/appointment:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    get:
      operationId: getManagedAppointment
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The link's appointment.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ManagedAppointment' } } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/appointment.ics:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    get:
      operationId: getCalendarFile
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The appointment as an iCalendar event.
          content: { text/calendar: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/confirmation:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    post:
      operationId: confirmArrival
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The confirmed appointment.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ManagedAppointment' } } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/cancellation:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    post:
      operationId: cancelManagedAppointment
      description: Fails with 409 `inside_cancel_window` when `canCancel` is false.
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The cancelled appointment.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ManagedAppointment' } } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/available-dates:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    get:
      operationId: listRescheduleDates
      tags: [Public]
      x-access-level: public
      security: []
      parameters: [{ $ref: '#/components/parameters/From' }, { $ref: '#/components/parameters/To' }]
      responses:
        '200':
          description: The dates that have a slot for the same services and staff.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/LocalDate' } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/slots:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    get:
      operationId: listRescheduleSlots
      tags: [Public]
      x-access-level: public
      security: []
      parameters:
        - {
            name: date,
            in: query,
            required: true,
            explode: false,
            schema: { $ref: '#/components/schemas/LocalDate' },
          }
      responses:
        '200':
          description: The date's slots for the same services and staff.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/start-time:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    put:
      operationId: rescheduleAppointment
      description: Fails with 409 `inside_cancel_window` or 409 `slot_conflict`.
      tags: [Public]
      x-access-level: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RescheduleInput' } } }
      responses:
        '200':
          description: The moved appointment.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ManagedAppointment' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    LinkKind: { type: string, enum: [appointment, waitlist_offer, form, receipt, opt_out] }
    Link:
      type: object
      required: [kind, language, business]
      properties:
        kind: { $ref: '#/components/schemas/LinkKind' }
        language: { $ref: '#/components/schemas/Language' }
        business: { $ref: '#/components/schemas/PublicProfile' }
    ManagedItem:
      type: object
      required: [serviceId, serviceName, staffName, durationMinutes, priceAgorot]
      properties:
        serviceId: { $ref: '#/components/schemas/ID' }
        serviceName: { type: string }
        staffName: { type: string }
        durationMinutes: { type: integer }
        priceAgorot: { $ref: '#/components/schemas/Agorot' }
    ManagedAppointment:
      type: object
      required:
        [
          clientName,
          startsAt,
          endsAt,
          status,
          isPast,
          items,
          depositStatus,
          depositAgorot,
          canConfirm,
          canReschedule,
          canCancel,
          changeDeadline,
          serverTime,
        ]
      properties:
        clientName: { type: string }
        startsAt: { $ref: '#/components/schemas/Instant' }
        endsAt: { $ref: '#/components/schemas/Instant' }
        status: { $ref: '#/components/schemas/AppointmentStatus' }
        cancellationReason: { $ref: '#/components/schemas/CancellationReason' }
        isPast: { type: boolean }
        items: { type: array, items: { $ref: '#/components/schemas/ManagedItem' } }
        depositStatus: { $ref: '#/components/schemas/DepositStatus' }
        depositAgorot: { $ref: '#/components/schemas/Agorot' }
        holdExpiresAt: { $ref: '#/components/schemas/Instant' }
        canConfirm: { type: boolean }
        canReschedule: { type: boolean }
        canCancel: { type: boolean }
        changeDeadline: { $ref: '#/components/schemas/Instant' }
        serverTime: { $ref: '#/components/schemas/Instant' }
    RescheduleInput:
      type: object
      required: [startsAt]
      properties:
        startsAt: { $ref: '#/components/schemas/Instant' }
