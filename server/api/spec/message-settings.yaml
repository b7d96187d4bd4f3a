paths:
  /message-settings:
    get:
      operationId: getMessageSettings
      tags: [Business]
      x-access-level: settings
      responses:
        '200':
          description: When automatic messages are sent.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/MessageSettings' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateMessageSettings
      tags: [Business]
      x-access-level: settings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageSettings' } } }
      responses:
        '204':
          description: The settings are saved.
        default: { $ref: '#/components/responses/Error' }
  /message-templates:
    get:
      operationId: listMessageTemplates
      tags: [Business]
      x-access-level: settings
      responses:
        '200':
          description: The template of each client message in each language.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/MessageTemplate' } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateMessageTemplate
      description: Saving `defaultBody` resets the template. An unknown placeholder is an error at `body`.
      tags: [Business]
      x-access-level: settings
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/MessageTemplateInput' } } }
      responses:
        '204':
          description: The template is saved.
        default: { $ref: '#/components/responses/Error' }
  /message-templates/preview:
    post:
      operationId: previewMessageTemplate
      tags: [Business]
      x-access-level: settings
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/MessageTemplateInput' } } }
      responses:
        '200':
          description: The template with sample values.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePreview' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    MessageSettings:
      type: object
      description: '`quietHours` runs past midnight if it ends before it starts.'
      required: [reminderHours, birthdayOn]
      properties:
        reminderHours: { type: integer, minimum: 1, maximum: 168 }
        birthdayOn: { type: boolean }
        quietHours: { $ref: '#/components/schemas/MinuteRange' }
    MessageTemplateInput:
      type: object
      required: [type, language, body]
      properties:
        type: { $ref: '#/components/schemas/MessageType' }
        language: { $ref: '#/components/schemas/Language' }
        body: { type: string, minLength: 1, maxLength: 600, format: non-blank }
    MessageTemplate:
      type: object
      required: [type, language, body, defaultBody, placeholders]
      properties:
        type: { $ref: '#/components/schemas/MessageType' }
        language: { $ref: '#/components/schemas/Language' }
        body: { type: string }
        defaultBody: { type: string }
        placeholders:
          type: array
          description: What `body` can hold, with braces, in the template's language.
          items: { type: string }
    MessagePreview:
      type: object
      required: [text, smsSegmentCount]
      properties:
        text: { type: string }
        smsSegmentCount: { type: integer }
