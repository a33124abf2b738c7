import { judgeRally, serveOf } from '@pickleball/core/analysis/judgeRally';
import type { Call } from '@pickleball/core/analysis/marks';
import { recordOwnMark } from '@pickleball/core/analysis/settle';
import { lastDecisionIndex } from '@pickleball/core/scoring/log';
import { playerName, type Match } from '@pickleball/core/scoring/match';
import { TEAMS } from '@pickleball/core/scoring/teams';
import type { MatchState } from '@pickleball/core/scoring/types';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourtTools } from './CourtTools';
import { RallyCaption } from './RallyCaption';
import { RallyCourt } from './RallyCourt';
import { RallyQuestion } from './RallyQuestion';
import { ServeInfo } from './ServeInfo';
import { TeamTile } from './TeamTile';
import { useCourtTaps } from './useCourtTaps';
import type { OpenRecorder } from './useRecorder';
import { AssistantBadge } from '@/screens/assistant/AssistantBadge';
import { InviteSheet } from '@/screens/assistant/InviteSheet';
import { GUTTER, useBoardLayout } from '@/screens/scoring/board/boardLayout';
import { CallBar } from '@/screens/scoring/board/CallBar';
import { GameResult } from '@/screens/scoring/board/GameResult';
import { MatchSheets, type MatchSheet } from '@/screens/scoring/menu/MatchSheets';
import { dismissEndsBanner, EndsBanner } from '@/screens/scoring/board/EndsBanner';
import { LeaveButton, MenuButtons } from '@/screens/scoring/board/MatchButtons';
import { StatusLine } from '@/screens/scoring/board/StatusLine';
import { grow, Row } from '@/components/ui/Row';
import { MIN_TOUCH, SPACE } from '@/constants/theme';
import { useMatchState } from '@/hooks/useMatchState';
import { useIsUnsaved } from '@/hooks/useRecord';
import { useAppDispatch } from '@/hooks/useStore';
import { themedStyles } from '@/hooks/useTheme';
import { newId } from '@/lib/ids';
import { forgetOldRecorders } from '@/slices/analysisActions';
import { appendEvent, matches, undoLast } from '@/slices/scoringSlice';

interface AnalysisCourtProps {
  match: Match;
  state: MatchState;
  recorder: OpenRecorder;
  sheet: MatchSheet | null;
  onSheetChange(sheet: MatchSheet | null): void;
}

export function AnalysisCourt({
  match,
  state,
  recorder,
  sheet,
  onSheetChange,
}: AnalysisCourtProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const layout = useBoardLayout();
  const { landscape } = layout;
  const showsEndsSwitch = useMatchState(match.id, (view) => view.showsEndsSwitch);
  const isUnsaved = useIsUnsaved(matches, match.id);
  useEffect(() => dispatch(forgetOldRecorders(match.id)), [dispatch, match.id]);

  const { seats, edit } = recorder;
  const rally = recorder.recording.open;
  const assistants = seats.filter(({ device }) => device);
  const serve = serveOf(match.setup.type, state);
  const play = judgeRally(serve, rally.marks);
  const names = match.players.map((_, player) => playerName(match, player));
  const taps = useCourtTaps(rally.since, (tap) => edit((recorded, now) => recordOwnMark(recorded, tap, now)));
  const call = (fields: Call): void =>
    edit((recorded, now) => recordOwnMark(recorded, { ...fields, id: newId() }, now));

  const last = match.log[lastDecisionIndex(match.log)];
  const lastReason = last?.kind === 'rally' && last.endReason !== 'tap' ? last.endReason : undefined;
  const tiles = (
    <View style={styles.tiles}>
      {TEAMS.map((team) => (
        <TeamTile
          key={team}
          match={match}
          state={state}
          team={team}
          onPress={() => call({ kind: 'award', team })}
        />
      ))}
    </View>
  );
  const serveInfo = <ServeInfo match={match} state={state} />;
  const status = showsEndsSwitch ? (
    <View style={styles.banner}>
      <EndsBanner
        scale={0.8}
        left={SPACE.xs}
        right={SPACE.xs}
        onDismiss={() => dispatch(dismissEndsBanner(match.id))}
      />
    </View>
  ) : (
    <StatusLine matchId={match.id} scale={0.85} notice={isUnsaved ? t('common.notSaved') : undefined} />
  );

  return (
    <View style={[styles.page, layout.padding]} testID="analysis-court">
      <CallBar
        matchId={match.id}
        layout={layout}
        leading={<LeaveButton matchId={match.id} />}
        trailing={<MenuButtons matchId={match.id} onOpenMenu={() => onSheetChange('menu')} />}
        before={landscape && serveInfo}
        after={landscape && status}
      />
      <View style={grow}>
        {state.betweenGames ? (
          <GameResult
            matchId={match.id}
            layout={layout}
            controls={{
              onUndo: () => dispatch(undoLast(match.id)),
              onNextGame: () => dispatch(appendEvent(match.id, { kind: 'nextGame' })),
              onChooseServers: () => onSheetChange('lineup'),
            }}
          />
        ) : (
          <>
            {!landscape && tiles}
            {!landscape && (
              <Row style={styles.serve}>
                {serveInfo}
                {status}
              </Row>
            )}
            <View style={styles.body}>
              <View style={styles.court}>
                {landscape && tiles}
                <View style={grow}>
                  <RallyCourt
                    serve={serve}
                    play={play}
                    names={names}
                    covered={assistants}
                    onTap={taps.onTap}
                  />
                  {rally.question && (
                    <RallyQuestion match={match} question={rally.question} recorder={recorder} />
                  )}
                </View>
                <Row style={styles.caption}>
                  <View style={grow}>
                    <RallyCaption
                      play={play}
                      names={names}
                      before={lastReason ? t(`analysis.ended_${lastReason}`) : t('analysis.hint')}
                    />
                  </View>
                  {assistants.map((seat) => (
                    <AssistantBadge key={seat.side} seat={seat} onPress={() => onSheetChange('invite')} />
                  ))}
                </Row>
              </View>
              <CourtTools
                match={match}
                play={play}
                taps={taps}
                recorder={recorder}
                wide={landscape}
                onCall={call}
              />
            </View>
          </>
        )}
      </View>
      {sheet === 'invite' ? (
        <InviteSheet match={match} state={state} recorder={recorder} onClose={() => onSheetChange(null)} />
      ) : (
        sheet && <MatchSheets sheet={sheet} onChange={onSheetChange} match={match} state={state} />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page, overflow: 'hidden' },
  tiles: { height: 52, flexDirection: 'row', gap: GUTTER },
  serve: { height: 52, justifyContent: 'space-between', paddingHorizontal: SPACE.xs },
  banner: { width: 160, maxWidth: '100%', height: MIN_TOUCH + 4 },
  body: { flex: 1, flexDirection: 'row', gap: GUTTER },
  court: { flex: 1, minWidth: 0, gap: GUTTER },
  caption: { height: MIN_TOUCH },
}));
