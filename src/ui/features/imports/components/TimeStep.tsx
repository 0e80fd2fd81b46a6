import { Button } from '@ui/shared/components/Button';
import { DateTimeField } from '@ui/shared/forms/DateTimeField';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Step } from './Step';

export function TimeStep({
  failure,
  onAnswer,
}: {
  failure?: string;
  onAnswer(time: string): void;
}) {
  const { t } = useTranslation('imports');
  const [time, setTime] = useState('15:00');
  return (
    <Step
      asks="time"
      failure={failure}
      footer={<Button label={t('continue')} disabled={!time} onPress={() => onAnswer(time)} />}
    >
      <DateTimeField
        mode="time"
        label={t('kickOff')}
        hint={t('kickOffHint')}
        value={time}
        onChange={setTime}
      />
    </Step>
  );
}
