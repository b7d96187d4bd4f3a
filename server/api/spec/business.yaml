paths:
  /businesses:
    post:
      operationId: createBusiness
      description: Creates the business, its default roles and hours, and moves the session into it.
      tags: [Business, Session]
      x-access-level: user
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewBusinessInput' } } }
      responses:
        '201':
          description: The new business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
  /slug-suggestion:
    get:
      operationId: suggestSlug
      tags: [Business]
      x-access-level: user
      parameters:
        - { name: name, in: query, required: true, schema: { $ref: '#/components/schemas/Name' } }
      responses:
        '200':
          description: An unused Latin slug for the name.
          content: { application/json: { schema: { $ref: '#/components/schemas/SlugSuggestion' } } }
        default: { $ref: '#/components/responses/Error' }
  /business:
    get:
      operationId: getBusiness
      tags: [Business]
      x-access-level: member
      responses:
        '200':
          description: The session's business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
  /business/profile:
    put:
      operationId: updateBusinessProfile
      tags: [Business, Session, Appointments]
      x-access-level: settings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BusinessProfile' } } }
      responses:
        '200':
          description: The updated business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
  /business/hours:
    put:
      operationId: updateBusinessHours
      tags: [Business, Appointments]
      x-access-level: settings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WeeklyHours' } } }
      responses:
        '200':
          description: The updated business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
  /business/booking-rules:
    put:
      operationId: updateBookingRules
      tags: [Business]
      x-access-level: settings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BookingRules' } } }
      responses:
        '200':
          description: The updated business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
  /business/setup-step:
    put:
      operationId: updateSetupStep
      tags: [Business]
      x-access-level: settings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SetupStepInput' } } }
      responses:
        '200':
          description: The updated business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BusinessProfile:
      type: object
      required: [name, slug, timeZone, phone, address, language]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        slug: { type: string, minLength: 3, maxLength: 50, pattern: '^[a-z0-9]+(-[a-z0-9]+)*$' }
        timeZone: { type: string, minLength: 1, maxLength: 64, description: An IANA name. }
        phone: { $ref: '#/components/schemas/Phone' }
        address: { type: string, maxLength: 200 }
        language: { $ref: '#/components/schemas/Language' }
    BusinessKind: { type: string, enum: [hair, barber, nails, brows, beauty] }
    NewBusinessInput:
      type: object
      required: [profile, kind, ownerName]
      properties:
        profile: { $ref: '#/components/schemas/BusinessProfile' }
        kind: { $ref: '#/components/schemas/BusinessKind' }
        ownerName: { $ref: '#/components/schemas/Name' }
    SlugSuggestion:
      type: object
      required: [slug]
      properties:
        slug: { type: string }
    BookingRules:
      type: object
      required: [minLeadMinutes, maxAdvanceDays, cancelWindowHours]
      properties:
        minLeadMinutes: { type: integer, minimum: 0, maximum: 10080 }
        maxAdvanceDays: { type: integer, minimum: 1, maximum: 365 }
        cancelWindowHours: { type: integer, minimum: 0, maximum: 336 }
    WorkingDay:
      type: object
      required: [weekday, startMinute, endMinute, breaks]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
        startMinute: { $ref: '#/components/schemas/MinuteOfDay' }
        endMinute: { $ref: '#/components/schemas/MinuteOfDay' }
        breaks: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/MinuteRange' } }
    WeeklyHours:
      type: object
      description: A weekday that `days` omits is closed.
      required: [days]
      properties:
        days: { type: array, maxItems: 7, items: { $ref: '#/components/schemas/WorkingDay' } }
    SetupStep: { type: string, enum: [services, hours, rules, done] }
    SetupStepInput:
      type: object
      required: [setupStep]
      properties:
        setupStep: { $ref: '#/components/schemas/SetupStep' }
    Business:
      type: object
      required: [id, profile, kind, currency, bookingUrl, bookingRules, weeklyHours, setupStep]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        profile: { $ref: '#/components/schemas/BusinessProfile' }
        kind: { $ref: '#/components/schemas/BusinessKind' }
        currency: { type: string }
        bookingUrl: { type: string }
        logoPath: { type: string, description: The public URL path of the logo. }
        bookingRules: { $ref: '#/components/schemas/BookingRules' }
        weeklyHours: { $ref: '#/components/schemas/WeeklyHours' }
        setupStep: { $ref: '#/components/schemas/SetupStep' }
