import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Screen } from '@ui/shared/components/Screen';
import { usePreference } from '@ui/shared/hooks/useRuntime';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { LastStepForm } from '../components/LastStepForm';
import { useRedeemLink } from '../hooks/useRedeemLink';

function RedeemLink({ route, navigation }: ScreenProps<'RedeemLink'>) {
  const { t } = useTranslation(['auth', 'common']);
  const [passwordResetFor] = usePreference('passwordResetFor');
  const { state, start } = useRedeemLink(route.params.token);
  const askAgain = () =>
    navigation.replace(
      'MailSignIn',
      passwordResetFor ? { email: passwordResetFor, isPasswordForgotten: true } : {},
    );

  if (state.kind === 'accepted') return <LastStepForm {...state.lastStep} />;
  return (
    <Screen title={t('signIn')}>
      {state.kind === 'asking' && (
        <EmptyState
          icon="account-switch-outline"
          title={t('link.switchTitle')}
          message={t('link.switchMessage', { email: state.email })}
        >
          <Button label={t('link.use')} onPress={start} />
          <Button kind="secondary" label={t('common:cancel')} onPress={navigation.goBack} />
        </EmptyState>
      )}
      {state.kind === 'redeeming' && (
        <EmptyState icon="email-check-outline" title={t('link.redeeming')} />
      )}
      {state.kind === 'spent' && (
        <EmptyState
          icon="link-variant-off"
          title={t('link.spentTitle')}
          message={t('link.spentMessage')}
        >
          <Button label={t('link.askAgain')} onPress={askAgain} />
        </EmptyState>
      )}
      {state.kind === 'failed' && (
        <EmptyState icon="alert-circle-outline" title={t('link.failed')} message={state.reason}>
          <Button label={t('common:tryAgain')} onPress={start} />
        </EmptyState>
      )}
    </Screen>
  );
}

/** A second link that is opened meanwhile starts afresh. */
export function RedeemLinkScreen(props: ScreenProps<'RedeemLink'>) {
  return <RedeemLink key={props.route.params.token} {...props} />;
}
