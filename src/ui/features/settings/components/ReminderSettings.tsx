import type { PermissionState } from '@domain/device';
import { REMINDER_MINUTES } from '@turnout/core/model/account';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { Section } from '@ui/shared/components/Section';
import { SwitchRow } from '@ui/shared/components/SwitchRow';
import { SelectField } from '@ui/shared/forms/SelectField';
import { useAction } from '@ui/shared/hooks/useAction';
import { useNotificationPermission } from '@ui/shared/hooks/useNotificationPermission';
import { useSession, useUser } from '@ui/shared/hooks/useSession';
import { useNavigator } from '@ui/shared/navigation/routes';
import { SPACE } from '@ui/shared/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const BELLS: Record<PermissionState, IconName> = {
  granted: 'bell-check-outline',
  unasked: 'bell-outline',
  refused: 'bell-off-outline',
};

export function ReminderSettings() {
  const { t } = useTranslation('reminders');
  const { navigate } = useNavigator();
  const { editAccount } = useSession();
  const user = useUser();
  const { permission, turnOn } = useNotificationPermission();
  const notify = useAction(turnOn);

  return (
    <Section title={t('title')}>
      <RowGroup>
        {permission !== 'unavailable' && permission !== 'checking' && (
          <Row
            icon={BELLS[permission]}
            title={t(`permission.${permission}.title`)}
            detail={t(`permission.${permission}.detail`)}
            trailing={
              permission === 'refused' ? <Icon name="open-in-new" tone="secondary" /> : undefined
            }
            onPress={permission === 'granted' ? undefined : notify.run}
          />
        )}
        <View style={styles.field}>
          <SelectField
            label={t('leadTime')}
            options={REMINDER_MINUTES.map(value => ({ value, label: t(`lead.minutes${value}`) }))}
            value={user.reminderMinutes}
            onChange={reminderMinutes => editAccount({ reminderMinutes })}
          />
        </View>
        <SwitchRow
          icon="email-outline"
          title={t('mail')}
          detail={t(user.emailConfirmed ? 'mailDetail' : 'mailUnconfirmed')}
          value={user.mailEnabled}
          onChange={mailEnabled => editAccount({ mailEnabled })}
        />
        <Row
          icon="calendar-sync-outline"
          title={t('feed.title')}
          detail={t('feed.rowDetail')}
          onPress={() => navigate('CalendarFeed')}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: SPACE.md } });
