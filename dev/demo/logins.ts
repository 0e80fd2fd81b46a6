const password = 'turnout-demo';

export const DEMO_LOGINS = {
  manager: { email: 'manager@turnout.example', password, displayName: 'Ana Lima' },
  player: { email: 'player@turnout.example', password, displayName: 'Dev Rao' },
};

export function describeLogins(): string {
  const { manager, player } = DEMO_LOGINS;
  return `Manager  ${manager.email} / ${password}\nPlayer   ${player.email} / ${password}`;
}
