import { useAction } from './useAction';
import { useDevice } from './useRuntime';

/** Gives the function that words a text and opens the share sheet with it. */
export function useShareText(word: () => string) {
  const { sharing } = useDevice();
  return useAction(() => sharing.shareText(word())).run;
}
