import type { CSSProperties, PointerEvent, ReactElement } from 'react';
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
  function press(event: PointerEvent<HTMLElement>): void {
    if (event.button !== 0) return;
    const { left, top } = event.currentTarget.getBoundingClientRect();
    onTouch({ x: event.clientX - left, y: event.clientY - top, time: event.timeStamp });
  }
  return <div style={COVER} onPointerDown={press} onContextMenu={(event) => event.preventDefault()} />;
}
