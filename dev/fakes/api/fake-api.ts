import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { NetworkStatus } from '../../../src/platform';
import type { ApiError } from '../../../src/services/api/api-error';

export interface FakeRequest {
  /** The method and path, such as `GET /fees`. */
  route: string;
  params: Record<string, unknown>;
  body: Record<string, unknown>;
  headers: Record<string, unknown>;
  timeoutMs?: number;
}

type ReplyFunction = (request: FakeRequest) => unknown;

/** A response body, a `FakeFailure`, or a function that returns or resolves to either. */
export type FakeReply = ReplyFunction | object | null;

export class FakeFailure {
  constructor(readonly error: ApiError) {}
}

export function createErrorReply(
  status: number,
  code: ApiError['code'],
  fields: Partial<ApiError> = {},
): FakeFailure {
  return new FakeFailure({ status, code, ...fields });
}

/** The request reaches the API, but no response arrives. */
export const TIMEOUT_REPLY = new FakeFailure({ code: 'timeout' });

/** An in-memory API behind an axios adapter. An undeclared route answers 501. */
export class FakeApi {
  private readonly replies = new Map<string, FakeReply>();
  private readonly requests: FakeRequest[] = [];

  constructor(
    private readonly network: NetworkStatus,
    private readonly isAuthorized: (request: FakeRequest) => boolean,
  ) {}

  setReply(route: string, reply: FakeReply): void {
    this.replies.set(route, reply);
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  readonly adapter: AxiosAdapter = async config => {
    if (!this.network.isOnline()) {
      throw new AxiosError('The network is offline', AxiosError.ERR_NETWORK);
    }
    const result = await this.resolveReply(toFakeRequest(config));
    const response = { status: 200, statusText: '', headers: {}, config };
    if (!(result instanceof FakeFailure)) {
      return { ...response, data: JSON.stringify(result ?? null) };
    }
    const { status, ...body } = result.error;
    if (status === undefined) {
      throw new AxiosError('The request timed out', AxiosError.ETIMEDOUT);
    }
    throw new AxiosError(`HTTP status ${status}`, undefined, config, null, {
      ...response,
      status,
      data: JSON.stringify(body),
    });
  };

  private async resolveReply(request: FakeRequest): Promise<unknown> {
    this.requests.push(request);
    if (!this.isAuthorized(request)) {
      return createErrorReply(401, 'unauthenticated');
    }
    if (!this.replies.has(request.route)) {
      return createErrorReply(501, 'unexpected_error');
    }
    const reply = this.replies.get(request.route);
    return typeof reply === 'function' ? reply(request) : reply;
  }
}

function toFakeRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: config.params ?? {},
    body: JSON.parse(config.data ?? '{}'),
    headers: config.headers.toJSON(),
    timeoutMs: config.timeout,
  };
}
