import type { CSSProperties, ReactElement } from 'react';
import type { BoxProps } from './Box';

const BOX: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 'none',
  boxSizing: 'border-box',
  minWidth: 0,
  borderStyle: 'solid',
  borderWidth: 0,
};

/** A plain element. react-native-web's View is slow to redraw, and is a layer of its own to paint and hit-test. */
export function Box({ children, style, label, testID }: BoxProps): ReactElement {
  return (
    <div role={label && 'img'} aria-label={label} data-testid={testID} style={{ ...BOX, ...style }}>
      {children}
    </div>
  );
}
