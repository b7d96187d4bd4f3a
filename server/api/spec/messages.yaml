paths:
  /messages:
    get:
      operationId: listMessages
      description: With `status=failed`, lists only the failures that have no `resolution` yet.
      tags: [Messages, Clients]
      x-access-level: calendar.all
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/MessageStatus' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Messages to clients, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}/retry:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: retryMessage
      description: Fails with 409 `message_not_failed` or 409 `message_outdated`.
      tags: [Messages]
      x-access-level: calendar.all
      responses:
        '204':
          description: A copy of the failed message is queued, once.
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}/draft:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: createMessageDraft
      description: Fails like `retryMessage`. A receipt also needs the `register` permission.
      tags: [Messages]
      x-access-level: calendar.all
      responses:
        '201':
          description: The failed message with a new link, for a staff member to send.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessageDraft' } } }
        default: { $ref: '#/components/responses/Error' }
  /messages/{id}/dismissal:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: dismissMessage
      tags: [Messages]
      x-access-level: calendar.all
      responses:
        '204':
          description: The failed message needs no more attention.
        default: { $ref: '#/components/responses/Error' }
  /public/links/{token}/opt-out:
    parameters: [{ $ref: '#/components/parameters/LinkToken' }]
    get:
      operationId: getMarketingConsent
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: Whether the link's phone receives marketing messages.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/MarketingConsent' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: optOutOfMarketing
      tags: [Public]
      x-access-level: public
      security: []
      responses:
        '200':
          description: The link's phone receives no more marketing messages from this business.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/MarketingConsent' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MessageChannel: { type: string, enum: [whatsapp, sms] }
    MessageStatus:
      type: string
      description: '`skipped` means that the message was outdated when its turn came.'
      enum: [queued, sent, delivered, failed, skipped]
    MessageType:
      type: string
      enum:
        [
          confirmation,
          reminder,
          moved,
          cancelled,
          waitlist_offer,
          birthday,
          rebooking,
          receipt,
          deposit_request,
          form_request,
          invitation,
          otp,
        ]
    MessageResolution:
      type: string
      description: What staff did about a failed message.
      enum: [retried, drafted, dismissed]
    Message:
      type: object
      required: [id, clientId, clientName, phone, type, language, channel, status, body, createdAt]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        clientId: { $ref: '#/components/schemas/ID' }
        clientName: { type: string }
        phone: { $ref: '#/components/schemas/Phone' }
        appointmentId: { $ref: '#/components/schemas/ID' }
        appointmentStartsAt: { $ref: '#/components/schemas/Instant' }
        type: { $ref: '#/components/schemas/MessageType' }
        language: { $ref: '#/components/schemas/Language' }
        channel: { $ref: '#/components/schemas/MessageChannel' }
        status: { $ref: '#/components/schemas/MessageStatus' }
        resolution: { $ref: '#/components/schemas/MessageResolution' }
        body:
          {
            type: string,
            description: Without link tokens. Empty before the first attempt and after a data deletion.,
          }
        createdAt: { $ref: '#/components/schemas/Instant' }
    MessagePage:
      type: object
      required: [messages]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { $ref: '#/components/schemas/ID' }
    MessageDraft:
      type: object
      required: [phone, text]
      properties:
        phone: { $ref: '#/components/schemas/Phone' }
        text: { type: string }
    MarketingConsent:
      type: object
      required: [marketingOptIn]
      properties:
        marketingOptIn: { type: boolean }
