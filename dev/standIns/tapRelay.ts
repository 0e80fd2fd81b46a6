import type { PushGateway } from '@domain/pushGateway';

type Handler = Parameters<PushGateway['onMessage']>[0];

/** Passes taps on to the app, and holds one that comes before the app is listening. */
export function createTapRelay() {
  let handler: Handler | undefined;
  let held: string | undefined;

  function tap(matchId: string) {
    held = handler ? undefined : matchId;
    handler?.({ matchId });
  }

  function onMessage(listener: Handler) {
    handler = listener;
    if (held) tap(held);
    return () => void (handler = undefined);
  }

  return { tap, onMessage };
}
