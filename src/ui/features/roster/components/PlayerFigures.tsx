import type { Membership } from '@turnout/core/model/membership';

export function PlayerFigures(_props: { member: Membership }) {
  return null;
}
