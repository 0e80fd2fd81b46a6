import type { Backend } from '@domain/backend';
import { Refusal } from '@turnout/core/refusal';
import { HEADERS } from '@turnout/core/sync/changes';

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
        return {
          status: 503,
          headers: { [HEADERS.time]: String(Date.now()) },
          body: new Refusal('try_again').toJSON(),
        };
      }
      const reply = await backend.send(request);
      if (failure === 'lostReply') throw new Error('The reply was lost.');
      return reply;
    },
  };
}
