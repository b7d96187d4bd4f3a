paths:
  /today:
    get:
      operationId: getToday
      tags: [Appointments, Clients, Staff, Business]
      x-access-level: member
      responses:
        '200':
          description: The current day on the calendars that the caller can see.
          content: { application/json: { schema: { $ref: '#/components/schemas/TodaySummary' } } }
        default: { $ref: '#/components/responses/Error' }
  /due-clients:
    get:
      operationId: listDueClients
      description: |
        A client is due once more days have passed since their last visit than the median gap between
        their last six visits, if they have no future booking. After three such gaps or 180 days they have
        lapsed. Without `calendar.all`, the last visit must have been with the caller.
      tags: [Appointments, Clients, Messages]
      x-access-level: member
      parameters: [{ $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: The due clients, latest visit first.
          content: { application/json: { schema: { $ref: '#/components/schemas/DueClientList' } } }
        default: { $ref: '#/components/responses/Error' }
  /due-clients/{id}/booking-link:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: sendRebookingLink
      description: |
        Queues a `rebooking` message, unless one has been sent since the client's last visit. Fails with
        409 `not_opted_in`, and with 404 for a client who is not due.
      tags: [Messages]
      x-access-level: member
      responses:
        '204':
          description: The message is queued or was already sent.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    TodaySummary:
      type: object
      required:
        [
          date,
          appointmentCount,
          remainingCount,
          bookedPercent,
          nextAppointments,
          healthAppointments,
          recentActivity,
        ]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        appointmentCount: { type: integer, description: Excludes cancellations and no-shows. }
        remainingCount:
          { type: integer, description: Appointments that are neither over nor charged. }
        expectedRevenueAgorot:
          { type: integer, description: The price of the counted appointments. Needs `reports`. }
        bookedPercent: { type: integer, description: The occupied share of the working hours. }
        nextAppointments:
          description: The next five whose client has not arrived.
          type: array
          items: { $ref: '#/components/schemas/Appointment' }
        healthAppointments:
          description: Remaining appointments with a health alert or a missing form.
          type: array
          items: { $ref: '#/components/schemas/Appointment' }
        recentActivity:
          description: The latest five events of the last three days.
          type: array
          items: { $ref: '#/components/schemas/BookingActivity' }
        waitlistRefills: { $ref: '#/components/schemas/WaitlistRefills' }
        checklist: { $ref: '#/components/schemas/OnboardingChecklist' }
    BookingActivity:
      type: object
      description: An online booking, or a cancellation at the client's request.
      required: [occurredAt, appointment]
      properties:
        occurredAt: { $ref: '#/components/schemas/Instant' }
        appointment: { $ref: '#/components/schemas/Appointment' }
    WaitlistRefills:
      type: object
      description: Offers accepted since Sunday whose appointment stands. Needs `calendar.all`.
      required: [bookingCount]
      properties:
        bookingCount: { type: integer }
        valueAgorot: { type: integer, description: Needs `reports`. }
    OnboardingChecklist:
      type: object
      description: Set for the business's first 30 days, until every step is done. Needs `settings`.
      required: [hasClient, hasAppointment, hasOnlineBooking]
      properties:
        hasClient: { type: boolean }
        hasAppointment: { type: boolean }
        hasOnlineBooking: { type: boolean }
    DueClient:
      type: object
      required: [clientId, clientName, lastVisitDate, usualIntervalDays, linkStatus]
      properties:
        clientId: { $ref: '#/components/schemas/ID' }
        clientName: { type: string }
        lastVisitDate: { $ref: '#/components/schemas/LocalDate' }
        usualIntervalDays: { type: integer }
        linkStatus: { $ref: '#/components/schemas/RebookingLinkStatus' }
    RebookingLinkStatus:
      type: string
      description: '`unavailable`: the client has no phone or has not opted in to marketing.'
      enum: [unavailable, unsent, sent]
    DueClientList:
      type: object
      required: [clients, hasMore]
      properties:
        clients: { type: array, items: { $ref: '#/components/schemas/DueClient' } }
        hasMore: { type: boolean, description: Whether a higher `limit` lists more. }
