import { useEffectEvent, useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';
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
function listenForTaps(button: HTMLElement, onTap: () => void, signal: AbortSignal): void {
  let pointerId: number | null = null;
  function on<Name extends keyof HTMLElementEventMap>(
    name: Name,
    listener: (event: HTMLElementEventMap[Name]) => void,
  ): void {
    button.addEventListener(name, listener, { signal });
  }

  function release(event: PointerEvent): void {
    if (event.pointerId !== pointerId) return;
    pointerId = null;
    const { left, right, top, bottom } = button.getBoundingClientRect();
    button.style.opacity = '';
    const isInside =
      event.clientX >= left && event.clientX <= right && event.clientY >= top && event.clientY <= bottom;
    if (event.type === 'pointerup' && isInside) onTap();
  }

  on('pointerdown', (event) => {
    if (!event.isPrimary || event.button !== 0) return;
    pointerId = event.pointerId;
    button.style.opacity = '0.8';
  });
  for (const name of ['pointerup', 'pointercancel', 'pointerleave'] as const) on(name, release);
  // Stops the mouse events that a browser makes up after a touch, which would hold up the next frame.
  on('touchend', (event) => event.cancelable && event.preventDefault());
  // A click with no pointer behind it comes from a keyboard or a screen reader.
  on('click', (event) => event.detail === 0 && onTap());
  on('contextmenu', (event) => event.preventDefault());
  for (const name of [
    'pointerover',
    'pointerdown',
    'touchstart',
    'gotpointercapture',
    'pointerup',
    'lostpointercapture',
    'pointerout',
    'touchend',
  ] as const)
    on(name, (event) => event.stopPropagation());
}

export function TapSurface({ label, onTap, style, children, testID }: TapSurfaceProps): ReactElement {
  const button = useRef<HTMLButtonElement>(null);
  const tap = useEffectEvent(onTap);
  useLayoutEffect(() => {
    const listening = new AbortController();
    listenForTaps(button.current!, () => tap(), listening.signal);
    return () => listening.abort();
  }, []);
  return (
    <button ref={button} type="button" aria-description={label} data-testid={testID} style={BARE_BUTTON}>
      <View style={style}>{children}</View>
    </button>
  );
}
