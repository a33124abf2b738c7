import { COURT, type CourtPoint, type End } from '@pickleball/core/analysis/court';
import type { Play, Serve } from '@pickleball/core/analysis/judgeRally';
import { storablePoint, type Touch } from '@pickleball/core/analysis/taps';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Rect } from 'react-native-svg';
import { CourtSurface } from '@/components/court/CourtSurface';
import { fitCourt, toCourt } from '@/components/court/courtView';
import { RADIUS, THEMES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { RallyDrawing } from './RallyDrawing';
import { TouchArea } from './TouchArea';

/** Further than any view reaches, in inches. */
const BEYOND = 4000;
/** Inches between a covered half's lines and its outline. */
const OUTLINE_GAP = 10;
/** The court is dark in every theme. */
const { success, warning } = THEMES.dark.tints;

interface RallyCourtProps {
  serve: Serve;
  play: Play;
  names: string[];
  /** An assistant's end, which is drawn nearest while the other is dimmed. */
  side?: End;
  /** The halves that the recorder's assistants have, which are outlined. */
  covered?: readonly { side: End; isHeard: boolean }[];
  onTap(point: CourtPoint, touch: Touch): void;
}

/** The court to tap on, with the rally so far. It fills its parent. */
export function RallyCourt({ side, covered = [], onTap, ...rally }: RallyCourtProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [box, setBox] = useState<LayoutRectangle>();
  const view = box && box.width > 0 && box.height > 0 ? fitCourt(box.width, box.height, side) : undefined;
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      accessible
      role="img"
      aria-label={t('analysis.court')}
      testID="court"
    >
      {view && (
        <View style={StyleSheet.absoluteFill} testID="court-ground">
          <CourtSurface view={view}>
            {side !== undefined && (
              <Rect
                x={-BEYOND}
                y={COURT.length / 2 - (side === 0 ? BEYOND : 0)}
                width={2 * BEYOND}
                height={BEYOND}
                fill={theme.scrim}
              />
            )}
            {covered.map((half) => (
              <Rect
                key={half.side}
                x={-OUTLINE_GAP}
                y={half.side === 0 ? COURT.length / 2 : -OUTLINE_GAP}
                width={COURT.width + 2 * OUTLINE_GAP}
                height={COURT.length / 2 + OUTLINE_GAP}
                rx={OUTLINE_GAP}
                fill="none"
                stroke={(half.isHeard ? success : warning).text}
                strokeWidth={5}
                strokeDasharray={half.isHeard ? undefined : '14 12'}
                testID={`half-${half.side}-${half.isHeard ? 'covered' : 'cut-off'}`}
              />
            ))}
            <RallyDrawing view={view} {...rally} />
          </CourtSurface>
          <TouchArea onTouch={(touch) => onTap(storablePoint(toCourt(view, touch)), touch)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' } });
