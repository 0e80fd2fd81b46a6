/** What the preview's phone and stand-ins do. The first value of each is the default. */
export const SWITCHES = {
  network: ['online', 'offline'],
  photoPermission: ['granted', 'refused'],
  notificationPermission: ['granted', 'unasked', 'refused'],
  billing: ['succeeds', 'isCancelled', 'fails'],
  /** A release build is handed no Billing, PushGateway or AdSlot. Takes a reload. */
  build: ['debug', 'release'],
  fakeLatencyMs: ['0', '300', '3000'],
  fakeFailure: ['none', 'unreachable', 'serverError', 'lostReply', 'portal'],
} as const;

export type SwitchName = keyof typeof SWITCHES;
export type Switches = { [Name in SwitchName]: (typeof SWITCHES)[Name][number] };

export function readSwitch<Name extends SwitchName>(name: Name): Switches[Name] {
  return (localStorage.getItem(`switch/${name}`) ?? SWITCHES[name][0]) as Switches[Name];
}

export function setSwitch(name: SwitchName, value: string) {
  localStorage.setItem(`switch/${name}`, value);
  // As on a phone, where such things are changed outside the app, which then comes back.
  document.dispatchEvent(new Event('visibilitychange'));
}
