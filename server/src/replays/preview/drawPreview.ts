import type { JSXNode } from 'satori/jsx';
import sharp from 'sharp';
import type { MatchResult } from '@pickleball/core/replays/snapshot';
import type { Language } from '@pickleball/core/common/language';
import { wrapText } from '@pickleball/core/common/textLayout';
import { retiredTeam, wonGame } from '@pickleball/core/scoring/result';
import { playerLabel, playersOf, TEAMS } from '@pickleball/core/scoring/teams';
import type { Team } from '@pickleball/core/scoring/types';
import { familiesFor, loadFonts } from './fonts';

/** The size that Open Graph readers show without cropping. */
export const PREVIEW_SIZE = { width: 1200, height: 630 } as const;
/** Raised when the drawing changes, so that stored pictures are drawn again. */
export const DRAWING_VERSION = 2;
export const APP_NAME = 'Pickleball Scoreboard';

const COLORS = { page: '#0A1834', row: '#16294F', text: '#FFFFFF', muted: '#A9B8D0', ball: '#E6F93E' };
const TEAM_COLORS = ['#7CC0FF', '#FBBF24'] as const;
/** In pixels, largest first. The last holds any title in three lines. */
const TITLE_SIZES = [60, 50, 40];
const TITLE_BOX = { width: 1088, height: 170 } as const;
const LINE_HEIGHT = 1.4;
const EARLY_ENDS: Record<Language, { retired: string; abandoned: string }> = {
  en: { retired: 'Retired', abandoned: 'Abandoned' },
  ja: { retired: '棄権', abandoned: '中止' },
  'zh-Hans': { retired: '退赛', abandoned: '已中止' },
  'zh-Hant': { retired: '退賽', abandoned: '已中止' },
  ko: { retired: '기권', abandoned: '중단됨' },
  th: { retired: 'ถอนตัว', abandoned: 'ยุติการแข่งขัน' },
  id: { retired: 'Mundur', abandoned: 'Dihentikan' },
};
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

function titleSize(title: string): number {
  const fits = (size: number): boolean =>
    wrapText(title, TITLE_BOX.width / size).length * size * LINE_HEIGHT <= TITLE_BOX.height;
  return TITLE_SIZES.find(fits) ?? TITLE_SIZES.at(-1)!;
}

/** How the match ended, if not by its last point, in its owner's language. */
export function earlyEndOf({ result, ownerLanguage }: PreviewContent): string | null {
  if (result.winner === null) return EARLY_ENDS[ownerLanguage].abandoned;
  return retiredTeam(result) === null ? null : EARLY_ENDS[ownerLanguage].retired;
}

function scoreRow({ setup, games, winner }: MatchResult, team: Team, earlyEnd: JSXNode): JSXNode {
  const labels = playersOf(setup.type, team).map((player) => playerLabel(setup.type, player));
  const tile = { width: 132, height: 108, borderRadius: 14, alignItems: 'center', justifyContent: 'center' };
  return box(
    {
      height: 128,
      alignItems: 'center',
      gap: 12,
      paddingRight: 10,
      background: COLORS.row,
      borderRadius: 20,
      overflow: 'hidden',
    },
    box({ width: 16, height: '100%', background: TEAM_COLORS[team] }),
    text(
      { margin: '0 16px', fontSize: 56, color: team === winner ? COLORS.ball : COLORS.text },
      labels.join(' / '),
    ),
    box({ flexGrow: 1 }, team === winner ? null : earlyEnd),
    ...games.map((game) =>
      box(
        {
          ...tile,
          ...(wonGame(setup, game, team)
            ? { background: COLORS.ball, color: COLORS.page }
            : { background: COLORS.page }),
        },
        text(
          { marginTop: 10, fontFamily: 'Numerals', fontSize: 112, lineHeight: 1 },
          String(team === 0 ? game.a : game.b),
        ),
      ),
    ),
  );
}

export async function drawPreview(content: PreviewContent): Promise<Buffer> {
  const { ownerLanguage, result } = content;
  const title = content.title.replace(EMOJI, '');
  const ownerName = content.ownerName.replace(EMOJI, '');
  const titleFamilies = familiesFor(title, ownerLanguage);
  const nameFamilies = familiesFor(ownerName, ownerLanguage);
  const earlyEnd = earlyEndOf(content) ?? '';
  const endFamilies = familiesFor(earlyEnd, ownerLanguage);
  const endTag = text({ fontFamily: endFamilies.join(), fontSize: 40, color: COLORS.muted }, earlyEnd);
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
      { height: TITLE_BOX.height, alignItems: 'center' },
      text(
        {
          width: '100%',
          fontFamily: titleFamilies.join(),
          fontSize: titleSize(title),
          lineHeight: LINE_HEIGHT,
          lineClamp: 3,
          wordBreak: 'break-word',
        },
        title,
      ),
    ),
    ...TEAMS.map((team) => scoreRow(result, team, endTag)),
    box(
      { flexGrow: 1, alignItems: 'center', gap: 32 },
      text(
        {
          flex: 1,
          fontFamily: nameFamilies.join(),
          fontSize: 34,
          lineHeight: 1.3,
          lineClamp: 2,
          wordBreak: 'break-word',
        },
        ownerName,
      ),
      text({ fontSize: 26, color: COLORS.muted }, APP_NAME),
    ),
  );
  // Loaded here, so that a server that draws nothing never starts satori's WebAssembly.
  const { default: satori } = await import('satori');
  const fonts = await loadFonts(['Numerals', 'Thai', ...titleFamilies, ...nameFamilies, ...endFamilies]);
  const svg = await satori(picture as Parameters<typeof satori>[0], { ...PREVIEW_SIZE, fonts });
  return sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
}
