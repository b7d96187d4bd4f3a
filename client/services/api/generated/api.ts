import { baseApi as api } from '../base-api';
export const addTagTypes = [
  'Session',
  'Staff',
  'Appointments',
  'Codes',
  'Business',
  'ClientImports',
  'Clients',
  'ClientDirectory',
  'Payments',
  'Waitlist',
  'Messages',
  'Products',
  'Exports',
  'Roles',
  'Services',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      switchBusiness: build.mutation<SwitchBusinessApiResponse, SwitchBusinessApiArg>({
        query: (queryArg) => ({
          url: `/session/business`,
          method: 'PUT',
          body: queryArg.businessSwitchInput,
        }),
        invalidatesTags: ['Session'],
      }),
      acceptInvitation: build.mutation<AcceptInvitationApiResponse, AcceptInvitationApiArg>({
        query: (queryArg) => ({
          url: `/account/memberships`,
          method: 'POST',
          body: queryArg.codeVerificationInput,
        }),
        invalidatesTags: ['Session'],
      }),
      verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
        query: (queryArg) => ({
          url: `/account/verification`,
          method: 'POST',
          body: queryArg.emailVerificationInput,
        }),
        invalidatesTags: ['Session'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({
          url: `/account/password`,
          method: 'PUT',
          body: queryArg.passwordChangeInput,
        }),
        invalidatesTags: ['Session'],
      }),
      previewAccountDeletion: build.query<
        PreviewAccountDeletionApiResponse,
        PreviewAccountDeletionApiArg
      >({
        query: () => ({ url: `/account/deletion` }),
        providesTags: ['Staff', 'Appointments'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: (queryArg) => ({
          url: `/account/deletion`,
          method: 'POST',
          body: queryArg.accountDeletionInput,
        }),
        invalidatesTags: ['Codes'],
      }),
      createAppointment: build.mutation<CreateAppointmentApiResponse, CreateAppointmentApiArg>({
        query: (queryArg) => ({
          url: `/appointments`,
          method: 'POST',
          body: queryArg.newAppointmentInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Appointments'],
      }),
      getAppointment: build.query<GetAppointmentApiResponse, GetAppointmentApiArg>({
        query: (queryArg) => ({ url: `/appointments/${queryArg.id}` }),
        providesTags: ['Appointments'],
      }),
      updateAppointment: build.mutation<UpdateAppointmentApiResponse, UpdateAppointmentApiArg>({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.appointmentUpdateInput,
        }),
        invalidatesTags: ['Appointments'],
      }),
      updateAppointmentStatus: build.mutation<
        UpdateAppointmentStatusApiResponse,
        UpdateAppointmentStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.id}/status`,
          method: 'PUT',
          body: queryArg.statusUpdateInput,
        }),
        invalidatesTags: ['Appointments'],
      }),
      cancelAppointment: build.mutation<CancelAppointmentApiResponse, CancelAppointmentApiArg>({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.id}/cancellation`,
          method: 'POST',
          body: queryArg.cancellationInput,
        }),
        invalidatesTags: ['Appointments'],
      }),
      releaseRemainingTime: build.mutation<
        ReleaseRemainingTimeApiResponse,
        ReleaseRemainingTimeApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.id}/remaining-time`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Appointments'],
      }),
      previewSeries: build.query<PreviewSeriesApiResponse, PreviewSeriesApiArg>({
        query: (queryArg) => ({
          url: `/series-preview`,
          method: 'POST',
          body: queryArg.seriesPreviewInput,
        }),
        providesTags: ['Appointments'],
      }),
      listSkippedOccurrences: build.query<
        ListSkippedOccurrencesApiResponse,
        ListSkippedOccurrencesApiArg
      >({
        query: () => ({ url: `/skipped-occurrences` }),
        providesTags: ['Appointments'],
      }),
      dismissSkippedOccurrence: build.mutation<
        DismissSkippedOccurrenceApiResponse,
        DismissSkippedOccurrenceApiArg
      >({
        query: (queryArg) => ({ url: `/skipped-occurrences/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Appointments'],
      }),
      listUsualItems: build.query<ListUsualItemsApiResponse, ListUsualItemsApiArg>({
        query: (queryArg) => ({ url: `/clients/${queryArg.id}/usual-items` }),
        providesTags: ['Appointments'],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({ url: `/auth/signup`, method: 'POST', body: queryArg.signUpInput }),
        invalidatesTags: ['Session'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.signInInput }),
        invalidatesTags: ['Session'],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code/request`,
          method: 'POST',
          body: queryArg.codeRequestInput,
        }),
        invalidatesTags: ['Codes'],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code/verify`,
          method: 'POST',
          body: queryArg.codeVerificationInput,
        }),
        invalidatesTags: ['Session'],
      }),
      resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/password/reset`,
          method: 'POST',
          body: queryArg.passwordResetInput,
        }),
        invalidatesTags: ['Session'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['Codes'],
      }),
      getSession: build.query<GetSessionApiResponse, GetSessionApiArg>({
        query: () => ({ url: `/session` }),
        providesTags: ['Session'],
      }),
      listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
        query: (queryArg) => ({ url: `/slots`, method: 'POST', body: queryArg.staffSlotQuery }),
        providesTags: ['Appointments'],
      }),
      uploadLogo: build.mutation<UploadLogoApiResponse, UploadLogoApiArg>({
        query: (queryArg) => ({ url: `/business/logo`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Business'],
      }),
      deleteLogo: build.mutation<DeleteLogoApiResponse, DeleteLogoApiArg>({
        query: () => ({ url: `/business/logo`, method: 'DELETE' }),
        invalidatesTags: ['Business'],
      }),
      createBusiness: build.mutation<CreateBusinessApiResponse, CreateBusinessApiArg>({
        query: (queryArg) => ({
          url: `/businesses`,
          method: 'POST',
          body: queryArg.newBusinessInput,
        }),
        invalidatesTags: ['Business', 'Session'],
      }),
      suggestSlug: build.query<SuggestSlugApiResponse, SuggestSlugApiArg>({
        query: (queryArg) => ({
          url: `/slug-suggestion`,
          params: {
            name: queryArg.name,
          },
        }),
        providesTags: ['Business'],
      }),
      getBusiness: build.query<GetBusinessApiResponse, GetBusinessApiArg>({
        query: () => ({ url: `/business` }),
        providesTags: ['Business'],
      }),
      updateBusinessProfile: build.mutation<
        UpdateBusinessProfileApiResponse,
        UpdateBusinessProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/business/profile`,
          method: 'PUT',
          body: queryArg.businessProfile,
        }),
        invalidatesTags: ['Business', 'Session', 'Appointments'],
      }),
      updateBusinessHours: build.mutation<
        UpdateBusinessHoursApiResponse,
        UpdateBusinessHoursApiArg
      >({
        query: (queryArg) => ({
          url: `/business/hours`,
          method: 'PUT',
          body: queryArg.weeklyHours,
        }),
        invalidatesTags: ['Business', 'Appointments'],
      }),
      updateBookingRules: build.mutation<UpdateBookingRulesApiResponse, UpdateBookingRulesApiArg>({
        query: (queryArg) => ({
          url: `/business/booking-rules`,
          method: 'PUT',
          body: queryArg.bookingRules,
        }),
        invalidatesTags: ['Business'],
      }),
      updateSetupStep: build.mutation<UpdateSetupStepApiResponse, UpdateSetupStepApiArg>({
        query: (queryArg) => ({
          url: `/business/setup-step`,
          method: 'PUT',
          body: queryArg.setupStepInput,
        }),
        invalidatesTags: ['Business'],
      }),
      getCalendar: build.query<GetCalendarApiResponse, GetCalendarApiArg>({
        query: (queryArg) => ({
          url: `/calendar`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Appointments'],
      }),
      listTimeOff: build.query<ListTimeOffApiResponse, ListTimeOffApiArg>({
        query: () => ({ url: `/time-off` }),
        providesTags: ['Appointments'],
      }),
      createTimeOff: build.mutation<CreateTimeOffApiResponse, CreateTimeOffApiArg>({
        query: (queryArg) => ({ url: `/time-off`, method: 'POST', body: queryArg.timeOffInput }),
        invalidatesTags: ['Appointments'],
      }),
      deleteTimeOff: build.mutation<DeleteTimeOffApiResponse, DeleteTimeOffApiArg>({
        query: (queryArg) => ({ url: `/time-off/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Appointments'],
      }),
      listDateHours: build.query<ListDateHoursApiResponse, ListDateHoursApiArg>({
        query: () => ({ url: `/date-hours` }),
        providesTags: ['Appointments'],
      }),
      setDateHours: build.mutation<SetDateHoursApiResponse, SetDateHoursApiArg>({
        query: (queryArg) => ({ url: `/date-hours`, method: 'PUT', body: queryArg.dateHoursInput }),
        invalidatesTags: ['Appointments'],
      }),
      deleteDateHours: build.mutation<DeleteDateHoursApiResponse, DeleteDateHoursApiArg>({
        query: (queryArg) => ({ url: `/date-hours/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Appointments'],
      }),
      previewClientFile: build.query<PreviewClientFileApiResponse, PreviewClientFileApiArg>({
        query: (queryArg) => ({
          url: `/client-imports/analysis`,
          method: 'POST',
          body: queryArg.clientFileUpload,
          params: {
            fileName: queryArg.fileName,
            columns: queryArg.columns,
            dateOrder: queryArg.dateOrder,
          },
        }),
        providesTags: ['ClientImports'],
      }),
      importClientFile: build.mutation<ImportClientFileApiResponse, ImportClientFileApiArg>({
        query: (queryArg) => ({
          url: `/client-imports`,
          method: 'POST',
          body: queryArg.clientFileUpload,
          params: {
            fileName: queryArg.fileName,
            columns: queryArg.columns,
            dateOrder: queryArg.dateOrder,
          },
        }),
        invalidatesTags: ['Clients', 'ClientDirectory'],
      }),
      importContacts: build.mutation<ImportContactsApiResponse, ImportContactsApiArg>({
        query: (queryArg) => ({
          url: `/contact-imports`,
          method: 'POST',
          body: queryArg.contactImportInput,
        }),
        invalidatesTags: ['Clients', 'ClientDirectory'],
      }),
      getClientsExport: build.query<GetClientsExportApiResponse, GetClientsExportApiArg>({
        query: () => ({ url: `/exports/clients` }),
        providesTags: ['Clients'],
      }),
      getAppointmentsExport: build.query<
        GetAppointmentsExportApiResponse,
        GetAppointmentsExportApiArg
      >({
        query: (queryArg) => ({
          url: `/exports/appointments`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Appointments'],
      }),
      mergeClients: build.mutation<MergeClientsApiResponse, MergeClientsApiArg>({
        query: (queryArg) => ({
          url: `/clients/${queryArg.id}/merges`,
          method: 'POST',
          body: queryArg.mergeInput,
        }),
        invalidatesTags: [
          'Clients',
          'ClientDirectory',
          'Appointments',
          'Payments',
          'Waitlist',
          'Messages',
        ],
      }),
      updateClientBlock: build.mutation<UpdateClientBlockApiResponse, UpdateClientBlockApiArg>({
        query: (queryArg) => ({
          url: `/clients/${queryArg.id}/block`,
          method: 'PUT',
          body: queryArg.blockInput,
        }),
        invalidatesTags: ['Clients', 'ClientDirectory'],
      }),
      listTreatmentNotes: build.query<ListTreatmentNotesApiResponse, ListTreatmentNotesApiArg>({
        query: (queryArg) => ({
          url: `/clients/${queryArg.id}/notes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Clients'],
      }),
      createTreatmentNote: build.mutation<
        CreateTreatmentNoteApiResponse,
        CreateTreatmentNoteApiArg
      >({
        query: (queryArg) => ({
          url: `/clients/${queryArg.id}/notes`,
          method: 'POST',
          body: queryArg.newTreatmentNoteInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Clients'],
      }),
      updateTreatmentNote: build.mutation<
        UpdateTreatmentNoteApiResponse,
        UpdateTreatmentNoteApiArg
      >({
        query: (queryArg) => ({
          url: `/notes/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.treatmentNoteInput,
        }),
        invalidatesTags: ['Clients'],
      }),
      deleteTreatmentNote: build.mutation<
        DeleteTreatmentNoteApiResponse,
        DeleteTreatmentNoteApiArg
      >({
        query: (queryArg) => ({ url: `/notes/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Clients'],
      }),
      listClients: build.query<ListClientsApiResponse, ListClientsApiArg>({
        query: (queryArg) => ({
          url: `/clients`,
          params: {
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Clients', 'ClientDirectory'],
      }),
      createClient: build.mutation<CreateClientApiResponse, CreateClientApiArg>({
        query: (queryArg) => ({ url: `/clients`, method: 'POST', body: queryArg.clientInput }),
        invalidatesTags: ['Clients', 'ClientDirectory'],
      }),
      getClientFile: build.query<GetClientFileApiResponse, GetClientFileApiArg>({
        query: (queryArg) => ({ url: `/clients/${queryArg.id}` }),
        providesTags: ['Clients', 'Appointments', 'Payments'],
      }),
      updateClient: build.mutation<UpdateClientApiResponse, UpdateClientApiArg>({
        query: (queryArg) => ({
          url: `/clients/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.clientInput,
        }),
        invalidatesTags: ['Clients', 'ClientDirectory', 'Appointments'],
      }),
      deleteClient: build.mutation<DeleteClientApiResponse, DeleteClientApiArg>({
        query: (queryArg) => ({ url: `/clients/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Clients', 'ClientDirectory', 'Appointments', 'Waitlist'],
      }),
      purgeClient: build.mutation<PurgeClientApiResponse, PurgeClientApiArg>({
        query: (queryArg) => ({ url: `/clients/${queryArg.id}/purge`, method: 'POST' }),
        invalidatesTags: ['Clients', 'ClientDirectory', 'Appointments', 'Waitlist', 'Messages'],
      }),
      listClientHistory: build.query<ListClientHistoryApiResponse, ListClientHistoryApiArg>({
        query: (queryArg) => ({
          url: `/clients/${queryArg.id}/history`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Clients', 'Appointments', 'Payments'],
      }),
      listDeletedClients: build.query<ListDeletedClientsApiResponse, ListDeletedClientsApiArg>({
        query: (queryArg) => ({
          url: `/deleted-clients`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Clients'],
      }),
      getAppointmentBilling: build.query<
        GetAppointmentBillingApiResponse,
        GetAppointmentBillingApiArg
      >({
        query: (queryArg) => ({ url: `/appointments/${queryArg.id}/billing` }),
        providesTags: ['Payments', 'Appointments'],
      }),
      requestDeposit: build.mutation<RequestDepositApiResponse, RequestDepositApiArg>({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.id}/deposit-request`,
          method: 'POST',
          body: queryArg.depositRequestInput,
        }),
        invalidatesTags: ['Payments', 'Appointments'],
      }),
      waiveDeposit: build.mutation<WaiveDepositApiResponse, WaiveDepositApiArg>({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.id}/deposit-request`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Payments', 'Appointments'],
      }),
      recordDeposit: build.mutation<RecordDepositApiResponse, RecordDepositApiArg>({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.id}/deposit`,
          method: 'POST',
          body: queryArg.tender,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Payments', 'Appointments', 'Clients'],
      }),
      restoreBooking: build.mutation<RestoreBookingApiResponse, RestoreBookingApiArg>({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.id}/restoration`,
          method: 'POST',
          body: queryArg.tender,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Payments', 'Appointments', 'Clients'],
      }),
      refundDeposit: build.mutation<RefundDepositApiResponse, RefundDepositApiArg>({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.id}/deposit-refund`,
          method: 'POST',
          body: queryArg.tender,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Payments', 'Appointments', 'Clients'],
      }),
      rejectDepositClaim: build.mutation<RejectDepositClaimApiResponse, RejectDepositClaimApiArg>({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.id}/deposit-claim`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Payments', 'Appointments'],
      }),
      listDepositTasks: build.query<ListDepositTasksApiResponse, ListDepositTasksApiArg>({
        query: () => ({ url: `/deposit-tasks` }),
        providesTags: ['Payments', 'Appointments'],
      }),
      getFormTemplate: build.query<GetFormTemplateApiResponse, GetFormTemplateApiArg>({
        query: () => ({ url: `/form-template` }),
        providesTags: ['Business'],
      }),
      updateFormTemplate: build.mutation<UpdateFormTemplateApiResponse, UpdateFormTemplateApiArg>({
        query: (queryArg) => ({
          url: `/form-template`,
          method: 'PUT',
          body: queryArg.formTemplateInput,
        }),
        invalidatesTags: ['Business', 'Clients', 'Appointments'],
      }),
      getBlankForm: build.query<GetBlankFormApiResponse, GetBlankFormApiArg>({
        query: (queryArg) => ({
          url: `/blank-form`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ['Business'],
      }),
      listSignedForms: build.query<ListSignedFormsApiResponse, ListSignedFormsApiArg>({
        query: (queryArg) => ({
          url: `/clients/${queryArg.id}/forms`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Clients'],
      }),
      signForm: build.mutation<SignFormApiResponse, SignFormApiArg>({
        query: (queryArg) => ({
          url: `/clients/${queryArg.id}/forms`,
          method: 'POST',
          body: queryArg.formSubmission,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
          params: {
            language: queryArg.language,
          },
        }),
        invalidatesTags: ['Clients', 'Appointments'],
      }),
      sendFormRequest: build.mutation<SendFormRequestApiResponse, SendFormRequestApiArg>({
        query: (queryArg) => ({ url: `/clients/${queryArg.id}/form-request`, method: 'POST' }),
        invalidatesTags: ['Messages'],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: 'POST',
          body: queryArg.body,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
          params: {
            clientId: queryArg.clientId,
            pairId: queryArg.pairId,
            kind: queryArg.kind,
            takenAt: queryArg.takenAt,
          },
        }),
        invalidatesTags: ['Clients'],
      }),
      getMedia: build.query<GetMediaApiResponse, GetMediaApiArg>({
        query: (queryArg) => ({ url: `/media/${queryArg.key}` }),
        providesTags: ['Clients'],
      }),
      listPhotos: build.query<ListPhotosApiResponse, ListPhotosApiArg>({
        query: (queryArg) => ({
          url: `/clients/${queryArg.id}/photos`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Clients'],
      }),
      deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
        query: (queryArg) => ({ url: `/photos/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Clients'],
      }),
      getMessageSettings: build.query<GetMessageSettingsApiResponse, GetMessageSettingsApiArg>({
        query: () => ({ url: `/message-settings` }),
        providesTags: ['Business'],
      }),
      updateMessageSettings: build.mutation<
        UpdateMessageSettingsApiResponse,
        UpdateMessageSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/message-settings`,
          method: 'PUT',
          body: queryArg.messageSettings,
        }),
        invalidatesTags: ['Business'],
      }),
      listMessageTemplates: build.query<
        ListMessageTemplatesApiResponse,
        ListMessageTemplatesApiArg
      >({
        query: () => ({ url: `/message-templates` }),
        providesTags: ['Business'],
      }),
      updateMessageTemplate: build.mutation<
        UpdateMessageTemplateApiResponse,
        UpdateMessageTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/message-templates`,
          method: 'PUT',
          body: queryArg.messageTemplateInput,
        }),
        invalidatesTags: ['Business'],
      }),
      previewMessageTemplate: build.query<
        PreviewMessageTemplateApiResponse,
        PreviewMessageTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/message-templates/preview`,
          method: 'POST',
          body: queryArg.messageTemplateInput,
        }),
        providesTags: ['Business'],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/messages`,
          params: {
            status: queryArg.status,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Messages', 'Clients'],
      }),
      retryMessage: build.mutation<RetryMessageApiResponse, RetryMessageApiArg>({
        query: (queryArg) => ({ url: `/messages/${queryArg.id}/retry`, method: 'POST' }),
        invalidatesTags: ['Messages'],
      }),
      createMessageDraft: build.mutation<CreateMessageDraftApiResponse, CreateMessageDraftApiArg>({
        query: (queryArg) => ({ url: `/messages/${queryArg.id}/draft`, method: 'POST' }),
        invalidatesTags: ['Messages'],
      }),
      dismissMessage: build.mutation<DismissMessageApiResponse, DismissMessageApiArg>({
        query: (queryArg) => ({ url: `/messages/${queryArg.id}/dismissal`, method: 'POST' }),
        invalidatesTags: ['Messages'],
      }),
      previewSale: build.query<PreviewSaleApiResponse, PreviewSaleApiArg>({
        query: (queryArg) => ({ url: `/sale-preview`, method: 'POST', body: queryArg.saleDraft }),
        providesTags: ['Payments'],
      }),
      createSale: build.mutation<CreateSaleApiResponse, CreateSaleApiArg>({
        query: (queryArg) => ({
          url: `/sales`,
          method: 'POST',
          body: queryArg.saleInput,
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Payments', 'Appointments', 'Clients'],
      }),
      listPayments: build.query<ListPaymentsApiResponse, ListPaymentsApiArg>({
        query: (queryArg) => ({
          url: `/payments`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Payments'],
      }),
      getPayment: build.query<GetPaymentApiResponse, GetPaymentApiArg>({
        query: (queryArg) => ({ url: `/payments/${queryArg.id}` }),
        providesTags: ['Payments'],
      }),
      voidPayment: build.mutation<VoidPaymentApiResponse, VoidPaymentApiArg>({
        query: (queryArg) => ({
          url: `/payments/${queryArg.id}/void`,
          method: 'POST',
          headers: {
            'Idempotency-Key': queryArg['Idempotency-Key'],
          },
        }),
        invalidatesTags: ['Payments', 'Appointments', 'Clients'],
      }),
      listPunchCards: build.query<ListPunchCardsApiResponse, ListPunchCardsApiArg>({
        query: (queryArg) => ({ url: `/clients/${queryArg.id}/punch-cards` }),
        providesTags: ['Payments', 'Clients'],
      }),
      listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
        query: () => ({ url: `/products` }),
        providesTags: ['Products'],
      }),
      createProduct: build.mutation<CreateProductApiResponse, CreateProductApiArg>({
        query: (queryArg) => ({ url: `/products`, method: 'POST', body: queryArg.productInput }),
        invalidatesTags: ['Products'],
      }),
      updateProduct: build.mutation<UpdateProductApiResponse, UpdateProductApiArg>({
        query: (queryArg) => ({
          url: `/products/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.productInput,
        }),
        invalidatesTags: ['Products'],
      }),
      deleteProduct: build.mutation<DeleteProductApiResponse, DeleteProductApiArg>({
        query: (queryArg) => ({ url: `/products/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Products'],
      }),
      listPunchCardPackages: build.query<
        ListPunchCardPackagesApiResponse,
        ListPunchCardPackagesApiArg
      >({
        query: () => ({ url: `/punch-card-packages` }),
        providesTags: ['Products'],
      }),
      createPunchCardPackage: build.mutation<
        CreatePunchCardPackageApiResponse,
        CreatePunchCardPackageApiArg
      >({
        query: (queryArg) => ({
          url: `/punch-card-packages`,
          method: 'POST',
          body: queryArg.punchCardPackageInput,
        }),
        invalidatesTags: ['Products'],
      }),
      updatePunchCardPackage: build.mutation<
        UpdatePunchCardPackageApiResponse,
        UpdatePunchCardPackageApiArg
      >({
        query: (queryArg) => ({
          url: `/punch-card-packages/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.punchCardPackageInput,
        }),
        invalidatesTags: ['Products'],
      }),
      deletePunchCardPackage: build.mutation<
        DeletePunchCardPackageApiResponse,
        DeletePunchCardPackageApiArg
      >({
        query: (queryArg) => ({ url: `/punch-card-packages/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Products'],
      }),
      getPaymentSettings: build.query<GetPaymentSettingsApiResponse, GetPaymentSettingsApiArg>({
        query: () => ({ url: `/payment-settings` }),
        providesTags: ['Business'],
      }),
      updatePaymentSettings: build.mutation<
        UpdatePaymentSettingsApiResponse,
        UpdatePaymentSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/payment-settings`,
          method: 'PUT',
          body: queryArg.paymentSettingsInput,
        }),
        invalidatesTags: ['Business'],
      }),
      getReceiptCopy: build.query<GetReceiptCopyApiResponse, GetReceiptCopyApiArg>({
        query: (queryArg) => ({ url: `/payments/${queryArg.id}/receipt.pdf` }),
        providesTags: ['Payments'],
      }),
      issueReceiptFile: build.mutation<IssueReceiptFileApiResponse, IssueReceiptFileApiArg>({
        query: (queryArg) => ({ url: `/payments/${queryArg.id}/receipt-files`, method: 'POST' }),
        invalidatesTags: ['Payments'],
      }),
      sendReceipt: build.mutation<SendReceiptApiResponse, SendReceiptApiArg>({
        query: (queryArg) => ({ url: `/payments/${queryArg.id}/receipt-messages`, method: 'POST' }),
        invalidatesTags: ['Payments', 'Messages'],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Payments', 'Appointments'],
      }),
      exportPayments: build.query<ExportPaymentsApiResponse, ExportPaymentsApiArg>({
        query: (queryArg) => ({
          url: `/reports/payments`,
          params: {
            from: queryArg['from'],
            to: queryArg.to,
          },
        }),
        providesTags: ['Exports'],
      }),
      listRoles: build.query<ListRolesApiResponse, ListRolesApiArg>({
        query: () => ({ url: `/roles` }),
        providesTags: ['Roles'],
      }),
      createRole: build.mutation<CreateRoleApiResponse, CreateRoleApiArg>({
        query: (queryArg) => ({ url: `/roles`, method: 'POST', body: queryArg.roleInput }),
        invalidatesTags: ['Roles'],
      }),
      updateRole: build.mutation<UpdateRoleApiResponse, UpdateRoleApiArg>({
        query: (queryArg) => ({
          url: `/roles/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.roleInput,
        }),
        invalidatesTags: ['Roles', 'Session'],
      }),
      deleteRole: build.mutation<DeleteRoleApiResponse, DeleteRoleApiArg>({
        query: (queryArg) => ({ url: `/roles/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Roles'],
      }),
      listServices: build.query<ListServicesApiResponse, ListServicesApiArg>({
        query: () => ({ url: `/services` }),
        providesTags: ['Services'],
      }),
      createService: build.mutation<CreateServiceApiResponse, CreateServiceApiArg>({
        query: (queryArg) => ({ url: `/services`, method: 'POST', body: queryArg.serviceInput }),
        invalidatesTags: ['Services'],
      }),
      updateService: build.mutation<UpdateServiceApiResponse, UpdateServiceApiArg>({
        query: (queryArg) => ({
          url: `/services/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.serviceInput,
        }),
        invalidatesTags: ['Services', 'Appointments'],
      }),
      deleteService: build.mutation<DeleteServiceApiResponse, DeleteServiceApiArg>({
        query: (queryArg) => ({ url: `/services/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Services'],
      }),
      listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
        query: () => ({ url: `/staff` }),
        providesTags: ['Staff'],
      }),
      createStaffMember: build.mutation<CreateStaffMemberApiResponse, CreateStaffMemberApiArg>({
        query: (queryArg) => ({ url: `/staff`, method: 'POST', body: queryArg.staffMemberInput }),
        invalidatesTags: ['Staff', 'Appointments'],
      }),
      updateStaffMember: build.mutation<UpdateStaffMemberApiResponse, UpdateStaffMemberApiArg>({
        query: (queryArg) => ({
          url: `/staff/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.staffProfileInput,
        }),
        invalidatesTags: ['Staff', 'Appointments', 'Session'],
      }),
      updateStaffStatus: build.mutation<UpdateStaffStatusApiResponse, UpdateStaffStatusApiArg>({
        query: (queryArg) => ({
          url: `/staff/${queryArg.id}/status`,
          method: 'PUT',
          body: queryArg.staffStatusInput,
        }),
        invalidatesTags: ['Staff', 'Appointments'],
      }),
      inviteStaffMember: build.mutation<InviteStaffMemberApiResponse, InviteStaffMemberApiArg>({
        query: (queryArg) => ({
          url: `/staff/${queryArg.id}/access`,
          method: 'POST',
          body: queryArg.invitationInput,
        }),
        invalidatesTags: ['Staff'],
      }),
      revokeStaffAccess: build.mutation<RevokeStaffAccessApiResponse, RevokeStaffAccessApiArg>({
        query: (queryArg) => ({ url: `/staff/${queryArg.id}/access`, method: 'DELETE' }),
        invalidatesTags: ['Staff'],
      }),
      getStaffHours: build.query<GetStaffHoursApiResponse, GetStaffHoursApiArg>({
        query: (queryArg) => ({ url: `/staff/${queryArg.id}/hours` }),
        providesTags: ['Staff', 'Business'],
      }),
      updateStaffHours: build.mutation<UpdateStaffHoursApiResponse, UpdateStaffHoursApiArg>({
        query: (queryArg) => ({
          url: `/staff/${queryArg.id}/hours`,
          method: 'PUT',
          body: queryArg.staffHours,
        }),
        invalidatesTags: ['Staff', 'Appointments'],
      }),
      updateStaffServices: build.mutation<
        UpdateStaffServicesApiResponse,
        UpdateStaffServicesApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/${queryArg.id}/services`,
          method: 'PUT',
          body: queryArg.staffServicesInput,
        }),
        invalidatesTags: ['Services', 'Appointments'],
      }),
      listStaffAppointments: build.query<
        ListStaffAppointmentsApiResponse,
        ListStaffAppointmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/${queryArg.id}/appointments`,
          params: {
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Appointments'],
      }),
      getToday: build.query<GetTodayApiResponse, GetTodayApiArg>({
        query: () => ({ url: `/today` }),
        providesTags: ['Appointments', 'Clients', 'Staff', 'Business'],
      }),
      listDueClients: build.query<ListDueClientsApiResponse, ListDueClientsApiArg>({
        query: (queryArg) => ({
          url: `/due-clients`,
          params: {
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Appointments', 'Clients', 'Messages'],
      }),
      sendRebookingLink: build.mutation<SendRebookingLinkApiResponse, SendRebookingLinkApiArg>({
        query: (queryArg) => ({ url: `/due-clients/${queryArg.id}/booking-link`, method: 'POST' }),
        invalidatesTags: ['Messages'],
      }),
      getWaitlist: build.query<GetWaitlistApiResponse, GetWaitlistApiArg>({
        query: () => ({ url: `/waitlist` }),
        providesTags: ['Waitlist', 'Clients'],
      }),
      createWaitlistEntry: build.mutation<
        CreateWaitlistEntryApiResponse,
        CreateWaitlistEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/waitlist`,
          method: 'POST',
          body: queryArg.waitlistEntryInput,
        }),
        invalidatesTags: ['Waitlist'],
      }),
      removeWaitlistEntry: build.mutation<
        RemoveWaitlistEntryApiResponse,
        RemoveWaitlistEntryApiArg
      >({
        query: (queryArg) => ({ url: `/waitlist/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Waitlist'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type SwitchBusinessApiResponse = unknown;
export type SwitchBusinessApiArg = {
  businessSwitchInput: BusinessSwitchInput;
};
export type AcceptInvitationApiResponse = unknown;
export type AcceptInvitationApiArg = {
  codeVerificationInput: CodeVerificationInput;
};
export type VerifyEmailApiResponse = unknown;
export type VerifyEmailApiArg = {
  emailVerificationInput: EmailVerificationInput;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChangeInput: PasswordChangeInput;
};
export type PreviewAccountDeletionApiResponse =
  /** status 200 The businesses whose only owner is the user. */ ClosingBusiness[];
export type PreviewAccountDeletionApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  accountDeletionInput: AccountDeletionInput;
};
export type CreateAppointmentApiResponse =
  /** status 201 The first appointment and the skipped dates. */ BookingResult;
export type CreateAppointmentApiArg = {
  /** One value per form. A retry with the same key and body returns the first result. */
  'Idempotency-Key': string;
  newAppointmentInput: NewAppointmentInput;
};
export type GetAppointmentApiResponse = /** status 200 The appointment. */ Appointment;
export type GetAppointmentApiArg = {
  id: Id;
};
export type UpdateAppointmentApiResponse =
  /** status 200 The updated appointment and the skipped dates. */ BookingResult;
export type UpdateAppointmentApiArg = {
  id: Id;
  appointmentUpdateInput: AppointmentUpdateInput;
};
export type UpdateAppointmentStatusApiResponse =
  /** status 200 The updated appointment. */ Appointment;
export type UpdateAppointmentStatusApiArg = {
  id: Id;
  statusUpdateInput: StatusUpdateInput;
};
export type CancelAppointmentApiResponse = /** status 200 The cancelled appointment. */ Appointment;
export type CancelAppointmentApiArg = {
  id: Id;
  cancellationInput: CancellationInput;
};
export type ReleaseRemainingTimeApiResponse =
  /** status 200 The shortened appointment. */ Appointment;
export type ReleaseRemainingTimeApiArg = {
  id: Id;
};
export type PreviewSeriesApiResponse =
  /** status 200 What saving the series would book and skip in the next 26 weeks. */ SeriesPreview;
export type PreviewSeriesApiArg = {
  seriesPreviewInput: SeriesPreviewInput;
};
export type ListSkippedOccurrencesApiResponse =
  /** status 200 The next 100 occurrences that the nightly extension skipped. */ SkippedOccurrence[];
export type ListSkippedOccurrencesApiArg = void;
export type DismissSkippedOccurrenceApiResponse = unknown;
export type DismissSkippedOccurrenceApiArg = {
  id: Id;
};
export type ListUsualItemsApiResponse =
  /** status 200 The still bookable items of the client's latest appointment. */ AppointmentItemInput[];
export type ListUsualItemsApiArg = {
  id: Id;
};
export type SignUpApiResponse =
  /** status 201 The new user's session, in no business yet. */ SessionGrant;
export type SignUpApiArg = {
  signUpInput: SignUpInput;
};
export type SignInApiResponse = /** status 200 A new session. */ SessionGrant;
export type SignInApiArg = {
  signInInput: SignInInput;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequestInput: CodeRequestInput;
};
export type VerifyCodeApiResponse = /** status 200 A new session. */ SessionGrant;
export type VerifyCodeApiArg = {
  codeVerificationInput: CodeVerificationInput;
};
export type ResetPasswordApiResponse =
  /** status 200 A new session. The user's other sessions are revoked. */ SessionGrant;
export type ResetPasswordApiArg = {
  passwordResetInput: PasswordResetInput;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetSessionApiResponse = /** status 200 The caller's session. */ Session;
export type GetSessionApiArg = void;
export type ListSlotsApiResponse = /** status 200 The date's slots in time order. */ Slot[];
export type ListSlotsApiArg = {
  staffSlotQuery: StaffSlotQuery;
};
export type UploadLogoApiResponse = /** status 200 The updated business. */ Business;
export type UploadLogoApiArg = {
  body: {
    file: Blob;
  };
};
export type DeleteLogoApiResponse = /** status 200 The updated business. */ Business;
export type DeleteLogoApiArg = void;
export type CreateBusinessApiResponse = /** status 201 The new business. */ Business;
export type CreateBusinessApiArg = {
  newBusinessInput: NewBusinessInput;
};
export type SuggestSlugApiResponse =
  /** status 200 An unused Latin slug for the name. */ SlugSuggestion;
export type SuggestSlugApiArg = {
  name: Name;
};
export type GetBusinessApiResponse = /** status 200 The session's business. */ Business;
export type GetBusinessApiArg = void;
export type UpdateBusinessProfileApiResponse = /** status 200 The updated business. */ Business;
export type UpdateBusinessProfileApiArg = {
  businessProfile: BusinessProfile;
};
export type UpdateBusinessHoursApiResponse = /** status 200 The updated business. */ Business;
export type UpdateBusinessHoursApiArg = {
  weeklyHours: WeeklyHours;
};
export type UpdateBookingRulesApiResponse = /** status 200 The updated business. */ Business;
export type UpdateBookingRulesApiArg = {
  bookingRules: BookingRules;
};
export type UpdateSetupStepApiResponse = /** status 200 The updated business. */ Business;
export type UpdateSetupStepApiArg = {
  setupStepInput: SetupStepInput;
};
export type GetCalendarApiResponse =
  /** status 200 The appointments and each staff member's hours. */ Calendar;
export type GetCalendarApiArg = {
  from: LocalDate;
  /** Inclusive. */
  to: LocalDate;
};
export type ListTimeOffApiResponse = /** status 200 The periods of the next two years. */ TimeOff[];
export type ListTimeOffApiArg = void;
export type CreateTimeOffApiResponse =
  /** status 201 The time off and the appointments that it overlaps. */ TimeOffResult;
export type CreateTimeOffApiArg = {
  timeOffInput: TimeOffInput;
};
export type DeleteTimeOffApiResponse = unknown;
export type DeleteTimeOffApiArg = {
  id: Id;
};
export type ListDateHoursApiResponse =
  /** status 200 The dates of the next two years that have hours of their own. */ DateHours[];
export type ListDateHoursApiArg = void;
export type SetDateHoursApiResponse = /** status 200 The stored hours. */ DateHours;
export type SetDateHoursApiArg = {
  dateHoursInput: DateHoursInput;
};
export type DeleteDateHoursApiResponse = unknown;
export type DeleteDateHoursApiArg = {
  id: Id;
};
export type PreviewClientFileApiResponse =
  /** status 200 What importing the file would do. */ ImportAnalysis;
export type PreviewClientFileApiArg = {
  /** Its extension gives the format: `.xlsx`, `.vcf`, else CSV. */
  fileName: string;
  /** The field of each column, in place of the recognized ones. */
  columns?: ImportField[];
  dateOrder?: DateOrder;
  clientFileUpload: ClientFileUpload;
};
export type ImportClientFileApiResponse =
  /** status 200 How many clients were added, and each skipped row. */ ImportResult;
export type ImportClientFileApiArg = {
  /** Its extension gives the format: `.xlsx`, `.vcf`, else CSV. */
  fileName: string;
  /** The field of each column, in place of the recognized ones. */
  columns?: ImportField[];
  dateOrder?: DateOrder;
  clientFileUpload: ClientFileUpload;
};
export type ImportContactsApiResponse =
  /** status 200 A skipped row's number is its position in the batch, from 1. */ ImportResult;
export type ImportContactsApiArg = {
  contactImportInput: ContactImportInput;
};
export type GetClientsExportApiResponse =
  /** status 200 Every client, in a workbook that `importClientFile` reads back. */ Blob;
export type GetClientsExportApiArg = void;
export type GetAppointmentsExportApiResponse =
  /** status 200 One row per booked service, in a range of at most 5 years. */ Blob;
export type GetAppointmentsExportApiArg = {
  from: LocalDate;
  /** Inclusive. */
  to: LocalDate;
};
export type MergeClientsApiResponse = unknown;
export type MergeClientsApiArg = {
  id: Id;
  mergeInput: MergeInput;
};
export type UpdateClientBlockApiResponse = unknown;
export type UpdateClientBlockApiArg = {
  id: Id;
  blockInput: BlockInput;
};
export type ListTreatmentNotesApiResponse =
  /** status 200 The client's notes, latest first. */ TreatmentNotePage;
export type ListTreatmentNotesApiArg = {
  id: Id;
  /** The `nextCursor` of the previous page. */
  cursor?: Id;
  /** Page size; 50 if omitted. */
  limit?: number;
};
export type CreateTreatmentNoteApiResponse = /** status 201 The new note. */ TreatmentNote;
export type CreateTreatmentNoteApiArg = {
  id: Id;
  /** One value per form. A retry with the same key and body returns the first result. */
  'Idempotency-Key': string;
  newTreatmentNoteInput: NewTreatmentNoteInput;
};
export type UpdateTreatmentNoteApiResponse = /** status 200 The updated note. */ TreatmentNote;
export type UpdateTreatmentNoteApiArg = {
  id: Id;
  treatmentNoteInput: TreatmentNoteInput;
};
export type DeleteTreatmentNoteApiResponse = unknown;
export type DeleteTreatmentNoteApiArg = {
  id: Id;
};
export type ListClientsApiResponse = /** status 200 Clients in name order. */ ClientPage;
export type ListClientsApiArg = {
  search?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: Id;
  /** Page size; 50 if omitted. */
  limit?: number;
};
export type CreateClientApiResponse = /** status 201 The new client. */ Client;
export type CreateClientApiArg = {
  clientInput: ClientInput;
};
export type GetClientFileApiResponse =
  /** status 200 The client with totals and health alerts. */ ClientFile;
export type GetClientFileApiArg = {
  id: Id;
};
export type UpdateClientApiResponse = /** status 200 The updated client. */ Client;
export type UpdateClientApiArg = {
  id: Id;
  clientInput: ClientInput;
};
export type DeleteClientApiResponse = unknown;
export type DeleteClientApiArg = {
  id: Id;
};
export type PurgeClientApiResponse = unknown;
export type PurgeClientApiArg = {
  id: Id;
};
export type ListClientHistoryApiResponse =
  /** status 200 The client's appointments, latest first. */ HistoryPage;
export type ListClientHistoryApiArg = {
  id: Id;
  /** The `nextCursor` of the previous page. */
  cursor?: Id;
  /** Page size; 50 if omitted. */
  limit?: number;
};
export type ListDeletedClientsApiResponse =
  /** status 200 The deleted clients whose data is not yet erased, in name order. */ ClientPage;
export type ListDeletedClientsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: Id;
  /** Page size; 50 if omitted. */
  limit?: number;
};
export type GetAppointmentBillingApiResponse =
  /** status 200 The appointment's deposit and sale. */ AppointmentBilling;
export type GetAppointmentBillingApiArg = {
  id: Id;
};
export type RequestDepositApiResponse = unknown;
export type RequestDepositApiArg = {
  id: Id;
  depositRequestInput: DepositRequestInput;
};
export type WaiveDepositApiResponse = unknown;
export type WaiveDepositApiArg = {
  id: Id;
};
export type RecordDepositApiResponse = /** status 201 The deposit. */ Payment;
export type RecordDepositApiArg = {
  id: Id;
  /** One value per form. A retry with the same key and body returns the first result. */
  'Idempotency-Key': string;
  tender: Tender;
};
export type RestoreBookingApiResponse = /** status 201 The deposit. */ Payment;
export type RestoreBookingApiArg = {
  id: Id;
  /** One value per form. A retry with the same key and body returns the first result. */
  'Idempotency-Key': string;
  tender: Tender;
};
export type RefundDepositApiResponse = /** status 201 The refund. */ Payment;
export type RefundDepositApiArg = {
  id: Id;
  /** One value per form. A retry with the same key and body returns the first result. */
  'Idempotency-Key': string;
  tender: Tender;
};
export type RejectDepositClaimApiResponse = unknown;
export type RejectDepositClaimApiArg = {
  id: Id;
};
export type ListDepositTasksApiResponse =
  /** status 200 The first 200 claims to review and refunds due, by appointment time. */ DepositTask[];
export type ListDepositTasksApiArg = void;
export type GetFormTemplateApiResponse =
  /** status 200 The current questions, in both languages. */ FormTemplate;
export type GetFormTemplateApiArg = void;
export type UpdateFormTemplateApiResponse = /** status 200 The current questions. */ FormTemplate;
export type UpdateFormTemplateApiArg = {
  formTemplateInput: FormTemplateInput;
};
export type GetBlankFormApiResponse =
  /** status 200 The form to sign on the business's own device. */ BlankForm;
export type GetBlankFormApiArg = {
  /** The language in which the client reads the form. */
  language: Language;
};
export type ListSignedFormsApiResponse =
  /** status 200 The client's signed forms, latest first. */ SignedFormPage;
export type ListSignedFormsApiArg = {
  id: Id;
  /** The `nextCursor` of the previous page. */
  cursor?: Id;
  /** Page size; 50 if omitted. */
  limit?: number;
};
export type SignFormApiResponse = unknown;
export type SignFormApiArg = {
  id: Id;
  /** One value per form. A retry with the same key and body returns the first result. */
  'Idempotency-Key': string;
  /** The language in which the client reads the form. */
  language: Language;
  formSubmission: FormSubmission;
};
export type SendFormRequestApiResponse = unknown;
export type SendFormRequestApiArg = {
  id: Id;
};
export type UploadPhotoApiResponse = /** status 201 The stored photo. */ UploadedPhoto;
export type UploadPhotoApiArg = {
  /** One value per form. A retry with the same key and body returns the first result. */
  'Idempotency-Key': string;
  clientId: Id;
  /** Chosen by the app and shared by a before and an after photo. */
  pairId: Id;
  kind: PhotoKind;
  takenAt: Instant;
  body: {
    file: Blob;
  };
};
export type GetMediaApiResponse = /** status 200 The file. */ Blob;
export type GetMediaApiArg = {
  key: FileKey;
};
export type ListPhotosApiResponse = /** status 200 The client's photos, latest first. */ PhotoPage;
export type ListPhotosApiArg = {
  id: Id;
  /** The `nextCursor` of the previous page. */
  cursor?: Id;
  /** Page size; 50 if omitted. */
  limit?: number;
};
export type DeletePhotoApiResponse = unknown;
export type DeletePhotoApiArg = {
  id: Id;
};
export type GetMessageSettingsApiResponse =
  /** status 200 When automatic messages are sent. */ MessageSettings;
export type GetMessageSettingsApiArg = void;
export type UpdateMessageSettingsApiResponse = unknown;
export type UpdateMessageSettingsApiArg = {
  messageSettings: MessageSettings;
};
export type ListMessageTemplatesApiResponse =
  /** status 200 The template of each client message in each language. */ MessageTemplate[];
export type ListMessageTemplatesApiArg = void;
export type UpdateMessageTemplateApiResponse = unknown;
export type UpdateMessageTemplateApiArg = {
  messageTemplateInput: MessageTemplateInput;
};
export type PreviewMessageTemplateApiResponse =
  /** status 200 The template with sample values. */ MessagePreview;
export type PreviewMessageTemplateApiArg = {
  messageTemplateInput: MessageTemplateInput;
};
export type ListMessagesApiResponse =
  /** status 200 Messages to clients, newest first. */ MessagePage;
export type ListMessagesApiArg = {
  status?: MessageStatus;
  /** The `nextCursor` of the previous page. */
  cursor?: Id;
  /** Page size; 50 if omitted. */
  limit?: number;
};
export type RetryMessageApiResponse = unknown;
export type RetryMessageApiArg = {
  id: Id;
};
export type CreateMessageDraftApiResponse =
  /** status 201 The failed message with a new link, for a staff member to send. */ MessageDraft;
export type CreateMessageDraftApiArg = {
  id: Id;
};
export type DismissMessageApiResponse = unknown;
export type DismissMessageApiArg = {
  id: Id;
};
export type PreviewSaleApiResponse = /** status 200 The lines and totals. */ SalePreview;
export type PreviewSaleApiArg = {
  saleDraft: SaleDraft;
};
export type CreateSaleApiResponse = /** status 201 The sale. */ Payment;
export type CreateSaleApiArg = {
  /** One value per form. A retry with the same key and body returns the first result. */
  'Idempotency-Key': string;
  saleInput: SaleInput;
};
export type ListPaymentsApiResponse =
  /** status 200 The payments of a range of at most 5 years, newest first. */ PaymentPage;
export type ListPaymentsApiArg = {
  from: LocalDate;
  /** Inclusive. */
  to: LocalDate;
  search?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: Id;
  /** Page size; 50 if omitted. */
  limit?: number;
};
export type GetPaymentApiResponse = /** status 200 The payment. */ Payment;
export type GetPaymentApiArg = {
  id: Id;
};
export type VoidPaymentApiResponse = /** status 200 The voided payment. */ Payment;
export type VoidPaymentApiArg = {
  id: Id;
  /** One value per form. A retry with the same key and body returns the first result. */
  'Idempotency-Key': string;
};
export type ListPunchCardsApiResponse =
  /** status 200 The client's latest 100 cards, newest first. */ PunchCard[];
export type ListPunchCardsApiArg = {
  id: Id;
};
export type ListProductsApiResponse = /** status 200 The products in name order. */ Product[];
export type ListProductsApiArg = void;
export type CreateProductApiResponse = /** status 201 The new product. */ Product;
export type CreateProductApiArg = {
  productInput: ProductInput;
};
export type UpdateProductApiResponse = /** status 200 The updated product. */ Product;
export type UpdateProductApiArg = {
  id: Id;
  productInput: ProductInput;
};
export type DeleteProductApiResponse = unknown;
export type DeleteProductApiArg = {
  id: Id;
};
export type ListPunchCardPackagesApiResponse =
  /** status 200 The packages in name order. */ PunchCardPackage[];
export type ListPunchCardPackagesApiArg = void;
export type CreatePunchCardPackageApiResponse = /** status 201 The new package. */ PunchCardPackage;
export type CreatePunchCardPackageApiArg = {
  punchCardPackageInput: PunchCardPackageInput;
};
export type UpdatePunchCardPackageApiResponse =
  /** status 200 The updated package. */ PunchCardPackage;
export type UpdatePunchCardPackageApiArg = {
  id: Id;
  punchCardPackageInput: PunchCardPackageInput;
};
export type DeletePunchCardPackageApiResponse = unknown;
export type DeletePunchCardPackageApiArg = {
  id: Id;
};
export type GetPaymentSettingsApiResponse =
  /** status 200 The tax and payment details. */ PaymentSettings;
export type GetPaymentSettingsApiArg = void;
export type UpdatePaymentSettingsApiResponse =
  /** status 200 The updated details. */ PaymentSettings;
export type UpdatePaymentSettingsApiArg = {
  paymentSettingsInput: PaymentSettingsInput;
};
export type GetReceiptCopyApiResponse = /** status 200 The receipt as a PDF. */ Blob;
export type GetReceiptCopyApiArg = {
  id: Id;
};
export type IssueReceiptFileApiResponse = /** status 200 Where to download the PDF. */ ReceiptFile;
export type IssueReceiptFileApiArg = {
  id: Id;
};
export type SendReceiptApiResponse = unknown;
export type SendReceiptApiArg = {
  id: Id;
};
export type GetReportApiResponse =
  /** status 200 The figures of a range of at most 5 years. */ Report;
export type GetReportApiArg = {
  from: LocalDate;
  /** Inclusive. */
  to: LocalDate;
};
export type ExportPaymentsApiResponse =
  /** status 200 A spreadsheet with one row per receipt or credit note of a range of at most 5 years. */ Blob;
export type ExportPaymentsApiArg = {
  from: LocalDate;
  /** Inclusive. */
  to: LocalDate;
};
export type ListRolesApiResponse = /** status 200 The roles in creation order. */ Role[];
export type ListRolesApiArg = void;
export type CreateRoleApiResponse = /** status 201 The new role. */ Role;
export type CreateRoleApiArg = {
  roleInput: RoleInput;
};
export type UpdateRoleApiResponse =
  /** status 200 The updated role. Its members have these permissions from their next request. */ Role;
export type UpdateRoleApiArg = {
  id: Id;
  roleInput: RoleInput;
};
export type DeleteRoleApiResponse = unknown;
export type DeleteRoleApiArg = {
  id: Id;
};
export type ListServicesApiResponse =
  /** status 200 The services, archived ones included, in creation order. */ Service[];
export type ListServicesApiArg = void;
export type CreateServiceApiResponse = /** status 201 The new service. */ Service;
export type CreateServiceApiArg = {
  serviceInput: ServiceInput;
};
export type UpdateServiceApiResponse = /** status 200 The updated service. */ Service;
export type UpdateServiceApiArg = {
  id: Id;
  serviceInput: ServiceInput;
};
export type DeleteServiceApiResponse = unknown;
export type DeleteServiceApiArg = {
  id: Id;
};
export type ListStaffApiResponse =
  /** status 200 The staff, deactivated members included, in creation order. */ StaffMember[];
export type ListStaffApiArg = void;
export type CreateStaffMemberApiResponse = /** status 201 The new staff member. */ StaffMember;
export type CreateStaffMemberApiArg = {
  staffMemberInput: StaffMemberInput;
};
export type UpdateStaffMemberApiResponse = /** status 200 The updated staff member. */ StaffMember;
export type UpdateStaffMemberApiArg = {
  id: Id;
  staffProfileInput: StaffProfileInput;
};
export type UpdateStaffStatusApiResponse = /** status 200 The updated staff member. */ StaffMember;
export type UpdateStaffStatusApiArg = {
  id: Id;
  staffStatusInput: StaffStatusInput;
};
export type InviteStaffMemberApiResponse = /** status 200 The invited staff member. */ StaffMember;
export type InviteStaffMemberApiArg = {
  id: Id;
  invitationInput: InvitationInput;
};
export type RevokeStaffAccessApiResponse =
  /** status 200 The staff member, without a login. */ StaffMember;
export type RevokeStaffAccessApiArg = {
  id: Id;
};
export type GetStaffHoursApiResponse =
  /** status 200 The member's own hours, or else the business's. */ StaffHours;
export type GetStaffHoursApiArg = {
  id: Id;
};
export type UpdateStaffHoursApiResponse = unknown;
export type UpdateStaffHoursApiArg = {
  id: Id;
  staffHours: StaffHours;
};
export type UpdateStaffServicesApiResponse = unknown;
export type UpdateStaffServicesApiArg = {
  id: Id;
  staffServicesInput: StaffServicesInput;
};
export type ListStaffAppointmentsApiResponse =
  /** status 200 The earliest ones, by start time. */ StaffAppointments;
export type ListStaffAppointmentsApiArg = {
  id: Id;
  /** Page size; 50 if omitted. */
  limit?: number;
};
export type GetTodayApiResponse =
  /** status 200 The current day on the calendars that the caller can see. */ TodaySummary;
export type GetTodayApiArg = void;
export type ListDueClientsApiResponse =
  /** status 200 The due clients, latest visit first. */ DueClientList;
export type ListDueClientsApiArg = {
  /** Page size; 50 if omitted. */
  limit?: number;
};
export type SendRebookingLinkApiResponse = unknown;
export type SendRebookingLinkApiArg = {
  id: Id;
};
export type GetWaitlistApiResponse =
  /** status 200 The entries in FIFO order, until a week after their last date. */ Waitlist;
export type GetWaitlistApiArg = void;
export type CreateWaitlistEntryApiResponse = unknown;
export type CreateWaitlistEntryApiArg = {
  waitlistEntryInput: WaitlistEntryInput;
};
export type RemoveWaitlistEntryApiResponse = unknown;
export type RemoveWaitlistEntryApiArg = {
  id: Id;
};
export type Id = string;
export type AppointmentVersion = number;
export type Phone = string;
export type LocalDate = string;
export type Instant = string;
export type AppointmentStatus =
  'requested' | 'booked' | 'confirmed' | 'arrived' | 'completed' | 'cancelled' | 'no_show';
export type AppointmentSource = 'staff' | 'online';
export type CancellationReason = 'client' | 'business' | 'hold_expired';
export type DepositStatus = 'none' | 'requested' | 'paid' | 'refund_due' | 'refunded' | 'forfeited';
export type Agorot = number;
export type AppointmentNote = string;
export type DurationMinutes = number;
export type ProcessingTime = {
  offsetMinutes: DurationMinutes;
  durationMinutes: DurationMinutes;
};
export type AppointmentItem = {
  id: Id;
  serviceId: Id;
  serviceName: string;
  staffId: Id;
  startMinute: number;
  durationMinutes: number;
  bufferMinutes: number;
  processingTime?: ProcessingTime;
  priceAgorot: Agorot;
};
export type Appointment = {
  id: Id;
  version: AppointmentVersion;
  clientId: Id;
  clientName: string;
  clientPhone?: Phone;
  date: LocalDate;
  startsAt: Instant;
  endsAt: Instant;
  status: AppointmentStatus;
  /** The statuses it can change to. `completed` is reached by charging. */
  allowedStatuses: AppointmentStatus[];
  /** Whether it can be edited and moved. */
  isEditable: boolean;
  source: AppointmentSource;
  cancellationReason?: CancellationReason;
  depositStatus: DepositStatus;
  depositAgorot: Agorot;
  seriesId?: Id;
  holdExpiresAt?: Instant;
  /** 0 for the first occurrence. */
  seriesIndex?: number;
  /** Set for an occurrence of a series. */
  intervalWeeks?: number;
  note: AppointmentNote;
  items: AppointmentItem[];
  isFirstVisit: boolean;
  hasHealthAlert: boolean;
  isFormMissing: boolean;
};
export type ErrorBody = {
  /** Stable identifier to branch on, such as `slot_conflict`. */
  code: string;
  /** Text for the user. */
  message: string;
  /** Text for the user by field path, such as `items.0.serviceId`. */
  fields?: {
    [key: string]: string;
  };
  appointment?: Appointment;
};
export type BusinessSwitchInput = {
  businessId: Id;
};
export type Address = string;
export type OneTimeCode = string;
export type CodeVerificationInput = {
  address: Address;
  code: OneTimeCode;
};
export type EmailVerificationInput = {
  code: OneTimeCode;
};
export type Password = string;
export type PasswordChangeInput = {
  /** Required if the user has a password. */
  currentPassword?: string;
  password: Password;
};
export type ClosingBusiness = {
  id: Id;
  name: string;
  upcomingAppointmentCount: number;
};
export type AccountDeletionInput = {
  password?: string;
  code?: OneTimeCode;
  /** The businesses that the user agrees to close. If another would close, the response is 409. */
  closingBusinessIds: Id[];
};
export type SkipReason = 'conflict' | 'time_off' | 'unavailable';
export type SkippedDate = {
  date: LocalDate;
  reason: SkipReason;
};
export type BookingResult = {
  appointment: Appointment;
  /** How many appointments were booked or changed. */
  appointmentCount: number;
  skippedDates: SkippedDate[];
};
export type AppointmentItemInput = {
  serviceId: Id;
  staffId: Id;
  durationMinutes?: DurationMinutes;
};
export type AppointmentItemsInput = AppointmentItemInput[];
export type Recurrence = {
  intervalWeeks: number;
  count?: number;
  until?: LocalDate;
};
export type NewAppointmentInput = {
  clientId: Id;
  startsAt: Instant;
  items: AppointmentItemsInput;
  note?: AppointmentNote;
  recurrence?: Recurrence;
  allowOutsideHours?: boolean;
  /** Holds the (first) appointment as `requested` and asks the client for the deposit. */
  requestDeposit?: boolean;
};
export type SeriesScope = 'single' | 'following';
export type AppointmentUpdateInput = {
  version: AppointmentVersion;
  startsAt: Instant;
  items: AppointmentItemsInput;
  note?: AppointmentNote;
  scope: SeriesScope;
  recurrence?: Recurrence;
  allowOutsideHours?: boolean;
};
export type StatusUpdateInput = {
  status: AppointmentStatus;
};
export type CancellationInput = {
  /** Who asked for it. */
  reason: 'client' | 'business';
  scope: SeriesScope;
};
export type SeriesPreview = {
  dates: LocalDate[];
  skippedDates: SkippedDate[];
};
export type SeriesPreviewInput = {
  startsAt: Instant;
  items: AppointmentItemsInput;
  recurrence: Recurrence;
  excludeAppointmentId?: Id;
};
export type SkippedOccurrence = {
  id: Id;
  clientId: Id;
  clientName: string;
  date: LocalDate;
  reason: SkipReason;
};
export type User = {
  id: Id;
  email?: string;
  phone?: Phone;
  isVerified: boolean;
  hasPassword: boolean;
};
export type Permission = 'calendar.all' | 'register' | 'reports' | 'clients.delete' | 'settings';
export type Membership = {
  businessId: Id;
  staffId: Id;
  staffName: string;
  roleId: Id;
  permissions: Permission[];
};
export type BusinessSummary = {
  id: Id;
  name: string;
};
export type Session = {
  user: User;
  membership?: Membership;
  businesses: BusinessSummary[];
  /** For a verified user in no business, the business whose invitation to them has expired. */
  expiredInvitationBusinessName?: string;
};
export type SessionGrant = {
  token: string;
  session: Session;
};
export type SignUpInput = {
  email: Address;
  password: Password;
};
export type SignInInput = {
  email: Address;
  password: string;
};
export type CodePurpose =
  'sign_in' | 'password_reset' | 'email_verification' | 'invitation' | 'account_deletion';
export type CodeRequestInput = {
  address: Address;
  purpose: CodePurpose;
};
export type PasswordResetInput = {
  address: Address;
  code: OneTimeCode;
  password: Password;
};
export type MinuteOfDay = number;
export type Slot = {
  startsAt: Instant;
  startMinute: MinuteOfDay;
  durationMinutes: number;
  priceAgorot: number;
  /** One per item. */
  staffIds: Id[];
  /** It leaves no gap too short to sell. */
  isRecommended: boolean;
};
export type StaffSlotQuery = {
  date: LocalDate;
  items: AppointmentItemsInput;
  excludeAppointmentId?: Id;
};
export type Name = string;
export type Language = 'en' | 'he';
export type BusinessProfile = {
  name: Name;
  slug: string;
  /** An IANA name. */
  timeZone: string;
  phone: Phone;
  address: string;
  language: Language;
};
export type BusinessKind = 'hair' | 'barber' | 'nails' | 'brows' | 'beauty';
export type BookingRules = {
  minLeadMinutes: number;
  maxAdvanceDays: number;
  cancelWindowHours: number;
};
export type MinuteRange = {
  startMinute: MinuteOfDay;
  endMinute: MinuteOfDay;
};
export type WorkingDay = {
  /** 0 is Sunday. */
  weekday: number;
  startMinute: MinuteOfDay;
  endMinute: MinuteOfDay;
  breaks: MinuteRange[];
};
export type WeeklyHours = {
  days: WorkingDay[];
};
export type SetupStep = 'services' | 'hours' | 'rules' | 'done';
export type Business = {
  id: Id;
  profile: BusinessProfile;
  kind: BusinessKind;
  currency: string;
  bookingUrl: string;
  /** The public URL path of the logo. */
  logoPath?: string;
  bookingRules: BookingRules;
  weeklyHours: WeeklyHours;
  setupStep: SetupStep;
};
export type NewBusinessInput = {
  profile: BusinessProfile;
  kind: BusinessKind;
  ownerName: Name;
};
export type SlugSuggestion = {
  slug: string;
};
export type SetupStepInput = {
  setupStep: SetupStep;
};
export type BlockedRange = {
  startMinute: MinuteOfDay;
  endMinute: MinuteOfDay;
  timeOffId?: Id;
  reason?: string;
};
export type StaffDay = {
  staffId: Id;
  /** Working hours less breaks and time off. */
  openRanges: MinuteRange[];
  blockedRanges: BlockedRange[];
  openMinutes: number;
  /** The occupied part of `openMinutes`. */
  bookedMinutes: number;
};
export type CalendarDay = {
  date: LocalDate;
  /** One per active bookable member. */
  staff: StaffDay[];
};
export type Calendar = {
  days: CalendarDay[];
  appointments: Appointment[];
};
export type TimeOffInput = {
  staffId?: Id;
  startsAt: Instant;
  endsAt: Instant;
  reason: string;
};
export type TimeOff = TimeOffInput & {
  id: Id;
};
export type TimeOffResult = {
  timeOff: TimeOff;
  overlappingAppointments: Appointment[];
};
export type DateHoursInput = {
  staffId?: Id;
  date: LocalDate;
  startMinute: MinuteOfDay;
  endMinute: MinuteOfDay;
};
export type DateHours = DateHoursInput & {
  id: Id;
};
export type ImportField =
  'ignored' | 'name' | 'first_name' | 'last_name' | 'phone' | 'birthday' | 'note';
export type ImportColumn = {
  /** Empty if the file has no header row. */
  header: string;
  /** The column's first value. */
  sample: string;
  field: ImportField;
};
export type ImportedClient = {
  name: string;
  phone?: Phone;
  birthday?: LocalDate;
  note?: string;
};
export type ImportSkipReason =
  | 'already_exists'
  | 'missing_name'
  | 'unreadable_name'
  | 'name_too_long'
  | 'invalid_phone'
  | 'invalid_birthday';
export type SkippedRow = {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  name: string;
  reason: ImportSkipReason;
  /** The rejected phone or birthday. */
  value: string;
};
export type ImportResult = {
  addedCount: number;
  skippedRows: SkippedRow[];
};
export type ImportAnalysis = {
  /** Empty for a vCard file. */
  columns: ImportColumn[];
  /** A date that reads in both orders, if the file needs `dateOrder`. */
  ambiguousDate?: string;
  /** The first five clients to add. */
  sampleClients: ImportedClient[];
  result: ImportResult;
};
export type DateOrder = 'day_first' | 'month_first';
export type ClientFileUpload = {
  file: Blob;
};
export type ContactInput = {
  name: string;
  phones: string[];
};
export type ContactImportInput = {
  contacts: ContactInput[];
};
export type MergeInput = {
  duplicateId: Id;
};
export type BlockInput = {
  isBlocked: boolean;
};
export type TreatmentNoteBody = string;
export type AppointmentLabel = {
  id: Id;
  date: LocalDate;
  serviceNames: string[];
};
export type TreatmentNote = {
  id: Id;
  body: TreatmentNoteBody;
  authorStaffId: Id;
  authorName: string;
  date: LocalDate;
  appointment?: AppointmentLabel;
};
export type TreatmentNotePage = {
  notes: TreatmentNote[];
  nextCursor?: Id;
};
export type NewTreatmentNoteInput = {
  body: TreatmentNoteBody;
  appointmentId?: Id;
};
export type TreatmentNoteInput = {
  body: TreatmentNoteBody;
};
export type ClientInput = {
  name: Name;
  phone?: Phone;
  birthday?: LocalDate;
  language: Language;
  marketingOptIn: boolean;
};
export type Client = ClientInput & {
  id: Id;
  /** A blocked client cannot book online. */
  isBlocked: boolean;
};
export type ClientPage = {
  clients: Client[];
  nextCursor?: Id;
};
export type FormStatus = 'missing' | 'outdated' | 'current';
export type BilingualText = {
  en: string;
  he: string;
};
export type HealthAlert = {
  label: BilingualText;
  details: string;
};
export type ClientFile = {
  client: Client;
  /** Completed appointments. */
  visitCount: number;
  noShowCount: number;
  /** The appointments that a delete would cancel. */
  upcomingCount: number;
  lastVisitDate?: LocalDate;
  /** Money received less money refunded. Needs `register`. */
  spentAgorot?: number;
  formStatus: FormStatus;
  formSignedDate?: LocalDate;
  healthAlerts: HealthAlert[];
};
export type PaymentMethod =
  'cash' | 'bit' | 'paybox' | 'transfer' | 'card_terminal' | 'deposit_credit';
export type HistorySale = {
  totalAgorot: Agorot;
  methods: PaymentMethod[];
  /** Which visit of a punch card this was, from 1. */
  punchCardVisit?: number;
};
export type HistoryEntry = {
  appointment: Appointment;
  photoCount: number;
  sale?: HistorySale;
};
export type HistoryPage = {
  entries: HistoryEntry[];
  nextCursor?: Id;
};
export type DepositAction = 'record' | 'request' | 'waive' | 'restore' | 'refund' | 'reject_claim';
export type PaymentKind = 'deposit' | 'sale' | 'refund';
export type PaymentLine = {
  kind: 'service' | 'product' | 'punch_card' | 'deposit';
  description: string;
  staffId: Id;
  quantity: number;
  unitPriceAgorot: Agorot;
  /** Set on a redemption: which visit of the card it is, from 1. */
  punchCardVisit?: number;
};
export type PositiveAgorot = number;
export type PaymentReference = string;
export type Tender = {
  method: PaymentMethod;
  amountAgorot: PositiveAgorot;
  reference?: PaymentReference;
};
export type DocumentType = 'receipt' | 'refund_receipt' | 'tax_invoice_receipt' | 'credit_note';
export type Receipt = {
  number: number;
  documentType: DocumentType;
  vatBasisPoints: number;
  /** Included in the money received; negative for a refund. */
  vatAgorot: number;
};
export type Payment = {
  id: Id;
  kind: PaymentKind;
  date: LocalDate;
  createdAt: Instant;
  createdByStaffId: Id;
  clientId?: Id;
  clientName?: string;
  appointmentId?: Id;
  refundedPaymentId?: Id;
  lines: PaymentLine[];
  subtotalAgorot: Agorot;
  discountPercent?: number;
  discountAgorot: Agorot;
  totalAgorot: Agorot;
  tenders: Tender[];
  /** The money that moved: negative for a refund, and without deposit credit. */
  receivedAgorot: number;
  isVoided: boolean;
  receipt?: Receipt;
  /** Whether it has a receipt and a client with a phone. */
  canSendReceipt: boolean;
};
export type AppointmentBilling = {
  depositStatus: DepositStatus;
  depositAgorot: Agorot;
  /** Whether the client reported paying and staff have yet to review it. */
  isClaimed: boolean;
  /** Whether a cancellation by the client now forfeits a paid deposit. */
  isLateToCancel: boolean;
  depositActions: DepositAction[];
  /** What charging the booked services would leave to pay. */
  dueAgorot: number;
  usesPunchCard: boolean;
  deposit?: Payment;
  sale?: Payment;
};
export type DepositRequestInput = {
  amountAgorot: PositiveAgorot;
};
export type DepositTask = {
  /** `lapsed_claim`: the hold expired or was cancelled before staff reviewed the claim. */
  kind: 'claim' | 'lapsed_claim' | 'refund_due';
  appointmentId: Id;
  clientId: Id;
  clientName: string;
  clientPhone?: Phone;
  startsAt: Instant;
  amountAgorot: Agorot;
};
export type QuestionId = string;
export type FormQuestion = {
  id: QuestionId;
  text: BilingualText;
  /** A "yes" shows an alert, named by `alertLabel` or else by `text`. */
  isFlagged: boolean;
  alertLabel: BilingualText;
};
export type FormQuestions = FormQuestion[];
export type FormTemplate = {
  version: number;
  questions: FormQuestions;
};
export type FormTemplateInput = {
  questions: FormQuestions;
};
export type BlankQuestion = {
  id: QuestionId;
  text: string;
};
export type BlankForm = {
  templateVersion: number;
  questions: BlankQuestion[];
  /** What the signature affirms. */
  declaration: string;
  /** Who keeps the answers, why, and how to have them corrected or deleted. */
  privacyNotice: string;
};
export type SignedAnswer = {
  /** The wording that the client read. */
  question: string;
  isYes: boolean;
  details: string;
  isAlert: boolean;
};
export type FileKey = string;
export type SignedForm = {
  id: Id;
  templateVersion: number;
  answers: SignedAnswer[];
  pdfKey: FileKey;
  signatureKey?: FileKey;
  signedAt: Instant;
};
export type SignedFormPage = {
  forms: SignedForm[];
  nextCursor?: Id;
};
export type FormAnswer = {
  questionId: QuestionId;
  isYes: boolean;
  /** Kept only with a "yes". */
  details?: string;
};
export type SignaturePoint = {
  x: number;
  y: number;
};
export type SignatureStroke = SignaturePoint[];
export type Signature = {
  strokes?: SignatureStroke[];
  typedName?: string;
};
export type FormSubmission = {
  templateVersion: number;
  answers: FormAnswer[];
  signature: Signature;
};
export type UploadedPhoto = {
  id: Id;
  fileKey: FileKey;
  thumbnailKey: FileKey;
};
export type PhotoKind = 'before' | 'after';
export type Photo = UploadedPhoto & {
  pairId: Id;
  kind: PhotoKind;
  takenAt: Instant;
  appointment?: AppointmentLabel;
};
export type PhotoPage = {
  photos: Photo[];
  nextCursor?: Id;
};
export type MessageSettings = {
  reminderHours: number;
  birthdayOn: boolean;
  quietHours?: MinuteRange;
};
export type MessageType =
  | 'confirmation'
  | 'reminder'
  | 'moved'
  | 'cancelled'
  | 'waitlist_offer'
  | 'birthday'
  | 'rebooking'
  | 'receipt'
  | 'deposit_request'
  | 'form_request'
  | 'invitation'
  | 'otp';
export type MessageTemplate = {
  type: MessageType;
  language: Language;
  body: string;
  defaultBody: string;
  /** What `body` can hold, with braces, in the template's language. */
  placeholders: string[];
};
export type MessageTemplateInput = {
  type: MessageType;
  language: Language;
  body: string;
};
export type MessagePreview = {
  text: string;
  smsSegmentCount: number;
};
export type MessageChannel = 'whatsapp' | 'sms';
export type MessageStatus = 'queued' | 'sent' | 'delivered' | 'failed' | 'skipped';
export type MessageResolution = 'retried' | 'drafted' | 'dismissed';
export type Message = {
  id: Id;
  clientId: Id;
  clientName: string;
  phone: Phone;
  appointmentId?: Id;
  appointmentStartsAt?: Instant;
  type: MessageType;
  language: Language;
  channel: MessageChannel;
  status: MessageStatus;
  resolution?: MessageResolution;
  /** Without link tokens. Empty before the first attempt and after a data deletion. */
  body: string;
  createdAt: Instant;
};
export type MessagePage = {
  messages: Message[];
  nextCursor?: Id;
};
export type MessageDraft = {
  phone: Phone;
  text: string;
};
export type SalePreview = {
  lines: PaymentLine[];
  subtotalAgorot: Agorot;
  discountAgorot: Agorot;
  totalAgorot: Agorot;
  depositCreditAgorot: Agorot;
  dueAgorot: Agorot;
  refundDueAgorot: Agorot;
};
export type SaleLineKind = 'service' | 'product' | 'punch_card';
export type SaleLineInput = {
  kind: SaleLineKind;
  itemId: Id;
  staffId?: Id;
  /** Above 1 only for a product. */
  quantity: number;
  unitPriceAgorot: Agorot;
  /** Charges for a service although the client has a card for it. */
  skipPunchCard?: boolean;
};
export type Discount = {
  type: 'percent' | 'amount';
  /** A percent up to 100 or agorot. */
  value: number;
};
export type SaleDraft = {
  appointmentId?: Id;
  clientId?: Id;
  lines: SaleLineInput[];
  discount?: Discount;
};
export type SaleInput = {
  draft: SaleDraft;
  /** They sum to the total, and include the preview's deposit credit. */
  tenders: Tender[];
  sendReceipt: boolean;
};
export type MethodTotal = {
  method: PaymentMethod;
  receivedAgorot: number;
};
export type PaymentPage = {
  payments: Payment[];
  nextCursor?: Id;
  receivedAgorot: number;
  methodTotals: MethodTotal[];
};
export type PunchCardVisit = {
  paymentId: Id;
  date: LocalDate;
};
export type PunchCard = {
  id: Id;
  name: string;
  serviceId: Id;
  paymentId: Id;
  totalVisits: number;
  usedVisits: number;
  expiresOn?: LocalDate;
  status: 'active' | 'closed' | 'expired' | 'voided';
  visits: PunchCardVisit[];
};
export type ProductInput = {
  name: Name;
  priceAgorot: Agorot;
};
export type Product = ProductInput & {
  id: Id;
};
export type PunchCardPackageInput = {
  name: Name;
  serviceId: Id;
  visitCount: number;
  priceAgorot: Agorot;
  /** Its cards never expire if omitted. */
  validityMonths?: number;
};
export type PunchCardPackage = PunchCardPackageInput & {
  id: Id;
};
export type DealerType = 'exempt' | 'licensed';
export type PaymentLink = string;
export type PaymentDetails = {
  bitPhone: Phone;
  bitLink: PaymentLink;
  payboxPhone: Phone;
  payboxLink: PaymentLink;
  bankDetails: string;
};
export type PaymentSettingsInput = {
  dealerType: DealerType;
  /** The 9-digit dealer number. An exempt dealer can leave it empty. */
  taxId: string;
  /** 1800 is 18%. */
  vatBasisPoints: number;
  /** Fixed once a receipt exists. */
  firstReceiptNumber: number;
  paymentDetails: PaymentDetails;
};
export type PaymentSettings = PaymentSettingsInput & {
  nextReceiptNumber: number;
};
export type ReceiptFile = {
  /** An API path to GET. */
  path: string;
  isOriginal: boolean;
};
export type PeriodRevenue = {
  from: LocalDate;
  to: LocalDate;
  receivedAgorot: number;
};
export type DayRevenue = {
  date: LocalDate;
  receivedAgorot: number;
};
export type NamedRevenue = {
  name: string;
  receivedAgorot: number;
};
export type Revenue = {
  receivedAgorot: number;
  previousPeriod: PeriodRevenue;
  /** Every date of the range. */
  byDay: DayRevenue[];
  byMethod: MethodTotal[];
  byStaff: NamedRevenue[];
  /** A punch card counts toward its service. All products share one entry. */
  byService: NamedRevenue[];
};
export type StatusCount = {
  status: AppointmentStatus;
  count: number;
};
export type Report = {
  revenue: Revenue;
  /** Counts the appointments that start in the range, without expired holds. */
  appointmentsByStatus: StatusCount[];
  /** Clients whose first visit is in the range. */
  newClientCount: number;
  /** Clients with a visit in the range and one before it. */
  returningClientCount: number;
};
export type RoleKind = 'owner' | 'receptionist' | 'staff' | 'custom';
export type Role = {
  id: Id;
  name: string;
  kind: RoleKind;
  permissions: Permission[];
};
export type RoleInput = {
  name: Name;
  permissions: Permission[];
};
export type ServiceStaff = {
  staffId: Id;
  priceAgorot?: Agorot;
  durationMinutes?: DurationMinutes;
};
export type ServiceInput = {
  name: Name;
  category: string;
  durationMinutes: DurationMinutes;
  bufferMinutes: number;
  priceAgorot: Agorot;
  depositAgorot: Agorot;
  requiresHealthForm: boolean;
  processingTime?: ProcessingTime;
  /** If false only those in `staff` perform it. */
  isForAllStaff: boolean;
  staff: ServiceStaff[];
};
export type Service = ServiceInput & {
  id: Id;
  isArchived: boolean;
};
export type StaffColor =
  'violet' | 'blue' | 'rose' | 'teal' | 'orange' | 'indigo' | 'lime' | 'cyan';
export type StaffMember = {
  id: Id;
  name: string;
  roleId: Id;
  color: StaffColor;
  isBookable: boolean;
  isActive: boolean;
  hasLogin: boolean;
  /** An invitation that is not accepted yet. Needs `settings`. */
  invitedAddress?: string;
  /** Present with `invitedAddress`. An expired invitation must be sent again. */
  isInvitationExpired?: boolean;
};
export type StaffMemberInput = {
  name: Name;
  roleId: Id;
  color: StaffColor;
  /** Whether the member has a calendar column. */
  isBookable: boolean;
  invitedAddress?: Address;
};
export type StaffProfileInput = {
  name: Name;
  roleId: Id;
  color: StaffColor;
  isBookable: boolean;
};
export type StaffStatusInput = {
  isActive: boolean;
};
export type InvitationInput = {
  invitedAddress: Address;
};
export type StaffHours = {
  hasOwnHours: boolean;
  days: WorkingDay[];
};
export type StaffServicesInput = {
  addedServiceIds: Id[];
  removedServiceIds: Id[];
};
export type StaffAppointments = {
  appointments: Appointment[];
  totalCount: number;
};
export type BookingActivity = {
  occurredAt: Instant;
  appointment: Appointment;
};
export type WaitlistRefills = {
  bookingCount: number;
  /** Needs `reports`. */
  valueAgorot?: number;
};
export type OnboardingChecklist = {
  hasClient: boolean;
  hasAppointment: boolean;
  hasOnlineBooking: boolean;
};
export type TodaySummary = {
  date: LocalDate;
  /** Excludes cancellations and no-shows. */
  appointmentCount: number;
  /** Appointments that are neither over nor charged. */
  remainingCount: number;
  /** The price of the counted appointments. Needs `reports`. */
  expectedRevenueAgorot?: number;
  /** The occupied share of the working hours. */
  bookedPercent: number;
  /** The next five whose client has not arrived. */
  nextAppointments: Appointment[];
  /** Remaining appointments with a health alert or a missing form. */
  healthAppointments: Appointment[];
  /** The latest five events of the last three days. */
  recentActivity: BookingActivity[];
  waitlistRefills?: WaitlistRefills;
  checklist?: OnboardingChecklist;
};
export type RebookingLinkStatus = 'unavailable' | 'unsent' | 'sent';
export type DueClient = {
  clientId: Id;
  clientName: string;
  lastVisitDate: LocalDate;
  usualIntervalDays: number;
  linkStatus: RebookingLinkStatus;
};
export type DueClientList = {
  clients: DueClient[];
  /** Whether a higher `limit` lists more. */
  hasMore: boolean;
};
export type WaitlistEntryStatus = 'waiting' | 'offered' | 'booked' | 'expired';
export type OfferStatus = 'pending' | 'accepted' | 'declined' | 'expired' | 'withdrawn';
export type WaitlistOffer = {
  id: Id;
  status: OfferStatus;
  date: LocalDate;
  startMinute: MinuteOfDay;
  staffName: string;
  createdAt: Instant;
  expiresAt: Instant;
  appointmentId?: Id;
};
export type WaitlistEntry = {
  id: Id;
  clientId: Id;
  clientName: string;
  serviceId: Id;
  serviceName: string;
  staffId?: Id;
  staffName?: string;
  dateFrom: LocalDate;
  dateTo: LocalDate;
  status: WaitlistEntryStatus;
  /** Newest first. */
  offers: WaitlistOffer[];
};
export type Waitlist = {
  entries: WaitlistEntry[];
};
export type WaitlistRequest = {
  serviceId: Id;
  staffId?: Id;
  dateFrom: LocalDate;
  dateTo: LocalDate;
};
export type WaitlistEntryInput = {
  clientId: Id;
  request: WaitlistRequest;
};
export const {
  useSwitchBusinessMutation,
  useAcceptInvitationMutation,
  useVerifyEmailMutation,
  useChangePasswordMutation,
  usePreviewAccountDeletionQuery,
  useLazyPreviewAccountDeletionQuery,
  useDeleteAccountMutation,
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
  useLazyGetAppointmentQuery,
  useUpdateAppointmentMutation,
  useUpdateAppointmentStatusMutation,
  useCancelAppointmentMutation,
  useReleaseRemainingTimeMutation,
  usePreviewSeriesQuery,
  useLazyPreviewSeriesQuery,
  useListSkippedOccurrencesQuery,
  useLazyListSkippedOccurrencesQuery,
  useDismissSkippedOccurrenceMutation,
  useListUsualItemsQuery,
  useLazyListUsualItemsQuery,
  useSignUpMutation,
  useSignInMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useResetPasswordMutation,
  useSignOutMutation,
  useGetSessionQuery,
  useLazyGetSessionQuery,
  useListSlotsQuery,
  useLazyListSlotsQuery,
  useUploadLogoMutation,
  useDeleteLogoMutation,
  useCreateBusinessMutation,
  useSuggestSlugQuery,
  useLazySuggestSlugQuery,
  useGetBusinessQuery,
  useLazyGetBusinessQuery,
  useUpdateBusinessProfileMutation,
  useUpdateBusinessHoursMutation,
  useUpdateBookingRulesMutation,
  useUpdateSetupStepMutation,
  useGetCalendarQuery,
  useLazyGetCalendarQuery,
  useListTimeOffQuery,
  useLazyListTimeOffQuery,
  useCreateTimeOffMutation,
  useDeleteTimeOffMutation,
  useListDateHoursQuery,
  useLazyListDateHoursQuery,
  useSetDateHoursMutation,
  useDeleteDateHoursMutation,
  usePreviewClientFileQuery,
  useLazyPreviewClientFileQuery,
  useImportClientFileMutation,
  useImportContactsMutation,
  useGetClientsExportQuery,
  useLazyGetClientsExportQuery,
  useGetAppointmentsExportQuery,
  useLazyGetAppointmentsExportQuery,
  useMergeClientsMutation,
  useUpdateClientBlockMutation,
  useListTreatmentNotesQuery,
  useLazyListTreatmentNotesQuery,
  useCreateTreatmentNoteMutation,
  useUpdateTreatmentNoteMutation,
  useDeleteTreatmentNoteMutation,
  useListClientsQuery,
  useLazyListClientsQuery,
  useCreateClientMutation,
  useGetClientFileQuery,
  useLazyGetClientFileQuery,
  useUpdateClientMutation,
  useDeleteClientMutation,
  usePurgeClientMutation,
  useListClientHistoryQuery,
  useLazyListClientHistoryQuery,
  useListDeletedClientsQuery,
  useLazyListDeletedClientsQuery,
  useGetAppointmentBillingQuery,
  useLazyGetAppointmentBillingQuery,
  useRequestDepositMutation,
  useWaiveDepositMutation,
  useRecordDepositMutation,
  useRestoreBookingMutation,
  useRefundDepositMutation,
  useRejectDepositClaimMutation,
  useListDepositTasksQuery,
  useLazyListDepositTasksQuery,
  useGetFormTemplateQuery,
  useLazyGetFormTemplateQuery,
  useUpdateFormTemplateMutation,
  useGetBlankFormQuery,
  useLazyGetBlankFormQuery,
  useListSignedFormsQuery,
  useLazyListSignedFormsQuery,
  useSignFormMutation,
  useSendFormRequestMutation,
  useUploadPhotoMutation,
  useGetMediaQuery,
  useLazyGetMediaQuery,
  useListPhotosQuery,
  useLazyListPhotosQuery,
  useDeletePhotoMutation,
  useGetMessageSettingsQuery,
  useLazyGetMessageSettingsQuery,
  useUpdateMessageSettingsMutation,
  useListMessageTemplatesQuery,
  useLazyListMessageTemplatesQuery,
  useUpdateMessageTemplateMutation,
  usePreviewMessageTemplateQuery,
  useLazyPreviewMessageTemplateQuery,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useRetryMessageMutation,
  useCreateMessageDraftMutation,
  useDismissMessageMutation,
  usePreviewSaleQuery,
  useLazyPreviewSaleQuery,
  useCreateSaleMutation,
  useListPaymentsQuery,
  useLazyListPaymentsQuery,
  useGetPaymentQuery,
  useLazyGetPaymentQuery,
  useVoidPaymentMutation,
  useListPunchCardsQuery,
  useLazyListPunchCardsQuery,
  useListProductsQuery,
  useLazyListProductsQuery,
  useCreateProductMutation,
  useUpdateProductMutation,
  useDeleteProductMutation,
  useListPunchCardPackagesQuery,
  useLazyListPunchCardPackagesQuery,
  useCreatePunchCardPackageMutation,
  useUpdatePunchCardPackageMutation,
  useDeletePunchCardPackageMutation,
  useGetPaymentSettingsQuery,
  useLazyGetPaymentSettingsQuery,
  useUpdatePaymentSettingsMutation,
  useGetReceiptCopyQuery,
  useLazyGetReceiptCopyQuery,
  useIssueReceiptFileMutation,
  useSendReceiptMutation,
  useGetReportQuery,
  useLazyGetReportQuery,
  useExportPaymentsQuery,
  useLazyExportPaymentsQuery,
  useListRolesQuery,
  useLazyListRolesQuery,
  useCreateRoleMutation,
  useUpdateRoleMutation,
  useDeleteRoleMutation,
  useListServicesQuery,
  useLazyListServicesQuery,
  useCreateServiceMutation,
  useUpdateServiceMutation,
  useDeleteServiceMutation,
  useListStaffQuery,
  useLazyListStaffQuery,
  useCreateStaffMemberMutation,
  useUpdateStaffMemberMutation,
  useUpdateStaffStatusMutation,
  useInviteStaffMemberMutation,
  useRevokeStaffAccessMutation,
  useGetStaffHoursQuery,
  useLazyGetStaffHoursQuery,
  useUpdateStaffHoursMutation,
  useUpdateStaffServicesMutation,
  useListStaffAppointmentsQuery,
  useLazyListStaffAppointmentsQuery,
  useGetTodayQuery,
  useLazyGetTodayQuery,
  useListDueClientsQuery,
  useLazyListDueClientsQuery,
  useSendRebookingLinkMutation,
  useGetWaitlistQuery,
  useLazyGetWaitlistQuery,
  useCreateWaitlistEntryMutation,
  useRemoveWaitlistEntryMutation,
} = injectedRtkApi;
