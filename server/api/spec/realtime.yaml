components:
  schemas:
    RealtimeAuthentication:
      type: object
      description: |
        The first message on the WebSocket at `/events`. The server answers with a `ready` event, and
        closes with code 4401 when the session is or becomes invalid.
      required: [token]
      properties:
        token: { type: string }
    RealtimeEventType:
      type: string
      description: '`business.changed` covers settings and services; `access.changed` staff, roles and sessions.'
      enum:
        [
          ready,
          appointment.changed,
          waitlist.offer,
          message.status,
          client.changed,
          payment.changed,
          business.changed,
          access.changed,
        ]
    RealtimeEvent:
      type: object
      description: Says what changed and carries no data, so the receiver refetches under its own permissions.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/RealtimeEventType' }
        id: { $ref: '#/components/schemas/ID' }
