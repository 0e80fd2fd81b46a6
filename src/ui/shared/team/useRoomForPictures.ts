import { useWidth } from '@ui/shared/hooks/useWidth';

const LEAST_WIDTH = 324;

/** Whether a list is wide enough for a picture beside each row's name and numbers. */
export function useRoomForPictures() {
  const { width = Infinity, onLayout } = useWidth();
  return { hasPicture: width >= LEAST_WIDTH, onLayout };
}
