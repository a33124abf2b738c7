import { ENDS, teamAtEnd, type End } from '@pickleball/core/analysis/court';
import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState } from '@pickleball/core/scoring/types';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch } from '@/hooks/useStore';
import { teamNames } from '@/screens/scoring/matchText';
import type { OpenRecorder } from '@/screens/analysis/useRecorder';
import { Invitation } from '@/screens/relay/Invitation';
import { JoinedDevice } from '@/screens/relay/JoinedDevice';
import { useSeatRequests } from '@/screens/relay/useSeatRequests';
import { openRoom } from '@/slices/analysisActions';

const FAR_END: End = 1;

export function InviteSheet({
  match,
  state,
  recorder: { seats, requests },
  onClose,
}: {
  match: Match;
  state: MatchState;
  recorder: OpenRecorder;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [side, setSide] = useState(seats[0]?.side ?? FAR_END);
  const { isBusy, failure, attempt } = useSeatRequests(requests, side);
  const seat = seats.find((each) => each.side === side);
  useEffect(() => dispatch(openRoom(match.id)), [dispatch, match.id]);

  return (
    <Sheet title={t('assistant.invite')} onClose={onClose} testID="invite-sheet">
      <Segmented
        label={t('assistant.side')}
        value={side}
        onChange={setSide}
        options={ENDS.map((value) => ({
          value,
          label: t(`assistant.end${value}`),
          testID: `assist-side-${value}`,
        }))}
      />
      <AppText variant="caption" muted userText>
        {t('assistant.sideDetail', { names: teamNames(match, teamAtEnd(state, side)) })}
      </AppText>
      {failure && <Notice tone="error" text={t(failure)} testID="invite-error" />}
      {seat && !seat.device && <Invitation role="assistant" seat={seat} />}
      {seats.map(
        ({ device, ...joined }) =>
          device && (
            <JoinedDevice
              key={joined.side}
              role="assistant"
              title={t(`assistant.end${joined.side}`)}
              side={joined.side}
              isHeard={joined.isHeard}
              device={device}
              onRemove={() => requests && attempt(requests.remove(joined.side))}
            />
          ),
      )}
      {!seat?.device && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('assistant.newCode')}
          busy={isBusy}
          onPress={() => requests && attempt(seat ? requests.invite(side) : requests.inviteIfEmpty(side))}
          testID="new-code"
        />
      )}
    </Sheet>
  );
}
