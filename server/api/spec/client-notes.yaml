paths:
  /clients/{id}/notes:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listTreatmentNotes
      tags: [Clients]
      x-access-level: member
      parameters:
        [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: The client's notes, latest first.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/TreatmentNotePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTreatmentNote
      tags: [Clients]
      x-access-level: member
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/NewTreatmentNoteInput' } } }
      responses:
        '201':
          description: The new note.
          content: { application/json: { schema: { $ref: '#/components/schemas/TreatmentNote' } } }
        default: { $ref: '#/components/responses/Error' }
  /notes/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: updateTreatmentNote
      description: Only the author changes a note.
      tags: [Clients]
      x-access-level: member
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/TreatmentNoteInput' } } }
      responses:
        '200':
          description: The updated note.
          content: { application/json: { schema: { $ref: '#/components/schemas/TreatmentNote' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTreatmentNote
      description: Deleting another author's note needs `clients.delete`.
      tags: [Clients]
      x-access-level: member
      responses:
        '204':
          description: The note is deleted.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    TreatmentNoteBody: { type: string, minLength: 1, maxLength: 4000, format: non-blank }
    TreatmentNoteInput:
      type: object
      required: [body]
      properties:
        body: { $ref: '#/components/schemas/TreatmentNoteBody' }
    NewTreatmentNoteInput:
      type: object
      required: [body]
      properties:
        body: { $ref: '#/components/schemas/TreatmentNoteBody' }
        appointmentId: { $ref: '#/components/schemas/ID' }
    TreatmentNote:
      type: object
      required: [id, body, authorStaffId, authorName, date]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        body: { $ref: '#/components/schemas/TreatmentNoteBody' }
        authorStaffId: { $ref: '#/components/schemas/ID' }
        authorName: { type: string }
        date: { $ref: '#/components/schemas/LocalDate' }
        appointment: { $ref: '#/components/schemas/AppointmentLabel' }
    AppointmentLabel:
      type: object
      description: The appointment that a note or a photo belongs to.
      required: [id, date, serviceNames]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        date: { $ref: '#/components/schemas/LocalDate' }
        serviceNames: { type: array, items: { type: string } }
    TreatmentNotePage:
      type: object
      required: [notes]
      properties:
        notes: { type: array, items: { $ref: '#/components/schemas/TreatmentNote' } }
        nextCursor: { $ref: '#/components/schemas/ID' }
