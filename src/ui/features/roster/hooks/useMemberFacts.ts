import type { Membership } from '@turnout/core/model/membership';
import { useSession } from '@ui/shared/hooks/useSession';
import { joinFacts } from '@ui/shared/i18n/joinFacts';
import { shirtOf } from '@ui/shared/team/shirtOf';
import { useTranslation } from 'react-i18next';

/** Words the line under a member's name. */
export function useMemberFacts() {
  const { t } = useTranslation('roster');
  const { userId: myUserId } = useSession();
  return ({ userId, active, removed, shirtNumber, position }: Membership): string => {
    if (!active) return t(removed ? 'former.removed' : 'former.left');
    const facts = [
      shirtOf({ shirtNumber }),
      position,
      userId === myUserId && t('you'),
      userId === null && t('noAccount'),
    ];
    return joinFacts(facts);
  };
}
