import type { ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

export const PANEL_BORDER = 4;
export const GUTTER = 4;

export interface BoardLayout {
  landscape: boolean;
  /** 1 on a phone, and more on a tablet or TV, where everything but the numerals grows by it. */
  scale: number;
  /** Keeps the board clear of notches and the home bar. */
  padding: ViewStyle;
  topBar: number;
  call: { width: number; height: number };
  /** The height of the strip between the panels, or the width of the column. */
  centre: number;
  nameLine: number;
  numerals: { width: number; height: number };
}

/** Gives the numerals all the room that the call, the names and the controls leave. */
export function boardLayout(windowWidth: number, windowHeight: number, insets: EdgeInsets): BoardLayout {
  const width = windowWidth - insets.left - insets.right - 2 * GUTTER;
  const height = windowHeight - insets.top - insets.bottom - GUTTER;
  const landscape = windowWidth > windowHeight;
  const scale = Math.max(1, Math.min(width, height) / 480);
  const topBar = 54 * scale;
  const centre = (landscape ? 120 : 92) * scale;
  const nameLine = 30 * scale;
  const panel = landscape
    ? { width: (width - centre) / 2, height: height - topBar }
    : { width, height: (height - topBar - centre) / 2 };
  return {
    landscape,
    scale,
    padding: {
      paddingTop: insets.top,
      paddingBottom: insets.bottom + GUTTER,
      paddingLeft: insets.left + GUTTER,
      paddingRight: insets.right + GUTTER,
    },
    topBar,
    centre,
    nameLine,
    call: { width: 176 * scale, height: topBar - 4 },
    numerals: {
      width: panel.width - 2 * PANEL_BORDER - 4,
      height: panel.height - nameLine - 2 * PANEL_BORDER - 8 * scale,
    },
  };
}
