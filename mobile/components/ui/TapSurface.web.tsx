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
  // Dimming and what changes inside then need no layout of the page.
  contain: 'layout paint',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTapHighlightColor: 'transparent',
};

/** Follows each pointer itself, since browsers send no click for a long press or while another finger is down. */
function followFingers(button: HTMLButtonElement, onTap: (tap: Tap, box: DOMRect) => void): () => void {
  const following = new AbortController();
  const presses = new Map<number, { landedAt: number; box: DOMRect }>();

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
    // Measured before the dimming, which would make the browser work out styles first.
    presses.set(event.pointerId, { landedAt: event.timeStamp, box: button.getBoundingClientRect() });
    button.style.opacity = '0.8';
  });
  take(['pointerup', 'pointercancel', 'pointerleave'], (event) => {
    const press = presses.get(event.pointerId);
    if (!press) return;
    presses.delete(event.pointerId);
    button.style.opacity = '';
    const tap = { x: event.clientX, y: event.clientY, landedAt: press.landedAt, liftedAt: event.timeStamp };
    if (event.type === 'pointerup' && covers(press.box, tap)) onTap(tap, press.box);
  });
  // Stops a long press's menu, and the mouse events that a browser makes up after a touch.
  take(['touchend', 'contextmenu'], (event) => event.cancelable && event.preventDefault());
  take(['touchstart', 'touchmove', 'pointerover', 'pointerout', 'gotpointercapture', 'lostpointercapture']);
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
  const onTap = useEffectEvent((tap: Tap, box: DOMRect) => counts(tap, () => box) && onPress());
  // Following starts once, so that a redraw between landing and lifting loses no tap.
  useLayoutEffect(() => followFingers(button.current!, (tap, box) => onTap(tap, box)), []);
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
