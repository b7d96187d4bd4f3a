paths:
  /waitlist:
    get:
      operationId: getWaitlist
      tags: [Waitlist, Clients]
      x-access-level: calendar.all
      responses:
        '200':
          description: The entries in FIFO order, until a week after their last date.
          content: { application/json: { schema: { $ref: '#/components/schemas/Waitlist' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createWaitlistEntry
      description: Repeating an active entry adds nothing.
      tags: [Waitlist]
      x-access-level: calendar.all
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/WaitlistEntryInput' } } }
      responses:
        '204':
          description: The client is on the waitlist.
        default: { $ref: '#/components/responses/Error' }
  /waitlist/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    delete:
      operationId: removeWaitlistEntry
      tags: [Waitlist]
      x-access-level: calendar.all
      responses:
        '204':
          description: The entry is removed, and its pending offer goes to the next entry.
        default: { $ref: '#/components/responses/Error' }
  /public/waitlist:
    post:
      operationId: joinWaitlist
      description: Repeating an active entry adds nothing. Fails with 403 `client_blocked` or 422 `waitlist_limit`.
      tags: [Public]
      x-access-level: verified_phone
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PublicWaitlistInput' } } }
      responses:
        '204':
          description: The client is on the waitlist.
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/offer:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    get:
      operationId: getOffer
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The link's offer.
          content: { application/json: { schema: { $ref: '#/components/schemas/PublicOffer' } } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/offer/acceptance:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    post:
      operationId: acceptOffer
      description: |
        A repeat returns a new link to the same appointment. Fails with 409 `offer_ended` or
        422 `health_form_required`.
      tags: [Public]
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/OfferAcceptanceInput' } } }
      responses:
        '201':
          description: The token of the appointment's manage link.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PublicBookingResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/offer/decline:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    post:
      operationId: declineOffer
      description: The entry keeps its position for other slots. An offer that has ended stays as it is.
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The offer.
          content: { application/json: { schema: { $ref: '#/components/schemas/PublicOffer' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    WaitlistRequest:
      type: object
      description: Without `staffId`, any staff member matches. `dateTo` is inclusive.
      required: [serviceId, dateFrom, dateTo]
      properties:
        serviceId: { $ref: '#/components/schemas/ID' }
        staffId: { $ref: '#/components/schemas/ID' }
        dateFrom: { $ref: '#/components/schemas/LocalDate' }
        dateTo: { $ref: '#/components/schemas/LocalDate' }
    WaitlistEntryInput:
      type: object
      required: [clientId, request]
      properties:
        clientId: { $ref: '#/components/schemas/ID' }
        request: { $ref: '#/components/schemas/WaitlistRequest' }
    PublicWaitlistInput:
      type: object
      required: [client, request]
      properties:
        client: { $ref: '#/components/schemas/PublicClientInput' }
        request: { $ref: '#/components/schemas/WaitlistRequest' }
    WaitlistEntryStatus: { type: string, enum: [waiting, offered, booked, expired] }
    OfferStatus:
      type: string
      description: '`expired` had no answer in time; `withdrawn` ended early, as when the slot was taken.'
      enum: [pending, accepted, declined, expired, withdrawn]
    WaitlistOffer:
      type: object
      required: [id, status, date, startMinute, staffName, createdAt, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        status: { $ref: '#/components/schemas/OfferStatus' }
        date: { $ref: '#/components/schemas/LocalDate' }
        startMinute: { $ref: '#/components/schemas/MinuteOfDay' }
        staffName: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
        expiresAt: { $ref: '#/components/schemas/Instant' }
        appointmentId: { $ref: '#/components/schemas/ID' }
    WaitlistEntry:
      type: object
      required: [id, clientId, clientName, serviceId, serviceName, dateFrom, dateTo, status, offers]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        clientId: { $ref: '#/components/schemas/ID' }
        clientName: { type: string }
        serviceId: { $ref: '#/components/schemas/ID' }
        serviceName: { type: string }
        staffId: { $ref: '#/components/schemas/ID' }
        staffName: { type: string }
        dateFrom: { $ref: '#/components/schemas/LocalDate' }
        dateTo: { $ref: '#/components/schemas/LocalDate' }
        status: { $ref: '#/components/schemas/WaitlistEntryStatus' }
        offers:
          {
            type: array,
            description: Newest first.,
            items: { $ref: '#/components/schemas/WaitlistOffer' },
          }
    Waitlist:
      type: object
      required: [entries]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/WaitlistEntry' } }
    PublicOffer:
      type: object
      required:
        [
          status,
          clientName,
          item,
          startsAt,
          depositAgorot,
          isFormRequired,
          createdAt,
          expiresAt,
          serverTime,
        ]
      properties:
        status: { $ref: '#/components/schemas/OfferStatus' }
        clientName: { type: string }
        item: { $ref: '#/components/schemas/ManagedItem' }
        startsAt: { $ref: '#/components/schemas/Instant' }
        depositAgorot: { $ref: '#/components/schemas/Agorot' }
        isFormRequired: { type: boolean, description: Whether accepting needs `form`. }
        createdAt: { $ref: '#/components/schemas/Instant' }
        expiresAt: { $ref: '#/components/schemas/Instant' }
        serverTime: { $ref: '#/components/schemas/Instant' }
    OfferAcceptanceInput:
      type: object
      properties:
        form: { $ref: '#/components/schemas/FormSubmission' }
