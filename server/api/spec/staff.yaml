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
  /staff/{id}:
    put:
      operationId: updateStaffMember
      tags: [Staff, Appointments, Session]
      x-access-level: settings
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/StaffProfileInput' } } }
      responses:
        '200':
          description: The updated staff member.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMember' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff/{id}/status:
    put:
      operationId: updateStaffStatus
      description: Deactivating ends the member's sessions and invitation, and cancels no appointment.
      tags: [Staff, Appointments]
      x-access-level: settings
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffStatusInput' } } }
      responses:
        '200':
          description: The updated staff member.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMember' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff/{id}/access:
    post:
      operationId: inviteStaffMember
      description: Sends an invitation that is valid for 14 days, and replaces the member's earlier one.
      tags: [Staff]
      x-access-level: settings
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvitationInput' } } }
      responses:
        '200':
          description: The invited staff member.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMember' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: revokeStaffAccess
      description: Removes the member's pending invitation or login. Their calendar stays.
      tags: [Staff]
      x-access-level: settings
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200':
          description: The staff member, without a login.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffMember' } } }
        default: { $ref: '#/components/responses/Error' }
  /staff/{id}/hours:
    get:
      operationId: getStaffHours
      tags: [Staff, Business]
      x-access-level: settings
      parameters: [{ $ref: '#/components/parameters/ID' }]
      responses:
        '200':
          description: The member's own hours, or else the business's.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffHours' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateStaffHours
      tags: [Staff, Appointments]
      x-access-level: settings
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StaffHours' } } }
      responses:
        '204':
          description: The hours are stored. Without `hasOwnHours`, `days` is ignored.
        default: { $ref: '#/components/responses/Error' }
  /staff/{id}/services:
    put:
      operationId: updateStaffServices
      tags: [Services, Appointments]
      x-access-level: settings
      parameters: [{ $ref: '#/components/parameters/ID' }]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/StaffServicesInput' } } }
      responses:
        '204':
          description: The listed services are changed, and the others are not.
        default: { $ref: '#/components/responses/Error' }
  /staff/{id}/appointments:
    get:
      operationId: listStaffAppointments
      description: The member's upcoming appointments. Another member's also need `calendar.all`.
      tags: [Appointments]
      x-access-level: settings
      parameters:
        [{ $ref: '#/components/parameters/ID' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: The earliest ones, by start time.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StaffAppointments' } } }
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
        invitedAddress:
          { type: string, description: An invitation that is not accepted yet. Needs `settings`. }
        isInvitationExpired:
          type: boolean
          description: Present with `invitedAddress`. An expired invitation must be sent again.
    StaffProfileInput:
      type: object
      required: [name, roleId, color, isBookable]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        roleId: { $ref: '#/components/schemas/ID' }
        color: { $ref: '#/components/schemas/StaffColor' }
        isBookable: { type: boolean }
    StaffStatusInput:
      type: object
      required: [isActive]
      properties:
        isActive: { type: boolean }
    InvitationInput:
      type: object
      required: [invitedAddress]
      properties:
        invitedAddress: { $ref: '#/components/schemas/Address' }
    StaffHours:
      type: object
      required: [hasOwnHours, days]
      properties:
        hasOwnHours: { type: boolean }
        days: { type: array, maxItems: 7, items: { $ref: '#/components/schemas/WorkingDay' } }
    StaffServicesInput:
      type: object
      required: [addedServiceIds, removedServiceIds]
      properties:
        addedServiceIds:
          {
            type: array,
            maxItems: 1000,
            items: { $ref: '#/components/schemas/ID' },
            x-go-name: AddedServiceIDs,
          }
        removedServiceIds:
          {
            type: array,
            maxItems: 1000,
            items: { $ref: '#/components/schemas/ID' },
            x-go-name: RemovedServiceIDs,
          }
    StaffAppointments:
      type: object
      required: [appointments, totalCount]
      properties:
        appointments: { type: array, items: { $ref: '#/components/schemas/Appointment' } }
        totalCount: { type: integer }
