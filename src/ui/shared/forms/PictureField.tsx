import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { RoundButton } from '../components/RoundButton';
import { Stack } from '../components/Stack';
import type { PictureUpload } from './usePictureUpload';

type PictureFieldProps = {
  labels: Record<'add' | 'change' | 'remove', string>;
  hasPicture: boolean;
  upload: PictureUpload;
  /** The picture, or what stands in for it. */
  children: ReactNode;
};

export function PictureField({
  labels,
  hasPicture,
  upload,

  children,
}: PictureFieldProps) {
  return (
    <Card>
      <Stack row gap="lg">
        {children}
        <Stack row wrap grow gap="sm">
          <Button
            kind="secondary"
            icon="image-outline"
            label={hasPicture ? labels.change : labels.add}
            isBusy={upload.isRunning}
            onPress={upload.pick}
          />
          {hasPicture && (
            <RoundButton icon="trash-can-outline" label={labels.remove} onPress={upload.remove} />
          )}
        </Stack>
      </Stack>
    </Card>
  );
}
