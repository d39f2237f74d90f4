import { baseApi as api } from "./base-api";
export const addTagTypes = [
  "Devices",
  "Card",
  "Notifications",
  "Union",
  "Auth",
  "postal_codes",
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
      getPostalCode: build.query<GetPostalCodeApiResponse, GetPostalCodeApiArg>(
        {
          query: (queryArg) => ({ url: `/cep/${queryArg.code}` }),
          providesTags: ["postal_codes"],
        },
      ),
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
export type GetPostalCodeApiResponse =
  /** status 200 Successful Response */ PostalCodeAddress;
export type GetPostalCodeApiArg = {
  code: string;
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
  | "cnpj_taken"
  | "conflict"
  | "cpf_taken"
  | "cross_site_request"
  | "employer_in_use"
  | "employer_not_found"
  | "expiry_out_of_range"
  | "forbidden"
  | "image_too_large"
  | "internal_error"
  | "invalid_access_code"
  | "invalid_credentials"
  | "invalid_image"
  | "invalid_partner_key"
  | "invalid_pdf"
  | "invalid_refresh_token"
  | "job_refused"
  | "last_administrator"
  | "link_expired"
  | "member_erased"
  | "method_not_allowed"
  | "not_found"
  | "partner_key_required"
  | "payload_too_large"
  | "rate_limited"
  | "registration_number_taken"
  | "service_unavailable"
  | "staff_email_taken"
  | "status_unchanged"
  | "storage_unavailable"
  | "unauthenticated"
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
export type PostalCodeAddress = {
  street: string | null;
  district: string | null;
  city: string;
  state: string;
};
export const {
  usePollNotificationsQuery,
  useLazyPollNotificationsQuery,
  useCreateDeviceMutation,
  useUpdateDeviceMutation,
  useDeleteDeviceMutation,
  useGetCardQuery,
  useLazyGetCardQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useListPublicNoticesQuery,
  useLazyListPublicNoticesQuery,
  useMarkNotificationsReadMutation,
  useGetUnionQuery,
  useLazyGetUnionQuery,
  useSignInMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useRequestAccessCodeMutation,
  useRedeemAccessCodeMutation,
  useGetPostalCodeQuery,
  useLazyGetPostalCodeQuery,
} = injectedRtkApi;
