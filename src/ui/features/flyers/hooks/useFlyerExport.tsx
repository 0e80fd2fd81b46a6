import { CANVASES } from '@ui/shared/flyers/canvas';
import { useCapture } from '@ui/shared/flyers/capture/useCapture';
import { Flyer, type FlyerDesign } from '@ui/shared/flyers/Flyer';
import { useAction } from '@ui/shared/hooks/useAction';
import { useDevice } from '@ui/shared/hooks/useRuntime';
import { useToast } from '@ui/shared/overlays/Toasts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

type Way = 'save' | 'share';

export function useFlyerExport(design: FlyerDesign, fileName: string) {
  const { t } = useTranslation('flyers');
  const toast = useToast();
  const { gallery, sharing } = useDevice();
  const { capture, stage } = useCapture();
  const [busyWith, setBusyWith] = useState<Way>();
  const [isRefused, setIsRefused] = useState(false);

  const { run } = useAction(async (way: Way) => {
    setBusyWith(way);
    try {
      const uri = await capture(<Flyer {...design} />, CANVASES[design.size]);
      if (way === 'share') await sharing.shareImage({ uri, name: fileName });
      else if ((await gallery.save(uri)) === 'saved') toast(t('studio.saved'));
      else setIsRefused(true);
    } catch {
      toast(t(`studio.${way}Failed`), 'failed');
    } finally {
      setBusyWith(undefined);
    }
  });

  return { run, busyWith, isRefused, forgetRefusal: () => setIsRefused(false), stage };
}
