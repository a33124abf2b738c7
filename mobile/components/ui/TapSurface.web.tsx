import { useEffectEvent, useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import { covers, useTapCounts, type Tap } from './strayTaps';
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
  // What changes inside then needs no layout of the page.
  contain: 'layout paint',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTapHighlightColor: 'transparent',
};

/** A change of opacity would have the browser lay the button out again. */
const PRESSED_TINT = 'inset 0 0 0 100vmax #8884';

interface Press extends Omit<Tap, 'liftedAt'> {
  frame: number;
  /** Where the button was, since it may move under the finger. */
  box?: DOMRect;
}

/** Follows each pointer itself, since browsers send no click for a long press or while another finger is down. */
function followFingers(
  button: HTMLButtonElement,
  onTap: (tap: Tap, measure: () => DOMRect) => void,
): () => void {
  const following = new AbortController();
  const presses = new Map<number, Press>();
  const measure = (press: Press): DOMRect => (press.box ??= button.getBoundingClientRect());

  /** The button keeps its events, since nothing around it needs them. */
  function take<Name extends keyof HTMLElementEventMap>(
    names: Name[],
    handle?: (event: HTMLElementEventMap[Name]) => void,
  ): void {
    function listener(event: HTMLElementEventMap[Name]): void {
      event.stopPropagation();
      handle?.(event);
    }
    for (const name of names) button.addEventListener(name, listener, { signal: following.signal });
  }

  take(['pointerdown'], (event) => {
    if (event.button !== 0 || button.disabled) return;
    // Nothing shows before the next frame, and on a busy phone the finger has lifted by then.
    const frame = requestAnimationFrame(() => {
      measure(press);
      button.style.boxShadow = PRESSED_TINT;
    });
    const press: Press = { x: event.clientX, y: event.clientY, landedAt: event.timeStamp, frame };
    presses.set(event.pointerId, press);
  });
  take(['pointerup', 'pointercancel', 'pointerleave'], (event) => {
    const press = presses.get(event.pointerId);
    if (!press) return;
    presses.delete(event.pointerId);
    cancelAnimationFrame(press.frame);
    button.style.boxShadow = '';
    const tap = { x: event.clientX, y: event.clientY, landedAt: press.landedAt, liftedAt: event.timeStamp };
    const isInside = (tap.x === press.x && tap.y === press.y) || covers(measure(press), tap);
    if (event.type === 'pointerup' && isInside) onTap(tap, () => measure(press));
  });
  // Stops a long press's menu, and the gestures and mouse events that a browser makes up from a touch.
  take(['touchstart', 'contextmenu'], (event) => event.cancelable && event.preventDefault());
  take(['touchend', 'touchmove', 'pointerover', 'pointerout', 'gotpointercapture', 'lostpointercapture']);
  return () => following.abort();
}

export function TapSurface({
  label,
  onPress,
  frame,
  children,
  testID,
  disabled,
  ...rules
}: TapSurfaceProps): ReactElement {
  const counts = useTapCounts(testID, rules);
  const button = useRef<HTMLButtonElement>(null);
  const onTap = useEffectEvent((tap: Tap, measure: () => DOMRect) => counts(tap, measure) && onPress());
  // Following starts once, so that a redraw between landing and lifting loses no tap.
  useLayoutEffect(() => followFingers(button.current!, (tap, measure) => onTap(tap, measure)), []);
  return (
    <button
      ref={button}
      type="button"
      disabled={disabled}
      aria-description={label}
      data-testid={testID}
      style={{ ...SURFACE, ...frame }}
      // A click with no pointer behind it comes from a keyboard or a screen reader.
      onClick={(event) => event.detail === 0 && onPress()}
    >
      {children}
    </button>
  );
}
