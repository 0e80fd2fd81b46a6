import { useAction } from '../hooks/useAction';
import { useDevice } from '../hooks/useRuntime';
import { useSession } from '../hooks/useSession';

/** Lets the user pick a picture, and uploads it. It stays unused until its address is saved. */
export function usePictureUpload(setUrl: (url: string | null) => void) {
  const { pickers } = useDevice();
  const { api } = useSession();
  const { run, isRunning } = useAction(async () => {
    const file = await pickers.pickPicture();
    if (!file) return;
    const { body } = await api.send<{ url: string }>({
      method: 'POST',
      path: '/media',
      form: { file },
    });
    setUrl(body.url);
  });
  return { pick: run, remove: () => setUrl(null), isRunning };
}

export type PictureUpload = ReturnType<typeof usePictureUpload>;
