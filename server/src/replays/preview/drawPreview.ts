import type { JSXNode } from 'satori/jsx';
import sharp from 'sharp';
import type { MatchResult } from '@pickleball/core/replays/snapshot';
import type { Language } from '@pickleball/core/common/language';
import { playerLabel, playersOf, TEAMS } from '@pickleball/core/scoring/teams';
import type { Team } from '@pickleball/core/scoring/types';
import { familiesFor, loadFonts } from './fonts';

/** The size that Open Graph readers show without cropping. */
export const PREVIEW_SIZE = { width: 1200, height: 630 } as const;
export const APP_NAME = 'Pickleball Scoreboard';

const COLORS = { page: '#0A1834', row: '#16294F', text: '#FFFFFF', muted: '#A9B8D0', ball: '#E6F93E' };
const TEAM_COLORS = ['#7CC0FF', '#FBBF24'] as const;
/** In pixels: two lines, less what wrapping wastes, and one line beside the app's name. */
const TITLE_ROOM = 2000;
const NAME_ROOM = 750;
/** No font here has emoji, and each would leave a gap. */
const EMOJI = /[\p{Emoji_Presentation}\u200d\ufe0f\u20e3]|\p{Emoji}\ufe0f(?<![\d#*]\ufe0f)/gu;

/** Everything the picture shows. */
export interface PreviewContent {
  title: string;
  ownerName: string;
  ownerLanguage: Language;
  result: MatchResult;
}

type Style = Record<string, string | number>;

function box(style: Style, ...children: JSXNode[]): JSXNode {
  return { type: 'div', key: null, props: { style: { display: 'flex', ...style }, children } };
}

function text(style: Style, children: string): JSXNode {
  return { type: 'div', key: null, props: { style: { display: 'block', ...style }, children } };
}

/** An estimate, with marks at no width and the widest letters and scripts at a full em. */
function fittingSize(line: string, room: number, largest: number): number {
  const letters = [...line.replace(/\p{M}/gu, '')];
  const ems = letters.reduce(
    (sum, letter) => sum + (/[\u1100-\u{10FFFF}MWmw@%]/u.test(letter) ? 1 : 0.68),
    0,
  );
  return Math.min(largest, Math.floor(room / ems));
}

function scoreRow({ setup, games, winner }: MatchResult, team: Team): JSXNode {
  const labels = playersOf(setup.type, team).map((player) => playerLabel(setup.type, player));
  const color = team === winner ? COLORS.ball : COLORS.text;
  return box(
    { height: 140, alignItems: 'center', background: COLORS.row, borderRadius: 20, overflow: 'hidden' },
    box({ width: 16, height: '100%', background: TEAM_COLORS[team] }),
    text({ flexGrow: 1, marginLeft: 32, fontSize: 56, color }, labels.join(' / ')),
    ...games.map(({ a, b }) =>
      text(
        { width: 200, marginTop: 12, fontFamily: 'Numerals', fontSize: 136, textAlign: 'center', color },
        String(team === 0 ? a : b),
      ),
    ),
  );
}

export async function drawPreview({ ownerLanguage, result, ...written }: PreviewContent): Promise<Buffer> {
  const title = written.title.replace(EMOJI, '');
  const ownerName = written.ownerName.replace(EMOJI, '');
  const titleFamilies = familiesFor(title, ownerLanguage);
  const nameFamilies = familiesFor(ownerName, ownerLanguage);
  const picture = box(
    {
      ...PREVIEW_SIZE,
      boxSizing: 'border-box',
      flexDirection: 'column',
      gap: 16,
      padding: '32px 56px',
      fontFamily: 'Thai',
      color: COLORS.text,
      background: COLORS.page,
    },
    box(
      { height: 170, alignItems: 'center' },
      text(
        {
          width: '100%',
          fontFamily: titleFamilies.join(),
          fontSize: fittingSize(title, TITLE_ROOM, 60),
          lineHeight: 1.4,
          lineClamp: 2,
          wordBreak: 'break-word',
        },
        title,
      ),
    ),
    ...TEAMS.map((team) => scoreRow(result, team)),
    box(
      { flexGrow: 1, alignItems: 'center', gap: 32 },
      text(
        {
          flex: 1,
          fontFamily: nameFamilies.join(),
          fontSize: fittingSize(ownerName, NAME_ROOM, 36),
          lineClamp: 1,
        },
        ownerName,
      ),
      text({ fontSize: 26, color: COLORS.muted }, APP_NAME),
    ),
  );
  // Loaded here, so that a server that draws nothing never starts satori's WebAssembly.
  const { default: satori } = await import('satori');
  const fonts = await loadFonts(['Numerals', 'Thai', ...titleFamilies, ...nameFamilies]);
  const svg = await satori(picture as Parameters<typeof satori>[0], { ...PREVIEW_SIZE, fonts });
  return sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
}
