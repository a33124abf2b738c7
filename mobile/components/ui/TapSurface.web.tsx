import { useRef, type CSSProperties, type PointerEvent, type ReactElement } from 'react';
import { covers, useTapCounts } from './strayTaps';
import type { TapSurfaceProps } from './TapSurface';

const SURFACE: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flex: '1 1 0',
  flexDirection: 'column',
  alignItems: 'stretch',
  minWidth: 0,
  minHeight: 0,
  margin: 0,
  padding: 0,
  overflow: 'hidden',
  borderStyle: 'solid',
  borderWidth: 0,
  textAlign: 'start',
  cursor: 'pointer',
  // Dimming then needs no layout.
  isolation: 'isolate',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTapHighlightColor: 'transparent',
};

/** Follows each pointer itself, since browsers send no click for a long press or while another finger is down. */
export function TapSurface({
  label,
  onPress,
  frame,
  disabled,
  children,
  testID,
  ...rules
}: TapSurfaceProps): ReactElement {
  const counts = useTapCounts(testID, rules);
  const presses = useRef(new Map<number, { landedAt: number; box: DOMRect }>());

  function land({ button, pointerId, timeStamp, currentTarget }: PointerEvent<HTMLElement>): void {
    if (button !== 0 || disabled) return;
    // Measured before the dimming, which would make the browser work out styles first.
    presses.current.set(pointerId, { landedAt: timeStamp, box: currentTarget.getBoundingClientRect() });
    currentTarget.style.setProperty('opacity', '0.8');
  }

  function lift(event: PointerEvent<HTMLElement>): void {
    const press = presses.current.get(event.pointerId);
    if (!press) return;
    presses.current.delete(event.pointerId);
    event.currentTarget.style.removeProperty('opacity');
    const tap = { x: event.clientX, y: event.clientY, landedAt: press.landedAt, liftedAt: event.timeStamp };
    if (event.type === 'pointerup' && covers(press.box, tap) && counts(tap, () => press.box)) onPress();
  }

  return (
    <button
      type="button"
      disabled={disabled}
      aria-description={label}
      data-testid={testID}
      style={{ ...SURFACE, ...frame }}
      onPointerDown={land}
      onPointerUp={lift}
      onPointerCancel={lift}
      onPointerLeave={lift}
      // Stops the mouse events that a browser makes up after a touch.
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      // A click with no pointer behind it comes from a keyboard or a screen reader.
      onClick={(event) => event.detail === 0 && onPress()}
      onContextMenu={(event) => event.preventDefault()}
    >
      {children}
    </button>
  );
}
