import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../canvas';
import { INK } from '../palette';

/** On a stalled connection, the artwork goes without the pictures that have not come by then. */
const PICTURE_WAIT_MS = 3000;
/** Two frames, for the phone to draw what was last rendered. */
const DRAW_MS = 34;

const HoldContext = createContext<(() => () => void) | null>(null);

/** Holds back the capture that this component is part of, if any. */
export function useHoldCapture(isHeld: boolean) {
  const hold = useContext(HoldContext);
  useLayoutEffect(() => (isHeld ? hold?.() : undefined), [hold, isHeld]);
}

export type StageProps = {
  size: Size;
  onDrawn(view: ComponentRef<typeof View>): void;
  children: ReactNode;
};

/** Draws artwork off screen and unscaled, as a capture needs it. */
export function Stage({ size: { width, height }, onDrawn, children }: StageProps) {
  const view = useRef<ComponentRef<typeof View>>(null);
  const [holds, setHolds] = useState(0);
  const isHeld = holds > 0;
  const hold = useCallback(() => {
    setHolds(count => count + 1);
    return () => setHolds(count => count - 1);
  }, []);

  useEffect(() => {
    const report = () => view.current && onDrawn(view.current);
    const timer = setTimeout(report, isHeld ? PICTURE_WAIT_MS : DRAW_MS);
    return () => clearTimeout(timer);
  }, [isHeld, onDrawn]);

  return (
    <View aria-hidden style={styles.wings}>
      <View ref={view} collapsable={false} style={[styles.stage, { width, height }]}>
        <HoldContext value={hold}>{children}</HoldContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wings: { position: 'absolute', bottom: 0, left: -10_000 },
  stage: { overflow: 'hidden', backgroundColor: INK },
});
