import { cancelTimeout, currentTimeout } from '@pickleball/core/scoring/log';
import type { Match } from '@pickleball/core/scoring/match';
import { TEAMS } from '@pickleball/core/scoring/teams';
import type { MatchState } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { grow, Row } from '@/components/ui/Row';
import { SPACE } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';
import { teamId, teamNames } from '../matchText';
import { appendEvent, matches } from '@/slices/scoringSlice';
import type { AppThunk } from '@/store';

export function TimeoutButtons({
  match,
  state,
  onDone,
}: {
  match: Match;
  state: MatchState;
  onDone(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const apply = (change: AppThunk) => (): void => {
    dispatch(change);
    onDone();
  };
  return (
    <>
      <Row style={styles.teams}>
        {TEAMS.map((team) => (
          <View key={team} style={[grow, styles.team]}>
            <AppText variant="label" userText centered numberOfLines={1}>
              {teamNames(match, team)}
            </AppText>
            <Button
              variant="soft"
              label={t('scoring.timeoutsLeft', { left: state.timeoutsLeft[team] })}
              disabled={state.timeoutsLeft[team] === 0}
              onPress={apply(appendEvent(match.id, { kind: 'timeout', team }))}
              testID={`timeout-${teamId(team)}`}
            />
          </View>
        ))}
      </Row>
      {currentTimeout(match.log) && (
        <Button
          variant="warning"
          label={t('scoring.cancelTimeout')}
          onPress={apply(matches.update(match.id, cancelTimeout))}
          testID="cancel-timeout"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ teams: { alignItems: 'flex-start' }, team: { gap: SPACE.xs } });
