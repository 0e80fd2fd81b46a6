import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { Stack } from '@ui/shared/components/Stack';
import { useAction } from '@ui/shared/hooks/useAction';
import { useNotificationPermission } from '@ui/shared/hooks/useNotificationPermission';
import { useMemory, useSession, useUser } from '@ui/shared/hooks/useSession';
import { useNavigator } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

declare module '@data/store/memory' {
  interface Memory {
    acceptsNoReminders?: boolean;
  }
}

/** Tells someone whom neither a notification nor a mail can reach how to change that. */
export function ReminderReach() {
  const { t } = useTranslation('reminders', { keyPrefix: 'reach' });
  const { navigate } = useNavigator();
  const { editAccount } = useSession();
  const { emailConfirmed, mailEnabled } = useUser();
  const { permission, turnOn } = useNotificationPermission();
  const notify = useAction(turnOn);
  const [isAccepted, setIsAccepted] = useMemory('acceptsNoReminders');

  const isReached = permission === 'granted' || (emailConfirmed && mailEnabled);
  if (isReached || isAccepted || permission === 'checking') return null;

  function turnMailOn() {
    if (!mailEnabled) editAccount({ mailEnabled: true });
    if (!emailConfirmed) navigate('ConfirmEmail');
  }

  return (
    <Notice
      icon="bell-off-outline"
      title={t('title')}
      message={t('message')}
      onDismiss={() => setIsAccepted(true)}
    >
      <Stack row wrap gap="sm">
        {permission !== 'unavailable' && (
          <Button kind="secondary" grow label={t('notify')} onPress={notify.run} />
        )}
        <Button kind="secondary" grow label={t('mail')} onPress={turnMailOn} />
      </Stack>
    </Notice>
  );
}
