import type { CSSProperties, PointerEvent, ReactElement } from 'react';
import { useTapCounts } from '@/components/ui/strayTaps';
import type { TouchAreaProps } from './TouchArea';

const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  cursor: 'crosshair',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

/** Plain pointer events. Gesture Handler would pull Reanimated, which the replay shares, into the app's start-up. */
export function TouchArea({ onTouch }: TouchAreaProps): ReactElement {
  const counts = useTapCounts('court');
  function press(event: PointerEvent<HTMLElement>): void {
    const { clientX: x, clientY: y, timeStamp: time } = event;
    if (event.button !== 0 || !counts({ x, y, landedAt: time, liftedAt: time })) return;
    const { left, top } = event.currentTarget.getBoundingClientRect();
    onTouch({ x: x - left, y: y - top, time });
  }
  return <div style={COVER} onPointerDown={press} onContextMenu={(event) => event.preventDefault()} />;
}
