import type { TokenPair } from '../../../src/services/api/endpoints.generated';
import {
  createErrorReply,
  type FakeApi,
  type FakeFailure,
  type FakeRequest,
} from './fake-api';

const MINUTE_MS = 60_000;
const MAX_ATTEMPTS = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;
const ACCESS_CODE_LIFETIME_MS = 15 * MINUTE_MS;
const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export const FAKE_MEMBER = { cpf: '52998224725', password: 'senha-de-teste' };

interface AccessCode {
  code: string;
  expiresAt: number;
  attemptCount: number;
}

type TokenReply = TokenPair | FakeFailure;

/** The accounts API for one member: lockout, reset codes and token expiry. */
export class FakeAccounts {
  private password = FAKE_MEMBER.password;
  private accessCode: AccessCode | null = null;
  private tokenCount = 0;
  private readonly failureCounts = new Map<unknown, number>();
  private readonly lockoutEnds = new Map<unknown, number>();
  private readonly accessTokenExpiries = new Map<unknown, number>();
  private readonly refreshTokens = new Set<unknown>();

  registerRoutes(api: FakeApi): void {
    api.setReply('POST /auth/login', request => this.signIn(request));
    api.setReply('POST /auth/refresh', request => this.refresh(request));
    api.setReply('POST /auth/logout', request => this.signOut(request));
    api.setReply('POST /auth/reset', request => this.sendCode(request));
    api.setReply('POST /auth/reset/confirm', request =>
      this.redeemCode(request),
    );
  }

  /** A request without a token is authorized: the test decides what a visitor receives. */
  isAuthorized({ headers }: FakeRequest): boolean {
    const expiresAt = this.accessTokenExpiries.get(headers.Authorization) ?? 0;
    return headers.Authorization === undefined || Date.now() < expiresAt;
  }

  issueTokens(): TokenPair {
    this.tokenCount += 1;
    const accessToken = `access-${this.tokenCount}`;
    const refreshToken = `refresh-${this.tokenCount}`;
    const expiresAt = Date.now() + ACCESS_TOKEN_LIFETIME_MS;
    this.accessTokenExpiries.set(`Bearer ${accessToken}`, expiresAt);
    this.refreshTokens.add(refreshToken);
    return { accessToken, refreshToken };
  }

  issueAccessCode(): string {
    const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
    const expiresAt = Date.now() + ACCESS_CODE_LIFETIME_MS;
    this.accessCode = { code, expiresAt, attemptCount: 0 };
    return code;
  }

  getAccessCode(): string | undefined {
    return this.accessCode?.code;
  }

  expireAccessTokens(): void {
    this.accessTokenExpiries.clear();
  }

  revokeSessions(): void {
    this.expireAccessTokens();
    this.refreshTokens.clear();
  }

  private signIn({ body: { cpf, password } }: FakeRequest): TokenReply {
    const lockoutMs = (this.lockoutEnds.get(cpf) ?? 0) - Date.now();
    if (lockoutMs > 0) {
      return createLockoutReply(lockoutMs);
    }
    const failureCount = (this.failureCounts.get(cpf) ?? 0) + 1;
    this.failureCounts.delete(cpf);
    if (cpf === FAKE_MEMBER.cpf && password === this.password) {
      return this.issueTokens();
    }
    if (failureCount < MAX_ATTEMPTS) {
      this.failureCounts.set(cpf, failureCount);
      return createErrorReply(401, 'invalid_credentials');
    }
    this.lockoutEnds.set(cpf, Date.now() + LOCKOUT_MS);
    return createLockoutReply(LOCKOUT_MS);
  }

  private refresh({ body }: FakeRequest): TokenReply {
    return this.refreshTokens.delete(body.refreshToken)
      ? this.issueTokens()
      : createErrorReply(401, 'invalid_refresh_token');
  }

  private signOut({ body }: FakeRequest): void {
    this.refreshTokens.delete(body.refreshToken);
  }

  private sendCode({ body }: FakeRequest): void {
    if (body.cpf === FAKE_MEMBER.cpf) {
      this.issueAccessCode();
    }
  }

  private redeemCode({ body }: FakeRequest): TokenReply {
    const accessCode = body.cpf === FAKE_MEMBER.cpf ? this.accessCode : null;
    if (accessCode) {
      accessCode.attemptCount += 1;
    }
    if (!accessCode || !isUsable(accessCode) || accessCode.code !== body.code) {
      return createErrorReply(422, 'invalid_access_code');
    }
    this.accessCode = null;
    this.password = String(body.password);
    this.lockoutEnds.delete(body.cpf);
    this.revokeSessions();
    return this.issueTokens();
  }
}

function isUsable({ attemptCount, expiresAt }: AccessCode): boolean {
  return attemptCount <= MAX_ATTEMPTS && Date.now() < expiresAt;
}

function createLockoutReply(remainingMs: number): FakeFailure {
  const retryAfter = Math.ceil(remainingMs / 1000);
  return createErrorReply(423, 'account_locked', { retryAfter });
}
