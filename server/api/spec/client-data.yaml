paths:
  /client-imports/analysis:
    post:
      operationId: previewClientFile
      description: Reads a CSV, XLSX or vCard file as `importClientFile` would, and stores nothing.
      tags: [ClientImports]
      x-access-level: settings
      x-upload-megabytes: 10
      parameters:
        [
          { $ref: '#/components/parameters/ImportFileName' },
          { $ref: '#/components/parameters/ImportColumns' },
          { $ref: '#/components/parameters/ImportDateOrder' },
        ]
      requestBody:
        required: true
        content:
          { multipart/form-data: { schema: { $ref: '#/components/schemas/ClientFileUpload' } } }
      responses:
        '200':
          description: What importing the file would do.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportAnalysis' } } }
        default: { $ref: '#/components/responses/Error' }
  /client-imports:
    post:
      operationId: importClientFile
      description: |
        Adds the rows that match no client by name and phone, so a second import adds nothing. Fails with
        422 `ambiguous_dates` if the file needs `dateOrder`.
      tags: [Clients, ClientDirectory]
      x-access-level: settings
      x-upload-megabytes: 10
      parameters:
        [
          { $ref: '#/components/parameters/ImportFileName' },
          { $ref: '#/components/parameters/ImportColumns' },
          { $ref: '#/components/parameters/ImportDateOrder' },
        ]
      requestBody:
        required: true
        content:
          { multipart/form-data: { schema: { $ref: '#/components/schemas/ClientFileUpload' } } }
      responses:
        '200':
          description: How many clients were added, and each skipped row.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /contact-imports:
    post:
      operationId: importContacts
      description: Imports one batch of the phone's contacts by the rules of `importClientFile`.
      tags: [Clients, ClientDirectory]
      x-access-level: settings
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/ContactImportInput' } } }
      responses:
        '200':
          description: A skipped row's number is its position in the batch, from 1.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/Error' }
  /exports/clients:
    get:
      operationId: getClientsExport
      tags: [Clients]
      x-access-level: reports
      responses:
        '200':
          description: Every client, in a workbook that `importClientFile` reads back.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /exports/appointments:
    get:
      operationId: getAppointmentsExport
      tags: [Appointments]
      x-access-level: reports
      parameters: [{ $ref: '#/components/parameters/From' }, { $ref: '#/components/parameters/To' }]
      responses:
        '200':
          description: One row per booked service, in a range of at most 5 years.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /clients/{id}/merges:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: mergeClients
      description: |
        Moves every record of the duplicate to this client and deletes the duplicate. This client keeps its
        name, and takes the duplicate's phone and birthday where it has none; a note keeps what differs.
      tags: [Clients, ClientDirectory, Appointments, Payments, Waitlist, Messages]
      x-access-level: clients.delete
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MergeInput' } } }
      responses:
        '204':
          description: The clients are merged.
        default: { $ref: '#/components/responses/Error' }
  /clients/{id}/block:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: updateClientBlock
      description: A block stops online bookings from the client's phone. Staff can still book them.
      tags: [Clients, ClientDirectory]
      x-access-level: clients.delete
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BlockInput' } } }
      responses:
        '204':
          description: The block is updated.
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ImportFileName:
      name: fileName
      in: query
      required: true
      description: 'Its extension gives the format: `.xlsx`, `.vcf`, else CSV.'
      schema: { type: string, maxLength: 300 }
    ImportColumns:
      name: columns
      in: query
      description: The field of each column, in place of the recognized ones.
      schema: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/ImportField' } }
    ImportDateOrder:
      { name: dateOrder, in: query, schema: { $ref: '#/components/schemas/DateOrder' } }
  schemas:
    ImportField:
      { type: string, enum: [ignored, name, first_name, last_name, phone, birthday, note] }
    DateOrder: { type: string, enum: [day_first, month_first] }
    ClientFileUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    ImportColumn:
      type: object
      required: [header, sample, field]
      properties:
        header: { type: string, description: Empty if the file has no header row. }
        sample: { type: string, description: The column's first value. }
        field: { $ref: '#/components/schemas/ImportField' }
    ImportedClient:
      type: object
      required: [name]
      properties:
        name: { type: string }
        phone: { $ref: '#/components/schemas/Phone' }
        birthday: { $ref: '#/components/schemas/LocalDate' }
        note: { type: string }
    ImportSkipReason:
      type: string
      enum:
        [
          already_exists,
          missing_name,
          unreadable_name,
          name_too_long,
          invalid_phone,
          invalid_birthday,
        ]
    SkippedRow:
      type: object
      required: [rowNumber, name, reason, value]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet shows it. }
        name: { type: string }
        reason: { $ref: '#/components/schemas/ImportSkipReason' }
        value: { type: string, description: The rejected phone or birthday. }
    ImportResult:
      type: object
      required: [addedCount, skippedRows]
      properties:
        addedCount: { type: integer }
        skippedRows: { type: array, items: { $ref: '#/components/schemas/SkippedRow' } }
    ImportAnalysis:
      type: object
      required: [columns, sampleClients, result]
      properties:
        columns:
          {
            type: array,
            description: Empty for a vCard file.,
            items: { $ref: '#/components/schemas/ImportColumn' },
          }
        ambiguousDate:
          {
            type: string,
            description: 'A date that reads in both orders, if the file needs `dateOrder`.',
          }
        sampleClients:
          {
            type: array,
            description: The first five clients to add.,
            items: { $ref: '#/components/schemas/ImportedClient' },
          }
        result: { $ref: '#/components/schemas/ImportResult' }
    ContactInput:
      type: object
      required: [name, phones]
      properties:
        name: { type: string, maxLength: 1000 }
        phones: { type: array, maxItems: 50, items: { type: string, maxLength: 200 } }
    ContactImportInput:
      type: object
      required: [contacts]
      properties:
        contacts:
          { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/ContactInput' } }
    MergeInput:
      type: object
      required: [duplicateId]
      properties:
        duplicateId: { $ref: '#/components/schemas/ID' }
    BlockInput:
      type: object
      required: [isBlocked]
      properties:
        isBlocked: { type: boolean }
