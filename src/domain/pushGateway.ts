import type { Unsubscribe } from './device';

export type PushGateway = {
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  onMessage(handler: (message: { matchId: string }) => void): Unsubscribe;
};
