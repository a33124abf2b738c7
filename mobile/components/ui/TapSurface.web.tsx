import { useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import { listenForTaps } from './listenForTaps';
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

export function TapSurface({ label, onTap, frame, children, testID }: TapSurfaceProps): ReactElement {
  const button = useRef<HTMLButtonElement>(null);
  const latestOnTap = useRef(onTap);
  useLayoutEffect(() => void (latestOnTap.current = onTap));
  // Listening starts once, so that a redraw between press and release loses no tap.
  useLayoutEffect(() => listenForTaps(button.current!, () => latestOnTap.current()), []);
  return (
    <button
      ref={button}
      type="button"
      aria-description={label}
      data-testid={testID}
      style={{ ...SURFACE, ...frame }}
    >
      {children}
    </button>
  );
}
