import { Button } from '@ui/shared/components/Button';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { useTranslation } from 'react-i18next';

import { PasteField } from './PasteField';
import { Step } from './Step';

type SourceStepProps = {
  failure?: string;
  pasted: string;
  onPaste(text: string): void;
  onRead(): void;
  onChooseFile(): void;
};

export function SourceStep({ failure, pasted, onPaste, onRead, onChooseFile }: SourceStepProps) {
  const { t } = useTranslation('imports');
  const hasText = pasted.trim() !== '';
  return (
    <Step
      failure={failure}
      footer={hasText && <Button label={t('source.read')} onPress={onRead} />}
    >
      <EmptyState icon="calendar-import" title={t('source.title')} message={t('source.message')}>
        <Button
          kind={hasText ? 'secondary' : 'primary'}
          icon="file-upload-outline"
          label={t('source.choose')}
          onPress={onChooseFile}
        />
      </EmptyState>
      <PasteField
        label={t('source.paste')}
        hint={t('source.pasteHint')}
        placeholder={t('source.pasteExample')}
        value={pasted}
        onChange={onPaste}
      />
    </Step>
  );
}
