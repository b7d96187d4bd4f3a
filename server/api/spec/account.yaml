paths:
  /session/business:
    put:
      operationId: switchBusiness
      tags: [Session]
      x-access-level: user
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/BusinessSwitchInput' } } }
      responses:
        '204':
          description: The session is in that business, and the user's next sessions start there.
        default: { $ref: '#/components/responses/Error' }
  /account/memberships:
    post:
      operationId: acceptInvitation
      description: >-
        Takes an `invitation` code sent to the invited address, which need not be the user's own.
        An address with only expired invitations gets 410 `invitation_expired`.
      tags: [Session]
      x-access-level: user
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/CodeVerificationInput' } } }
      responses:
        '204':
          description: The address's invitations are accepted, and the session is in a business that sent one.
        default: { $ref: '#/components/responses/Error' }
  /account/verification:
    post:
      operationId: verifyEmail
      description: Takes an `email_verification` code sent to the user's address.
      tags: [Session]
      x-access-level: user
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/EmailVerificationInput' } } }
      responses:
        '204':
          description: The user is verified, and keeps their password and sessions.
        default: { $ref: '#/components/responses/Error' }
  /account/password:
    put:
      operationId: changePassword
      tags: [Session]
      x-access-level: user
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/PasswordChangeInput' } } }
      responses:
        '204':
          description: The password is stored, and the user's other sessions are revoked.
        default: { $ref: '#/components/responses/Error' }
  /account/deletion:
    get:
      operationId: previewAccountDeletion
      tags: [Staff, Appointments]
      x-access-level: user
      responses:
        '200':
          description: The businesses whose only owner is the user.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ClosingBusiness' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: deleteAccount
      tags: [Codes]
      x-access-level: user
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/AccountDeletionInput' } } }
      responses:
        '204':
          description: The user and their sessions are deleted, and the listed businesses are closed.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BusinessSwitchInput:
      type: object
      required: [businessId]
      properties:
        businessId: { $ref: '#/components/schemas/ID' }
    EmailVerificationInput:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/OneTimeCode' }
    PasswordChangeInput:
      type: object
      required: [password]
      properties:
        currentPassword:
          { type: string, maxLength: 200, description: Required if the user has a password. }
        password: { $ref: '#/components/schemas/Password' }
    ClosingBusiness:
      type: object
      required: [id, name, upcomingAppointmentCount]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
        upcomingAppointmentCount: { type: integer }
    AccountDeletionInput:
      type: object
      required: [closingBusinessIds]
      properties:
        password: { type: string, maxLength: 200 }
        code: { $ref: '#/components/schemas/OneTimeCode' }
        closingBusinessIds:
          type: array
          description: The businesses that the user agrees to close. If another would close, the response is 409.
          maxItems: 1000
          items: { $ref: '#/components/schemas/ID' }
          x-go-name: ClosingBusinessIDs
      description: Needs the user's password, or an `account_deletion` code sent to their address.
