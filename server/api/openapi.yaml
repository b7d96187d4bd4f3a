# Code generated from spec/*.yaml by `go generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Kavua API
  version: 1.0.0
  description: |
    Every operation declares `x-access-level`: `public`, `verified_phone` (a booking page token),
    `user` (any session), `member` (a session in a business) or a `Permission`.
    Money is integer agorot. Dates and minutes of the day are in the business's time zone.
    A request's dates and instants are in the years 1900 to 2199, and its `non-blank` strings have
    a visible character.
    `Accept-Language` selects the language of error messages.
security:
  - bearerToken: []
paths:
  /session/business:
    put:
      operationId: switchBusiness
      tags:
        - Session
      x-access-level: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BusinessSwitchInput'
      responses:
        '204':
          description: The session is in that business, and the user's next sessions start there.
        default:
          $ref: '#/components/responses/Error'
  /account/memberships:
    post:
      operationId: acceptInvitation
      description: >-
        Takes an `invitation` code sent to the invited address, which need not be the user's own. An address with only expired invitations gets 410 `invitation_expired`.
      tags:
        - Session
      x-access-level: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationInput'
      responses:
        '204':
          description: The address's invitations are accepted, and the session is in a business that sent one.
        default:
          $ref: '#/components/responses/Error'
  /account/verification:
    post:
      operationId: verifyEmail
      description: Takes an `email_verification` code sent to the user's address.
      tags:
        - Session
      x-access-level: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailVerificationInput'
      responses:
        '204':
          description: The user is verified, and keeps their password and sessions.
        default:
          $ref: '#/components/responses/Error'
  /account/password:
    put:
      operationId: changePassword
      tags:
        - Session
      x-access-level: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeInput'
      responses:
        '204':
          description: The password is stored, and the user's other sessions are revoked.
        default:
          $ref: '#/components/responses/Error'
  /account/deletion:
    get:
      operationId: previewAccountDeletion
      tags:
        - Staff
        - Appointments
      x-access-level: user
      responses:
        '200':
          description: The businesses whose only owner is the user.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ClosingBusiness'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: deleteAccount
      tags:
        - Codes
      x-access-level: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionInput'
      responses:
        '204':
          description: The user and their sessions are deleted, and the listed businesses are closed.
        default:
          $ref: '#/components/responses/Error'
  /appointments:
    post:
      operationId: createAppointment
      description: |
        Fails with 409 `slot_conflict` on an overlap, and with 409 `outside_working_hours` unless
        `allowOutsideHours` is set. With `recurrence`, a later occurrence that overlaps another appointment
        or time off is skipped.
      tags:
        - Appointments
      x-access-level: member
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAppointmentInput'
      responses:
        '201':
          description: The first appointment and the skipped dates.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingResult'
        default:
          $ref: '#/components/responses/Error'
  /appointments/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getAppointment
      tags:
        - Appointments
      x-access-level: member
      responses:
        '200':
          description: The appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: updateAppointment
      description: |
        Edits or moves the appointment. A new start time or staff member queues one "moved" message.
        Fails like `createAppointment`, and with 409 `outdated_version` and the current appointment.
        A following occurrence that cannot move keeps its time and is listed as skipped.
      tags:
        - Appointments
      x-access-level: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppointmentUpdateInput'
      responses:
        '200':
          description: The updated appointment and the skipped dates.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingResult'
        default:
          $ref: '#/components/responses/Error'
  /appointments/{id}/status:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: updateAppointmentStatus
      description: Sets `booked`, `confirmed`, `arrived` or `no_show`, if `allowedStatuses` lists it.
      tags:
        - Appointments
      x-access-level: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StatusUpdateInput'
      responses:
        '200':
          description: The updated appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
        default:
          $ref: '#/components/responses/Error'
  /appointments/{id}/cancellation:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: cancelAppointment
      tags:
        - Appointments
      x-access-level: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancellationInput'
      responses:
        '200':
          description: The cancelled appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
        default:
          $ref: '#/components/responses/Error'
  /appointments/{id}/remaining-time:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: releaseRemainingTime
      description: Shortens a no-show to end now, so that the rest of its time can be booked.
      tags:
        - Appointments
      x-access-level: member
      responses:
        '200':
          description: The shortened appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
        default:
          $ref: '#/components/responses/Error'
  /series-preview:
    post:
      operationId: previewSeries
      tags:
        - Appointments
      x-access-level: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SeriesPreviewInput'
      responses:
        '200':
          description: What saving the series would book and skip in the next 26 weeks.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SeriesPreview'
        default:
          $ref: '#/components/responses/Error'
  /skipped-occurrences:
    get:
      operationId: listSkippedOccurrences
      tags:
        - Appointments
      x-access-level: member
      responses:
        '200':
          description: The next 100 occurrences that the nightly extension skipped.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SkippedOccurrence'
        default:
          $ref: '#/components/responses/Error'
  /skipped-occurrences/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: dismissSkippedOccurrence
      tags:
        - Appointments
      x-access-level: member
      responses:
        '204':
          description: The occurrence is no longer listed.
        default:
          $ref: '#/components/responses/Error'
  /clients/{id}/usual-items:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listUsualItems
      tags:
        - Appointments
      x-access-level: member
      responses:
        '200':
          description: The still bookable items of the client's latest appointment.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AppointmentItemInput'
        default:
          $ref: '#/components/responses/Error'
  /auth/signup:
    post:
      operationId: signUp
      tags:
        - Session
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpInput'
      responses:
        '201':
          description: The new user's session, in no business yet.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionGrant'
        default:
          $ref: '#/components/responses/Error'
  /auth/login:
    post:
      operationId: signIn
      tags:
        - Session
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInInput'
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionGrant'
        default:
          $ref: '#/components/responses/Error'
  /auth/code/request:
    post:
      operationId: requestCode
      tags:
        - Codes
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequestInput'
      responses:
        '204':
          description: The code is queued. Known and unknown addresses get the same response.
        default:
          $ref: '#/components/responses/Error'
  /auth/code/verify:
    post:
      operationId: verifyCode
      description: Signs in, creating the user if the address is new, and accepts its invitations.
      tags:
        - Session
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationInput'
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionGrant'
        default:
          $ref: '#/components/responses/Error'
  /auth/password/reset:
    post:
      operationId: resetPassword
      tags:
        - Session
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetInput'
      responses:
        '200':
          description: A new session. The user's other sessions are revoked.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionGrant'
        default:
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: signOut
      tags:
        - Codes
      x-access-level: user
      responses:
        '204':
          description: The session is revoked.
        default:
          $ref: '#/components/responses/Error'
  /session:
    get:
      operationId: getSession
      tags:
        - Session
      x-access-level: user
      responses:
        '200':
          description: The caller's session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Error'
  /slots:
    post:
      operationId: listSlots
      description: Free times inside working hours. The lead time and advance limit do not bind staff.
      tags:
        - Appointments
      x-access-level: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffSlotQuery'
      responses:
        '200':
          description: The date's slots in time order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
        default:
          $ref: '#/components/responses/Error'
  /business/logo:
    post:
      operationId: uploadLogo
      description: |
        Replaces the logo with a JPEG, PNG or WebP image, which is stored as a square JPEG without metadata.
        Fails with 422 `invalid_image` or 422 `image_too_large`.
      tags:
        - Business
      x-access-level: settings
      x-upload-megabytes: 15
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '200':
          description: The updated business.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteLogo
      tags:
        - Business
      x-access-level: settings
      responses:
        '200':
          description: The updated business.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
        default:
          $ref: '#/components/responses/Error'
  /public/businesses/{slug}/logo:
    parameters:
      - $ref: '#/components/parameters/Slug'
    get:
      operationId: getPublicLogo
      description: Use `logoPath`, whose query changes with the logo, because the response is cached.
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The logo.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /businesses:
    post:
      operationId: createBusiness
      description: Creates the business, its default roles and hours, and moves the session into it.
      tags:
        - Business
        - Session
      x-access-level: user
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBusinessInput'
      responses:
        '201':
          description: The new business.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
        default:
          $ref: '#/components/responses/Error'
  /slug-suggestion:
    get:
      operationId: suggestSlug
      tags:
        - Business
      x-access-level: user
      parameters:
        - name: name
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Name'
      responses:
        '200':
          description: An unused Latin slug for the name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlugSuggestion'
        default:
          $ref: '#/components/responses/Error'
  /business:
    get:
      operationId: getBusiness
      tags:
        - Business
      x-access-level: member
      responses:
        '200':
          description: The session's business.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
        default:
          $ref: '#/components/responses/Error'
  /business/profile:
    put:
      operationId: updateBusinessProfile
      tags:
        - Business
        - Session
        - Appointments
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BusinessProfile'
      responses:
        '200':
          description: The updated business.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
        default:
          $ref: '#/components/responses/Error'
  /business/hours:
    put:
      operationId: updateBusinessHours
      tags:
        - Business
        - Appointments
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WeeklyHours'
      responses:
        '200':
          description: The updated business.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
        default:
          $ref: '#/components/responses/Error'
  /business/booking-rules:
    put:
      operationId: updateBookingRules
      tags:
        - Business
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingRules'
      responses:
        '200':
          description: The updated business.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
        default:
          $ref: '#/components/responses/Error'
  /business/setup-step:
    put:
      operationId: updateSetupStep
      tags:
        - Business
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetupStepInput'
      responses:
        '200':
          description: The updated business.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
        default:
          $ref: '#/components/responses/Error'
  /calendar:
    get:
      operationId: getCalendar
      description: At most 62 days. Without `calendar.all`, the caller's own calendar. Omits cancelled appointments.
      tags:
        - Appointments
      x-access-level: member
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The appointments and each staff member's hours.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Calendar'
        default:
          $ref: '#/components/responses/Error'
  /time-off:
    get:
      operationId: listTimeOff
      tags:
        - Appointments
      x-access-level: member
      responses:
        '200':
          description: The periods of the next two years.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TimeOff'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTimeOff
      description: Time off for another member or the whole business needs `calendar.all`. Cancels nothing.
      tags:
        - Appointments
      x-access-level: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimeOffInput'
      responses:
        '201':
          description: The time off and the appointments that it overlaps.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeOffResult'
        default:
          $ref: '#/components/responses/Error'
  /time-off/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: deleteTimeOff
      tags:
        - Appointments
      x-access-level: member
      responses:
        '204':
          description: The time off is deleted.
        default:
          $ref: '#/components/responses/Error'
  /date-hours:
    get:
      operationId: listDateHours
      tags:
        - Appointments
      x-access-level: member
      responses:
        '200':
          description: The dates of the next two years that have hours of their own.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DateHours'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: setDateHours
      description: Replaces the hours of the same date and staff member.
      tags:
        - Appointments
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DateHoursInput'
      responses:
        '200':
          description: The stored hours.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DateHours'
        default:
          $ref: '#/components/responses/Error'
  /date-hours/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: deleteDateHours
      tags:
        - Appointments
      x-access-level: settings
      responses:
        '204':
          description: The date follows the weekly hours again.
        default:
          $ref: '#/components/responses/Error'
  /client-imports/analysis:
    post:
      operationId: previewClientFile
      description: Reads a CSV, XLSX or vCard file as `importClientFile` would, and stores nothing.
      tags:
        - ClientImports
      x-access-level: settings
      x-upload-megabytes: 10
      parameters:
        - $ref: '#/components/parameters/ImportFileName'
        - $ref: '#/components/parameters/ImportColumns'
        - $ref: '#/components/parameters/ImportDateOrder'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ClientFileUpload'
      responses:
        '200':
          description: What importing the file would do.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportAnalysis'
        default:
          $ref: '#/components/responses/Error'
  /client-imports:
    post:
      operationId: importClientFile
      description: |
        Adds the rows that match no client by name and phone, so a second import adds nothing. Fails with
        422 `ambiguous_dates` if the file needs `dateOrder`.
      tags:
        - Clients
        - ClientDirectory
      x-access-level: settings
      x-upload-megabytes: 10
      parameters:
        - $ref: '#/components/parameters/ImportFileName'
        - $ref: '#/components/parameters/ImportColumns'
        - $ref: '#/components/parameters/ImportDateOrder'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ClientFileUpload'
      responses:
        '200':
          description: How many clients were added, and each skipped row.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
        default:
          $ref: '#/components/responses/Error'
  /contact-imports:
    post:
      operationId: importContacts
      description: Imports one batch of the phone's contacts by the rules of `importClientFile`.
      tags:
        - Clients
        - ClientDirectory
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactImportInput'
      responses:
        '200':
          description: A skipped row's number is its position in the batch, from 1.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
        default:
          $ref: '#/components/responses/Error'
  /exports/clients:
    get:
      operationId: getClientsExport
      tags:
        - Clients
      x-access-level: reports
      responses:
        '200':
          description: Every client, in a workbook that `importClientFile` reads back.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /exports/appointments:
    get:
      operationId: getAppointmentsExport
      tags:
        - Appointments
      x-access-level: reports
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: One row per booked service, in a range of at most 5 years.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /clients/{id}/merges:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: mergeClients
      description: |
        Moves every record of the duplicate to this client and deletes the duplicate. This client keeps its
        name, and takes the duplicate's phone and birthday where it has none; a note keeps what differs.
      tags:
        - Clients
        - ClientDirectory
        - Appointments
        - Payments
        - Waitlist
        - Messages
      x-access-level: clients.delete
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MergeInput'
      responses:
        '204':
          description: The clients are merged.
        default:
          $ref: '#/components/responses/Error'
  /clients/{id}/block:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: updateClientBlock
      description: A block stops online bookings from the client's phone. Staff can still book them.
      tags:
        - Clients
        - ClientDirectory
      x-access-level: clients.delete
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockInput'
      responses:
        '204':
          description: The block is updated.
        default:
          $ref: '#/components/responses/Error'
  /clients/{id}/notes:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listTreatmentNotes
      tags:
        - Clients
      x-access-level: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The client's notes, latest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TreatmentNotePage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTreatmentNote
      tags:
        - Clients
      x-access-level: member
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTreatmentNoteInput'
      responses:
        '201':
          description: The new note.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TreatmentNote'
        default:
          $ref: '#/components/responses/Error'
  /notes/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: updateTreatmentNote
      description: Only the author changes a note.
      tags:
        - Clients
      x-access-level: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TreatmentNoteInput'
      responses:
        '200':
          description: The updated note.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TreatmentNote'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteTreatmentNote
      description: Deleting another author's note needs `clients.delete`.
      tags:
        - Clients
      x-access-level: member
      responses:
        '204':
          description: The note is deleted.
        default:
          $ref: '#/components/responses/Error'
  /clients:
    get:
      operationId: listClients
      description: Without `calendar.all`, lists the caller's own clients; a full phone number finds any client.
      tags:
        - Clients
        - ClientDirectory
      x-access-level: member
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Clients in name order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createClient
      tags:
        - Clients
        - ClientDirectory
      x-access-level: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientInput'
      responses:
        '201':
          description: The new client.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
        default:
          $ref: '#/components/responses/Error'
  /clients/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getClientFile
      description: Without `calendar.all`, every operation on a client who is not the caller's own fails with 403.
      tags:
        - Clients
        - Appointments
        - Payments
      x-access-level: member
      responses:
        '200':
          description: The client with totals and health alerts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientFile'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: updateClient
      tags:
        - Clients
        - ClientDirectory
        - Appointments
      x-access-level: member
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClientInput'
      responses:
        '200':
          description: The updated client.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Client'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteClient
      description: A soft delete. Cancels the client's future appointments without a message.
      tags:
        - Clients
        - ClientDirectory
        - Appointments
        - Waitlist
      x-access-level: clients.delete
      responses:
        '204':
          description: The client is deleted.
        default:
          $ref: '#/components/responses/Error'
  /clients/{id}/purge:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: purgeClient
      description: |
        A data deletion request, for a current or a deleted client. Deletes the client, then erases photos,
        forms, notes, message bodies, phone and birthday. The name, payments and receipts remain.
      tags:
        - Clients
        - ClientDirectory
        - Appointments
        - Waitlist
        - Messages
      x-access-level: clients.delete
      responses:
        '204':
          description: The client's data is erased.
        default:
          $ref: '#/components/responses/Error'
  /clients/{id}/history:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listClientHistory
      description: Without `calendar.all`, the appointments on the caller's own calendar.
      tags:
        - Clients
        - Appointments
        - Payments
      x-access-level: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The client's appointments, latest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryPage'
        default:
          $ref: '#/components/responses/Error'
  /deleted-clients:
    get:
      operationId: listDeletedClients
      tags:
        - Clients
      x-access-level: clients.delete
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The deleted clients whose data is not yet erased, in name order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientPage'
        default:
          $ref: '#/components/responses/Error'
  /appointments/{id}/billing:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getAppointmentBilling
      description: Without `register`, it has no payments and no actions.
      tags:
        - Payments
        - Appointments
      x-access-level: member
      responses:
        '200':
          description: The appointment's deposit and sale.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppointmentBilling'
        default:
          $ref: '#/components/responses/Error'
  /appointments/{id}/deposit-request:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: requestDeposit
      description: |
        Makes the appointment a 30-minute hold and asks the client to pay. Like every deposit operation, it
        fails with 409 `invalid_status` unless `depositActions` lists it.
      tags:
        - Payments
        - Appointments
      x-access-level: register
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DepositRequestInput'
      responses:
        '204':
          description: The deposit is requested.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: waiveDeposit
      tags:
        - Payments
        - Appointments
      x-access-level: register
      responses:
        '204':
          description: The appointment is booked without a deposit.
        default:
          $ref: '#/components/responses/Error'
  /appointments/{id}/deposit:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: recordDeposit
      description: Marks the deposit paid, books a held appointment and sends the deposit's receipt.
      tags:
        - Payments
        - Appointments
        - Clients
      x-access-level: register
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Tender'
      responses:
        '201':
          description: The deposit.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          $ref: '#/components/responses/Error'
  /appointments/{id}/restoration:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: restoreBooking
      description: Books an expired hold again and records its deposit. Fails with 409 `slot_conflict`.
      tags:
        - Payments
        - Appointments
        - Clients
      x-access-level: register
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Tender'
      responses:
        '201':
          description: The deposit.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          $ref: '#/components/responses/Error'
  /appointments/{id}/deposit-refund:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: refundDeposit
      description: Records that the deposit was sent back. For an unreviewed claim, it first records the deposit.
      tags:
        - Payments
        - Appointments
        - Clients
      x-access-level: register
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Tender'
      responses:
        '201':
          description: The refund.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          $ref: '#/components/responses/Error'
  /appointments/{id}/deposit-claim:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: rejectDepositClaim
      description: The money did not arrive. A hold that is still in effect gets 30 more minutes and a new request.
      tags:
        - Payments
        - Appointments
      x-access-level: register
      responses:
        '204':
          description: The claim is no longer listed.
        default:
          $ref: '#/components/responses/Error'
  /deposit-tasks:
    get:
      operationId: listDepositTasks
      tags:
        - Payments
        - Appointments
      x-access-level: register
      responses:
        '200':
          description: The first 200 claims to review and refunds due, by appointment time.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DepositTask'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/deposit:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getLinkedDeposit
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The deposit of the link's appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedDeposit'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/deposit-claim:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    post:
      operationId: claimDepositPaid
      description: |
        "I've paid": extends the hold and asks staff to review. Repeating it changes nothing. Fails with 409
        `invalid_status` once the hold has ended, and `claim_pending` while the phone has another such hold.
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The deposit with its extended hold.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedDeposit'
        default:
          $ref: '#/components/responses/Error'
  /form-template:
    get:
      operationId: getFormTemplate
      tags:
        - Business
      x-access-level: settings
      responses:
        '200':
          description: The current questions, in both languages.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FormTemplate'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: updateFormTemplate
      description: A change creates a new version, which every client then has to sign.
      tags:
        - Business
        - Clients
        - Appointments
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FormTemplateInput'
      responses:
        '200':
          description: The current questions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FormTemplate'
        default:
          $ref: '#/components/responses/Error'
  /blank-form:
    get:
      operationId: getBlankForm
      tags:
        - Business
      x-access-level: member
      parameters:
        - $ref: '#/components/parameters/FormLanguage'
      responses:
        '200':
          description: The form to sign on the business's own device.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlankForm'
        default:
          $ref: '#/components/responses/Error'
  /clients/{id}/forms:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listSignedForms
      tags:
        - Clients
      x-access-level: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The client's signed forms, latest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignedFormPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: signForm
      tags:
        - Clients
        - Appointments
      x-access-level: member
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - $ref: '#/components/parameters/FormLanguage'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FormSubmission'
      responses:
        '204':
          description: The form is stored with its PDF.
        default:
          $ref: '#/components/responses/Error'
  /clients/{id}/form-request:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: sendFormRequest
      description: Fails with 422 `form_request_needs_phone` for a client without a phone.
      tags:
        - Messages
      x-access-level: member
      responses:
        '204':
          description: A message with a link to the form is queued.
        default:
          $ref: '#/components/responses/Error'
  /public/businesses/{slug}/form:
    parameters:
      - $ref: '#/components/parameters/Slug'
    get:
      operationId: getPublicForm
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The form in the request's language.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlankForm'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/form:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getLinkForm
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The form in the request's language.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkForm'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: signLinkForm
      description: Fails with 409 `form_already_signed` when `isSigned` is true.
      tags:
        - Public
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FormSubmission'
      responses:
        '204':
          description: The form is stored with its PDF, in the request's language.
        default:
          $ref: '#/components/responses/Error'
  /gateway/statuses:
    post:
      operationId: reportMessageStatus
      tags:
        - Public
      x-access-level: public
      security: []
      parameters:
        - $ref: '#/components/parameters/GatewayTimestamp'
        - $ref: '#/components/parameters/GatewaySignature'
      requestBody:
        required: true
        description: A `GatewayStatus` as JSON. It is decoded only after its signature is verified.
        content:
          'application/*': {}
      responses:
        '204':
          description: The report is applied, or was known already.
        default:
          $ref: '#/components/responses/Error'
  /gateway/replies:
    post:
      operationId: reportMessageReply
      tags:
        - Public
      x-access-level: public
      security: []
      parameters:
        - $ref: '#/components/parameters/GatewayTimestamp'
        - $ref: '#/components/parameters/GatewaySignature'
      requestBody:
        required: true
        description: A `GatewayReply` as JSON. It is decoded only after its signature is verified.
        content:
          'application/*': {}
      responses:
        '204':
          description: The reply is applied, was known already, or is not a keyword.
        default:
          $ref: '#/components/responses/Error'
  /media:
    post:
      operationId: uploadPhoto
      description: |
        Adds a JPEG, PNG or WebP image of at most 50 megapixels to a client's file. It is stored as a JPEG
        without metadata. Fails with 422 `invalid_image`, 422 `image_too_large` or 503 `storage_unavailable`.
        The photo belongs to the client's appointment on the day of `takenAt`, if there is one.
      tags:
        - Clients
      x-access-level: member
      x-upload-megabytes: 15
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
        - name: clientId
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/ID'
        - name: pairId
          in: query
          required: true
          description: Chosen by the app and shared by a before and an after photo.
          schema:
            $ref: '#/components/schemas/ID'
        - name: kind
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/PhotoKind'
        - name: takenAt
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Instant'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '201':
          description: The stored photo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedPhoto'
        default:
          $ref: '#/components/responses/Error'
  /media/{key}:
    parameters:
      - name: key
        in: path
        required: true
        schema:
          $ref: '#/components/schemas/FileKey'
    get:
      operationId: getMedia
      description: A client's file needs access to that client, and a receipt needs `register`.
      tags:
        - Clients
      x-access-level: member
      responses:
        '200':
          description: The file.
          content:
            '*/*':
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /clients/{id}/photos:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listPhotos
      tags:
        - Clients
      x-access-level: member
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The client's photos, latest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoPage'
        default:
          $ref: '#/components/responses/Error'
  /photos/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: deletePhoto
      tags:
        - Clients
      x-access-level: member
      responses:
        '204':
          description: The photo and its files are deleted.
        default:
          $ref: '#/components/responses/Error'
  /message-settings:
    get:
      operationId: getMessageSettings
      tags:
        - Business
      x-access-level: settings
      responses:
        '200':
          description: When automatic messages are sent.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageSettings'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: updateMessageSettings
      tags:
        - Business
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageSettings'
      responses:
        '204':
          description: The settings are saved.
        default:
          $ref: '#/components/responses/Error'
  /message-templates:
    get:
      operationId: listMessageTemplates
      tags:
        - Business
      x-access-level: settings
      responses:
        '200':
          description: The template of each client message in each language.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MessageTemplate'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: updateMessageTemplate
      description: Saving `defaultBody` resets the template. An unknown placeholder is an error at `body`.
      tags:
        - Business
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageTemplateInput'
      responses:
        '204':
          description: The template is saved.
        default:
          $ref: '#/components/responses/Error'
  /message-templates/preview:
    post:
      operationId: previewMessageTemplate
      tags:
        - Business
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageTemplateInput'
      responses:
        '200':
          description: The template with sample values.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePreview'
        default:
          $ref: '#/components/responses/Error'
  /messages:
    get:
      operationId: listMessages
      description: With `status=failed`, lists only the failures that have no `resolution` yet.
      tags:
        - Messages
        - Clients
      x-access-level: calendar.all
      parameters:
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/MessageStatus'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Messages to clients, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
        default:
          $ref: '#/components/responses/Error'
  /messages/{id}/retry:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: retryMessage
      description: Fails with 409 `message_not_failed` or 409 `message_outdated`.
      tags:
        - Messages
      x-access-level: calendar.all
      responses:
        '204':
          description: A copy of the failed message is queued, once.
        default:
          $ref: '#/components/responses/Error'
  /messages/{id}/draft:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: createMessageDraft
      description: Fails like `retryMessage`. A receipt also needs the `register` permission.
      tags:
        - Messages
      x-access-level: calendar.all
      responses:
        '201':
          description: The failed message with a new link, for a staff member to send.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageDraft'
        default:
          $ref: '#/components/responses/Error'
  /messages/{id}/dismissal:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: dismissMessage
      tags:
        - Messages
      x-access-level: calendar.all
      responses:
        '204':
          description: The failed message needs no more attention.
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/opt-out:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getMarketingConsent
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: Whether the link's phone receives marketing messages.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarketingConsent'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: optOutOfMarketing
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The link's phone receives no more marketing messages from this business.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarketingConsent'
        default:
          $ref: '#/components/responses/Error'
  /sale-preview:
    post:
      operationId: previewSale
      description: Prices a sale exactly as `createSale` would, and stores nothing.
      tags:
        - Payments
      x-access-level: register
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaleDraft'
      responses:
        '200':
          description: The lines and totals.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SalePreview'
        default:
          $ref: '#/components/responses/Error'
  /sales:
    post:
      operationId: createSale
      description: |
        Records the sale, counts punch-card visits, completes the appointment and, if money was received,
        issues the next receipt. Fails with 409 `already_charged`, and with 422 `tenders_mismatch` unless
        the tenders match the current preview.
      tags:
        - Payments
        - Appointments
        - Clients
      x-access-level: register
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaleInput'
      responses:
        '201':
          description: The sale.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          $ref: '#/components/responses/Error'
  /payments:
    get:
      operationId: listPayments
      description: '`search` matches part of a client name, a receipt number or a reference.'
      tags:
        - Payments
      x-access-level: register
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The payments of a range of at most 5 years, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentPage'
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getPayment
      tags:
        - Payments
      x-access-level: register
      responses:
        '200':
          description: The payment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}/void:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: voidPayment
      description: |
        Voids a sale or a deposit, and writes a refund of the money received. Voiding a sale restores its
        deposit credit and redemptions, closes the cards that it sold and reopens its appointment.
        Fails with 409 `not_voidable` or `deposit_in_use`.
      tags:
        - Payments
        - Appointments
        - Clients
      x-access-level: register
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The voided payment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payment'
        default:
          $ref: '#/components/responses/Error'
  /clients/{id}/punch-cards:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: listPunchCards
      tags:
        - Payments
        - Clients
      x-access-level: member
      responses:
        '200':
          description: The client's latest 100 cards, newest first.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PunchCard'
        default:
          $ref: '#/components/responses/Error'
  /products:
    get:
      operationId: listProducts
      tags:
        - Products
      x-access-level: member
      responses:
        '200':
          description: The products in name order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Product'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createProduct
      tags:
        - Products
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductInput'
      responses:
        '201':
          description: The new product.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
        default:
          $ref: '#/components/responses/Error'
  /products/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: updateProduct
      tags:
        - Products
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductInput'
      responses:
        '200':
          description: The updated product.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteProduct
      tags:
        - Products
      x-access-level: settings
      responses:
        '204':
          description: The product is deleted. What was already sold stays as it is.
        default:
          $ref: '#/components/responses/Error'
  /punch-card-packages:
    get:
      operationId: listPunchCardPackages
      tags:
        - Products
      x-access-level: member
      responses:
        '200':
          description: The packages in name order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PunchCardPackage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createPunchCardPackage
      tags:
        - Products
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PunchCardPackageInput'
      responses:
        '201':
          description: The new package.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PunchCardPackage'
        default:
          $ref: '#/components/responses/Error'
  /punch-card-packages/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: updatePunchCardPackage
      tags:
        - Products
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PunchCardPackageInput'
      responses:
        '200':
          description: The updated package.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PunchCardPackage'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deletePunchCardPackage
      tags:
        - Products
      x-access-level: settings
      responses:
        '204':
          description: The package is deleted. What was already sold stays as it is.
        default:
          $ref: '#/components/responses/Error'
  /public/businesses/{slug}:
    parameters:
      - $ref: '#/components/parameters/Slug'
    get:
      operationId: getPublicBusiness
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The business with its bookable services and staff.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicBusiness'
        default:
          $ref: '#/components/responses/Error'
  /public/businesses/{slug}/available-dates:
    parameters:
      - $ref: '#/components/parameters/Slug'
    post:
      operationId: listPublicDates
      tags:
        - Public
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PublicDateQuery'
      responses:
        '200':
          description: The dates that have a slot, in a range of at most 62 days.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/LocalDate'
        default:
          $ref: '#/components/responses/Error'
  /public/businesses/{slug}/slots:
    parameters:
      - $ref: '#/components/parameters/Slug'
    post:
      operationId: listPublicSlots
      tags:
        - Public
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PublicSlotQuery'
      responses:
        '200':
          description: The date's slots in time order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
        default:
          $ref: '#/components/responses/Error'
  /public/businesses/{slug}/codes:
    parameters:
      - $ref: '#/components/parameters/Slug'
    post:
      operationId: requestBookingCode
      tags:
        - Public
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingCodeInput'
      responses:
        '204':
          description: The code is queued.
        default:
          $ref: '#/components/responses/Error'
  /public/businesses/{slug}/verifications:
    parameters:
      - $ref: '#/components/parameters/Slug'
    post:
      operationId: verifyBookingCode
      tags:
        - Public
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhoneVerificationInput'
      responses:
        '201':
          description: A bearer token for `verified_phone` operations in this business.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhoneVerification'
        default:
          $ref: '#/components/responses/Error'
  /public/clients:
    get:
      operationId: listVerifiedClients
      tags:
        - Public
      x-access-level: verified_phone
      responses:
        '200':
          description: The clients who share the verified phone.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/VerifiedClient'
        default:
          $ref: '#/components/responses/Error'
  /public/bookings:
    post:
      operationId: createPublicBooking
      description: Fails with 409 `slot_conflict`, 422 `health_form_required` or 403 `client_blocked`.
      tags:
        - Public
      x-access-level: verified_phone
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PublicBookingInput'
      responses:
        '201':
          description: The token of the appointment's manage link.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicBookingResult'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getLink
      description: Every link operation fails with 404 `not_found` or 410 `link_expired`.
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: What the page at `/m/{token}` shows.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Link'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/appointment:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getManagedAppointment
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The link's appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedAppointment'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/appointment.ics:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getCalendarFile
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The appointment as an iCalendar event.
          content:
            text/calendar:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/confirmation:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    post:
      operationId: confirmArrival
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The confirmed appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedAppointment'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/cancellation:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    post:
      operationId: cancelManagedAppointment
      description: Fails with 409 `inside_cancel_window` when `canCancel` is false.
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The cancelled appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedAppointment'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/available-dates:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: listRescheduleDates
      tags:
        - Public
      x-access-level: public
      security: []
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The dates that have a slot for the same services and staff.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/LocalDate'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/slots:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: listRescheduleSlots
      tags:
        - Public
      x-access-level: public
      security: []
      parameters:
        - name: date
          in: query
          required: true
          explode: false
          schema:
            $ref: '#/components/schemas/LocalDate'
      responses:
        '200':
          description: The date's slots for the same services and staff.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/start-time:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    put:
      operationId: rescheduleAppointment
      description: Fails with 409 `inside_cancel_window` or 409 `slot_conflict`.
      tags:
        - Public
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RescheduleInput'
      responses:
        '200':
          description: The moved appointment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedAppointment'
        default:
          $ref: '#/components/responses/Error'
  /payment-settings:
    get:
      operationId: getPaymentSettings
      tags:
        - Business
      x-access-level: settings
      responses:
        '200':
          description: The tax and payment details.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentSettings'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: updatePaymentSettings
      description: Issued documents keep the details that they were issued with.
      tags:
        - Business
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentSettingsInput'
      responses:
        '200':
          description: The updated details.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentSettings'
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}/receipt.pdf:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getReceiptCopy
      tags:
        - Payments
      x-access-level: register
      responses:
        '200':
          $ref: '#/components/responses/ReceiptDocument'
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}/receipt-files:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: issueReceiptFile
      description: Issues the original if it was neither sent nor issued before, and a copy otherwise. A retry within 10 minutes gets the same original.
      tags:
        - Payments
      x-access-level: register
      responses:
        '200':
          description: Where to download the PDF.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceiptFile'
        default:
          $ref: '#/components/responses/Error'
  /payments/{id}/receipt-messages:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: sendReceipt
      description: Fails with 409 `receipt_not_sendable` unless the payment's `canSendReceipt` is true.
      tags:
        - Payments
        - Messages
      x-access-level: register
      responses:
        '204':
          description: A message with the receipt's link is queued.
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/receipt:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getLinkedReceipt
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The summary of the link's receipt.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LinkedReceipt'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/receipt.pdf:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getLinkedReceiptFile
      description: The original if the receipt was sent before staff issued it as a file, and a copy otherwise.
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          $ref: '#/components/responses/ReceiptDocument'
        default:
          $ref: '#/components/responses/Error'
  /reports:
    get:
      operationId: getReport
      tags:
        - Payments
        - Appointments
      x-access-level: reports
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: The figures of a range of at most 5 years.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
        default:
          $ref: '#/components/responses/Error'
  /reports/payments:
    get:
      operationId: exportPayments
      tags:
        - Exports
      x-access-level: reports
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: A spreadsheet with one row per receipt or credit note of a range of at most 5 years.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /roles:
    get:
      operationId: listRoles
      tags:
        - Roles
      x-access-level: member
      responses:
        '200':
          description: The roles in creation order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Role'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createRole
      tags:
        - Roles
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoleInput'
      responses:
        '201':
          description: The new role.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Role'
        default:
          $ref: '#/components/responses/Error'
  /roles/{id}:
    put:
      operationId: updateRole
      tags:
        - Roles
        - Session
      x-access-level: settings
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoleInput'
      responses:
        '200':
          description: The updated role. Its members have these permissions from their next request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Role'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteRole
      tags:
        - Roles
      x-access-level: settings
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The role is deleted. A role that a member has gets 409.
        default:
          $ref: '#/components/responses/Error'
  /services:
    get:
      operationId: listServices
      tags:
        - Services
      x-access-level: member
      responses:
        '200':
          description: The services, archived ones included, in creation order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Service'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createService
      tags:
        - Services
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ServiceInput'
      responses:
        '201':
          description: The new service.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
        default:
          $ref: '#/components/responses/Error'
  /services/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: updateService
      description: Existing appointments keep their price and times. Restores an archived service.
      tags:
        - Services
        - Appointments
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ServiceInput'
      responses:
        '200':
          description: The updated service.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteService
      tags:
        - Services
      x-access-level: settings
      responses:
        '204':
          description: The service is deleted, or archived if it is in use.
        default:
          $ref: '#/components/responses/Error'
  /staff:
    get:
      operationId: listStaff
      tags:
        - Staff
      x-access-level: member
      responses:
        '200':
          description: The staff, deactivated members included, in creation order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/StaffMember'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createStaffMember
      tags:
        - Staff
        - Appointments
      x-access-level: settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffMemberInput'
      responses:
        '201':
          description: The new staff member.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMember'
        default:
          $ref: '#/components/responses/Error'
  /staff/{id}:
    put:
      operationId: updateStaffMember
      tags:
        - Staff
        - Appointments
        - Session
      x-access-level: settings
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffProfileInput'
      responses:
        '200':
          description: The updated staff member.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMember'
        default:
          $ref: '#/components/responses/Error'
  /staff/{id}/status:
    put:
      operationId: updateStaffStatus
      description: Deactivating ends the member's sessions and invitation, and cancels no appointment.
      tags:
        - Staff
        - Appointments
      x-access-level: settings
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffStatusInput'
      responses:
        '200':
          description: The updated staff member.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMember'
        default:
          $ref: '#/components/responses/Error'
  /staff/{id}/access:
    post:
      operationId: inviteStaffMember
      description: Sends an invitation that is valid for 14 days, and replaces the member's earlier one.
      tags:
        - Staff
      x-access-level: settings
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationInput'
      responses:
        '200':
          description: The invited staff member.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMember'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: revokeStaffAccess
      description: Removes the member's pending invitation or login. Their calendar stays.
      tags:
        - Staff
      x-access-level: settings
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The staff member, without a login.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffMember'
        default:
          $ref: '#/components/responses/Error'
  /staff/{id}/hours:
    get:
      operationId: getStaffHours
      tags:
        - Staff
        - Business
      x-access-level: settings
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The member's own hours, or else the business's.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffHours'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: updateStaffHours
      tags:
        - Staff
        - Appointments
      x-access-level: settings
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffHours'
      responses:
        '204':
          description: The hours are stored. Without `hasOwnHours`, `days` is ignored.
        default:
          $ref: '#/components/responses/Error'
  /staff/{id}/services:
    put:
      operationId: updateStaffServices
      tags:
        - Services
        - Appointments
      x-access-level: settings
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StaffServicesInput'
      responses:
        '204':
          description: The listed services are changed, and the others are not.
        default:
          $ref: '#/components/responses/Error'
  /staff/{id}/appointments:
    get:
      operationId: listStaffAppointments
      description: The member's upcoming appointments. Another member's also need `calendar.all`.
      tags:
        - Appointments
      x-access-level: settings
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The earliest ones, by start time.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffAppointments'
        default:
          $ref: '#/components/responses/Error'
  /today:
    get:
      operationId: getToday
      tags:
        - Appointments
        - Clients
        - Staff
        - Business
      x-access-level: member
      responses:
        '200':
          description: The current day on the calendars that the caller can see.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TodaySummary'
        default:
          $ref: '#/components/responses/Error'
  /due-clients:
    get:
      operationId: listDueClients
      description: |
        A client is due once more days have passed since their last visit than the median gap between
        their last six visits, if they have no future booking. After three such gaps or 180 days they have
        lapsed. Without `calendar.all`, the last visit must have been with the caller.
      tags:
        - Appointments
        - Clients
        - Messages
      x-access-level: member
      parameters:
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The due clients, latest visit first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DueClientList'
        default:
          $ref: '#/components/responses/Error'
  /due-clients/{id}/booking-link:
    parameters:
      - $ref: '#/components/parameters/ID'
    post:
      operationId: sendRebookingLink
      description: |
        Queues a `rebooking` message, unless one has been sent since the client's last visit. Fails with
        409 `not_opted_in`, and with 404 for a client who is not due.
      tags:
        - Messages
      x-access-level: member
      responses:
        '204':
          description: The message is queued or was already sent.
        default:
          $ref: '#/components/responses/Error'
  /waitlist:
    get:
      operationId: getWaitlist
      tags:
        - Waitlist
        - Clients
      x-access-level: calendar.all
      responses:
        '200':
          description: The entries in FIFO order, until a week after their last date.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Waitlist'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createWaitlistEntry
      description: Repeating an active entry adds nothing.
      tags:
        - Waitlist
      x-access-level: calendar.all
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WaitlistEntryInput'
      responses:
        '204':
          description: The client is on the waitlist.
        default:
          $ref: '#/components/responses/Error'
  /waitlist/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    delete:
      operationId: removeWaitlistEntry
      tags:
        - Waitlist
      x-access-level: calendar.all
      responses:
        '204':
          description: The entry is removed, and its pending offer goes to the next entry.
        default:
          $ref: '#/components/responses/Error'
  /public/waitlist:
    post:
      operationId: joinWaitlist
      description: Repeating an active entry adds nothing. Fails with 403 `client_blocked` or 422 `waitlist_limit`.
      tags:
        - Public
      x-access-level: verified_phone
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PublicWaitlistInput'
      responses:
        '204':
          description: The client is on the waitlist.
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/offer:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    get:
      operationId: getOffer
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The link's offer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicOffer'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/offer/acceptance:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    post:
      operationId: acceptOffer
      description: |
        A repeat returns a new link to the same appointment. Fails with 409 `offer_ended` or
        422 `health_form_required`.
      tags:
        - Public
      x-access-level: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OfferAcceptanceInput'
      responses:
        '201':
          description: The token of the appointment's manage link.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicBookingResult'
        default:
          $ref: '#/components/responses/Error'
  /public/links/{token}/offer/decline:
    parameters:
      - $ref: '#/components/parameters/LinkToken'
    post:
      operationId: declineOffer
      description: The entry keeps its position for other slots. An offer that has ended stays as it is.
      tags:
        - Public
      x-access-level: public
      security: []
      responses:
        '200':
          description: The offer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicOffer'
        default:
          $ref: '#/components/responses/Error'
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    From:
      name: from
      in: query
      required: true
      explode: false
      schema:
        $ref: '#/components/schemas/LocalDate'
    To:
      name: to
      in: query
      required: true
      explode: false
      description: Inclusive.
      schema:
        $ref: '#/components/schemas/LocalDate'
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        $ref: '#/components/schemas/ID'
    Limit:
      name: limit
      in: query
      description: Page size; 50 if omitted.
      schema:
        type: integer
        minimum: 1
        maximum: 1000
    Search:
      name: search
      in: query
      schema:
        type: string
        maxLength: 100
    Slug:
      name: slug
      in: path
      required: true
      schema:
        type: string
        maxLength: 200
    LinkToken:
      name: token
      in: path
      required: true
      schema:
        type: string
        maxLength: 200
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: One value per form. A retry with the same key and body returns the first result.
      schema:
        type: string
        minLength: 16
        maxLength: 100
    ImportFileName:
      name: fileName
      in: query
      required: true
      description: 'Its extension gives the format: `.xlsx`, `.vcf`, else CSV.'
      schema:
        type: string
        maxLength: 300
    ImportColumns:
      name: columns
      in: query
      description: The field of each column, in place of the recognized ones.
      schema:
        type: array
        maxItems: 200
        items:
          $ref: '#/components/schemas/ImportField'
    ImportDateOrder:
      name: dateOrder
      in: query
      schema:
        $ref: '#/components/schemas/DateOrder'
    FormLanguage:
      name: language
      in: query
      required: true
      description: The language in which the client reads the form.
      schema:
        $ref: '#/components/schemas/Language'
    GatewayTimestamp:
      name: Kavua-Timestamp
      in: header
      required: true
      description: Unix seconds.
      schema:
        type: string
        maxLength: 20
    GatewaySignature:
      name: Kavua-Signature
      in: header
      required: true
      description: Lowercase hex HMAC-SHA256 of the timestamp, a period and the raw body.
      schema:
        type: string
        maxLength: 200
  responses:
    Error:
      description: The request failed and changed nothing.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
    ReceiptDocument:
      description: The receipt as a PDF.
      content:
        application/pdf:
          schema:
            type: string
            format: binary
  schemas:
    ErrorBody:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: 'Stable identifier to branch on, such as `slot_conflict`.'
        message:
          type: string
          description: Text for the user.
        fields:
          type: object
          description: Text for the user by field path, such as `items.0.serviceId`.
          additionalProperties:
            type: string
        appointment:
          $ref: '#/components/schemas/Appointment'
    ID:
      type: string
      format: uuid
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    LocalDate:
      type: string
      format: date
      x-go-type: civil.Date
      x-go-type-import:
        path: cloud.google.com/go/civil
    Instant:
      type: string
      format: date-time
    MinuteOfDay:
      type: integer
      minimum: 0
      maximum: 1440
      description: 'Wall-clock time: 570 is 09:30.'
    MinuteRange:
      type: object
      required:
        - startMinute
        - endMinute
      properties:
        startMinute:
          $ref: '#/components/schemas/MinuteOfDay'
        endMinute:
          $ref: '#/components/schemas/MinuteOfDay'
    Agorot:
      type: integer
      minimum: 0
      maximum: 100000000
    Name:
      type: string
      minLength: 1
      maxLength: 100
      format: non-blank
    Phone:
      type: string
      maxLength: 40
      description: Any spelling in a request; E.164 in a response.
    OneTimeCode:
      type: string
      pattern: '^[0-9]{6}$'
    Language:
      type: string
      enum:
        - en
        - he
    Permission:
      type: string
      enum:
        - calendar.all
        - register
        - reports
        - clients.delete
        - settings
    BusinessSwitchInput:
      type: object
      required:
        - businessId
      properties:
        businessId:
          $ref: '#/components/schemas/ID'
    EmailVerificationInput:
      type: object
      required:
        - code
      properties:
        code:
          $ref: '#/components/schemas/OneTimeCode'
    PasswordChangeInput:
      type: object
      required:
        - password
      properties:
        currentPassword:
          type: string
          maxLength: 200
          description: Required if the user has a password.
        password:
          $ref: '#/components/schemas/Password'
    ClosingBusiness:
      type: object
      required:
        - id
        - name
        - upcomingAppointmentCount
      properties:
        id:
          $ref: '#/components/schemas/ID'
        name:
          type: string
        upcomingAppointmentCount:
          type: integer
    AccountDeletionInput:
      type: object
      required:
        - closingBusinessIds
      properties:
        password:
          type: string
          maxLength: 200
        code:
          $ref: '#/components/schemas/OneTimeCode'
        closingBusinessIds:
          type: array
          description: The businesses that the user agrees to close. If another would close, the response is 409.
          maxItems: 1000
          items:
            $ref: '#/components/schemas/ID'
          x-go-name: ClosingBusinessIDs
      description: Needs the user's password, or an `account_deletion` code sent to their address.
    AppointmentStatus:
      type: string
      enum:
        - requested
        - booked
        - confirmed
        - arrived
        - completed
        - cancelled
        - no_show
    AppointmentSource:
      type: string
      enum:
        - staff
        - online
    DepositStatus:
      type: string
      enum:
        - none
        - requested
        - paid
        - refund_due
        - refunded
        - forfeited
    CancellationReason:
      type: string
      enum:
        - client
        - business
        - hold_expired
    SeriesScope:
      type: string
      enum:
        - single
        - following
    SkipReason:
      type: string
      description: '`unavailable`: the service is archived, or the staff member no longer performs it.'
      enum:
        - conflict
        - time_off
        - unavailable
    Recurrence:
      type: object
      description: Set at most one of `count` and `until`. `count` includes skipped dates.
      required:
        - intervalWeeks
      properties:
        intervalWeeks:
          type: integer
          minimum: 1
          maximum: 26
        count:
          type: integer
          minimum: 2
          maximum: 260
        until:
          $ref: '#/components/schemas/LocalDate'
    AppointmentItemInput:
      type: object
      description: Items run one after another. `durationMinutes` replaces the service's duration.
      required:
        - serviceId
        - staffId
      properties:
        serviceId:
          $ref: '#/components/schemas/ID'
        staffId:
          $ref: '#/components/schemas/ID'
        durationMinutes:
          $ref: '#/components/schemas/DurationMinutes'
    AppointmentItemsInput:
      type: array
      minItems: 1
      maxItems: 5
      items:
        $ref: '#/components/schemas/AppointmentItemInput'
    AppointmentNote:
      type: string
      maxLength: 2000
    NewAppointmentInput:
      type: object
      required:
        - clientId
        - startsAt
        - items
      properties:
        clientId:
          $ref: '#/components/schemas/ID'
        startsAt:
          $ref: '#/components/schemas/Instant'
        items:
          $ref: '#/components/schemas/AppointmentItemsInput'
        note:
          $ref: '#/components/schemas/AppointmentNote'
        recurrence:
          $ref: '#/components/schemas/Recurrence'
        allowOutsideHours:
          type: boolean
        requestDeposit:
          type: boolean
          description: Holds the (first) appointment as `requested` and asks the client for the deposit.
    AppointmentUpdateInput:
      type: object
      description: An omitted `note` stays. `recurrence` starts a new series here, in place of the following occurrences.
      required:
        - version
        - startsAt
        - items
        - scope
      properties:
        version:
          $ref: '#/components/schemas/AppointmentVersion'
        startsAt:
          $ref: '#/components/schemas/Instant'
        items:
          $ref: '#/components/schemas/AppointmentItemsInput'
        note:
          $ref: '#/components/schemas/AppointmentNote'
        scope:
          $ref: '#/components/schemas/SeriesScope'
        recurrence:
          $ref: '#/components/schemas/Recurrence'
        allowOutsideHours:
          type: boolean
    AppointmentVersion:
      type: integer
      minimum: 1
      maximum: 1000000
    StatusUpdateInput:
      type: object
      required:
        - status
      properties:
        status:
          $ref: '#/components/schemas/AppointmentStatus'
    CancellationInput:
      type: object
      required:
        - reason
        - scope
      properties:
        reason:
          type: string
          enum:
            - client
            - business
          description: Who asked for it.
        scope:
          $ref: '#/components/schemas/SeriesScope'
    AppointmentItem:
      type: object
      description: "`startMinute` counts from midnight of the appointment's `date`, so it can exceed 1440."
      required:
        - id
        - serviceId
        - serviceName
        - staffId
        - startMinute
        - durationMinutes
        - bufferMinutes
        - priceAgorot
      properties:
        id:
          $ref: '#/components/schemas/ID'
        serviceId:
          $ref: '#/components/schemas/ID'
        serviceName:
          type: string
        staffId:
          $ref: '#/components/schemas/ID'
        startMinute:
          type: integer
        durationMinutes:
          type: integer
        bufferMinutes:
          type: integer
        processingTime:
          $ref: '#/components/schemas/ProcessingTime'
        priceAgorot:
          $ref: '#/components/schemas/Agorot'
    Appointment:
      type: object
      required:
        - id
        - version
        - clientId
        - clientName
        - date
        - startsAt
        - endsAt
        - status
        - allowedStatuses
        - isEditable
        - source
        - depositStatus
        - depositAgorot
        - note
        - items
        - isFirstVisit
        - hasHealthAlert
        - isFormMissing
      properties:
        id:
          $ref: '#/components/schemas/ID'
        version:
          $ref: '#/components/schemas/AppointmentVersion'
        clientId:
          $ref: '#/components/schemas/ID'
        clientName:
          type: string
        clientPhone:
          $ref: '#/components/schemas/Phone'
        date:
          $ref: '#/components/schemas/LocalDate'
        startsAt:
          $ref: '#/components/schemas/Instant'
        endsAt:
          $ref: '#/components/schemas/Instant'
        status:
          $ref: '#/components/schemas/AppointmentStatus'
        allowedStatuses:
          description: The statuses it can change to. `completed` is reached by charging.
          type: array
          items:
            $ref: '#/components/schemas/AppointmentStatus'
        isEditable:
          type: boolean
          description: Whether it can be edited and moved.
        source:
          $ref: '#/components/schemas/AppointmentSource'
        cancellationReason:
          $ref: '#/components/schemas/CancellationReason'
        depositStatus:
          $ref: '#/components/schemas/DepositStatus'
        depositAgorot:
          $ref: '#/components/schemas/Agorot'
        seriesId:
          $ref: '#/components/schemas/ID'
        holdExpiresAt:
          $ref: '#/components/schemas/Instant'
        seriesIndex:
          type: integer
          description: 0 for the first occurrence.
        intervalWeeks:
          type: integer
          description: Set for an occurrence of a series.
        note:
          $ref: '#/components/schemas/AppointmentNote'
        items:
          type: array
          items:
            $ref: '#/components/schemas/AppointmentItem'
        isFirstVisit:
          type: boolean
        hasHealthAlert:
          type: boolean
        isFormMissing:
          type: boolean
    SkippedDate:
      type: object
      required:
        - date
        - reason
      properties:
        date:
          $ref: '#/components/schemas/LocalDate'
        reason:
          $ref: '#/components/schemas/SkipReason'
    BookingResult:
      type: object
      required:
        - appointment
        - appointmentCount
        - skippedDates
      properties:
        appointment:
          $ref: '#/components/schemas/Appointment'
        appointmentCount:
          type: integer
          description: How many appointments were booked or changed.
        skippedDates:
          type: array
          items:
            $ref: '#/components/schemas/SkippedDate'
    SeriesPreviewInput:
      type: object
      required:
        - startsAt
        - items
        - recurrence
      properties:
        startsAt:
          $ref: '#/components/schemas/Instant'
        items:
          $ref: '#/components/schemas/AppointmentItemsInput'
        recurrence:
          $ref: '#/components/schemas/Recurrence'
        excludeAppointmentId:
          $ref: '#/components/schemas/ID'
    SeriesPreview:
      type: object
      required:
        - dates
        - skippedDates
      properties:
        dates:
          type: array
          items:
            $ref: '#/components/schemas/LocalDate'
        skippedDates:
          type: array
          items:
            $ref: '#/components/schemas/SkippedDate'
    SkippedOccurrence:
      type: object
      required:
        - id
        - clientId
        - clientName
        - date
        - reason
      properties:
        id:
          $ref: '#/components/schemas/ID'
        clientId:
          $ref: '#/components/schemas/ID'
        clientName:
          type: string
        date:
          $ref: '#/components/schemas/LocalDate'
        reason:
          $ref: '#/components/schemas/SkipReason'
    Address:
      type: string
      minLength: 1
      maxLength: 254
      description: An email address or a phone number.
    Password:
      type: string
      minLength: 8
      maxLength: 72
    CodePurpose:
      type: string
      enum:
        - sign_in
        - password_reset
        - email_verification
        - invitation
        - account_deletion
    SignUpInput:
      type: object
      required:
        - email
        - password
      properties:
        email:
          $ref: '#/components/schemas/Address'
        password:
          $ref: '#/components/schemas/Password'
    SignInInput:
      type: object
      required:
        - email
        - password
      properties:
        email:
          $ref: '#/components/schemas/Address'
        password:
          type: string
          minLength: 1
          maxLength: 200
    CodeRequestInput:
      type: object
      required:
        - address
        - purpose
      properties:
        address:
          $ref: '#/components/schemas/Address'
        purpose:
          $ref: '#/components/schemas/CodePurpose'
    CodeVerificationInput:
      type: object
      required:
        - address
        - code
      properties:
        address:
          $ref: '#/components/schemas/Address'
        code:
          $ref: '#/components/schemas/OneTimeCode'
    PasswordResetInput:
      type: object
      required:
        - address
        - code
        - password
      properties:
        address:
          $ref: '#/components/schemas/Address'
        code:
          $ref: '#/components/schemas/OneTimeCode'
        password:
          $ref: '#/components/schemas/Password'
    SessionGrant:
      type: object
      required:
        - token
        - session
      properties:
        token:
          type: string
        session:
          $ref: '#/components/schemas/Session'
    Session:
      type: object
      required:
        - user
        - businesses
      properties:
        user:
          $ref: '#/components/schemas/User'
        membership:
          $ref: '#/components/schemas/Membership'
        businesses:
          type: array
          items:
            $ref: '#/components/schemas/BusinessSummary'
        expiredInvitationBusinessName:
          type: string
          description: For a verified user in no business, the business whose invitation to them has expired.
    User:
      type: object
      required:
        - id
        - isVerified
        - hasPassword
      properties:
        id:
          $ref: '#/components/schemas/ID'
        email:
          type: string
        phone:
          $ref: '#/components/schemas/Phone'
        isVerified:
          type: boolean
        hasPassword:
          type: boolean
    Membership:
      type: object
      required:
        - businessId
        - staffId
        - staffName
        - roleId
        - permissions
      properties:
        businessId:
          $ref: '#/components/schemas/ID'
        staffId:
          $ref: '#/components/schemas/ID'
        staffName:
          type: string
        roleId:
          $ref: '#/components/schemas/ID'
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
    BusinessSummary:
      type: object
      required:
        - id
        - name
      properties:
        id:
          $ref: '#/components/schemas/ID'
        name:
          type: string
    ServiceChoice:
      type: object
      description: Without `staffId`, anyone who performs the service.
      required:
        - serviceId
      properties:
        serviceId:
          $ref: '#/components/schemas/ID'
        staffId:
          $ref: '#/components/schemas/ID'
    ServiceChoices:
      type: array
      minItems: 1
      maxItems: 5
      items:
        $ref: '#/components/schemas/ServiceChoice'
    StaffSlotQuery:
      type: object
      required:
        - date
        - items
      properties:
        date:
          $ref: '#/components/schemas/LocalDate'
        items:
          $ref: '#/components/schemas/AppointmentItemsInput'
        excludeAppointmentId:
          $ref: '#/components/schemas/ID'
    Slot:
      type: object
      required:
        - startsAt
        - startMinute
        - durationMinutes
        - priceAgorot
        - staffIds
        - isRecommended
      properties:
        startsAt:
          $ref: '#/components/schemas/Instant'
        startMinute:
          $ref: '#/components/schemas/MinuteOfDay'
        durationMinutes:
          type: integer
        priceAgorot:
          type: integer
        staffIds:
          type: array
          description: One per item.
          items:
            $ref: '#/components/schemas/ID'
        isRecommended:
          type: boolean
          description: It leaves no gap too short to sell.
    BusinessProfile:
      type: object
      required:
        - name
        - slug
        - timeZone
        - phone
        - address
        - language
      properties:
        name:
          $ref: '#/components/schemas/Name'
        slug:
          type: string
          minLength: 3
          maxLength: 50
          pattern: '^[a-z0-9]+(-[a-z0-9]+)*$'
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          description: An IANA name.
        phone:
          $ref: '#/components/schemas/Phone'
        address:
          type: string
          maxLength: 200
        language:
          $ref: '#/components/schemas/Language'
    BusinessKind:
      type: string
      enum:
        - hair
        - barber
        - nails
        - brows
        - beauty
    NewBusinessInput:
      type: object
      required:
        - profile
        - kind
        - ownerName
      properties:
        profile:
          $ref: '#/components/schemas/BusinessProfile'
        kind:
          $ref: '#/components/schemas/BusinessKind'
        ownerName:
          $ref: '#/components/schemas/Name'
    SlugSuggestion:
      type: object
      required:
        - slug
      properties:
        slug:
          type: string
    BookingRules:
      type: object
      required:
        - minLeadMinutes
        - maxAdvanceDays
        - cancelWindowHours
      properties:
        minLeadMinutes:
          type: integer
          minimum: 0
          maximum: 10080
        maxAdvanceDays:
          type: integer
          minimum: 1
          maximum: 365
        cancelWindowHours:
          type: integer
          minimum: 0
          maximum: 336
    WorkingDay:
      type: object
      required:
        - weekday
        - startMinute
        - endMinute
        - breaks
      properties:
        weekday:
          type: integer
          minimum: 0
          maximum: 6
          description: 0 is Sunday.
        startMinute:
          $ref: '#/components/schemas/MinuteOfDay'
        endMinute:
          $ref: '#/components/schemas/MinuteOfDay'
        breaks:
          type: array
          maxItems: 4
          items:
            $ref: '#/components/schemas/MinuteRange'
    WeeklyHours:
      type: object
      description: A weekday that `days` omits is closed.
      required:
        - days
      properties:
        days:
          type: array
          maxItems: 7
          items:
            $ref: '#/components/schemas/WorkingDay'
    SetupStep:
      type: string
      enum:
        - services
        - hours
        - rules
        - done
    SetupStepInput:
      type: object
      required:
        - setupStep
      properties:
        setupStep:
          $ref: '#/components/schemas/SetupStep'
    Business:
      type: object
      required:
        - id
        - profile
        - kind
        - currency
        - bookingUrl
        - bookingRules
        - weeklyHours
        - setupStep
      properties:
        id:
          $ref: '#/components/schemas/ID'
        profile:
          $ref: '#/components/schemas/BusinessProfile'
        kind:
          $ref: '#/components/schemas/BusinessKind'
        currency:
          type: string
        bookingUrl:
          type: string
        logoPath:
          type: string
          description: The public URL path of the logo.
        bookingRules:
          $ref: '#/components/schemas/BookingRules'
        weeklyHours:
          $ref: '#/components/schemas/WeeklyHours'
        setupStep:
          $ref: '#/components/schemas/SetupStep'
    Calendar:
      type: object
      required:
        - days
        - appointments
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/CalendarDay'
        appointments:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
    CalendarDay:
      type: object
      required:
        - date
        - staff
      properties:
        date:
          $ref: '#/components/schemas/LocalDate'
        staff:
          type: array
          description: One per active bookable member.
          items:
            $ref: '#/components/schemas/StaffDay'
    StaffDay:
      type: object
      required:
        - staffId
        - openRanges
        - blockedRanges
        - openMinutes
        - bookedMinutes
      properties:
        staffId:
          $ref: '#/components/schemas/ID'
        openRanges:
          description: Working hours less breaks and time off.
          type: array
          items:
            $ref: '#/components/schemas/MinuteRange'
        blockedRanges:
          type: array
          items:
            $ref: '#/components/schemas/BlockedRange'
        openMinutes:
          type: integer
        bookedMinutes:
          type: integer
          description: The occupied part of `openMinutes`.
    BlockedRange:
      type: object
      description: Time off if it has `timeOffId`, else a break.
      required:
        - startMinute
        - endMinute
      properties:
        startMinute:
          $ref: '#/components/schemas/MinuteOfDay'
        endMinute:
          $ref: '#/components/schemas/MinuteOfDay'
        timeOffId:
          $ref: '#/components/schemas/ID'
        reason:
          type: string
    TimeOffInput:
      type: object
      description: Without `staffId` it closes the whole business.
      required:
        - startsAt
        - endsAt
        - reason
      properties:
        staffId:
          $ref: '#/components/schemas/ID'
        startsAt:
          $ref: '#/components/schemas/Instant'
        endsAt:
          $ref: '#/components/schemas/Instant'
        reason:
          type: string
          maxLength: 100
    TimeOff:
      allOf:
        - $ref: '#/components/schemas/TimeOffInput'
        - type: object
          required:
            - id
          properties:
            id:
              $ref: '#/components/schemas/ID'
    TimeOffResult:
      type: object
      required:
        - timeOff
        - overlappingAppointments
      properties:
        timeOff:
          $ref: '#/components/schemas/TimeOff'
        overlappingAppointments:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
    DateHoursInput:
      type: object
      description: Without `staffId` they are the business's hours for the date.
      required:
        - date
        - startMinute
        - endMinute
      properties:
        staffId:
          $ref: '#/components/schemas/ID'
        date:
          $ref: '#/components/schemas/LocalDate'
        startMinute:
          $ref: '#/components/schemas/MinuteOfDay'
        endMinute:
          $ref: '#/components/schemas/MinuteOfDay'
    DateHours:
      allOf:
        - $ref: '#/components/schemas/DateHoursInput'
        - type: object
          required:
            - id
          properties:
            id:
              $ref: '#/components/schemas/ID'
    ImportField:
      type: string
      enum:
        - ignored
        - name
        - first_name
        - last_name
        - phone
        - birthday
        - note
    DateOrder:
      type: string
      enum:
        - day_first
        - month_first
    ClientFileUpload:
      type: object
      required:
        - file
      properties:
        file:
          type: string
          format: binary
    ImportColumn:
      type: object
      required:
        - header
        - sample
        - field
      properties:
        header:
          type: string
          description: Empty if the file has no header row.
        sample:
          type: string
          description: The column's first value.
        field:
          $ref: '#/components/schemas/ImportField'
    ImportedClient:
      type: object
      required:
        - name
      properties:
        name:
          type: string
        phone:
          $ref: '#/components/schemas/Phone'
        birthday:
          $ref: '#/components/schemas/LocalDate'
        note:
          type: string
    ImportSkipReason:
      type: string
      enum:
        - already_exists
        - missing_name
        - unreadable_name
        - name_too_long
        - invalid_phone
        - invalid_birthday
    SkippedRow:
      type: object
      required:
        - rowNumber
        - name
        - reason
        - value
      properties:
        rowNumber:
          type: integer
          description: As a spreadsheet shows it.
        name:
          type: string
        reason:
          $ref: '#/components/schemas/ImportSkipReason'
        value:
          type: string
          description: The rejected phone or birthday.
    ImportResult:
      type: object
      required:
        - addedCount
        - skippedRows
      properties:
        addedCount:
          type: integer
        skippedRows:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRow'
    ImportAnalysis:
      type: object
      required:
        - columns
        - sampleClients
        - result
      properties:
        columns:
          type: array
          description: Empty for a vCard file.
          items:
            $ref: '#/components/schemas/ImportColumn'
        ambiguousDate:
          type: string
          description: 'A date that reads in both orders, if the file needs `dateOrder`.'
        sampleClients:
          type: array
          description: The first five clients to add.
          items:
            $ref: '#/components/schemas/ImportedClient'
        result:
          $ref: '#/components/schemas/ImportResult'
    ContactInput:
      type: object
      required:
        - name
        - phones
      properties:
        name:
          type: string
          maxLength: 1000
        phones:
          type: array
          maxItems: 50
          items:
            type: string
            maxLength: 200
    ContactImportInput:
      type: object
      required:
        - contacts
      properties:
        contacts:
          type: array
          maxItems: 1000
          items:
            $ref: '#/components/schemas/ContactInput'
    MergeInput:
      type: object
      required:
        - duplicateId
      properties:
        duplicateId:
          $ref: '#/components/schemas/ID'
    BlockInput:
      type: object
      required:
        - isBlocked
      properties:
        isBlocked:
          type: boolean
    TreatmentNoteBody:
      type: string
      minLength: 1
      maxLength: 4000
      format: non-blank
    TreatmentNoteInput:
      type: object
      required:
        - body
      properties:
        body:
          $ref: '#/components/schemas/TreatmentNoteBody'
    NewTreatmentNoteInput:
      type: object
      required:
        - body
      properties:
        body:
          $ref: '#/components/schemas/TreatmentNoteBody'
        appointmentId:
          $ref: '#/components/schemas/ID'
    TreatmentNote:
      type: object
      required:
        - id
        - body
        - authorStaffId
        - authorName
        - date
      properties:
        id:
          $ref: '#/components/schemas/ID'
        body:
          $ref: '#/components/schemas/TreatmentNoteBody'
        authorStaffId:
          $ref: '#/components/schemas/ID'
        authorName:
          type: string
        date:
          $ref: '#/components/schemas/LocalDate'
        appointment:
          $ref: '#/components/schemas/AppointmentLabel'
    AppointmentLabel:
      type: object
      description: The appointment that a note or a photo belongs to.
      required:
        - id
        - date
        - serviceNames
      properties:
        id:
          $ref: '#/components/schemas/ID'
        date:
          $ref: '#/components/schemas/LocalDate'
        serviceNames:
          type: array
          items:
            type: string
    TreatmentNotePage:
      type: object
      required:
        - notes
      properties:
        notes:
          type: array
          items:
            $ref: '#/components/schemas/TreatmentNote'
        nextCursor:
          $ref: '#/components/schemas/ID'
    ClientInput:
      type: object
      required:
        - name
        - language
        - marketingOptIn
      properties:
        name:
          $ref: '#/components/schemas/Name'
        phone:
          $ref: '#/components/schemas/Phone'
        birthday:
          $ref: '#/components/schemas/LocalDate'
        language:
          $ref: '#/components/schemas/Language'
        marketingOptIn:
          type: boolean
    Client:
      allOf:
        - $ref: '#/components/schemas/ClientInput'
        - type: object
          required:
            - id
            - isBlocked
          properties:
            id:
              $ref: '#/components/schemas/ID'
            isBlocked:
              type: boolean
              description: A blocked client cannot book online.
    ClientPage:
      type: object
      required:
        - clients
      properties:
        clients:
          type: array
          items:
            $ref: '#/components/schemas/Client'
        nextCursor:
          $ref: '#/components/schemas/ID'
    ClientFile:
      type: object
      required:
        - client
        - visitCount
        - noShowCount
        - upcomingCount
        - formStatus
        - healthAlerts
      properties:
        client:
          $ref: '#/components/schemas/Client'
        visitCount:
          type: integer
          description: Completed appointments.
        noShowCount:
          type: integer
        upcomingCount:
          type: integer
          description: The appointments that a delete would cancel.
        lastVisitDate:
          $ref: '#/components/schemas/LocalDate'
        spentAgorot:
          type: integer
          description: Money received less money refunded. Needs `register`.
        formStatus:
          $ref: '#/components/schemas/FormStatus'
        formSignedDate:
          $ref: '#/components/schemas/LocalDate'
        healthAlerts:
          type: array
          items:
            $ref: '#/components/schemas/HealthAlert'
    HistoryEntry:
      type: object
      required:
        - appointment
        - photoCount
      properties:
        appointment:
          $ref: '#/components/schemas/Appointment'
        photoCount:
          type: integer
        sale:
          $ref: '#/components/schemas/HistorySale'
    HistorySale:
      type: object
      description: Needs `register`.
      required:
        - totalAgorot
        - methods
      properties:
        totalAgorot:
          $ref: '#/components/schemas/Agorot'
        methods:
          type: array
          items:
            $ref: '#/components/schemas/PaymentMethod'
        punchCardVisit:
          type: integer
          description: 'Which visit of a punch card this was, from 1.'
    HistoryPage:
      type: object
      required:
        - entries
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEntry'
        nextCursor:
          $ref: '#/components/schemas/ID'
    DepositAction:
      type: string
      enum:
        - record
        - request
        - waive
        - restore
        - refund
        - reject_claim
    DepositRequestInput:
      type: object
      required:
        - amountAgorot
      properties:
        amountAgorot:
          $ref: '#/components/schemas/PositiveAgorot'
    AppointmentBilling:
      type: object
      required:
        - depositStatus
        - depositAgorot
        - isClaimed
        - isLateToCancel
        - depositActions
        - dueAgorot
        - usesPunchCard
      description: '`depositAgorot` is what is left to refund when `depositStatus` is `refund_due`.'
      properties:
        depositStatus:
          $ref: '#/components/schemas/DepositStatus'
        depositAgorot:
          $ref: '#/components/schemas/Agorot'
        isClaimed:
          type: boolean
          description: Whether the client reported paying and staff have yet to review it.
        isLateToCancel:
          type: boolean
          description: Whether a cancellation by the client now forfeits a paid deposit.
        depositActions:
          type: array
          items:
            $ref: '#/components/schemas/DepositAction'
        dueAgorot:
          type: integer
          description: What charging the booked services would leave to pay.
        usesPunchCard:
          type: boolean
        deposit:
          $ref: '#/components/schemas/Payment'
        sale:
          $ref: '#/components/schemas/Payment'
    DepositTask:
      type: object
      required:
        - kind
        - appointmentId
        - clientId
        - clientName
        - startsAt
        - amountAgorot
      properties:
        kind:
          type: string
          description: '`lapsed_claim`: the hold expired or was cancelled before staff reviewed the claim.'
          enum:
            - claim
            - lapsed_claim
            - refund_due
        appointmentId:
          $ref: '#/components/schemas/ID'
        clientId:
          $ref: '#/components/schemas/ID'
        clientName:
          type: string
        clientPhone:
          $ref: '#/components/schemas/Phone'
        startsAt:
          $ref: '#/components/schemas/Instant'
        amountAgorot:
          $ref: '#/components/schemas/Agorot'
    LinkedDeposit:
      type: object
      required:
        - status
        - amountAgorot
        - isClaimed
        - paymentDetails
      properties:
        status:
          $ref: '#/components/schemas/DepositStatus'
        amountAgorot:
          $ref: '#/components/schemas/Agorot'
        holdExpiresAt:
          $ref: '#/components/schemas/Instant'
        isClaimed:
          type: boolean
        paymentDetails:
          $ref: '#/components/schemas/PaymentDetails'
    BilingualText:
      type: object
      description: An empty text falls back to the other language.
      required:
        - en
        - he
      properties:
        en:
          type: string
          maxLength: 300
        he:
          type: string
          maxLength: 300
    QuestionID:
      type: string
      minLength: 1
      maxLength: 50
    FormQuestion:
      type: object
      required:
        - id
        - text
        - isFlagged
        - alertLabel
      properties:
        id:
          $ref: '#/components/schemas/QuestionID'
        text:
          $ref: '#/components/schemas/BilingualText'
        isFlagged:
          type: boolean
          description: 'A "yes" shows an alert, named by `alertLabel` or else by `text`.'
        alertLabel:
          $ref: '#/components/schemas/BilingualText'
    FormQuestions:
      type: array
      minItems: 1
      maxItems: 30
      items:
        $ref: '#/components/schemas/FormQuestion'
    FormTemplateInput:
      type: object
      required:
        - questions
      properties:
        questions:
          $ref: '#/components/schemas/FormQuestions'
    FormTemplate:
      type: object
      required:
        - version
        - questions
      properties:
        version:
          type: integer
        questions:
          $ref: '#/components/schemas/FormQuestions'
    BlankQuestion:
      type: object
      required:
        - id
        - text
      properties:
        id:
          $ref: '#/components/schemas/QuestionID'
        text:
          type: string
    BlankForm:
      type: object
      required:
        - templateVersion
        - questions
        - declaration
        - privacyNotice
      properties:
        templateVersion:
          type: integer
        questions:
          type: array
          items:
            $ref: '#/components/schemas/BlankQuestion'
        declaration:
          type: string
          description: What the signature affirms.
        privacyNotice:
          type: string
          description: 'Who keeps the answers, why, and how to have them corrected or deleted.'
    LinkForm:
      type: object
      required:
        - clientName
        - isSigned
        - form
      properties:
        clientName:
          type: string
        isSigned:
          type: boolean
          description: The client has signed the current version since the latest request.
        form:
          $ref: '#/components/schemas/BlankForm'
    FormAnswer:
      type: object
      required:
        - questionId
        - isYes
      properties:
        questionId:
          $ref: '#/components/schemas/QuestionID'
        isYes:
          type: boolean
        details:
          type: string
          maxLength: 500
          description: Kept only with a "yes".
    SignaturePoint:
      type: object
      description: In any unit, with y growing downwards. The server scales the drawing to fit.
      required:
        - x
        - 'y'
      properties:
        x:
          type: number
          minimum: -10000
          maximum: 10000
        'y':
          type: number
          minimum: -10000
          maximum: 10000
    SignatureStroke:
      type: array
      minItems: 1
      maxItems: 3000
      items:
        $ref: '#/components/schemas/SignaturePoint'
    Signature:
      type: object
      description: Needs `strokes`, or `typedName` as the keyboard alternative.
      properties:
        strokes:
          type: array
          maxItems: 200
          items:
            $ref: '#/components/schemas/SignatureStroke'
        typedName:
          type: string
          maxLength: 100
    FormSubmission:
      type: object
      description: Answers every question once. An old `templateVersion` fails with 409 `form_outdated`.
      required:
        - templateVersion
        - answers
        - signature
      properties:
        templateVersion:
          type: integer
          minimum: 1
          maximum: 1000000
        answers:
          type: array
          maxItems: 30
          items:
            $ref: '#/components/schemas/FormAnswer'
        signature:
          $ref: '#/components/schemas/Signature'
    FormStatus:
      type: string
      description: '`outdated`: the latest signed form is of an earlier version.'
      enum:
        - missing
        - outdated
        - current
    HealthAlert:
      type: object
      description: A "yes" to a flagged question.
      required:
        - label
        - details
      properties:
        label:
          $ref: '#/components/schemas/BilingualText'
        details:
          type: string
    SignedAnswer:
      type: object
      required:
        - question
        - isYes
        - details
        - isAlert
      properties:
        question:
          type: string
          description: The wording that the client read.
        isYes:
          type: boolean
        details:
          type: string
        isAlert:
          type: boolean
    SignedForm:
      type: object
      required:
        - id
        - templateVersion
        - answers
        - pdfKey
        - signedAt
      properties:
        id:
          $ref: '#/components/schemas/ID'
        templateVersion:
          type: integer
        answers:
          type: array
          items:
            $ref: '#/components/schemas/SignedAnswer'
        pdfKey:
          $ref: '#/components/schemas/FileKey'
        signatureKey:
          $ref: '#/components/schemas/FileKey'
        signedAt:
          $ref: '#/components/schemas/Instant'
    SignedFormPage:
      type: object
      required:
        - forms
      properties:
        forms:
          type: array
          items:
            $ref: '#/components/schemas/SignedForm'
        nextCursor:
          $ref: '#/components/schemas/ID'
    GatewayStatus:
      type: object
      description: '`status` is `sent`, `delivered` or `failed`.'
      required:
        - messageId
        - channel
        - status
      properties:
        messageId:
          $ref: '#/components/schemas/ID'
        channel:
          $ref: '#/components/schemas/MessageChannel'
        status:
          $ref: '#/components/schemas/MessageStatus'
    GatewayReply:
      type: object
      required:
        - providerId
        - from
        - text
      properties:
        providerId:
          type: string
          description: 'Identifies the reply, so that a repeat has no effect.'
        from:
          $ref: '#/components/schemas/Phone'
        text:
          type: string
        quotedProviderId:
          type: string
          description: The `providerId` of the message that it quotes.
    FileKey:
      type: string
      maxLength: 100
      description: 'Names a file at `/media/{key}`.'
    PhotoKind:
      type: string
      enum:
        - before
        - after
    UploadedPhoto:
      type: object
      required:
        - id
        - fileKey
        - thumbnailKey
      properties:
        id:
          $ref: '#/components/schemas/ID'
        fileKey:
          $ref: '#/components/schemas/FileKey'
        thumbnailKey:
          $ref: '#/components/schemas/FileKey'
    Photo:
      allOf:
        - $ref: '#/components/schemas/UploadedPhoto'
        - type: object
          required:
            - pairId
            - kind
            - takenAt
          properties:
            pairId:
              $ref: '#/components/schemas/ID'
            kind:
              $ref: '#/components/schemas/PhotoKind'
            takenAt:
              $ref: '#/components/schemas/Instant'
            appointment:
              $ref: '#/components/schemas/AppointmentLabel'
    PhotoPage:
      type: object
      required:
        - photos
      properties:
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        nextCursor:
          $ref: '#/components/schemas/ID'
    MessageSettings:
      type: object
      description: '`quietHours` runs past midnight if it ends before it starts.'
      required:
        - reminderHours
        - birthdayOn
      properties:
        reminderHours:
          type: integer
          minimum: 1
          maximum: 168
        birthdayOn:
          type: boolean
        quietHours:
          $ref: '#/components/schemas/MinuteRange'
    MessageTemplateInput:
      type: object
      required:
        - type
        - language
        - body
      properties:
        type:
          $ref: '#/components/schemas/MessageType'
        language:
          $ref: '#/components/schemas/Language'
        body:
          type: string
          minLength: 1
          maxLength: 600
          format: non-blank
    MessageTemplate:
      type: object
      required:
        - type
        - language
        - body
        - defaultBody
        - placeholders
      properties:
        type:
          $ref: '#/components/schemas/MessageType'
        language:
          $ref: '#/components/schemas/Language'
        body:
          type: string
        defaultBody:
          type: string
        placeholders:
          type: array
          description: What `body` can hold, with braces, in the template's language.
          items:
            type: string
    MessagePreview:
      type: object
      required:
        - text
        - smsSegmentCount
      properties:
        text:
          type: string
        smsSegmentCount:
          type: integer
    MessageChannel:
      type: string
      enum:
        - whatsapp
        - sms
    MessageStatus:
      type: string
      description: '`skipped` means that the message was outdated when its turn came.'
      enum:
        - queued
        - sent
        - delivered
        - failed
        - skipped
    MessageType:
      type: string
      enum:
        - confirmation
        - reminder
        - moved
        - cancelled
        - waitlist_offer
        - birthday
        - rebooking
        - receipt
        - deposit_request
        - form_request
        - invitation
        - otp
    MessageResolution:
      type: string
      description: What staff did about a failed message.
      enum:
        - retried
        - drafted
        - dismissed
    Message:
      type: object
      required:
        - id
        - clientId
        - clientName
        - phone
        - type
        - language
        - channel
        - status
        - body
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/ID'
        clientId:
          $ref: '#/components/schemas/ID'
        clientName:
          type: string
        phone:
          $ref: '#/components/schemas/Phone'
        appointmentId:
          $ref: '#/components/schemas/ID'
        appointmentStartsAt:
          $ref: '#/components/schemas/Instant'
        type:
          $ref: '#/components/schemas/MessageType'
        language:
          $ref: '#/components/schemas/Language'
        channel:
          $ref: '#/components/schemas/MessageChannel'
        status:
          $ref: '#/components/schemas/MessageStatus'
        resolution:
          $ref: '#/components/schemas/MessageResolution'
        body:
          type: string
          description: Without link tokens. Empty before the first attempt and after a data deletion.
        createdAt:
          $ref: '#/components/schemas/Instant'
    MessagePage:
      type: object
      required:
        - messages
      properties:
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          $ref: '#/components/schemas/ID'
    MessageDraft:
      type: object
      required:
        - phone
        - text
      properties:
        phone:
          $ref: '#/components/schemas/Phone'
        text:
          type: string
    MarketingConsent:
      type: object
      required:
        - marketingOptIn
      properties:
        marketingOptIn:
          type: boolean
    PaymentKind:
      type: string
      enum:
        - deposit
        - sale
        - refund
    PaymentMethod:
      type: string
      enum:
        - cash
        - bit
        - paybox
        - transfer
        - card_terminal
        - deposit_credit
    PaymentReference:
      type: string
      maxLength: 60
    PositiveAgorot:
      type: integer
      minimum: 1
      maximum: 100000000
    Tender:
      type: object
      required:
        - method
        - amountAgorot
      properties:
        method:
          $ref: '#/components/schemas/PaymentMethod'
        amountAgorot:
          $ref: '#/components/schemas/PositiveAgorot'
        reference:
          $ref: '#/components/schemas/PaymentReference'
    Discount:
      type: object
      required:
        - type
        - value
      properties:
        type:
          type: string
          enum:
            - percent
            - amount
        value:
          type: integer
          minimum: 0
          maximum: 100000000
          description: A percent up to 100 or agorot.
    SaleLineKind:
      type: string
      enum:
        - service
        - product
        - punch_card
    SaleLineInput:
      type: object
      required:
        - kind
        - itemId
        - quantity
        - unitPriceAgorot
      description: '`itemId` is a service, product or package. `staffId` defaults to the caller.'
      properties:
        kind:
          $ref: '#/components/schemas/SaleLineKind'
        itemId:
          $ref: '#/components/schemas/ID'
        staffId:
          $ref: '#/components/schemas/ID'
        quantity:
          type: integer
          minimum: 1
          maximum: 99
          description: Above 1 only for a product.
        unitPriceAgorot:
          $ref: '#/components/schemas/Agorot'
        skipPunchCard:
          type: boolean
          description: Charges for a service although the client has a card for it.
    SaleDraft:
      type: object
      description: With `appointmentId`, the client is the appointment's. With neither ID, it is a walk-in.
      required:
        - lines
      properties:
        appointmentId:
          $ref: '#/components/schemas/ID'
        clientId:
          $ref: '#/components/schemas/ID'
        lines:
          type: array
          minItems: 1
          maxItems: 30
          items:
            $ref: '#/components/schemas/SaleLineInput'
        discount:
          $ref: '#/components/schemas/Discount'
    SaleInput:
      type: object
      required:
        - draft
        - tenders
        - sendReceipt
      properties:
        draft:
          $ref: '#/components/schemas/SaleDraft'
        tenders:
          description: They sum to the total, and include the preview's deposit credit.
          type: array
          maxItems: 6
          items:
            $ref: '#/components/schemas/Tender'
        sendReceipt:
          type: boolean
    PaymentLine:
      type: object
      required:
        - kind
        - description
        - staffId
        - quantity
        - unitPriceAgorot
      properties:
        kind:
          type: string
          enum:
            - service
            - product
            - punch_card
            - deposit
        description:
          type: string
        staffId:
          $ref: '#/components/schemas/ID'
        quantity:
          type: integer
        unitPriceAgorot:
          $ref: '#/components/schemas/Agorot'
        punchCardVisit:
          type: integer
          description: 'Set on a redemption: which visit of the card it is, from 1.'
    SalePreview:
      type: object
      required:
        - lines
        - subtotalAgorot
        - discountAgorot
        - totalAgorot
        - depositCreditAgorot
        - dueAgorot
        - refundDueAgorot
      description: '`dueAgorot` is the total less the deposit credit; `refundDueAgorot` is the deposit left over.'
      properties:
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PaymentLine'
        subtotalAgorot:
          $ref: '#/components/schemas/Agorot'
        discountAgorot:
          $ref: '#/components/schemas/Agorot'
        totalAgorot:
          $ref: '#/components/schemas/Agorot'
        depositCreditAgorot:
          $ref: '#/components/schemas/Agorot'
        dueAgorot:
          $ref: '#/components/schemas/Agorot'
        refundDueAgorot:
          $ref: '#/components/schemas/Agorot'
    Payment:
      type: object
      required:
        - id
        - kind
        - date
        - createdAt
        - createdByStaffId
        - lines
        - subtotalAgorot
        - discountAgorot
        - totalAgorot
        - tenders
        - receivedAgorot
        - isVoided
        - canSendReceipt
      properties:
        id:
          $ref: '#/components/schemas/ID'
        kind:
          $ref: '#/components/schemas/PaymentKind'
        date:
          $ref: '#/components/schemas/LocalDate'
        createdAt:
          $ref: '#/components/schemas/Instant'
        createdByStaffId:
          $ref: '#/components/schemas/ID'
        clientId:
          $ref: '#/components/schemas/ID'
        clientName:
          type: string
        appointmentId:
          $ref: '#/components/schemas/ID'
        refundedPaymentId:
          $ref: '#/components/schemas/ID'
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PaymentLine'
        subtotalAgorot:
          $ref: '#/components/schemas/Agorot'
        discountPercent:
          type: integer
        discountAgorot:
          $ref: '#/components/schemas/Agorot'
        totalAgorot:
          $ref: '#/components/schemas/Agorot'
        tenders:
          type: array
          items:
            $ref: '#/components/schemas/Tender'
        receivedAgorot:
          type: integer
          description: 'The money that moved: negative for a refund, and without deposit credit.'
        isVoided:
          type: boolean
        receipt:
          $ref: '#/components/schemas/Receipt'
        canSendReceipt:
          type: boolean
          description: Whether it has a receipt and a client with a phone.
    MethodTotal:
      type: object
      required:
        - method
        - receivedAgorot
      properties:
        method:
          $ref: '#/components/schemas/PaymentMethod'
        receivedAgorot:
          type: integer
    PaymentPage:
      type: object
      description: The totals cover the whole range, whatever the search and the page.
      required:
        - payments
        - receivedAgorot
        - methodTotals
      properties:
        payments:
          type: array
          items:
            $ref: '#/components/schemas/Payment'
        nextCursor:
          $ref: '#/components/schemas/ID'
        receivedAgorot:
          type: integer
        methodTotals:
          type: array
          items:
            $ref: '#/components/schemas/MethodTotal'
    PunchCardVisit:
      type: object
      required:
        - paymentId
        - date
      properties:
        paymentId:
          $ref: '#/components/schemas/ID'
        date:
          $ref: '#/components/schemas/LocalDate'
    PunchCard:
      type: object
      required:
        - id
        - name
        - serviceId
        - paymentId
        - totalVisits
        - usedVisits
        - status
        - visits
      properties:
        id:
          $ref: '#/components/schemas/ID'
        name:
          type: string
        serviceId:
          $ref: '#/components/schemas/ID'
        paymentId:
          $ref: '#/components/schemas/ID'
        totalVisits:
          type: integer
        usedVisits:
          type: integer
        expiresOn:
          $ref: '#/components/schemas/LocalDate'
        status:
          type: string
          enum:
            - active
            - closed
            - expired
            - voided
        visits:
          type: array
          items:
            $ref: '#/components/schemas/PunchCardVisit'
    ProductInput:
      type: object
      required:
        - name
        - priceAgorot
      properties:
        name:
          $ref: '#/components/schemas/Name'
        priceAgorot:
          $ref: '#/components/schemas/Agorot'
    Product:
      allOf:
        - $ref: '#/components/schemas/ProductInput'
        - type: object
          required:
            - id
          properties:
            id:
              $ref: '#/components/schemas/ID'
    PunchCardPackageInput:
      type: object
      required:
        - name
        - serviceId
        - visitCount
        - priceAgorot
      properties:
        name:
          $ref: '#/components/schemas/Name'
        serviceId:
          $ref: '#/components/schemas/ID'
        visitCount:
          type: integer
          minimum: 2
          maximum: 50
        priceAgorot:
          $ref: '#/components/schemas/Agorot'
        validityMonths:
          type: integer
          minimum: 1
          maximum: 60
          description: Its cards never expire if omitted.
    PunchCardPackage:
      allOf:
        - $ref: '#/components/schemas/PunchCardPackageInput'
        - type: object
          required:
            - id
          properties:
            id:
              $ref: '#/components/schemas/ID'
    PublicProfile:
      type: object
      required:
        - name
        - slug
        - phone
        - address
        - timeZone
        - language
        - today
        - lastBookableDate
        - cancelWindowHours
      properties:
        name:
          type: string
        slug:
          type: string
        phone:
          $ref: '#/components/schemas/Phone'
        address:
          type: string
        timeZone:
          type: string
        language:
          $ref: '#/components/schemas/Language'
        logoPath:
          type: string
        today:
          $ref: '#/components/schemas/LocalDate'
        lastBookableDate:
          $ref: '#/components/schemas/LocalDate'
        cancelWindowHours:
          type: integer
    PublicBusiness:
      type: object
      required:
        - profile
        - weeklyHours
        - services
        - staff
      properties:
        profile:
          $ref: '#/components/schemas/PublicProfile'
        openUntilMinute:
          type: integer
          description: Today's closing time if it is still ahead.
        weeklyHours:
          $ref: '#/components/schemas/WeeklyHours'
        services:
          type: array
          items:
            $ref: '#/components/schemas/PublicService'
        staff:
          type: array
          items:
            $ref: '#/components/schemas/PublicStaffMember'
    PublicService:
      type: object
      required:
        - id
        - name
        - category
        - depositAgorot
        - requiresHealthForm
        - staff
      properties:
        id:
          $ref: '#/components/schemas/ID'
        name:
          type: string
        category:
          type: string
        depositAgorot:
          $ref: '#/components/schemas/Agorot'
        requiresHealthForm:
          type: boolean
        staff:
          type: array
          minItems: 1
          items:
            $ref: '#/components/schemas/PublicServiceStaff'
    PublicServiceStaff:
      type: object
      required:
        - staffId
        - priceAgorot
        - durationMinutes
      properties:
        staffId:
          $ref: '#/components/schemas/ID'
        priceAgorot:
          $ref: '#/components/schemas/Agorot'
        durationMinutes:
          $ref: '#/components/schemas/DurationMinutes'
    PublicStaffMember:
      type: object
      required:
        - id
        - name
      properties:
        id:
          $ref: '#/components/schemas/ID'
        name:
          type: string
    PublicDateQuery:
      type: object
      required:
        - from
        - to
        - items
      properties:
        from:
          $ref: '#/components/schemas/LocalDate'
        to:
          $ref: '#/components/schemas/LocalDate'
        items:
          $ref: '#/components/schemas/ServiceChoices'
    PublicSlotQuery:
      type: object
      required:
        - date
        - items
      properties:
        date:
          $ref: '#/components/schemas/LocalDate'
        items:
          $ref: '#/components/schemas/ServiceChoices'
    BookingCodeInput:
      type: object
      required:
        - phone
      properties:
        phone:
          $ref: '#/components/schemas/Phone'
    PhoneVerificationInput:
      type: object
      required:
        - phone
        - code
      properties:
        phone:
          $ref: '#/components/schemas/Phone'
        code:
          $ref: '#/components/schemas/OneTimeCode'
    PhoneVerification:
      type: object
      required:
        - token
        - phone
        - expiresAt
      properties:
        token:
          type: string
        phone:
          $ref: '#/components/schemas/Phone'
        expiresAt:
          $ref: '#/components/schemas/Instant'
    VerifiedClient:
      type: object
      required:
        - id
        - name
        - hasCurrentForm
        - marketingOptIn
        - usualItems
      properties:
        id:
          $ref: '#/components/schemas/ID'
        name:
          type: string
        hasCurrentForm:
          type: boolean
        marketingOptIn:
          type: boolean
        usualItems:
          type: array
          items:
            $ref: '#/components/schemas/ServiceChoice'
    PublicClientInput:
      type: object
      description: Selects the verified phone's client with this name, or creates one.
      required:
        - name
        - marketingOptIn
      properties:
        name:
          $ref: '#/components/schemas/Name'
        marketingOptIn:
          type: boolean
          description: True opts in; false changes nothing.
    PublicBookingInput:
      type: object
      required:
        - client
        - startsAt
        - items
      properties:
        client:
          $ref: '#/components/schemas/PublicClientInput'
        startsAt:
          $ref: '#/components/schemas/Instant'
        items:
          $ref: '#/components/schemas/ServiceChoices'
        form:
          $ref: '#/components/schemas/FormSubmission'
    PublicBookingResult:
      type: object
      required:
        - linkToken
      properties:
        linkToken:
          type: string
    LinkKind:
      type: string
      enum:
        - appointment
        - waitlist_offer
        - form
        - receipt
        - opt_out
    Link:
      type: object
      required:
        - kind
        - language
        - business
      properties:
        kind:
          $ref: '#/components/schemas/LinkKind'
        language:
          $ref: '#/components/schemas/Language'
        business:
          $ref: '#/components/schemas/PublicProfile'
    ManagedItem:
      type: object
      required:
        - serviceId
        - serviceName
        - staffName
        - durationMinutes
        - priceAgorot
      properties:
        serviceId:
          $ref: '#/components/schemas/ID'
        serviceName:
          type: string
        staffName:
          type: string
        durationMinutes:
          type: integer
        priceAgorot:
          $ref: '#/components/schemas/Agorot'
    ManagedAppointment:
      type: object
      required:
        - clientName
        - startsAt
        - endsAt
        - status
        - isPast
        - items
        - depositStatus
        - depositAgorot
        - canConfirm
        - canReschedule
        - canCancel
        - changeDeadline
        - serverTime
      properties:
        clientName:
          type: string
        startsAt:
          $ref: '#/components/schemas/Instant'
        endsAt:
          $ref: '#/components/schemas/Instant'
        status:
          $ref: '#/components/schemas/AppointmentStatus'
        cancellationReason:
          $ref: '#/components/schemas/CancellationReason'
        isPast:
          type: boolean
        items:
          type: array
          items:
            $ref: '#/components/schemas/ManagedItem'
        depositStatus:
          $ref: '#/components/schemas/DepositStatus'
        depositAgorot:
          $ref: '#/components/schemas/Agorot'
        holdExpiresAt:
          $ref: '#/components/schemas/Instant'
        canConfirm:
          type: boolean
        canReschedule:
          type: boolean
        canCancel:
          type: boolean
        changeDeadline:
          $ref: '#/components/schemas/Instant'
        serverTime:
          $ref: '#/components/schemas/Instant'
    RescheduleInput:
      type: object
      required:
        - startsAt
      properties:
        startsAt:
          $ref: '#/components/schemas/Instant'
    RealtimeAuthentication:
      type: object
      description: |
        The first message on the WebSocket at `/events`. The server answers with a `ready` event, and
        closes with code 4401 when the session is or becomes invalid.
      required:
        - token
      properties:
        token:
          type: string
    RealtimeEventType:
      type: string
      description: '`business.changed` covers settings and services; `access.changed` staff, roles and sessions.'
      enum:
        - ready
        - appointment.changed
        - waitlist.offer
        - message.status
        - client.changed
        - payment.changed
        - business.changed
        - access.changed
    RealtimeEvent:
      type: object
      description: Says what changed and carries no data, so the receiver refetches under its own permissions.
      required:
        - type
      properties:
        type:
          $ref: '#/components/schemas/RealtimeEventType'
        id:
          $ref: '#/components/schemas/ID'
    DealerType:
      type: string
      enum:
        - exempt
        - licensed
    DocumentType:
      type: string
      description: An exempt dealer issues the first two, and a licensed dealer the last two.
      enum:
        - receipt
        - refund_receipt
        - tax_invoice_receipt
        - credit_note
    PaymentLink:
      type: string
      maxLength: 300
      description: An https URL or empty.
    PaymentDetails:
      type: object
      description: Where clients send a deposit. An empty value is not offered.
      required:
        - bitPhone
        - bitLink
        - payboxPhone
        - payboxLink
        - bankDetails
      properties:
        bitPhone:
          $ref: '#/components/schemas/Phone'
        bitLink:
          $ref: '#/components/schemas/PaymentLink'
        payboxPhone:
          $ref: '#/components/schemas/Phone'
        payboxLink:
          $ref: '#/components/schemas/PaymentLink'
        bankDetails:
          type: string
          maxLength: 200
    PaymentSettingsInput:
      type: object
      required:
        - dealerType
        - taxId
        - vatBasisPoints
        - firstReceiptNumber
        - paymentDetails
      properties:
        dealerType:
          $ref: '#/components/schemas/DealerType'
        taxId:
          type: string
          maxLength: 20
          description: The 9-digit dealer number. An exempt dealer can leave it empty.
        vatBasisPoints:
          type: integer
          minimum: 0
          maximum: 10000
          description: 1800 is 18%.
        firstReceiptNumber:
          type: integer
          minimum: 1
          maximum: 999999999
          description: Fixed once a receipt exists.
        paymentDetails:
          $ref: '#/components/schemas/PaymentDetails'
    PaymentSettings:
      allOf:
        - $ref: '#/components/schemas/PaymentSettingsInput'
        - type: object
          required:
            - nextReceiptNumber
          properties:
            nextReceiptNumber:
              type: integer
    Receipt:
      type: object
      required:
        - number
        - documentType
        - vatBasisPoints
        - vatAgorot
      properties:
        number:
          type: integer
        documentType:
          $ref: '#/components/schemas/DocumentType'
        vatBasisPoints:
          type: integer
        vatAgorot:
          type: integer
          description: Included in the money received; negative for a refund.
    ReceiptFile:
      type: object
      required:
        - path
        - isOriginal
      properties:
        path:
          type: string
          description: An API path to GET.
        isOriginal:
          type: boolean
    LinkedReceiptLine:
      type: object
      required:
        - description
        - quantity
        - amountAgorot
      properties:
        description:
          type: string
        quantity:
          type: integer
        amountAgorot:
          $ref: '#/components/schemas/Agorot'
    LinkedReceipt:
      type: object
      required:
        - receipt
        - date
        - clientName
        - lines
        - discountAgorot
        - totalAgorot
        - tenders
        - receivedAgorot
        - isVoided
      properties:
        receipt:
          $ref: '#/components/schemas/Receipt'
        date:
          $ref: '#/components/schemas/LocalDate'
        clientName:
          type: string
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LinkedReceiptLine'
        discountAgorot:
          $ref: '#/components/schemas/Agorot'
        totalAgorot:
          $ref: '#/components/schemas/Agorot'
        tenders:
          type: array
          items:
            $ref: '#/components/schemas/Tender'
        receivedAgorot:
          type: integer
          description: Negative for a refund.
        isVoided:
          type: boolean
    Report:
      type: object
      required:
        - revenue
        - appointmentsByStatus
        - newClientCount
        - returningClientCount
      properties:
        revenue:
          $ref: '#/components/schemas/Revenue'
        appointmentsByStatus:
          type: array
          description: Counts the appointments that start in the range, without expired holds.
          items:
            $ref: '#/components/schemas/StatusCount'
        newClientCount:
          type: integer
          description: Clients whose first visit is in the range.
        returningClientCount:
          type: integer
          description: Clients with a visit in the range and one before it.
    Revenue:
      type: object
      description: Each breakdown sums to `receivedAgorot`. All but `byDay` have the largest amount first.
      required:
        - receivedAgorot
        - previousPeriod
        - byDay
        - byMethod
        - byStaff
        - byService
      properties:
        receivedAgorot:
          type: integer
        previousPeriod:
          $ref: '#/components/schemas/PeriodRevenue'
        byDay:
          type: array
          items:
            $ref: '#/components/schemas/DayRevenue'
          description: Every date of the range.
        byMethod:
          type: array
          items:
            $ref: '#/components/schemas/MethodTotal'
        byStaff:
          type: array
          items:
            $ref: '#/components/schemas/NamedRevenue'
        byService:
          type: array
          description: A punch card counts toward its service. All products share one entry.
          items:
            $ref: '#/components/schemas/NamedRevenue'
    PeriodRevenue:
      type: object
      required:
        - from
        - to
        - receivedAgorot
      properties:
        from:
          $ref: '#/components/schemas/LocalDate'
        to:
          $ref: '#/components/schemas/LocalDate'
        receivedAgorot:
          type: integer
    DayRevenue:
      type: object
      required:
        - date
        - receivedAgorot
      properties:
        date:
          $ref: '#/components/schemas/LocalDate'
        receivedAgorot:
          type: integer
    NamedRevenue:
      type: object
      required:
        - name
        - receivedAgorot
      properties:
        name:
          type: string
        receivedAgorot:
          type: integer
    StatusCount:
      type: object
      required:
        - status
        - count
      properties:
        status:
          $ref: '#/components/schemas/AppointmentStatus'
        count:
          type: integer
    RoleKind:
      type: string
      enum:
        - owner
        - receptionist
        - staff
        - custom
    Role:
      type: object
      required:
        - id
        - name
        - kind
        - permissions
      properties:
        id:
          $ref: '#/components/schemas/ID'
        name:
          type: string
        kind:
          $ref: '#/components/schemas/RoleKind'
        permissions:
          type: array
          items:
            $ref: '#/components/schemas/Permission'
    RoleInput:
      type: object
      required:
        - name
        - permissions
      properties:
        name:
          $ref: '#/components/schemas/Name'
        permissions:
          type: array
          maxItems: 5
          uniqueItems: true
          items:
            $ref: '#/components/schemas/Permission'
    DurationMinutes:
      type: integer
      minimum: 5
      maximum: 720
    ProcessingTime:
      type: object
      description: A part of the service, `offsetMinutes` after its start, in which the staff member is free.
      required:
        - offsetMinutes
        - durationMinutes
      properties:
        offsetMinutes:
          $ref: '#/components/schemas/DurationMinutes'
        durationMinutes:
          $ref: '#/components/schemas/DurationMinutes'
    ServiceStaff:
      type: object
      description: A staff member who performs the service, with their own price and duration if set.
      required:
        - staffId
      properties:
        staffId:
          $ref: '#/components/schemas/ID'
        priceAgorot:
          $ref: '#/components/schemas/Agorot'
        durationMinutes:
          $ref: '#/components/schemas/DurationMinutes'
    ServiceInput:
      type: object
      required:
        - name
        - category
        - durationMinutes
        - bufferMinutes
        - priceAgorot
        - depositAgorot
        - requiresHealthForm
        - isForAllStaff
        - staff
      properties:
        name:
          $ref: '#/components/schemas/Name'
        category:
          type: string
          maxLength: 50
        durationMinutes:
          $ref: '#/components/schemas/DurationMinutes'
        bufferMinutes:
          type: integer
          minimum: 0
          maximum: 120
        priceAgorot:
          $ref: '#/components/schemas/Agorot'
        depositAgorot:
          $ref: '#/components/schemas/Agorot'
        requiresHealthForm:
          type: boolean
        processingTime:
          $ref: '#/components/schemas/ProcessingTime'
        isForAllStaff:
          type: boolean
          description: If false only those in `staff` perform it.
        staff:
          type: array
          maxItems: 200
          items:
            $ref: '#/components/schemas/ServiceStaff'
    Service:
      allOf:
        - $ref: '#/components/schemas/ServiceInput'
        - type: object
          required:
            - id
            - isArchived
          properties:
            id:
              $ref: '#/components/schemas/ID'
            isArchived:
              type: boolean
    StaffColor:
      type: string
      enum:
        - violet
        - blue
        - rose
        - teal
        - orange
        - indigo
        - lime
        - cyan
    StaffMemberInput:
      type: object
      required:
        - name
        - roleId
        - color
        - isBookable
      properties:
        name:
          $ref: '#/components/schemas/Name'
        roleId:
          $ref: '#/components/schemas/ID'
        color:
          $ref: '#/components/schemas/StaffColor'
        isBookable:
          type: boolean
          description: Whether the member has a calendar column.
        invitedAddress:
          $ref: '#/components/schemas/Address'
    StaffMember:
      type: object
      required:
        - id
        - name
        - roleId
        - color
        - isBookable
        - isActive
        - hasLogin
      properties:
        id:
          $ref: '#/components/schemas/ID'
        name:
          type: string
        roleId:
          $ref: '#/components/schemas/ID'
        color:
          $ref: '#/components/schemas/StaffColor'
        isBookable:
          type: boolean
        isActive:
          type: boolean
        hasLogin:
          type: boolean
        invitedAddress:
          type: string
          description: An invitation that is not accepted yet. Needs `settings`.
        isInvitationExpired:
          type: boolean
          description: Present with `invitedAddress`. An expired invitation must be sent again.
    StaffProfileInput:
      type: object
      required:
        - name
        - roleId
        - color
        - isBookable
      properties:
        name:
          $ref: '#/components/schemas/Name'
        roleId:
          $ref: '#/components/schemas/ID'
        color:
          $ref: '#/components/schemas/StaffColor'
        isBookable:
          type: boolean
    StaffStatusInput:
      type: object
      required:
        - isActive
      properties:
        isActive:
          type: boolean
    InvitationInput:
      type: object
      required:
        - invitedAddress
      properties:
        invitedAddress:
          $ref: '#/components/schemas/Address'
    StaffHours:
      type: object
      required:
        - hasOwnHours
        - days
      properties:
        hasOwnHours:
          type: boolean
        days:
          type: array
          maxItems: 7
          items:
            $ref: '#/components/schemas/WorkingDay'
    StaffServicesInput:
      type: object
      required:
        - addedServiceIds
        - removedServiceIds
      properties:
        addedServiceIds:
          type: array
          maxItems: 1000
          items:
            $ref: '#/components/schemas/ID'
          x-go-name: AddedServiceIDs
        removedServiceIds:
          type: array
          maxItems: 1000
          items:
            $ref: '#/components/schemas/ID'
          x-go-name: RemovedServiceIDs
    StaffAppointments:
      type: object
      required:
        - appointments
        - totalCount
      properties:
        appointments:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        totalCount:
          type: integer
    TodaySummary:
      type: object
      required:
        - date
        - appointmentCount
        - remainingCount
        - bookedPercent
        - nextAppointments
        - healthAppointments
        - recentActivity
      properties:
        date:
          $ref: '#/components/schemas/LocalDate'
        appointmentCount:
          type: integer
          description: Excludes cancellations and no-shows.
        remainingCount:
          type: integer
          description: Appointments that are neither over nor charged.
        expectedRevenueAgorot:
          type: integer
          description: The price of the counted appointments. Needs `reports`.
        bookedPercent:
          type: integer
          description: The occupied share of the working hours.
        nextAppointments:
          description: The next five whose client has not arrived.
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        healthAppointments:
          description: Remaining appointments with a health alert or a missing form.
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
        recentActivity:
          description: The latest five events of the last three days.
          type: array
          items:
            $ref: '#/components/schemas/BookingActivity'
        waitlistRefills:
          $ref: '#/components/schemas/WaitlistRefills'
        checklist:
          $ref: '#/components/schemas/OnboardingChecklist'
    BookingActivity:
      type: object
      description: An online booking, or a cancellation at the client's request.
      required:
        - occurredAt
        - appointment
      properties:
        occurredAt:
          $ref: '#/components/schemas/Instant'
        appointment:
          $ref: '#/components/schemas/Appointment'
    WaitlistRefills:
      type: object
      description: Offers accepted since Sunday whose appointment stands. Needs `calendar.all`.
      required:
        - bookingCount
      properties:
        bookingCount:
          type: integer
        valueAgorot:
          type: integer
          description: Needs `reports`.
    OnboardingChecklist:
      type: object
      description: Set for the business's first 30 days, until every step is done. Needs `settings`.
      required:
        - hasClient
        - hasAppointment
        - hasOnlineBooking
      properties:
        hasClient:
          type: boolean
        hasAppointment:
          type: boolean
        hasOnlineBooking:
          type: boolean
    DueClient:
      type: object
      required:
        - clientId
        - clientName
        - lastVisitDate
        - usualIntervalDays
        - linkStatus
      properties:
        clientId:
          $ref: '#/components/schemas/ID'
        clientName:
          type: string
        lastVisitDate:
          $ref: '#/components/schemas/LocalDate'
        usualIntervalDays:
          type: integer
        linkStatus:
          $ref: '#/components/schemas/RebookingLinkStatus'
    RebookingLinkStatus:
      type: string
      description: '`unavailable`: the client has no phone or has not opted in to marketing.'
      enum:
        - unavailable
        - unsent
        - sent
    DueClientList:
      type: object
      required:
        - clients
        - hasMore
      properties:
        clients:
          type: array
          items:
            $ref: '#/components/schemas/DueClient'
        hasMore:
          type: boolean
          description: Whether a higher `limit` lists more.
    WaitlistRequest:
      type: object
      description: Without `staffId`, any staff member matches. `dateTo` is inclusive.
      required:
        - serviceId
        - dateFrom
        - dateTo
      properties:
        serviceId:
          $ref: '#/components/schemas/ID'
        staffId:
          $ref: '#/components/schemas/ID'
        dateFrom:
          $ref: '#/components/schemas/LocalDate'
        dateTo:
          $ref: '#/components/schemas/LocalDate'
    WaitlistEntryInput:
      type: object
      required:
        - clientId
        - request
      properties:
        clientId:
          $ref: '#/components/schemas/ID'
        request:
          $ref: '#/components/schemas/WaitlistRequest'
    PublicWaitlistInput:
      type: object
      required:
        - client
        - request
      properties:
        client:
          $ref: '#/components/schemas/PublicClientInput'
        request:
          $ref: '#/components/schemas/WaitlistRequest'
    WaitlistEntryStatus:
      type: string
      enum:
        - waiting
        - offered
        - booked
        - expired
    OfferStatus:
      type: string
      description: '`expired` had no answer in time; `withdrawn` ended early, as when the slot was taken.'
      enum:
        - pending
        - accepted
        - declined
        - expired
        - withdrawn
    WaitlistOffer:
      type: object
      required:
        - id
        - status
        - date
        - startMinute
        - staffName
        - createdAt
        - expiresAt
      properties:
        id:
          $ref: '#/components/schemas/ID'
        status:
          $ref: '#/components/schemas/OfferStatus'
        date:
          $ref: '#/components/schemas/LocalDate'
        startMinute:
          $ref: '#/components/schemas/MinuteOfDay'
        staffName:
          type: string
        createdAt:
          $ref: '#/components/schemas/Instant'
        expiresAt:
          $ref: '#/components/schemas/Instant'
        appointmentId:
          $ref: '#/components/schemas/ID'
    WaitlistEntry:
      type: object
      required:
        - id
        - clientId
        - clientName
        - serviceId
        - serviceName
        - dateFrom
        - dateTo
        - status
        - offers
      properties:
        id:
          $ref: '#/components/schemas/ID'
        clientId:
          $ref: '#/components/schemas/ID'
        clientName:
          type: string
        serviceId:
          $ref: '#/components/schemas/ID'
        serviceName:
          type: string
        staffId:
          $ref: '#/components/schemas/ID'
        staffName:
          type: string
        dateFrom:
          $ref: '#/components/schemas/LocalDate'
        dateTo:
          $ref: '#/components/schemas/LocalDate'
        status:
          $ref: '#/components/schemas/WaitlistEntryStatus'
        offers:
          type: array
          description: Newest first.
          items:
            $ref: '#/components/schemas/WaitlistOffer'
    Waitlist:
      type: object
      required:
        - entries
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/WaitlistEntry'
    PublicOffer:
      type: object
      required:
        - status
        - clientName
        - item
        - startsAt
        - depositAgorot
        - isFormRequired
        - createdAt
        - expiresAt
        - serverTime
      properties:
        status:
          $ref: '#/components/schemas/OfferStatus'
        clientName:
          type: string
        item:
          $ref: '#/components/schemas/ManagedItem'
        startsAt:
          $ref: '#/components/schemas/Instant'
        depositAgorot:
          $ref: '#/components/schemas/Agorot'
        isFormRequired:
          type: boolean
          description: Whether accepting needs `form`.
        createdAt:
          $ref: '#/components/schemas/Instant'
        expiresAt:
          $ref: '#/components/schemas/Instant'
        serverTime:
          $ref: '#/components/schemas/Instant'
    OfferAcceptanceInput:
      type: object
      properties:
        form:
          $ref: '#/components/schemas/FormSubmission'
