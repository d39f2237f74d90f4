import axios, {
  HttpStatusCode,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import type { TokenStore } from '../auth/token-store';
import { isRefusal, toApiError } from './api-error';
import type { TokenPair } from './endpoints.generated';
import { IdempotencyKeys } from './idempotency-keys';

const READ_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 30_000;

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | null | undefined>;
}

interface HttpClientOptions {
  apiUrl: string;
  tokenStore: TokenStore;
  adapter?: AxiosAdapter;
  onRefreshRefused(): void;
}

/** Sends the API's requests. Methods reject with axios errors; see `toApiError`. */
export class HttpClient {
  private readonly axiosInstance: AxiosInstance;
  private readonly idempotencyKeys = new IdempotencyKeys();
  private sessionController = new AbortController();
  private pendingRefresh: Promise<void> | null = null;
  private isReplacingSession = false;

  constructor(private readonly options: HttpClientOptions) {
    this.axiosInstance = axios.create({
      baseURL: options.apiUrl,
      adapter: options.adapter,
      validateStatus: status =>
        status < 300 || status === HttpStatusCode.NotModified,
      paramsSerializer: { indexes: null },
      // Strict parsing rejects the page with which a captive portal answers 200.
      responseType: 'json',
      transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    });
  }

  async sendRequest(request: ApiRequest, timeoutMs?: number): Promise<unknown> {
    return (await this.fetchResponse(request, timeoutMs)).data;
  }

  async fetchResponse(
    request: ApiRequest,
    timeoutMs?: number,
  ): Promise<AxiosResponse> {
    const { url, method = 'GET', body, params, headers } = request;
    const defaultTimeoutMs =
      method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
    const config = {
      url,
      method,
      params,
      headers,
      data: body,
      timeout: timeoutMs ?? defaultTimeoutMs,
      signal: this.sessionController.signal,
    };
    return method === 'POST'
      ? this.sendIdempotently(config)
      : this.sendWithRefresh(config);
  }

  /** Rotates the tokens. Concurrent callers share one request. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.requestNewTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /**
   * Stores the tokens from a request that ends the current session on the server.
   * A refresh that is refused while its response travels does not sign the member out.
   */
  async replaceSession(requestTokens: () => Promise<TokenPair>): Promise<void> {
    this.isReplacingSession = true;
    try {
      await this.options.tokenStore.saveTokens(await requestTokens());
    } finally {
      this.isReplacingSession = false;
    }
  }

  /** Rejects every request in flight, so that no response outlives its session. */
  abortRequests(): void {
    this.sessionController.abort();
    this.sessionController = new AbortController();
    this.idempotencyKeys.clear();
  }

  private async sendIdempotently(
    config: AxiosRequestConfig & { url: string },
  ): Promise<AxiosResponse> {
    const { url, data } = config;
    const key = this.idempotencyKeys.getKey(url, data);
    const headers = { ...config.headers, 'Idempotency-Key': key };
    try {
      const result = await this.sendWithRefresh({ ...config, headers });
      this.idempotencyKeys.releaseKey(url, data);
      return result;
    } catch (error) {
      if (isRefusal(toApiError(error))) {
        this.idempotencyKeys.releaseKey(url, data);
      }
      throw error;
    }
  }

  private async sendWithRefresh(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const { tokenStore } = this.options;
    const sentTokens = tokenStore.getTokens();
    try {
      return await this.sendWithToken(config);
    } catch (error) {
      if (sentTokens === null || !isUnauthorized(error)) {
        throw error;
      }
      // A concurrent request may have rotated the tokens already.
      if (tokenStore.getTokens() === sentTokens) {
        await this.refreshTokens();
      }
      return this.sendWithToken(config);
    }
  }

  private async sendWithToken(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const tokens = this.options.tokenStore.getTokens();
    const headers = tokens
      ? { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` }
      : config.headers;
    return this.axiosInstance.request({ ...config, headers });
  }

  private async requestNewTokens(): Promise<void> {
    const { tokenStore, onRefreshRefused } = this.options;
    const sentTokens = tokenStore.getTokens();
    try {
      const response = await this.axiosInstance.post<TokenPair>(
        '/auth/refresh',
        { refreshToken: sentTokens?.refreshToken },
        { timeout: READ_TIMEOUT_MS, signal: this.sessionController.signal },
      );
      await tokenStore.saveTokens(response.data);
    } catch (error) {
      const isSuperseded =
        this.isReplacingSession || tokenStore.getTokens() !== sentTokens;
      if (isUnauthorized(error) && !isSuperseded) {
        onRefreshRefused();
      }
      throw error;
    }
  }
}

function isUnauthorized(error: unknown): boolean {
  const apiError = toApiError(error);
  return isRefusal(apiError) && apiError.status === 401;
}
