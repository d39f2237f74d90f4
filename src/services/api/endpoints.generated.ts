import { baseApi as api } from "./base-api";
export const addTagTypes = ["Card", "Union", "Auth", "postal_codes"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getCard: build.query<GetCardApiResponse, GetCardApiArg>({
        query: () => ({ url: `/me/card` }),
        providesTags: ["Card"],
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
export type GetCardApiResponse =
  /** status 200 Successful Response */ MembershipCard;
export type GetCardApiArg = void;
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
export type ErrorCode =
  | "account_locked"
  | "conflict"
  | "cross_site_request"
  | "forbidden"
  | "image_too_large"
  | "internal_error"
  | "invalid_access_code"
  | "invalid_credentials"
  | "invalid_image"
  | "invalid_pdf"
  | "invalid_refresh_token"
  | "job_refused"
  | "link_expired"
  | "method_not_allowed"
  | "not_found"
  | "payload_too_large"
  | "rate_limited"
  | "service_unavailable"
  | "staff_email_taken"
  | "storage_unavailable"
  | "unauthenticated"
  | "validation_failed";
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  retryAfter?: number | null;
  fieldErrors?: {
    [key: string]: string;
  } | null;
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
  useGetCardQuery,
  useLazyGetCardQuery,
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
