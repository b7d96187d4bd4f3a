paths:
  /clients:
    get:
      operationId: listClients
      description: Without `calendar.all`, lists the caller's own clients; a full phone number finds any client.
      tags: [Clients]
      x-access-level: member
      parameters:
        [
          { $ref: '#/components/parameters/Search' },
          { $ref: '#/components/parameters/Cursor' },
          { $ref: '#/components/parameters/Limit' },
        ]
      responses:
        '200':
          description: Clients in name order.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClientPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createClient
      tags: [Clients]
      x-access-level: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClientInput' } } }
      responses:
        '201':
          description: The new client.
          content: { application/json: { schema: { $ref: '#/components/schemas/Client' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ClientInput:
      type: object
      required: [name, language, marketingOptIn]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        phone: { $ref: '#/components/schemas/Phone' }
        birthday: { $ref: '#/components/schemas/LocalDate' }
        language: { $ref: '#/components/schemas/Language' }
        marketingOptIn: { type: boolean }
    Client:
      allOf:
        - $ref: '#/components/schemas/ClientInput'
        - type: object
          required: [id, isBlocked]
          properties:
            id: { $ref: '#/components/schemas/ID' }
            isBlocked: { type: boolean, description: A blocked client cannot book online. }
    ClientPage:
      type: object
      required: [clients]
      properties:
        clients: { type: array, items: { $ref: '#/components/schemas/Client' } }
        nextCursor: { $ref: '#/components/schemas/ID' }
