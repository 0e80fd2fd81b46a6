import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { useUser } from '@ui/shared/hooks/useSession';
import { useNavigator } from '@ui/shared/navigation/routes';
import { Avatar } from '@ui/shared/team/Avatar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSettings } from './AboutSettings';
import { DisplaySettings } from './DisplaySettings';
import { ReminderSettings } from './ReminderSettings';
import { SignInSettings } from './SignInSettings';

const MAY_BREAK = '\u200B';

/** Only `teamRow` may depend on a team being open. */
export function SettingsList({ teamRow }: { teamRow?: ReactNode }) {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigator();
  const { displayName, email, emailConfirmed } = useUser();
  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar player={{ playerName: displayName, photoUrl: null }} />}
          title={displayName}
          detail={email.replace('@', `${MAY_BREAK}@`)}
          onPress={() => navigate('AccountName')}
        />
        {!emailConfirmed && (
          <Row
            icon="email-alert-outline"
            title={t('confirmEmail.title')}
            detail={t('confirmEmail.reason')}
            onPress={() => navigate('ConfirmEmail')}
          />
        )}
        {teamRow}
      </RowGroup>
      <ReminderSettings />
      <DisplaySettings />
      <SignInSettings />
      <AboutSettings />
    </>
  );
}
