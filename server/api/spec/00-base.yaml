openapi: 3.0.3
info:
  title: Kavua API
  version: 1.0.0
  description: |
    Every operation declares `x-access-level`: `public`, `verified_phone` (a booking page token),
    `user` (any session), `member` (a session in a business) or a `Permission`.
    Money is integer agorot. Dates and minutes of the day are in the business's time zone.
    A request's dates and instants are in the years 1900 to 2199, and its `non-blank` strings have
    a visible character.
    `Accept-Language` selects the language of error messages.
security:
  - bearerToken: []
paths: {}
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }
  parameters:
    ID: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
    From:
      {
        name: from,
        in: query,
        required: true,
        explode: false,
        schema: { $ref: '#/components/schemas/LocalDate' },
      }
    To:
      {
        name: to,
        in: query,
        required: true,
        explode: false,
        description: Inclusive.,
        schema: { $ref: '#/components/schemas/LocalDate' },
      }
    Cursor:
      {
        name: cursor,
        in: query,
        description: The `nextCursor` of the previous page.,
        schema: { $ref: '#/components/schemas/ID' },
      }
    Limit:
      {
        name: limit,
        in: query,
        description: Page size; 50 if omitted.,
        schema: { type: integer, minimum: 1, maximum: 1000 },
      }
    Search: { name: search, in: query, schema: { type: string, maxLength: 100 } }
    Slug: { name: slug, in: path, required: true, schema: { type: string, maxLength: 200 } }
    LinkToken: { name: token, in: path, required: true, schema: { type: string, maxLength: 200 } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: One value per form. A retry with the same key and body returns the first result.
      schema: { type: string, minLength: 16, maxLength: 100 }
  responses:
    Error:
      description: The request failed and changed nothing.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code:
          { type: string, description: 'Stable identifier to branch on, such as `slot_conflict`.' }
        message: { type: string, description: Text for the user. }
        fields:
          type: object
          description: Text for the user by field path, such as `items.0.serviceId`.
          additionalProperties: { type: string }
    ID:
      type: string
      format: uuid
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    LocalDate:
      type: string
      format: date
      x-go-type: civil.Date
      x-go-type-import: { path: cloud.google.com/go/civil }
    Instant: { type: string, format: date-time }
    MinuteOfDay:
      { type: integer, minimum: 0, maximum: 1440, description: 'Wall-clock time: 570 is 09:30.' }
    MinuteRange:
      type: object
      required: [startMinute, endMinute]
      properties:
        startMinute: { $ref: '#/components/schemas/MinuteOfDay' }
        endMinute: { $ref: '#/components/schemas/MinuteOfDay' }
    Agorot: { type: integer, minimum: 0, maximum: 100000000 }
    Name: { type: string, minLength: 1, maxLength: 100, format: non-blank }
    Phone:
      { type: string, maxLength: 40, description: Any spelling in a request; E.164 in a response. }
    OneTimeCode: { type: string, pattern: '^[0-9]{6}$' }
    Language: { type: string, enum: [en, he] }
    Permission: { type: string, enum: [calendar.all, register, reports, clients.delete, settings] }
