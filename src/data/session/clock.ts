import { preferencesChanged, type DeviceStore } from '../store/deviceStore';

const TOLERANCE_MS = 500;

/** The phone's clock, corrected by the server's. */
export function createClock(systemTime: () => number, store: DeviceStore) {
  const offset = () => store.getState().preferences.clockOffset;
  return {
    now: () => new Date(systemTime() + offset()).toISOString(),

    /** Call as a request leaves, then call the result with the time on its reply. */
    startReading() {
      const sentAt = systemTime();
      return (serverTime: number) => {
        // The reply was stamped between sending and now, so any offset in this range may be right.
        const least = serverTime - systemTime();
        const most = serverTime - sentAt;
        if (offset() < least - TOLERANCE_MS || offset() > most + TOLERANCE_MS) {
          store.dispatch(preferencesChanged({ clockOffset: least }));
        }
      };
    },
  };
}

export type Clock = ReturnType<typeof createClock>;
