import type { Membership } from '@turnout/core/model/membership';

export function AnswerLinkRows(_props: { member: Membership }) {
  return null;
}
