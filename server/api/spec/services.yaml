paths:
  /services:
    get:
      operationId: listServices
      tags: [Services]
      x-access-level: member
      responses:
        '200':
          description: The services, archived ones included, in creation order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Service' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createService
      tags: [Services]
      x-access-level: settings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ServiceInput' } } }
      responses:
        '201':
          description: The new service.
          content: { application/json: { schema: { $ref: '#/components/schemas/Service' } } }
        default: { $ref: '#/components/responses/Error' }
  /services/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: updateService
      description: Existing appointments keep their price and times. Restores an archived service.
      tags: [Services, Appointments]
      x-access-level: settings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ServiceInput' } } }
      responses:
        '200':
          description: The updated service.
          content: { application/json: { schema: { $ref: '#/components/schemas/Service' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteService
      tags: [Services]
      x-access-level: settings
      responses:
        '204':
          description: The service is deleted, or archived if it is in use.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    DurationMinutes: { type: integer, minimum: 5, maximum: 720 }
    ProcessingTime:
      type: object
      description: A part of the service, `offsetMinutes` after its start, in which the staff member is free.
      required: [offsetMinutes, durationMinutes]
      properties:
        offsetMinutes: { $ref: '#/components/schemas/DurationMinutes' }
        durationMinutes: { $ref: '#/components/schemas/DurationMinutes' }
    ServiceStaff:
      type: object
      description: A staff member who performs the service, with their own price and duration if set.
      required: [staffId]
      properties:
        staffId: { $ref: '#/components/schemas/ID' }
        priceAgorot: { $ref: '#/components/schemas/Agorot' }
        durationMinutes: { $ref: '#/components/schemas/DurationMinutes' }
    ServiceInput:
      type: object
      required:
        [
          name,
          category,
          durationMinutes,
          bufferMinutes,
          priceAgorot,
          depositAgorot,
          requiresHealthForm,
          isForAllStaff,
          staff,
        ]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        category: { type: string, maxLength: 50 }
        durationMinutes: { $ref: '#/components/schemas/DurationMinutes' }
        bufferMinutes: { type: integer, minimum: 0, maximum: 120 }
        priceAgorot: { $ref: '#/components/schemas/Agorot' }
        depositAgorot: { $ref: '#/components/schemas/Agorot' }
        requiresHealthForm: { type: boolean }
        processingTime: { $ref: '#/components/schemas/ProcessingTime' }
        isForAllStaff: { type: boolean, description: If false only those in `staff` perform it. }
        staff: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/ServiceStaff' } }
    Service:
      allOf:
        - $ref: '#/components/schemas/ServiceInput'
        - type: object
          required: [id, isArchived]
          properties:
            id: { $ref: '#/components/schemas/ID' }
            isArchived: { type: boolean }
