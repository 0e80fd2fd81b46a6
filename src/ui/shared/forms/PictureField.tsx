import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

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

export function PictureField({ labels, hasPicture, upload, children }: PictureFieldProps) {
  return (
    <Card>
      <Stack row wrap gap="lg" justify="center">
        {children}
        <Stack row gap="sm" style={styles.buttons}>
          <Button
            grow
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

const styles = StyleSheet.create({ buttons: { flexGrow: 1, maxWidth: '100%' } });
