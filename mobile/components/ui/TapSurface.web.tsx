import { useRef, type CSSProperties, type PointerEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TapSurfaceProps } from './TapSurface';

const BARE_BUTTON: CSSProperties = {
  display: 'flex',
  flex: '1 1 0',
  minWidth: 0,
  minHeight: 0,
  padding: 0,
  border: 0,
  background: 'none',
  textAlign: 'start',
  cursor: 'pointer',
  // Dimming then needs no layout.
  isolation: 'isolate',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTapHighlightColor: 'transparent',
};

/** Browsers send no click for a long press or for two fingers, so this follows the first pointer itself. */
export function TapSurface({ label, onTap, style, children, testID }: TapSurfaceProps): ReactElement {
  const pointerId = useRef<number | null>(null);

  function press(event: PointerEvent<HTMLElement>): void {
    if (!event.isPrimary || event.button !== 0) return;
    pointerId.current = event.pointerId;
    event.currentTarget.style.opacity = '0.8';
  }

  function release(event: PointerEvent<HTMLElement>): void {
    if (event.pointerId !== pointerId.current) return;
    pointerId.current = null;
    const { left, right, top, bottom } = event.currentTarget.getBoundingClientRect();
    event.currentTarget.style.opacity = '';
    const isInside =
      event.clientX >= left && event.clientX <= right && event.clientY >= top && event.clientY <= bottom;
    if (event.type === 'pointerup' && isInside) onTap();
  }

  return (
    <button
      type="button"
      aria-description={label}
      data-testid={testID}
      style={BARE_BUTTON}
      onPointerDown={press}
      onPointerUp={release}
      onPointerCancel={release}
      onPointerLeave={release}
      // Stops the mouse events that a browser makes up after a touch, which would hold up the next frame.
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      // A click with no pointer behind it comes from a keyboard or a screen reader.
      onClick={(event) => event.detail === 0 && onTap()}
      onContextMenu={(event) => event.preventDefault()}
    >
      <View style={style}>{children}</View>
    </button>
  );
}
