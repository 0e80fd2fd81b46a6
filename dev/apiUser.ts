import type { Backend, BackendReply, BackendRequest, Method } from '@domain/backend';
import type { SignIn } from '@turnout/core/model/account';

/** Talks to a backend as one user, or as nobody. Demo data and tests are made through this. */
export function apiUser(backend: Backend, accessToken?: string) {
  /** Gives the reply, whatever its status. */
  function send<Body>(
    method: Method,
    path: string,
    body?: unknown,
    more: Partial<BackendRequest> = {},
  ) {
    const headers = {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...more.headers,
    };
    return backend.send({ ...more, method, path, body, headers }) as Promise<BackendReply<Body>>;
  }

  /** Gives the body, and throws unless the request succeeded. */
  async function call<Body>(...request: Parameters<typeof send>): Promise<Body> {
    const { status, body } = await send<Body>(...request);
    if (status >= 300)
      throw new Error(`${request[0]} ${request[1]} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { send, call };
}

export type ApiUser = ReturnType<typeof apiUser>;

export async function registerUser(backend: Backend, registration: object) {
  const signIn = await apiUser(backend).call<SignIn>('POST', '/auth/register', registration);
  return { ...signIn, ...apiUser(backend, signIn.accessToken) };
}
