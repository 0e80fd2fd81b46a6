import { Button } from '../components/Button';
import { Notice } from '../components/Notice';

type SubmitButtonProps = {
  label: string;
  form: { submit(): void; isSaving: boolean; failure?: string };
  /** Holds the form back, as while its picture uploads. */
  isWaiting?: boolean;
};

/** A form's main button, with the reason above it when saving failed. Meant for a screen's footer. */
export function SubmitButton({
  label,
  form: { submit, isSaving, failure },
  isWaiting,
}: SubmitButtonProps) {
  return (
    <>
      {!!failure && <Notice tone="danger" title={failure} />}
      <Button label={label} isBusy={isSaving || isWaiting} onPress={submit} />
    </>
  );
}
