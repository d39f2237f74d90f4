import { baseApi as api } from "./base-api";
export const addTagTypes = [
  "Devices",
  "Card",
  "Fees",
  "Appointments",
  "Declarations",
  "Notifications",
  "Union",
  "News",
  "Benefits",
  "Categories",
  "Locations",
  "Tour",
  "Pages",
  "Auth",
  "Profile",
  "Dependents",
  "Applications",
  "Privacy",
  "PostalCodes",
  "Slips",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      pollNotifications: build.query<
        PollNotificationsApiResponse,
        PollNotificationsApiArg
      >({
        query: () => ({ url: `/devices/current/notifications` }),
        providesTags: ["Devices"],
      }),
      createDevice: build.mutation<CreateDeviceApiResponse, CreateDeviceApiArg>(
        {
          query: (queryArg) => ({
            url: `/devices`,
            method: "POST",
            body: queryArg.deviceRegistration,
          }),
          invalidatesTags: ["Devices"],
        },
      ),
      updateDevice: build.mutation<UpdateDeviceApiResponse, UpdateDeviceApiArg>(
        {
          query: (queryArg) => ({
            url: `/devices/current`,
            method: "PUT",
            body: queryArg.devicePreferences,
          }),
          invalidatesTags: ["Devices"],
        },
      ),
      deleteDevice: build.mutation<DeleteDeviceApiResponse, DeleteDeviceApiArg>(
        {
          query: () => ({ url: `/devices/current`, method: "DELETE" }),
          invalidatesTags: ["Devices"],
        },
      ),
      getCard: build.query<GetCardApiResponse, GetCardApiArg>({
        query: () => ({ url: `/me/card` }),
        providesTags: ["Card"],
      }),
      listFees: build.query<ListFeesApiResponse, ListFeesApiArg>({
        query: (queryArg) => ({
          url: `/fees`,
          params: {
            year: queryArg.year,
          },
        }),
        providesTags: ["Fees"],
      }),
      getFeeSummary: build.query<GetFeeSummaryApiResponse, GetFeeSummaryApiArg>(
        {
          query: () => ({ url: `/fees/summary` }),
          providesTags: ["Fees"],
        },
      ),
      getFee: build.query<GetFeeApiResponse, GetFeeApiArg>({
        query: (queryArg) => ({ url: `/fees/${queryArg.feeId}` }),
        providesTags: ["Fees"],
      }),
      requestSlip: build.mutation<RequestSlipApiResponse, RequestSlipApiArg>({
        query: (queryArg) => ({
          url: `/fees/${queryArg.feeId}/slip`,
          method: "POST",
        }),
        invalidatesTags: ["Fees"],
      }),
      getStatement: build.query<GetStatementApiResponse, GetStatementApiArg>({
        query: (queryArg) => ({
          url: `/statement`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Fees"],
      }),
      listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
        query: (queryArg) => ({
          url: `/slots`,
          params: {
            professionalId: queryArg.professionalId,
            procedureId: queryArg.procedureId,
          },
        }),
        providesTags: ["Appointments"],
      }),
      listProfessionals: build.query<
        ListProfessionalsApiResponse,
        ListProfessionalsApiArg
      >({
        query: (queryArg) => ({
          url: `/professionals`,
          params: {
            specialty: queryArg.specialty,
          },
        }),
        providesTags: ["Appointments"],
      }),
      listProcedures: build.query<
        ListProceduresApiResponse,
        ListProceduresApiArg
      >({
        query: (queryArg) => ({
          url: `/procedures`,
          params: {
            specialty: queryArg.specialty,
            professionalId: queryArg.professionalId,
          },
        }),
        providesTags: ["Appointments"],
      }),
      listAppointments: build.query<
        ListAppointmentsApiResponse,
        ListAppointmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments`,
          params: {
            period: queryArg.period,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Appointments"],
      }),
      createAppointment: build.mutation<
        CreateAppointmentApiResponse,
        CreateAppointmentApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments`,
          method: "POST",
          body: queryArg.bookingInput,
        }),
        invalidatesTags: ["Appointments"],
      }),
      getAppointment: build.query<
        GetAppointmentApiResponse,
        GetAppointmentApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.appointmentId}`,
        }),
        providesTags: ["Appointments"],
      }),
      cancelAppointment: build.mutation<
        CancelAppointmentApiResponse,
        CancelAppointmentApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${queryArg.appointmentId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Appointments"],
      }),
      listDeclarations: build.query<
        ListDeclarationsApiResponse,
        ListDeclarationsApiArg
      >({
        query: () => ({ url: `/declarations` }),
        providesTags: ["Declarations"],
      }),
      createDeclaration: build.mutation<
        CreateDeclarationApiResponse,
        CreateDeclarationApiArg
      >({
        query: (queryArg) => ({
          url: `/declarations`,
          method: "POST",
          body: queryArg.declarationInput,
        }),
        invalidatesTags: ["Declarations"],
      }),
      getDeclaration: build.query<
        GetDeclarationApiResponse,
        GetDeclarationApiArg
      >({
        query: (queryArg) => ({
          url: `/declarations/${queryArg.declarationId}`,
        }),
        providesTags: ["Declarations"],
      }),
      listDeclarationTypes: build.query<
        ListDeclarationTypesApiResponse,
        ListDeclarationTypesApiArg
      >({
        query: () => ({ url: `/declaration-types` }),
        providesTags: ["Declarations"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Notifications"],
      }),
      listPublicNotices: build.query<
        ListPublicNoticesApiResponse,
        ListPublicNoticesApiArg
      >({
        query: (queryArg) => ({
          url: `/notices`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Notifications"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read-marker`,
          method: "PUT",
          body: queryArg.inboxReadInput,
        }),
        invalidatesTags: ["Notifications"],
      }),
      getUnion: build.query<GetUnionApiResponse, GetUnionApiArg>({
        query: () => ({ url: `/union` }),
        providesTags: ["Union"],
      }),
      listNews: build.query<ListNewsApiResponse, ListNewsApiArg>({
        query: (queryArg) => ({
          url: `/news`,
          params: {
            categoryId: queryArg.categoryId,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["News"],
      }),
      getNewsItem: build.query<GetNewsItemApiResponse, GetNewsItemApiArg>({
        query: (queryArg) => ({ url: `/news/${queryArg.articleId}` }),
        providesTags: ["News"],
      }),
      listBenefits: build.query<ListBenefitsApiResponse, ListBenefitsApiArg>({
        query: (queryArg) => ({
          url: `/benefits`,
          params: {
            categoryId: queryArg.categoryId,
            search: queryArg.search,
          },
        }),
        providesTags: ["Benefits"],
      }),
      getBenefit: build.query<GetBenefitApiResponse, GetBenefitApiArg>({
        query: (queryArg) => ({ url: `/benefits/${queryArg.benefitId}` }),
        providesTags: ["Benefits"],
      }),
      listCategories: build.query<
        ListCategoriesApiResponse,
        ListCategoriesApiArg
      >({
        query: (queryArg) => ({
          url: `/categories`,
          params: {
            kind: queryArg.kind,
          },
        }),
        providesTags: ["Categories"],
      }),
      listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>(
        {
          query: () => ({ url: `/locations` }),
          providesTags: ["Locations"],
        },
      ),
      listTourSpaces: build.query<
        ListTourSpacesApiResponse,
        ListTourSpacesApiArg
      >({
        query: () => ({ url: `/tour-spaces` }),
        providesTags: ["Tour"],
      }),
      listPages: build.query<ListPagesApiResponse, ListPagesApiArg>({
        query: () => ({ url: `/pages` }),
        providesTags: ["Pages"],
      }),
      getPage: build.query<GetPageApiResponse, GetPageApiArg>({
        query: (queryArg) => ({ url: `/pages/${queryArg.slug}` }),
        providesTags: ["Pages"],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.memberCredentials,
        }),
        invalidatesTags: ["Auth"],
      }),
      refreshTokens: build.mutation<
        RefreshTokensApiResponse,
        RefreshTokensApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshTokenInput,
        }),
        invalidatesTags: ["Auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: (queryArg) => ({
          url: `/auth/logout`,
          method: "POST",
          body: queryArg.refreshTokenInput,
        }),
        invalidatesTags: ["Auth"],
      }),
      requestAccessCode: build.mutation<
        RequestAccessCodeApiResponse,
        RequestAccessCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/reset`,
          method: "POST",
          body: queryArg.accessCodeRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      redeemAccessCode: build.mutation<
        RedeemAccessCodeApiResponse,
        RedeemAccessCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/reset/confirm`,
          method: "POST",
          body: queryArg.accessCodeRedemption,
        }),
        invalidatesTags: ["Auth"],
      }),
      getMyData: build.query<GetMyDataApiResponse, GetMyDataApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["Profile"],
      }),
      saveMyData: build.mutation<SaveMyDataApiResponse, SaveMyDataApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PUT",
          body: queryArg.profileInput,
        }),
        invalidatesTags: ["Profile"],
      }),
      replacePassword: build.mutation<
        ReplacePasswordApiResponse,
        ReplacePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "PUT",
          body: queryArg.passwordReplacement,
        }),
        invalidatesTags: ["Profile"],
      }),
      startCardPhotoUpload: build.mutation<
        StartCardPhotoUploadApiResponse,
        StartCardPhotoUploadApiArg
      >({
        query: () => ({ url: `/me/photo-upload`, method: "POST" }),
        invalidatesTags: ["Profile"],
      }),
      listDependents: build.query<
        ListDependentsApiResponse,
        ListDependentsApiArg
      >({
        query: () => ({ url: `/dependents` }),
        providesTags: ["Dependents"],
      }),
      createDependent: build.mutation<
        CreateDependentApiResponse,
        CreateDependentApiArg
      >({
        query: (queryArg) => ({
          url: `/dependents`,
          method: "POST",
          body: queryArg.dependentInput,
        }),
        invalidatesTags: ["Dependents"],
      }),
      updateDependent: build.mutation<
        UpdateDependentApiResponse,
        UpdateDependentApiArg
      >({
        query: (queryArg) => ({
          url: `/dependents/${queryArg.dependentId}`,
          method: "PUT",
          body: queryArg.dependentInput,
        }),
        invalidatesTags: ["Dependents"],
      }),
      deleteDependent: build.mutation<
        DeleteDependentApiResponse,
        DeleteDependentApiArg
      >({
        query: (queryArg) => ({
          url: `/dependents/${queryArg.dependentId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Dependents"],
      }),
      deleteDependentPhoto: build.mutation<
        DeleteDependentPhotoApiResponse,
        DeleteDependentPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/dependents/${queryArg.dependentId}/photo`,
          method: "DELETE",
        }),
        invalidatesTags: ["Dependents"],
      }),
      getAgreement: build.query<GetAgreementApiResponse, GetAgreementApiArg>({
        query: () => ({ url: `/agreement` }),
        providesTags: ["Applications"],
      }),
      createApplication: build.mutation<
        CreateApplicationApiResponse,
        CreateApplicationApiArg
      >({
        query: (queryArg) => ({
          url: `/applications`,
          method: "POST",
          body: queryArg.applicationInput,
        }),
        invalidatesTags: ["Applications"],
      }),
      exportMyData: build.query<ExportMyDataApiResponse, ExportMyDataApiArg>({
        query: () => ({ url: `/me/data-export` }),
        providesTags: ["Privacy"],
      }),
      getDeletionRequest: build.query<
        GetDeletionRequestApiResponse,
        GetDeletionRequestApiArg
      >({
        query: () => ({ url: `/me/deletion-request` }),
        providesTags: ["Privacy"],
      }),
      requestAccountDeletion: build.mutation<
        RequestAccountDeletionApiResponse,
        RequestAccountDeletionApiArg
      >({
        query: () => ({ url: `/me/deletion-request`, method: "PUT" }),
        invalidatesTags: ["Privacy"],
      }),
      withdrawDeletionRequest: build.mutation<
        WithdrawDeletionRequestApiResponse,
        WithdrawDeletionRequestApiArg
      >({
        query: () => ({ url: `/me/deletion-request`, method: "DELETE" }),
        invalidatesTags: ["Privacy"],
      }),
      getPostalCode: build.query<GetPostalCodeApiResponse, GetPostalCodeApiArg>(
        {
          query: (queryArg) => ({ url: `/cep/${queryArg.code}` }),
          providesTags: ["PostalCodes"],
        },
      ),
      verifySlip: build.mutation<VerifySlipApiResponse, VerifySlipApiArg>({
        query: (queryArg) => ({
          url: `/slips/verification`,
          method: "POST",
          body: queryArg.slipVerificationInput,
        }),
        invalidatesTags: ["Slips"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type PollNotificationsApiResponse =
  /** status 200 Successful Response */ ItemListNotificationContent;
export type PollNotificationsApiArg = void;
export type CreateDeviceApiResponse =
  /** status 201 Successful Response */ DeviceCredential;
export type CreateDeviceApiArg = {
  deviceRegistration: DeviceRegistration;
};
export type UpdateDeviceApiResponse = unknown;
export type UpdateDeviceApiArg = {
  devicePreferences: DevicePreferences;
};
export type DeleteDeviceApiResponse = unknown;
export type DeleteDeviceApiArg = void;
export type GetCardApiResponse =
  /** status 200 Successful Response */ MembershipCard;
export type GetCardApiArg = void;
export type ListFeesApiResponse =
  /** status 200 Successful Response */ MemberFeeList;
export type ListFeesApiArg = {
  year?: number | null;
};
export type GetFeeSummaryApiResponse =
  /** status 200 Successful Response */ OutstandingFees;
export type GetFeeSummaryApiArg = void;
export type GetFeeApiResponse =
  /** status 200 Successful Response */ MemberFeeDetail;
export type GetFeeApiArg = {
  feeId: string;
};
export type RequestSlipApiResponse =
  /** status 200 Successful Response */ MemberFeeDetail;
export type RequestSlipApiArg = {
  feeId: string;
};
export type GetStatementApiResponse =
  /** status 200 Successful Response */ StatementPageRead;
export type GetStatementApiArg = {
  cursor?: string | null;
};
export type ListSlotsApiResponse =
  /** status 200 Successful Response */ ItemListFreeSlot;
export type ListSlotsApiArg = {
  professionalId: string;
  procedureId: string;
};
export type ListProfessionalsApiResponse =
  /** status 200 Successful Response */ ItemListBookableProfessionalRead;
export type ListProfessionalsApiArg = {
  specialty?: Specialty | null;
};
export type ListProceduresApiResponse =
  /** status 200 Successful Response */ ItemListProcedureDetail;
export type ListProceduresApiArg = {
  specialty?: Specialty | null;
  professionalId?: string | null;
};
export type ListAppointmentsApiResponse =
  /** status 200 Successful Response */ AppointmentListRead;
export type ListAppointmentsApiArg = {
  period?: AppointmentPeriod | null;
  cursor?: string;
};
export type CreateAppointmentApiResponse =
  /** status 201 Successful Response */ AppointmentDetailRead;
export type CreateAppointmentApiArg = {
  bookingInput: BookingInput;
};
export type GetAppointmentApiResponse =
  /** status 200 Successful Response */ AppointmentDetailRead;
export type GetAppointmentApiArg = {
  appointmentId: string;
};
export type CancelAppointmentApiResponse = unknown;
export type CancelAppointmentApiArg = {
  appointmentId: string;
};
export type ListDeclarationsApiResponse =
  /** status 200 Successful Response */ ItemListDeclaration;
export type ListDeclarationsApiArg = void;
export type CreateDeclarationApiResponse =
  /** status 201 Successful Response */ Declaration;
export type CreateDeclarationApiArg = {
  declarationInput: DeclarationInput;
};
export type GetDeclarationApiResponse =
  /** status 200 Successful Response */ Declaration;
export type GetDeclarationApiArg = {
  declarationId: string;
};
export type ListDeclarationTypesApiResponse =
  /** status 200 Successful Response */ ItemListDeclarationTypeOption;
export type ListDeclarationTypesApiArg = void;
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ InboxPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
};
export type ListPublicNoticesApiResponse =
  /** status 200 Successful Response */ InboxPage;
export type ListPublicNoticesApiArg = {
  cursor?: string | null;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  inboxReadInput: InboxReadInput;
};
export type GetUnionApiResponse =
  /** status 200 Successful Response */ UnionProfileRead;
export type GetUnionApiArg = void;
export type ListNewsApiResponse =
  /** status 200 Successful Response */ NewsFeed;
export type ListNewsApiArg = {
  categoryId?: string | null;
  search?: string;
  cursor?: string | null;
  limit?: number;
};
export type GetNewsItemApiResponse =
  /** status 200 Successful Response */ NewsItem;
export type GetNewsItemApiArg = {
  articleId: string;
};
export type ListBenefitsApiResponse =
  /** status 200 Successful Response */ ItemListBenefitSummary;
export type ListBenefitsApiArg = {
  categoryId?: string | null;
  search?: string;
};
export type GetBenefitApiResponse =
  /** status 200 Successful Response */ BenefitDetail;
export type GetBenefitApiArg = {
  benefitId: string;
};
export type ListCategoriesApiResponse =
  /** status 200 Successful Response */ ItemListCategoryChip;
export type ListCategoriesApiArg = {
  kind: CategoryKind;
};
export type ListLocationsApiResponse =
  /** status 200 Successful Response */ ItemListUnionLocation;
export type ListLocationsApiArg = void;
export type ListTourSpacesApiResponse =
  /** status 200 Successful Response */ ItemListTourSpaceSummary;
export type ListTourSpacesApiArg = void;
export type ListPagesApiResponse =
  /** status 200 Successful Response */ ItemListPageSummary;
export type ListPagesApiArg = void;
export type GetPageApiResponse =
  /** status 200 Successful Response */ PageDetail;
export type GetPageApiArg = {
  slug: PageSlug;
};
export type SignInApiResponse = /** status 200 Successful Response */ TokenPair;
export type SignInApiArg = {
  memberCredentials: MemberCredentials;
};
export type RefreshTokensApiResponse =
  /** status 200 Successful Response */ TokenPair;
export type RefreshTokensApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type RequestAccessCodeApiResponse = unknown;
export type RequestAccessCodeApiArg = {
  accessCodeRequest: AccessCodeRequest;
};
export type RedeemAccessCodeApiResponse =
  /** status 200 Successful Response */ TokenPair;
export type RedeemAccessCodeApiArg = {
  accessCodeRedemption: AccessCodeRedemption;
};
export type GetMyDataApiResponse =
  /** status 200 Successful Response */ MemberProfileRead;
export type GetMyDataApiArg = void;
export type SaveMyDataApiResponse =
  /** status 200 Successful Response */ MemberProfileRead;
export type SaveMyDataApiArg = {
  profileInput: ProfileInput;
};
export type ReplacePasswordApiResponse =
  /** status 200 Successful Response */ TokenPair;
export type ReplacePasswordApiArg = {
  passwordReplacement: PasswordReplacement;
};
export type StartCardPhotoUploadApiResponse =
  /** status 200 Successful Response */ PhotoUpload;
export type StartCardPhotoUploadApiArg = void;
export type ListDependentsApiResponse =
  /** status 200 Successful Response */ ItemListDependentDetail;
export type ListDependentsApiArg = void;
export type CreateDependentApiResponse =
  /** status 201 Successful Response */ SavedDependent;
export type CreateDependentApiArg = {
  dependentInput: DependentInput;
};
export type UpdateDependentApiResponse =
  /** status 200 Successful Response */ SavedDependent;
export type UpdateDependentApiArg = {
  dependentId: string;
  dependentInput: DependentInput;
};
export type DeleteDependentApiResponse = unknown;
export type DeleteDependentApiArg = {
  dependentId: string;
};
export type DeleteDependentPhotoApiResponse = unknown;
export type DeleteDependentPhotoApiArg = {
  dependentId: string;
};
export type GetAgreementApiResponse =
  /** status 200 Successful Response */ AgreementDetail;
export type GetAgreementApiArg = void;
export type CreateApplicationApiResponse =
  /** status 201 Successful Response */ ApplicationReceipt;
export type CreateApplicationApiArg = {
  applicationInput: ApplicationInput;
};
export type ExportMyDataApiResponse = /** status 200 Successful Response */ {
  [key: string]: any;
};
export type ExportMyDataApiArg = void;
export type GetDeletionRequestApiResponse =
  /** status 200 Successful Response */ OwnDeletionRequest;
export type GetDeletionRequestApiArg = void;
export type RequestAccountDeletionApiResponse = unknown;
export type RequestAccountDeletionApiArg = void;
export type WithdrawDeletionRequestApiResponse = unknown;
export type WithdrawDeletionRequestApiArg = void;
export type GetPostalCodeApiResponse =
  /** status 200 Successful Response */ PostalCodeAddress;
export type GetPostalCodeApiArg = {
  code: string;
};
export type VerifySlipApiResponse =
  /** status 200 Successful Response */ SlipVerification;
export type VerifySlipApiArg = {
  slipVerificationInput: SlipVerificationInput;
};
export type NotificationKind =
  | "appointment_cancelled"
  | "declaration_ready"
  | "declaration_rejected"
  | "fee_slip_issued"
  | "fee_paid"
  | "notice";
export type NotificationContent = {
  id: string;
  createdAt: string;
  kind: NotificationKind;
  targetId: string | null;
  /** Only a notice has text; clients translate other kinds. */
  title: string | null;
  body: string | null;
};
export type ItemListNotificationContent = {
  items: NotificationContent[];
};
export type ErrorCode =
  | "account_locked"
  | "adjustment_too_large"
  | "agreement_outdated"
  | "already_member"
  | "amount_mismatch"
  | "application_decided"
  | "application_pending"
  | "appointment_closed"
  | "appointment_limit_reached"
  | "appointment_overlap"
  | "attendance_too_early"
  | "bank_account_missing"
  | "cancellation_too_late"
  | "category_in_use"
  | "cnpj_taken"
  | "conflict"
  | "cpf_taken"
  | "cross_site_request"
  | "current_password_incorrect"
  | "declaration_status_changed"
  | "declaration_type_name_taken"
  | "declaration_type_unavailable"
  | "deletion_request_closed"
  | "dependent_cpf_required"
  | "dependent_limit_reached"
  | "dependent_not_found"
  | "duplicate_category"
  | "employer_ambiguous"
  | "employer_in_use"
  | "employer_not_found"
  | "expiry_out_of_range"
  | "family_cpf_repeated"
  | "fee_already_issued"
  | "fee_amount_missing"
  | "fee_not_cancelled"
  | "fee_not_open"
  | "forbidden"
  | "identity_unconfirmed"
  | "image_too_large"
  | "import_expired"
  | "import_step_conflict"
  | "internal_error"
  | "invalid_access_code"
  | "invalid_credentials"
  | "invalid_image"
  | "invalid_panorama"
  | "invalid_partner_key"
  | "invalid_pdf"
  | "invalid_refresh_token"
  | "job_refused"
  | "last_administrator"
  | "link_expired"
  | "member_erased"
  | "member_not_active"
  | "method_not_allowed"
  | "not_found"
  | "nothing_to_remit"
  | "partner_key_required"
  | "password_required"
  | "payload_too_large"
  | "payment_not_applied"
  | "payment_not_in_review"
  | "photo_already_set"
  | "procedure_mismatch"
  | "procedure_not_offered"
  | "rate_limited"
  | "registration_number_taken"
  | "service_unavailable"
  | "slip_not_applicable"
  | "slot_in_use"
  | "slot_taken"
  | "slot_too_short"
  | "slot_too_soon"
  | "slot_unavailable"
  | "specialty_locked"
  | "staff_email_taken"
  | "status_unchanged"
  | "storage_unavailable"
  | "too_many_open_declarations"
  | "treasury_busy"
  | "unauthenticated"
  | "union_details_missing"
  | "unknown_category"
  | "unknown_file"
  | "validation_failed"
  | "wrong_staff_password";
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  retryAfter?: number | null;
  fieldErrors?: {
    [key: string]: string;
  } | null;
};
export type DeviceCredential = {
  token: string;
};
export type DevicePlatform = "android" | "ios";
export type DeviceRegistration = {
  enabled: boolean;
  platform: DevicePlatform;
};
export type DevicePreferences = {
  enabled: boolean;
};
export type MemberStatus = "active" | "suspended" | "cancelled";
export type MemberSnapshot = {
  id: string;
  name: string;
  registrationNumber: string;
  company: string | null;
  jobTitle: string | null;
  cardExpiry: string;
  status: MemberStatus;
  memberSince: string | null;
  /** A data URI, so that a saved card keeps its photo. */
  photoUrl: string | null;
};
export type MembershipCard = {
  member: MemberSnapshot;
  qrPayload: string;
  unionName: string;
  utcOffsetMinutes: number;
};
export type FeeStatus = "open" | "overdue" | "paid" | "cancelled";
export type PaymentMethod = "slip" | "payroll";
export type SlipState =
  "none" | "preparing" | "payable" | "unavailable" | "payment_in_review";
export type MemberFee = {
  id: string;
  memberId: string;
  referenceMonth: string;
  /** As issued, before any interest or discount. */
  amount: string;
  outstandingAmount: string;
  paidAmount: string;
  dueDate: string;
  status: FeeStatus;
  paidAt: string | null;
  paymentMethod: PaymentMethod;
  slipState: SlipState;
  /** 47 or 48 bare digits. */
  slipDigitalLine: string | null;
  /** Expires in 15 minutes. */
  slipPdfUrl: string | null;
  /** After `dueDate` for a replacement slip. */
  slipDueDate: string | null;
  /** Hide a saved line after this day. */
  slipPayableUntil: string | null;
};
export type OutstandingFees = {
  amount: string;
  feeCount: number;
  /** The part of `amount` that an employer must pass on. */
  payrollAmount: string;
  /** Fees that the member must pay: not payroll ones. */
  payableCount: number;
  /** The overdue ones among `payableCount`. */
  overdueCount: number;
};
export type MemberFeeList = {
  /** The fees of `year`, the latest first. */
  items: MemberFee[];
  year: number;
  /** The years that have fees, the latest first. */
  years: number[];
  outstanding: OutstandingFees;
};
export type MemberFeeDetail = {
  id: string;
  memberId: string;
  referenceMonth: string;
  /** As issued, before any interest or discount. */
  amount: string;
  outstandingAmount: string;
  paidAmount: string;
  dueDate: string;
  status: FeeStatus;
  paidAt: string | null;
  paymentMethod: PaymentMethod;
  slipState: SlipState;
  /** 47 or 48 bare digits. */
  slipDigitalLine: string | null;
  /** Expires in 15 minutes. */
  slipPdfUrl: string | null;
  /** After `dueDate` for a replacement slip. */
  slipDueDate: string | null;
  /** Hide a saved line after this day. */
  slipPayableUntil: string | null;
  slipFormattedLine: string | null;
  pixPayload: string | null;
  /** How long a payment takes to appear. */
  confirmationBusinessDays: number;
  employerName: string | null;
  beneficiaryName: string;
  beneficiaryCnpj: string | null;
};
export type EntryKind =
  | "charge"
  | "payment"
  | "interest"
  | "discount"
  | "cancellation"
  | "waiver"
  | "payment_reversal"
  | "adjustment_reversal"
  | "reopening";
export type StatementItem = {
  id: string;
  memberId: string;
  feeId: string;
  date: string;
  kind: EntryKind;
  referenceMonth: string;
  reason: string | null;
  /** Negative for a charge. */
  amount: string;
  /** The member's balance after this entry; negative is debt. */
  balance: string;
};
export type StatementItemRead = {
  id: string;
  memberId: string;
  feeId: string;
  date: string;
  kind: EntryKind;
  referenceMonth: string;
  reason: string | null;
  /** Negative for a charge. */
  amount: string;
  /** The member's balance after this entry; negative is debt. */
  balance: string;
  /** In Portuguese. Other languages compose it from `kind` and `referenceMonth`. */
  description: string;
};
export type StatementPage = {
  /** The latest first. */
  items: StatementItem[];
  balance: string;
  nextCursor: string | null;
};
export type StatementPageRead = {
  /** The latest first. */
  items: StatementItemRead[];
  balance: string;
  nextCursor: string | null;
};
export type FreeSlot = {
  id: string;
  startsAt: string;
};
export type ItemListFreeSlot = {
  items: FreeSlot[];
};
export type Specialty = "medical" | "dental";
export type BookableProfessional = {
  id: string;
  name: string;
  specialty: Specialty;
  practiceArea: string | null;
  active: boolean;
  nextFreeAt: string | null;
};
export type BookableProfessionalRead = {
  id: string;
  name: string;
  specialty: Specialty;
  practiceArea: string | null;
  active: boolean;
  nextFreeAt: string | null;
  photoUrl: string | null;
};
export type ItemListBookableProfessional = {
  items: BookableProfessional[];
};
export type ItemListBookableProfessionalRead = {
  items: BookableProfessionalRead[];
};
export type ProcedureDetail = {
  id: string;
  name: string;
  specialty: Specialty;
  durationMin: number;
  active: boolean;
};
export type ItemListProcedureDetail = {
  items: ProcedureDetail[];
};
export type AppointmentStatus =
  "scheduled" | "cancelled" | "attended" | "missed";
export type AppointmentDetail = {
  id: string;
  status: AppointmentStatus;
  slotId: string;
  startsAt: string;
  endsAt: string;
  specialty: Specialty;
  professionalName: string;
  procedureName: string;
  patientDependentId: string | null;
  patientName: string;
  cancellationReason: string | null;
};
export type AppointmentDetailRead = {
  id: string;
  status: AppointmentStatus;
  slotId: string;
  startsAt: string;
  endsAt: string;
  specialty: Specialty;
  professionalName: string;
  procedureName: string;
  patientDependentId: string | null;
  patientName: string;
  cancellationReason: string | null;
  cancellableUntil: string;
  professionalPhotoUrl: string | null;
};
export type AppointmentList = {
  items: AppointmentDetail[];
  nextCursor: string | null;
};
export type AppointmentListRead = {
  items: AppointmentDetailRead[];
  nextCursor: string | null;
};
export type AppointmentPeriod = "upcoming" | "past";
export type BookingInput = {
  slotId: string;
  procedureId: string;
  patientDependentId?: string | null;
};
export type DeclarationStatus =
  "submitted" | "in_progress" | "ready" | "rejected";
export type Declaration = {
  id: string;
  type: string;
  notes: string | null;
  status: DeclarationStatus;
  rejectionReason: string | null;
  createdAt: string;
  startedAt: string | null;
  /** When the status last changed. */
  updatedAt: string;
  dependentId: string | null;
  dependentName: string | null;
  /** Signed; valid for 15 minutes. */
  fileUrl: string | null;
};
export type ItemListDeclaration = {
  items: Declaration[];
};
export type DeclarationInput = {
  typeId: string;
  dependentId?: string | null;
  notes?: string | null;
};
export type DeclarationTypeOption = {
  id: string;
  name: string;
  description: string;
};
export type ItemListDeclarationTypeOption = {
  items: DeclarationTypeOption[];
};
export type InboxItem = {
  id: string;
  createdAt: string;
  kind: NotificationKind;
  targetId: string | null;
  /** Only a notice has text; clients translate other kinds. */
  title: string | null;
  body: string | null;
  isRead: boolean;
};
export type InboxPage = {
  items: InboxItem[];
  nextCursor: string | null;
};
export type InboxReadInput = {
  /** The newest notification that the member has seen. */
  newestId: string;
};
export type UnionProfile = {
  name: string;
  cnpj: string | null;
  phone: string | null;
  email: string | null;
  whatsapp: string | null;
  websiteUrl: string | null;
  instagramUrl: string | null;
  facebookUrl: string | null;
  terminationApprovalUrl: string | null;
  complaintUrl: string | null;
  timeZone: string;
};
export type UnionProfileRead = {
  name: string;
  cnpj: string | null;
  phone: string | null;
  email: string | null;
  whatsapp: string | null;
  websiteUrl: string | null;
  instagramUrl: string | null;
  facebookUrl: string | null;
  terminationApprovalUrl: string | null;
  complaintUrl: string | null;
  timeZone: string;
  utcOffsetMinutes: number;
};
export type NewsSummary = {
  id: string;
  categoryId: string;
  category: string;
  title: string;
  summary: string | null;
  thumbnailUrl: string | null;
  coverUrl: string | null;
  publishedAt: string;
};
export type NewsFeed = {
  items: NewsSummary[];
  nextCursor: string | null;
};
export type Span = {
  text: string;
  bold: boolean;
  italic: boolean;
  href: string | null;
};
export type TextBlock = {
  type: "paragraph" | "heading" | "quote";
  spans: Span[];
};
export type ListBlock = {
  type: "list";
  ordered: boolean;
  items: Span[][];
};
export type NewsItem = {
  id: string;
  categoryId: string;
  category: string;
  title: string;
  summary: string | null;
  thumbnailUrl: string | null;
  coverUrl: string | null;
  publishedAt: string;
  body: (TextBlock | ListBlock)[];
  galleryUrls: string[];
  galleryThumbnailUrls: string[];
};
export type BenefitSummary = {
  id: string;
  categoryId: string;
  category: string;
  partnerName: string;
  discount: string;
  logoUrl: string | null;
};
export type ItemListBenefitSummary = {
  items: BenefitSummary[];
};
export type BenefitDetail = {
  id: string;
  categoryId: string;
  category: string;
  partnerName: string;
  discount: string;
  logoUrl: string | null;
  description: string;
  conditions: string | null;
  address: string | null;
  phone: string | null;
};
export type CategoryChip = {
  id: string;
  name: string;
};
export type ItemListCategoryChip = {
  items: CategoryChip[];
};
export type CategoryKind = "news" | "benefit";
export type LocationKind = "headquarters" | "branch" | "leisure";
export type Address = {
  postalCode: string | null;
  street: string | null;
  number: string | null;
  complement: string | null;
  district: string | null;
  city: string | null;
  state: string | null;
};
export type UnionLocation = {
  id: string;
  name: string;
  kind: LocationKind;
  address: Address;
  lat: number;
  lng: number;
  phone: string;
  hours: string;
  tourUrl: string | null;
};
export type ItemListUnionLocation = {
  items: UnionLocation[];
};
export type TourSpaceSummary = {
  id: string;
  name: string;
  description: string | null;
  tourUrl: string;
  panoramaUrl: string | null;
  thumbnailUrl: string | null;
};
export type ItemListTourSpaceSummary = {
  items: TourSpaceSummary[];
};
export type PageSlug =
  "leadership" | "history" | "headquarters" | "bylaws" | "privacy";
export type PageSummary = {
  id: string;
  slug: PageSlug;
  thumbnailUrl: string | null;
  pdfUrl: string | null;
};
export type ItemListPageSummary = {
  items: PageSummary[];
};
export type LeaderProfile = {
  id: string;
  name: string;
  role: string;
  photoUrl: string | null;
};
export type PageDetail = {
  id: string;
  slug: PageSlug;
  thumbnailUrl: string | null;
  pdfUrl: string | null;
  imageUrl: string | null;
  body: (TextBlock | ListBlock)[];
  leaders: LeaderProfile[];
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type MemberCredentials = {
  cpf: string;
  password: string;
};
export type RefreshTokenInput = {
  refreshToken: string;
};
export type AccessCodeRequest = {
  cpf: string;
};
export type AccessCodeRedemption = {
  cpf: string;
  code: string;
  password: string;
};
export type MemberProfile = {
  name: string;
  cpf: string;
  birthDate: string | null;
  phone: string | null;
  email: string | null;
  address: Address;
};
export type MemberProfileRead = {
  name: string;
  cpf: string;
  birthDate: string | null;
  phone: string | null;
  email: string | null;
  address: Address;
  hasPhoto: boolean;
};
export type AddressInput = {
  postalCode: string;
  street: string;
  number: string;
  complement?: string | null;
  district: string;
  city: string;
  state: string;
};
export type ProfileInput = {
  birthDate: string;
  phone: string;
  email: string | null;
  address: AddressInput;
  /** Required when `email` changes. */
  currentPassword?: string | null;
};
export type PasswordReplacement = {
  currentPassword: string;
  newPassword: string;
};
export type PhotoUpload = {
  /** Takes a PUT with the multipart field `file`. */
  uploadUrl: string;
};
export type Kinship = "spouse" | "child" | "stepchild" | "parent" | "other";
export type DependentDetail = {
  id: string;
  name: string;
  birthDate: string;
  kinship: Kinship;
  cpf: string | null;
  photoUrl: string | null;
};
export type ItemListDependentDetail = {
  items: DependentDetail[];
};
export type SavedDependent = {
  id: string;
  name: string;
  birthDate: string;
  kinship: Kinship;
  cpf: string | null;
  photoUrl: string | null;
  /** Takes a PUT with the multipart field `file`. */
  photoUploadUrl: string;
};
export type DependentInput = {
  name: string;
  birthDate: string;
  kinship: Kinship;
  cpf?: string | null;
};
export type AgreementDetail = {
  version: string;
  text: string;
  publishedAt: string;
};
export type ApplicationStatus = "pending" | "approved" | "rejected";
export type ApplicationReceipt = {
  id: string;
  status: ApplicationStatus;
};
export type ApplicationInput = {
  cpf: string;
  name: string;
  birthDate: string;
  email: string;
  phone: string;
  address: AddressInput;
  employer: string;
  jobTitle: string;
  admissionDate: string;
  /** The version that the applicant accepted. */
  agreementVersion: string;
};
export type OwnDeletionRequest = {
  /** Null without a pending request. */
  requestedAt: string | null;
};
export type PostalCodeAddress = {
  street: string | null;
  district: string | null;
  city: string;
  state: string;
};
export type SlipVerdict =
  "payable" | "paid" | "inactive" | "not_issued" | "invalid";
export type SlipVerification = {
  verdict: SlipVerdict;
  feeId?: string | null;
  referenceMonth?: string | null;
  /** As the line encodes it. */
  amount?: string | null;
  dueDate?: string | null;
};
export type SlipVerificationInput = {
  /** With or without punctuation. */
  digitalLine: string;
};
export const {
  usePollNotificationsQuery,
  useLazyPollNotificationsQuery,
  useCreateDeviceMutation,
  useUpdateDeviceMutation,
  useDeleteDeviceMutation,
  useGetCardQuery,
  useLazyGetCardQuery,
  useListFeesQuery,
  useLazyListFeesQuery,
  useGetFeeSummaryQuery,
  useLazyGetFeeSummaryQuery,
  useGetFeeQuery,
  useLazyGetFeeQuery,
  useRequestSlipMutation,
  useGetStatementQuery,
  useLazyGetStatementQuery,
  useListSlotsQuery,
  useLazyListSlotsQuery,
  useListProfessionalsQuery,
  useLazyListProfessionalsQuery,
  useListProceduresQuery,
  useLazyListProceduresQuery,
  useListAppointmentsQuery,
  useLazyListAppointmentsQuery,
  useCreateAppointmentMutation,
  useGetAppointmentQuery,
  useLazyGetAppointmentQuery,
  useCancelAppointmentMutation,
  useListDeclarationsQuery,
  useLazyListDeclarationsQuery,
  useCreateDeclarationMutation,
  useGetDeclarationQuery,
  useLazyGetDeclarationQuery,
  useListDeclarationTypesQuery,
  useLazyListDeclarationTypesQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useListPublicNoticesQuery,
  useLazyListPublicNoticesQuery,
  useMarkNotificationsReadMutation,
  useGetUnionQuery,
  useLazyGetUnionQuery,
  useListNewsQuery,
  useLazyListNewsQuery,
  useGetNewsItemQuery,
  useLazyGetNewsItemQuery,
  useListBenefitsQuery,
  useLazyListBenefitsQuery,
  useGetBenefitQuery,
  useLazyGetBenefitQuery,
  useListCategoriesQuery,
  useLazyListCategoriesQuery,
  useListLocationsQuery,
  useLazyListLocationsQuery,
  useListTourSpacesQuery,
  useLazyListTourSpacesQuery,
  useListPagesQuery,
  useLazyListPagesQuery,
  useGetPageQuery,
  useLazyGetPageQuery,
  useSignInMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useRequestAccessCodeMutation,
  useRedeemAccessCodeMutation,
  useGetMyDataQuery,
  useLazyGetMyDataQuery,
  useSaveMyDataMutation,
  useReplacePasswordMutation,
  useStartCardPhotoUploadMutation,
  useListDependentsQuery,
  useLazyListDependentsQuery,
  useCreateDependentMutation,
  useUpdateDependentMutation,
  useDeleteDependentMutation,
  useDeleteDependentPhotoMutation,
  useGetAgreementQuery,
  useLazyGetAgreementQuery,
  useCreateApplicationMutation,
  useExportMyDataQuery,
  useLazyExportMyDataQuery,
  useGetDeletionRequestQuery,
  useLazyGetDeletionRequestQuery,
  useRequestAccountDeletionMutation,
  useWithdrawDeletionRequestMutation,
  useGetPostalCodeQuery,
  useLazyGetPostalCodeQuery,
  useVerifySlipMutation,
} = injectedRtkApi;
