import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../overlays/Dialogs';

/** Asks before leaving a screen with unsaved changes. Call what it returns once they are saved. */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation('common');
  const { confirm } = useDialogs();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = { ...t('discard', { returnObjects: true }), isDestructive: true };
    if (isSaved.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
