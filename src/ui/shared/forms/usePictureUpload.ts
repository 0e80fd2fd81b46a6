import { useAction } from '../hooks/useAction';
import { useDevice } from '../hooks/useRuntime';
import { useSession } from '../hooks/useSession';

/** Lets the user pick a picture, and uploads it. It stays unused until its address is saved. */
export function usePictureUpload(onUploaded: (url: string) => void) {
  const { pickers } = useDevice();
  const { api } = useSession();
  return useAction(async () => {
    const file = await pickers.pickPicture();
    if (!file) return;
    const { body } = await api.send<{ url: string }>({
      method: 'POST',
      path: '/media',
      form: { file },
    });
    onUploaded(body.url);
  });
}

export type PictureUpload = ReturnType<typeof usePictureUpload>;
