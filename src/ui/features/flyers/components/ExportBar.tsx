import { Button } from '@ui/shared/components/Button';
import { Notice } from '@ui/shared/components/Notice';
import { Stack } from '@ui/shared/components/Stack';
import type { FlyerDesign } from '@ui/shared/flyers/Flyer';
import { useTranslation } from 'react-i18next';

import { useFlyerExport } from '../hooks/useFlyerExport';

export function ExportBar({ design, fileName }: { design: FlyerDesign; fileName: string }) {
  const { t } = useTranslation(['flyers', 'common']);
  const { run, busyWith, isRefused, forgetRefusal, stage } = useFlyerExport(design, fileName);
  return (
    <>
      {isRefused && (
        <Notice
          tone="warning"
          icon="image-off-outline"
          title={t('studio.refused')}
          message={t('studio.refusedWhy')}
          onDismiss={forgetRefusal}
        />
      )}
      <Stack row wrap gap="sm">
        {!isRefused && (
          <Button
            grow
            kind="secondary"
            icon="tray-arrow-down"
            label={t('common:save')}
            isBusy={busyWith === 'save'}
            onPress={() => run('save')}
          />
        )}
        <Button
          grow
          icon="share-variant"
          label={t('common:share')}
          isBusy={busyWith === 'share'}
          onPress={() => run('share')}
        />
      </Stack>
      {stage}
    </>
  );
}
