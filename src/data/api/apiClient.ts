import type { Backend, BackendReply, BackendRequest, Method } from '@domain/backend';
import { Refusal, refusalBody, refuse, type RefusalBody } from '@turnout/core/refusal';
import { HEADERS } from '@turnout/core/sync/changes';

import type { Clock } from '../session/clock';

/** The server's refusal. Its code may be newer than this app. */
class ServerRefusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(status: number, body: RefusalBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

export type Failure = RefusalBody & { status: number };

/** The coded reason behind an error from a rule or a request, if it has one. */
export function failureOf(error: unknown): Failure | undefined {
  if (error instanceof ServerRefusal) return { ...error.body, status: error.status };
  return error instanceof Refusal ? { ...error.toJSON(), status: error.status } : undefined;
}

const NOT_NOW = [401, 408, 429];

/** The reason, if the server has said no for good. Anything else is worth sending again later. */
export function finalRefusalOf(error: unknown): Failure | undefined {
  const failure = failureOf(error);
  return failure && failure.status < 500 && !NOT_NOW.includes(failure.status) ? failure : undefined;
}

/** Both throw on anything but success; `failureOf` tells why. */
export type ApiClient = {
  send<Body>(request: BackendRequest): Promise<BackendReply<Body>>;
  call<Body = unknown>(method: Method, path: string, body?: unknown): Promise<Body>;
};

export function clientOver(send: ApiClient['send']): ApiClient {
  return {
    send,
    call: async <Body>(method: Method, path: string, body?: unknown) =>
      (await send<Body>({ method, path, body })).body,
  };
}

export function createApiClient(
  backend: Backend,
  clock: Clock,
  onReach: (isReachable: boolean) => void,
): ApiClient {
  return clientOver(async <Body>(request: BackendRequest) => {
    const correctClock = clock.startReading();
    const reply = await backend.send(request).catch(() => undefined);
    const serverTime = Number(reply?.headers[HEADERS.time]);
    // A Wi-Fi portal or a proxy answers too, but without our header.
    if (!reply || !serverTime) {
      if (!request.signal?.aborted) onReach(false);
      return refuse('offline');
    }
    correctClock(serverTime);
    onReach(true);
    if (reply.status < 300) return reply as BackendReply<Body>;
    throw new ServerRefusal(
      reply.status,
      refusalBody.safeParse(reply.body).data ?? refuse('server_error'),
    );
  });
}
