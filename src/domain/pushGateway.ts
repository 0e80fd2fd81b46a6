import type { Unsubscribe } from './device';

/** A message with the `id` of one that is showing replaces it. */
export type PushMessage = { id: string; title: string; body: string; matchId: string };

/** `time` is in milliseconds by the phone's own clock. */
export type ScheduledMessage = PushMessage & { time: number };

export type PushGateway = {
  /** What names this installation to the push service. */
  deviceToken(): Promise<{ token: string; platform: string }>;
  register(token: string): Promise<void>;
  /** Also withdraws every message, showing or scheduled. */
  unregister(): Promise<void>;
  /** Reports each message that the user taps, and the one that started the app. */
  onMessage(handler: (message: Pick<PushMessage, 'matchId'>) => void): Unsubscribe;
  /** Replaces all that is scheduled. */
  schedule(messages: ScheduledMessage[]): Promise<void>;
  /** Shows a message now. */
  announce(message: PushMessage): Promise<void>;
};
