paths:
  /appointments:
    post:
      operationId: createAppointment
      description: |
        Fails with 409 `slot_conflict` on an overlap, and with 409 `outside_working_hours` unless
        `allowOutsideHours` is set. With `recurrence`, a later occurrence that overlaps another appointment
        or time off is skipped.
      tags: [Appointments]
      x-access-level: member
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/NewAppointmentInput' } } }
      responses:
        '201':
          description: The first appointment and the skipped dates.
          content: { application/json: { schema: { $ref: '#/components/schemas/BookingResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getAppointment
      tags: [Appointments]
      x-access-level: member
      responses:
        '200':
          description: The appointment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Appointment' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateAppointment
      description: |
        Edits or moves the appointment. A new start time or staff member queues one "moved" message.
        Fails like `createAppointment`, and with 409 `outdated_version` and the current appointment.
        A following occurrence that cannot move keeps its time and is listed as skipped.
      tags: [Appointments]
      x-access-level: member
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/AppointmentUpdateInput' } } }
      responses:
        '200':
          description: The updated appointment and the skipped dates.
          content: { application/json: { schema: { $ref: '#/components/schemas/BookingResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/status:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: updateAppointmentStatus
      description: Sets `booked`, `confirmed`, `arrived` or `no_show`, if `allowedStatuses` lists it.
      tags: [Appointments]
      x-access-level: member
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/StatusUpdateInput' } } }
      responses:
        '200':
          description: The updated appointment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Appointment' } } }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/cancellation:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: cancelAppointment
      tags: [Appointments]
      x-access-level: member
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/CancellationInput' } } }
      responses:
        '200':
          description: The cancelled appointment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Appointment' } } }
        default: { $ref: '#/components/responses/Error' }
  /appointments/{id}/remaining-time:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    delete:
      operationId: releaseRemainingTime
      description: Shortens a no-show to end now, so that the rest of its time can be booked.
      tags: [Appointments]
      x-access-level: member
      responses:
        '200':
          description: The shortened appointment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Appointment' } } }
        default: { $ref: '#/components/responses/Error' }
  /series-preview:
    post:
      operationId: previewSeries
      tags: [Appointments]
      x-access-level: member
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/SeriesPreviewInput' } } }
      responses:
        '200':
          description: What saving the series would book and skip in the next 26 weeks.
          content: { application/json: { schema: { $ref: '#/components/schemas/SeriesPreview' } } }
        default: { $ref: '#/components/responses/Error' }
  /skipped-occurrences:
    get:
      operationId: listSkippedOccurrences
      tags: [Appointments]
      x-access-level: member
      responses:
        '200':
          description: The next 100 occurrences that the nightly extension skipped.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/SkippedOccurrence' } }
        default: { $ref: '#/components/responses/Error' }
  /skipped-occurrences/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    delete:
      operationId: dismissSkippedOccurrence
      tags: [Appointments]
      x-access-level: member
      responses:
        '204':
          description: The occurrence is no longer listed.
        default: { $ref: '#/components/responses/Error' }
  /clients/{id}/usual-items:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listUsualItems
      tags: [Appointments]
      x-access-level: member
      responses:
        '200':
          description: The still bookable items of the client's latest appointment.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/AppointmentItemInput' } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorBody:
      properties:
        appointment: { $ref: '#/components/schemas/Appointment' }
    AppointmentStatus:
      type: string
      enum: [requested, booked, confirmed, arrived, completed, cancelled, no_show]
    AppointmentSource: { type: string, enum: [staff, online] }
    DepositStatus: { type: string, enum: [none, requested, paid, refund_due, refunded, forfeited] }
    CancellationReason: { type: string, enum: [client, business, hold_expired] }
    SeriesScope: { type: string, enum: [single, following] }
    SkipReason:
      type: string
      description: '`unavailable`: the service is archived, or the staff member no longer performs it.'
      enum: [conflict, time_off, unavailable]
    Recurrence:
      type: object
      description: Set at most one of `count` and `until`. `count` includes skipped dates.
      required: [intervalWeeks]
      properties:
        intervalWeeks: { type: integer, minimum: 1, maximum: 26 }
        count: { type: integer, minimum: 2, maximum: 260 }
        until: { $ref: '#/components/schemas/LocalDate' }
    AppointmentItemInput:
      type: object
      description: Items run one after another. `durationMinutes` replaces the service's duration.
      required: [serviceId, staffId]
      properties:
        serviceId: { $ref: '#/components/schemas/ID' }
        staffId: { $ref: '#/components/schemas/ID' }
        durationMinutes: { $ref: '#/components/schemas/DurationMinutes' }
    AppointmentItemsInput:
      {
        type: array,
        minItems: 1,
        maxItems: 5,
        items: { $ref: '#/components/schemas/AppointmentItemInput' },
      }
    AppointmentNote: { type: string, maxLength: 2000 }
    NewAppointmentInput:
      type: object
      required: [clientId, startsAt, items]
      properties:
        clientId: { $ref: '#/components/schemas/ID' }
        startsAt: { $ref: '#/components/schemas/Instant' }
        items: { $ref: '#/components/schemas/AppointmentItemsInput' }
        note: { $ref: '#/components/schemas/AppointmentNote' }
        recurrence: { $ref: '#/components/schemas/Recurrence' }
        allowOutsideHours: { type: boolean }
        requestDeposit:
          type: boolean
          description: Holds the (first) appointment as `requested` and asks the client for the deposit.
    AppointmentUpdateInput:
      type: object
      description: An omitted `note` stays. `recurrence` starts a new series here, in place of the following occurrences.
      required: [version, startsAt, items, scope]
      properties:
        version: { $ref: '#/components/schemas/AppointmentVersion' }
        startsAt: { $ref: '#/components/schemas/Instant' }
        items: { $ref: '#/components/schemas/AppointmentItemsInput' }
        note: { $ref: '#/components/schemas/AppointmentNote' }
        scope: { $ref: '#/components/schemas/SeriesScope' }
        recurrence: { $ref: '#/components/schemas/Recurrence' }
        allowOutsideHours: { type: boolean }
    AppointmentVersion: { type: integer, minimum: 1, maximum: 1000000 }
    StatusUpdateInput:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/AppointmentStatus' }
    CancellationInput:
      type: object
      required: [reason, scope]
      properties:
        reason: { type: string, enum: [client, business], description: Who asked for it. }
        scope: { $ref: '#/components/schemas/SeriesScope' }
    AppointmentItem:
      type: object
      description: "`startMinute` counts from midnight of the appointment's `date`, so it can exceed 1440."
      required:
        [
          id,
          serviceId,
          serviceName,
          staffId,
          startMinute,
          durationMinutes,
          bufferMinutes,
          priceAgorot,
        ]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        serviceId: { $ref: '#/components/schemas/ID' }
        serviceName: { type: string }
        staffId: { $ref: '#/components/schemas/ID' }
        startMinute: { type: integer }
        durationMinutes: { type: integer }
        bufferMinutes: { type: integer }
        processingTime: { $ref: '#/components/schemas/ProcessingTime' }
        priceAgorot: { $ref: '#/components/schemas/Agorot' }
    Appointment:
      type: object
      required:
        [
          id,
          version,
          clientId,
          clientName,
          date,
          startsAt,
          endsAt,
          status,
          allowedStatuses,
          isEditable,
          source,
          depositStatus,
          depositAgorot,
          note,
          items,
          isFirstVisit,
          hasHealthAlert,
          isFormMissing,
        ]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        version: { $ref: '#/components/schemas/AppointmentVersion' }
        clientId: { $ref: '#/components/schemas/ID' }
        clientName: { type: string }
        clientPhone: { $ref: '#/components/schemas/Phone' }
        date: { $ref: '#/components/schemas/LocalDate' }
        startsAt: { $ref: '#/components/schemas/Instant' }
        endsAt: { $ref: '#/components/schemas/Instant' }
        status: { $ref: '#/components/schemas/AppointmentStatus' }
        allowedStatuses:
          description: The statuses it can change to. `completed` is reached by charging.
          type: array
          items: { $ref: '#/components/schemas/AppointmentStatus' }
        isEditable: { type: boolean, description: Whether it can be edited and moved. }
        source: { $ref: '#/components/schemas/AppointmentSource' }
        cancellationReason: { $ref: '#/components/schemas/CancellationReason' }
        depositStatus: { $ref: '#/components/schemas/DepositStatus' }
        depositAgorot: { $ref: '#/components/schemas/Agorot' }
        seriesId: { $ref: '#/components/schemas/ID' }
        holdExpiresAt: { $ref: '#/components/schemas/Instant' }
        seriesIndex: { type: integer, description: 0 for the first occurrence. }
        intervalWeeks: { type: integer, description: Set for an occurrence of a series. }
        note: { $ref: '#/components/schemas/AppointmentNote' }
        items: { type: array, items: { $ref: '#/components/schemas/AppointmentItem' } }
        isFirstVisit: { type: boolean }
        hasHealthAlert: { type: boolean }
        isFormMissing: { type: boolean }
    SkippedDate:
      type: object
      required: [date, reason]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        reason: { $ref: '#/components/schemas/SkipReason' }
    BookingResult:
      type: object
      required: [appointment, appointmentCount, skippedDates]
      properties:
        appointment: { $ref: '#/components/schemas/Appointment' }
        appointmentCount:
          { type: integer, description: How many appointments were booked or changed. }
        skippedDates: { type: array, items: { $ref: '#/components/schemas/SkippedDate' } }
    SeriesPreviewInput:
      type: object
      required: [startsAt, items, recurrence]
      properties:
        startsAt: { $ref: '#/components/schemas/Instant' }
        items: { $ref: '#/components/schemas/AppointmentItemsInput' }
        recurrence: { $ref: '#/components/schemas/Recurrence' }
        excludeAppointmentId: { $ref: '#/components/schemas/ID' }
    SeriesPreview:
      type: object
      required: [dates, skippedDates]
      properties:
        dates: { type: array, items: { $ref: '#/components/schemas/LocalDate' } }
        skippedDates: { type: array, items: { $ref: '#/components/schemas/SkippedDate' } }
    SkippedOccurrence:
      type: object
      required: [id, clientId, clientName, date, reason]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        clientId: { $ref: '#/components/schemas/ID' }
        clientName: { type: string }
        date: { $ref: '#/components/schemas/LocalDate' }
        reason: { $ref: '#/components/schemas/SkipReason' }
