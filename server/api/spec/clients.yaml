paths:
  /clients:
    get:
      operationId: listClients
      description: Without `calendar.all`, lists the caller's own clients; a full phone number finds any client.
      tags: [Clients, ClientDirectory]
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
      tags: [Clients, ClientDirectory]
      x-access-level: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClientInput' } } }
      responses:
        '201':
          description: The new client.
          content: { application/json: { schema: { $ref: '#/components/schemas/Client' } } }
        default: { $ref: '#/components/responses/Error' }
  /clients/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getClientFile
      description: Without `calendar.all`, every operation on a client who is not the caller's own fails with 403.
      tags: [Clients, Appointments, Payments]
      x-access-level: member
      responses:
        '200':
          description: The client with totals and health alerts.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClientFile' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateClient
      tags: [Clients, ClientDirectory, Appointments]
      x-access-level: member
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClientInput' } } }
      responses:
        '200':
          description: The updated client.
          content: { application/json: { schema: { $ref: '#/components/schemas/Client' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteClient
      description: A soft delete. Cancels the client's future appointments without a message.
      tags: [Clients, ClientDirectory, Appointments, Waitlist]
      x-access-level: clients.delete
      responses:
        '204':
          description: The client is deleted.
        default: { $ref: '#/components/responses/Error' }
  /clients/{id}/purge:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: purgeClient
      description: |
        A data deletion request, for a current or a deleted client. Deletes the client, then erases photos,
        forms, notes, message bodies, phone and birthday. The name, payments and receipts remain.
      tags: [Clients, ClientDirectory, Appointments, Waitlist, Messages]
      x-access-level: clients.delete
      responses:
        '204':
          description: The client's data is erased.
        default: { $ref: '#/components/responses/Error' }
  /clients/{id}/history:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listClientHistory
      description: Without `calendar.all`, the appointments on the caller's own calendar.
      tags: [Clients, Appointments, Payments]
      x-access-level: member
      parameters:
        [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: The client's appointments, latest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/HistoryPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /deleted-clients:
    get:
      operationId: listDeletedClients
      tags: [Clients]
      x-access-level: clients.delete
      parameters:
        [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: The deleted clients whose data is not yet erased, in name order.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClientPage' } } }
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
    ClientFile:
      type: object
      required: [client, visitCount, noShowCount, upcomingCount, formStatus, healthAlerts]
      properties:
        client: { $ref: '#/components/schemas/Client' }
        visitCount: { type: integer, description: Completed appointments. }
        noShowCount: { type: integer }
        upcomingCount: { type: integer, description: The appointments that a delete would cancel. }
        lastVisitDate: { $ref: '#/components/schemas/LocalDate' }
        spentAgorot:
          { type: integer, description: Money received less money refunded. Needs `register`. }
        formStatus: { $ref: '#/components/schemas/FormStatus' }
        formSignedDate: { $ref: '#/components/schemas/LocalDate' }
        healthAlerts: { type: array, items: { $ref: '#/components/schemas/HealthAlert' } }
    HistoryEntry:
      type: object
      required: [appointment, photoCount]
      properties:
        appointment: { $ref: '#/components/schemas/Appointment' }
        photoCount: { type: integer }
        sale: { $ref: '#/components/schemas/HistorySale' }
    HistorySale:
      type: object
      description: Needs `register`.
      required: [totalAgorot, methods]
      properties:
        totalAgorot: { $ref: '#/components/schemas/Agorot' }
        methods: { type: array, items: { $ref: '#/components/schemas/PaymentMethod' } }
        punchCardVisit:
          { type: integer, description: 'Which visit of a punch card this was, from 1.' }
    HistoryPage:
      type: object
      required: [entries]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
        nextCursor: { $ref: '#/components/schemas/ID' }
