paths:
  /gateway/statuses:
    post:
      operationId: reportMessageStatus
      tags: [Public]
      x-access-level: public
      security: []
      parameters:
        [
          { $ref: '#/components/parameters/GatewayTimestamp' },
          { $ref: '#/components/parameters/GatewaySignature' },
        ]
      requestBody:
        required: true
        description: A `GatewayStatus` as JSON. It is decoded only after its signature is verified.
        content: { 'application/*': {} }
      responses:
        '204':
          description: The report is applied, or was known already.
        default: { $ref: '#/components/responses/Error' }
  /gateway/replies:
    post:
      operationId: reportMessageReply
      tags: [Public]
      x-access-level: public
      security: []
      parameters:
        [
          { $ref: '#/components/parameters/GatewayTimestamp' },
          { $ref: '#/components/parameters/GatewaySignature' },
        ]
      requestBody:
        required: true
        description: A `GatewayReply` as JSON. It is decoded only after its signature is verified.
        content: { 'application/*': {} }
      responses:
        '204':
          description: The reply is applied, was known already, or is not a keyword.
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    GatewayTimestamp:
      name: Kavua-Timestamp
      in: header
      required: true
      description: Unix seconds.
      schema: { type: string, maxLength: 20 }
    GatewaySignature:
      name: Kavua-Signature
      in: header
      required: true
      description: Lowercase hex HMAC-SHA256 of the timestamp, a period and the raw body.
      schema: { type: string, maxLength: 200 }
  schemas:
    GatewayStatus:
      type: object
      description: '`status` is `sent`, `delivered` or `failed`.'
      required: [messageId, channel, status]
      properties:
        messageId: { $ref: '#/components/schemas/ID' }
        channel: { $ref: '#/components/schemas/MessageChannel' }
        status: { $ref: '#/components/schemas/MessageStatus' }
    GatewayReply:
      type: object
      required: [providerId, from, text]
      properties:
        providerId:
          { type: string, description: 'Identifies the reply, so that a repeat has no effect.' }
        from: { $ref: '#/components/schemas/Phone' }
        text: { type: string }
        quotedProviderId:
          { type: string, description: The `providerId` of the message that it quotes. }
