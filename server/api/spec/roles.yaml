paths:
  /roles:
    get:
      operationId: listRoles
      tags: [Roles]
      x-access-level: member
      responses:
        '200':
          description: The roles in creation order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Role' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRole
      tags: [Roles]
      x-access-level: settings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RoleInput' } } }
      responses:
        '201':
          description: The new role.
          content: { application/json: { schema: { $ref: '#/components/schemas/Role' } } }
        default: { $ref: '#/components/responses/Error' }
  /roles/{id}:
    put:
      operationId: updateRole
      tags: [Roles, Session]
      x-access-level: settings
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RoleInput' } } }
      responses:
        '200':
          description: The updated role. Its members have these permissions from their next request.
          content: { application/json: { schema: { $ref: '#/components/schemas/Role' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRole
      tags: [Roles]
      x-access-level: settings
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '204':
          description: The role is deleted. A role that a member has gets 409.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    RoleKind: { type: string, enum: [owner, receptionist, staff, custom] }
    Role:
      type: object
      required: [id, name, kind, permissions]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/RoleKind' }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
    RoleInput:
      type: object
      required: [name, permissions]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        permissions:
          {
            type: array,
            maxItems: 5,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/Permission' },
          }
