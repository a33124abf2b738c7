import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect, Text } from 'react-native-svg';
import { ShareSheet } from '@/components/share/ShareSheet';
import { THEMES } from '@/constants/theme';
import { pairingLines, standingsLines } from './sharedLines';
import type { Board } from './useBoard';

const WIDTH = 720;
const MARGIN = 32;
const BANNER = 88;
const LINE = 44;
const CELL = 88;
const FONT_SIZE = 24;
const COLUMN_HEAD_SIZE = 20;
const { light } = THEMES;

interface BoardShareProps {
  board: Board;
  subject: 'standings' | 'pairings';
  onClose(): void;
}

/** SVG text does not wrap, so a line shrinks until it would fit even in full-width characters. */
function fittedSize(text: string, room: number): number {
  const ems = [...text].reduce((sum, character) => sum + (/[ -?a-ln-vx-z]/.test(character) ? 0.6 : 1), 0);
  return Math.min(FONT_SIZE, room / ems);
}

export function BoardShare({ board, subject, onClose }: BoardShareProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`sessions.${subject}`);
  const banner = `${title} · ${dayjs(board.session.createdAt).format('ll')}`;
  const lines = subject === 'standings' ? standingsLines(board) : pairingLines(board);
  const text = [
    banner,
    ...lines.map((line) => `${line.heading ? '\n' : ''}${[line.text, ...(line.cells ?? [])].join(' | ')}`),
  ].join('\n');
  const height = BANNER + lines.length * LINE + MARGIN;
  return (
    <ShareSheet title={title} fileName={subject} text={text} width={WIDTH} height={height} onClose={onClose}>
      <Rect width={WIDTH} height={height} fill={light.card} />
      <Rect width={WIDTH} height={BANNER} fill={light.primary} />
      <Text x={MARGIN} y={55} fontSize={30} fontWeight="bold" fill={light.onPrimary}>
        {banner}
      </Text>
      {lines.map(({ text: label, cells = [], heading }, index) => {
        const top = BANNER + index * LINE;
        const font = {
          y: top + 30,
          fontWeight: heading ? 'bold' : 'normal',
          fill: light.text,
        };
        return (
          <G key={index}>
            {heading && <Rect y={top} width={WIDTH} height={LINE} fill={light.field} />}
            <Text {...font} x={MARGIN} fontSize={fittedSize(label, WIDTH - 2 * MARGIN - cells.length * CELL)}>
              {label}
            </Text>
            {cells.map((cell, column) => (
              <Text
                {...font}
                key={column}
                x={WIDTH - MARGIN - (cells.length - 1 - column) * CELL}
                textAnchor="end"
                fontSize={heading ? COLUMN_HEAD_SIZE : FONT_SIZE}
              >
                {cell}
              </Text>
            ))}
          </G>
        );
      })}
    </ShareSheet>
  );
}
