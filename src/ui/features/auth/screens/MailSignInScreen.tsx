import { codeEntry, mailRequest } from '@turnout/core/model/account';
import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { Screen } from '@ui/shared/components/Screen';
import { CodeField } from '@ui/shared/forms/CodeField';
import { SubmitButton } from '@ui/shared/forms/SubmitButton';
import { useSchemaForm } from '@ui/shared/forms/useSchemaForm';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../components/EmailField';
import { LastStepForm } from '../components/LastStepForm';
import { useRedeemMail } from '../hooks/useRedeemMail';
import { useRequestMail } from '../hooks/useRequestMail';

export function MailSignInScreen({ route }: ScreenProps<'MailSignIn'>) {
  const { email = '', isPasswordForgotten = false } = route.params;
  const { t } = useTranslation('auth');
  const { sentTo, send, startAgain } = useRequestMail(isPasswordForgotten);
  const { redeem, lastStep } = useRedeemMail();
  const addressForm = useSchemaForm(mailRequest, { email }, typed => send(typed.email));
  const codeForm = useSchemaForm(codeEntry, { code: '' }, ({ code }) =>
    redeem({ email: sentTo, code }),
  );

  function changeAddress() {
    codeForm.reset();
    startAgain();
  }

  if (lastStep) return <LastStepForm {...lastStep} />;
  if (sentTo) {
    return (
      <Screen title={t('signIn')} footer={<SubmitButton label={t('continue')} form={codeForm} />}>
        <Notice
          icon="email-check-outline"
          title={t('mailSent.title')}
          message={t('mailSent.message', { email: sentTo })}
        />
        <CodeField form={codeForm} onResend={() => send(sentTo)} />
        <Button kind="quiet" label={t('mailSent.otherAddress')} onPress={changeAddress} />
      </Screen>
    );
  }
  return (
    <Screen title={t('signIn')} footer={<SubmitButton label={t('sendLink')} form={addressForm} />}>
      <Notice
        icon={isPasswordForgotten ? 'lock-reset' : 'email-fast-outline'}
        {...t(isPasswordForgotten ? 'resetByMail' : 'signInByMail', { returnObjects: true })}
      />
      <EmailField
        control={addressForm.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={addressForm.submit}
      />
    </Screen>
  );
}
