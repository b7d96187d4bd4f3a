paths:
  /public/businesses/{slug}:
    parameters: [{ $ref: '#/components/parameters/Slug' }]
    get:
      operationId: getPublicBusiness
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The business with its bookable services and staff.
          content: { application/json: { schema: { $ref: '#/components/schemas/PublicBusiness' } } }
        default: { $ref: '#/components/responses/Error' }
  /public/businesses/{slug}/available-dates:
    parameters: [{ $ref: '#/components/parameters/Slug' }]
    post:
      operationId: listPublicDates
      tags: [Public]
      x-access-level: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PublicDateQuery' } } }
      responses:
        '200':
          description: The dates that have a slot, in a range of at most 62 days.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/LocalDate' } }
        default: { $ref: '#/components/responses/Error' }
  /public/businesses/{slug}/slots:
    parameters: [{ $ref: '#/components/parameters/Slug' }]
    post:
      operationId: listPublicSlots
      tags: [Public]
      x-access-level: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PublicSlotQuery' } } }
      responses:
        '200':
          description: The date's slots in time order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        default: { $ref: '#/components/responses/Error' }
  /public/businesses/{slug}/codes:
    parameters: [{ $ref: '#/components/parameters/Slug' }]
    post:
      operationId: requestBookingCode
      tags: [Public]
      x-access-level: public
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BookingCodeInput' } } }
      responses:
        '204':
          description: The code is queued.
        default: { $ref: '#/components/responses/Error' }
  /public/businesses/{slug}/verifications:
    parameters: [{ $ref: '#/components/parameters/Slug' }]
    post:
      operationId: verifyBookingCode
      tags: [Public]
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PhoneVerificationInput' } } }
      responses:
        '201':
          description: A bearer token for `verified_phone` operations in this business.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PhoneVerification' } } }
        default: { $ref: '#/components/responses/Error' }
  /public/clients:
    get:
      operationId: listVerifiedClients
      tags: [Public]
      x-access-level: verified_phone
      responses:
        '200':
          description: The clients who share the verified phone.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/VerifiedClient' } }
        default: { $ref: '#/components/responses/Error' }
  /public/bookings:
    post:
      operationId: createPublicBooking
      description: Fails with 409 `slot_conflict`, 422 `health_form_required` or 403 `client_blocked`.
      tags: [Public]
      x-access-level: verified_phone
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PublicBookingInput' } } }
      responses:
        '201':
          description: The token of the appointment's manage link.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PublicBookingResult' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PublicProfile:
      type: object
      required:
        [name, slug, phone, address, timeZone, language, today, lastBookableDate, cancelWindowHours]
      properties:
        name: { type: string }
        slug: { type: string }
        phone: { $ref: '#/components/schemas/Phone' }
        address: { type: string }
        timeZone: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        logoPath: { type: string }
        today: { $ref: '#/components/schemas/LocalDate' }
        lastBookableDate: { $ref: '#/components/schemas/LocalDate' }
        cancelWindowHours: { type: integer }
    PublicBusiness:
      type: object
      required: [profile, weeklyHours, services, staff]
      properties:
        profile: { $ref: '#/components/schemas/PublicProfile' }
        openUntilMinute: { type: integer, description: Today's closing time if it is still ahead. }
        weeklyHours: { $ref: '#/components/schemas/WeeklyHours' }
        services: { type: array, items: { $ref: '#/components/schemas/PublicService' } }
        staff: { type: array, items: { $ref: '#/components/schemas/PublicStaffMember' } }
    PublicService:
      type: object
      required: [id, name, category, depositAgorot, requiresHealthForm, staff]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
        category: { type: string }
        depositAgorot: { $ref: '#/components/schemas/Agorot' }
        requiresHealthForm: { type: boolean }
        staff:
          { type: array, minItems: 1, items: { $ref: '#/components/schemas/PublicServiceStaff' } }
    PublicServiceStaff:
      type: object
      required: [staffId, priceAgorot, durationMinutes]
      properties:
        staffId: { $ref: '#/components/schemas/ID' }
        priceAgorot: { $ref: '#/components/schemas/Agorot' }
        durationMinutes: { $ref: '#/components/schemas/DurationMinutes' }
    PublicStaffMember:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
    PublicDateQuery:
      type: object
      required: [from, to, items]
      properties:
        from: { $ref: '#/components/schemas/LocalDate' }
        to: { $ref: '#/components/schemas/LocalDate' }
        items: { $ref: '#/components/schemas/ServiceChoices' }
    PublicSlotQuery:
      type: object
      required: [date, items]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        items: { $ref: '#/components/schemas/ServiceChoices' }
    BookingCodeInput:
      type: object
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/Phone' }
    PhoneVerificationInput:
      type: object
      required: [phone, code]
      properties:
        phone: { $ref: '#/components/schemas/Phone' }
        code: { $ref: '#/components/schemas/OneTimeCode' }
    PhoneVerification:
      type: object
      required: [token, phone, expiresAt]
      properties:
        token: { type: string }
        phone: { $ref: '#/components/schemas/Phone' }
        expiresAt: { $ref: '#/components/schemas/Instant' }
    VerifiedClient:
      type: object
      required: [id, name, hasCurrentForm, marketingOptIn, usualItems]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
        hasCurrentForm: { type: boolean }
        marketingOptIn: { type: boolean }
        usualItems: { type: array, items: { $ref: '#/components/schemas/ServiceChoice' } }
    PublicClientInput:
      type: object
      description: Selects the verified phone's client with this name, or creates one.
      required: [name, marketingOptIn]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        marketingOptIn: { type: boolean, description: True opts in; false changes nothing. }
    PublicBookingInput:
      type: object
      required: [client, startsAt, items]
      properties:
        client: { $ref: '#/components/schemas/PublicClientInput' }
        startsAt: { $ref: '#/components/schemas/Instant' }
        items: { $ref: '#/components/schemas/ServiceChoices' }
        form: { $ref: '#/components/schemas/FormSubmission' }
    PublicBookingResult:
      type: object
      required: [linkToken]
      properties:
        linkToken: { type: string }
