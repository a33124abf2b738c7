import type { ViewOf } from '@pickleball/core/relay/roles';
import { boardView } from '@pickleball/core/scoring/boardView';
import type { Match } from '@pickleball/core/scoring/match';
import { other } from '@pickleball/core/scoring/teams';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { grow } from '@/components/ui/Row';
import { SPACE } from '@/constants/theme';
import { ShownMatch } from '@/hooks/useMatchState';
import { useTheme } from '@/hooks/useTheme';
import { goBack } from '@/lib/navigation';
import { keepScreenAwake } from '@/lib/wakeLock';
import { Board, type BoardControls } from '@/screens/scoring/board/Board';
import { useBoardLayout } from '@/screens/scoring/board/boardLayout';
import { BoardText } from '@/screens/scoring/board/BoardText';

interface LiveBoardProps {
  match: Match;
  arrangement: ViewOf<'display'>['arrangement'];
  clockOffset: number;
  /** Set while the link is down, to say what that means for this screen. */
  downTitle: string | undefined;
  downDetail?: string;
  isMirrored?: boolean;
  controls?: BoardControls;
  trailing?: ReactNode;
  notice?: string;
}

/** The scoreboard of a match that another device records. */
export function LiveBoard({
  match,
  arrangement,
  clockOffset,
  downTitle,
  downDetail,
  isMirrored,
  ...board
}: LiveBoardProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? keepScreenAwake() : undefined), [isFocused]);
  const view = boardView(match, arrangement?.dismissedBannerAt);
  const clock = view.clock && { ...view.clock, endsAt: view.clock.endsAt - clockOffset };
  const firstTeam = arrangement?.firstTeam ?? view.state.firstEndTeam;
  return (
    <View style={grow}>
      <ShownMatch value={{ ...view, clock }}>
        <Board
          {...board}
          matchId=""
          firstTeam={isMirrored ? other(firstTeam) : firstTeam}
          leading={
            <IconButton icon="chevron-back" label={t('common.back')} onPress={() => goBack()} testID="back" />
          }
        />
      </ShownMatch>
      {downTitle !== undefined && <LinkDown title={downTitle} detail={downDetail} />}
    </View>
  );
}

/** Fades the last score and says so across the board, large enough to read from where the score is read. */
function LinkDown({ title, detail }: { title: string; detail: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { scale } = useBoardLayout();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <View style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: theme.page }]} />
      <View
        role="alert"
        style={[styles.band, { backgroundColor: theme.text, padding: SPACE.m * scale }]}
        testID="link-down"
      >
        <View style={[styles.title, { gap: SPACE.m * scale }]}>
          <Icon name="cloud-offline" size={32 * scale} color={theme.page} />
          <BoardText size={28 * scale} color={theme.page} numberOfLines={2}>
            {title}
          </BoardText>
        </View>
        <BoardText size={15 * scale} color={theme.page} centered numberOfLines={2}>
          {t('relay.linkDown')}
        </BoardText>
        {detail !== undefined && (
          <BoardText size={15 * scale} color={theme.page} testID="unsent">
            {detail}
          </BoardText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'center', pointerEvents: 'none' },
  veil: { opacity: 0.65 },
  band: { alignItems: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
