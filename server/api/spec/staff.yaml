paths:
  /staff:
    get:
      operationId: listStaff
      tags: [Staff]
      x-access-level: member
      responses:
        '200':
          description: The staff, deactivated members included, in creation order.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/StaffMember' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStaffMember
      tags: [Staff, Appointments]
      x-access-level: settings
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffMemberInput' } } }
      responses:
        '201':
          description: The new staff member.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMember' } } }
        default: { $ref: '#/components/responses/Error' }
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
components:
  schemas:
    StaffColor: { type: string, enum: [violet, blue, rose, teal, orange, indigo, lime, cyan] }
    StaffMemberInput:
      type: object
      required: [name, roleId, color, isBookable]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        roleId: { $ref: '#/components/schemas/ID' }
        color: { $ref: '#/components/schemas/StaffColor' }
        isBookable: { type: boolean, description: Whether the member has a calendar column. }
        invitedAddress: { $ref: '#/components/schemas/Address' }
    StaffMember:
      type: object
      required: [id, name, roleId, color, isBookable, isActive, hasLogin]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
        roleId: { $ref: '#/components/schemas/ID' }
        color: { $ref: '#/components/schemas/StaffColor' }
        isBookable: { type: boolean }
        isActive: { type: boolean }
        hasLogin: { type: boolean }
        invitedAddress: { type: string, description: A pending invitation. Needs `settings`. }
    RoleKind: { type: string, enum: [owner, receptionist, staff, custom] }
    Role:
      type: object
      required: [id, name, kind, permissions]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/RoleKind' }
        permissions: { type: array, items: { $ref: '#/components/schemas/Permission' } }
