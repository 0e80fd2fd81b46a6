import type { Backend } from '@domain/backend';
import { Refusal } from '@turnout/core/refusal';

export type Faults = {
  latencyMs?: number;
  failure?: 'none' | 'unreachable' | 'serverError' | 'lostReply' | 'portal';
};

/** Puts a bad network in front of any backend. `faults` is asked at each request. */
export function withFaults(backend: Backend, faults: () => Faults): Backend {
  return {
    address: backend.address,
    async send(request) {
      const { latencyMs, failure } = faults();
      if (latencyMs) await new Promise<void>(resolve => setTimeout(resolve, latencyMs));
      if (failure === 'unreachable') throw new Error('The network is down.');
      if (failure === 'portal')
        return { status: 403, headers: {}, body: '<h1>Sign in to this Wi-Fi</h1>' };
      if (failure === 'serverError') {
        // Borrows the headers that mark a reply as the server's own.
        const { headers } = await backend.send({ method: 'GET', path: '/health' });
        return { status: 503, headers, body: new Refusal('try_again').toJSON() };
      }
      const reply = await backend.send(request);
      if (failure === 'lostReply') throw new Error('The reply was lost.');
      return reply;
    },
  };
}
