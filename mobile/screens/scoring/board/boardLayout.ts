import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH } from '@/constants/theme';

export const PANEL_BORDER = 2;
export const GUTTER = 4;

/** What a 390 x 844 phone with a notch leaves. Sizes below are for it, and there none has a point to spare. */
const UPRIGHT_PHONE = { width: 382, height: 763 };
const SIDEWAYS_PHONE = { width: 750, height: 365 };

export interface Size {
  width: number;
  height: number;
}

interface Parts {
  topBar: number;
  /** The height of the strip between the panels, or the width of the column. */
  centre: number;
  panel: Size;
  /** The height of a panel's coloured band, border included. */
  band: number;
  /** The box of a two-digit score. */
  score: Size;
  /** The server number and the side have one each. */
  serveTile: Size;
  clock: Size;
  undo: Size;
}

export interface BoardLayout extends Parts {
  landscape: boolean;
  call: Size;
  /** 1 on a phone. Everything but the scores grows by it, and they take the rest. */
  scale: number;
  /** Keeps the board clear of notches and the home bar. */
  padding: Record<'paddingTop' | 'paddingBottom' | 'paddingLeft' | 'paddingRight', number>;
  /** The room under the top bar. */
  body: Size;
}

/** Upright, the strip grows while a clock runs. That takes the scores' margins and leaves their size. */
export function useBoardLayout(hasClock = false): BoardLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return boardLayout({ width, height }, insets, hasClock);
}

function boardLayout(window: Size, insets: EdgeInsets, hasClock: boolean): BoardLayout {
  const padding = {
    paddingTop: Math.max(insets.top, GUTTER),
    paddingBottom: Math.max(insets.bottom, GUTTER),
    paddingLeft: Math.max(insets.left, GUTTER),
    paddingRight: Math.max(insets.right, GUTTER),
  };
  const width = window.width - padding.paddingLeft - padding.paddingRight;
  const height = window.height - padding.paddingTop - padding.paddingBottom;
  const landscape = window.width > window.height;
  const phone = landscape ? SIDEWAYS_PHONE : UPRIGHT_PHONE;
  const fit = Math.min(width / phone.width, height / phone.height);
  const scale = fit < 1 ? Math.max(fit, 0.8) : 1 + (fit - 1) * 0.65;
  const parts = landscape ? sideways({ width, height }, scale) : upright({ width, height }, scale, hasClock);
  const call = { width: 176 * Math.max(scale, 1), height: 5 + 42.5 * Math.max(scale, 1) };
  return { ...parts, landscape, call, scale, padding, body: { width, height: height - parts.topBar } };
}

function upright({ width, height }: Size, scale: number, hasClock: boolean): Parts {
  const ease = Math.min(Math.max(0, height - UPRIGHT_PHONE.height * scale) / 10, 7 * scale);
  const topBar = 48 * Math.max(scale, 1) + ease;
  const band = 32 * scale + ease;
  const clockStrip = 115 * scale + ease;
  const centre = hasClock ? clockStrip : 88 * scale + ease;
  const panelHeight = (strip: number): number => (height - topBar - strip) / 2;
  const scoreHeight = panelHeight(clockStrip) - band - PANEL_BORDER - 2 * scale - ease;
  const serveTile = { width: 72 * scale, height: Math.min(scoreHeight / 2 - 3.5 * scale, 136 * scale) };
  return {
    topBar,
    centre,
    panel: { width, height: panelHeight(centre) },
    band,
    score: { width: width - 2 * PANEL_BORDER - serveTile.width - 14 * scale, height: scoreHeight },
    serveTile,
    clock: { width: 128 * scale, height: 111 * scale },
    undo: { width: 72 * scale, height: 72 * scale },
  };
}

function sideways({ width, height }: Size, scale: number): Parts {
  const ease = Math.min(Math.max(0, width / height - SIDEWAYS_PHONE.width / SIDEWAYS_PHONE.height) * 150, 24);
  const topBar = 52 * Math.max(scale, 1);
  const band = 38 * scale;
  const centre = (146 + ease) * scale;
  const panel = { width: (width - centre) / 2, height: height - topBar };
  const gap = GUTTER * scale;
  const undo = { width: centre - 2 * gap, height: MIN_TOUCH * Math.max(scale, 1) };
  const tileHeight = Math.min((panel.height - undo.height - 4 * gap) / 2, 150 * scale);
  return {
    topBar,
    centre,
    panel,
    band,
    score: {
      width: panel.width - 2 * PANEL_BORDER - gap,
      height: panel.height - band - PANEL_BORDER - (8 + ease / 3) * scale,
    },
    serveTile: { width: (centre - 3 * gap) / 2, height: tileHeight },
    clock: { width: undo.width, height: tileHeight },
    undo,
  };
}
