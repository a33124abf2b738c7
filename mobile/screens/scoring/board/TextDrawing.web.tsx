import type { CSSProperties, ReactElement } from 'react';
import type { TextDrawingProps } from './TextDrawing';

const TEXT: CSSProperties = {
  boxSizing: 'border-box',
  maxWidth: '100%',
  minWidth: 0,
  // Unlike `hidden`, this makes no scrolling layer.
  overflow: 'clip',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
const ONE_LINE: CSSProperties = { ...TEXT, whiteSpace: 'nowrap', textOverflow: 'ellipsis' };
const WRAPPED: CSSProperties = {
  ...TEXT,
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  overflowWrap: 'anywhere',
};

/** A plain element, which a browser redraws much faster than react-native-web's Text. */
export function TextDrawing({
  children,
  style,
  numberOfLines,
  role,
  testID,
}: TextDrawingProps): ReactElement {
  const lines = numberOfLines === 1 ? ONE_LINE : { ...WRAPPED, WebkitLineClamp: numberOfLines };
  return (
    <div
      dir="auto"
      role={role}
      aria-level={role === 'heading' ? 2 : undefined}
      data-testid={testID}
      style={{ ...lines, ...style, lineHeight: `${style.lineHeight}px`, fontVariant: style.fontVariant?.[0] }}
    >
      {children}
    </div>
  );
}
