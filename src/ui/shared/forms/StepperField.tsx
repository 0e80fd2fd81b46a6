import type { ComponentProps } from 'react';

import { Row } from '../components/Row';
import { RowGroup } from '../components/RowGroup';
import { Stack } from '../components/Stack';
import { FieldError, type FieldProps } from './Field';
import { Stepper } from './Stepper';

export function StepperField({
  hint,
  error,
  ...stepper
}: FieldProps & ComponentProps<typeof Stepper>) {
  return (
    <Stack gap="xs">
      <RowGroup>
        <Row title={stepper.label} detail={hint} trailing={<Stepper {...stepper} />} />
      </RowGroup>
      <FieldError error={error} />
    </Stack>
  );
}
