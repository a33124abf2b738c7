import { ENDS, teamAtEnd, type End } from '@pickleball/core/analysis/court';
import type { Refusal, SeatAnswer } from '@pickleball/core/assistant/schema';
import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState } from '@pickleball/core/scoring/types';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch } from '@/hooks/useStore';
import { teamNames } from '@/screens/scoring/matchText';
import { openRoom } from '@/slices/analysisActions';
import { Invitation } from './Invitation';
import { JoinedDevice } from './JoinedDevice';
import type { Room } from './useRoom';

const FAR_END: End = 1;

export function InviteSheet({
  match,
  state,
  room,
  onClose,
}: {
  match: Match;
  state: MatchState;
  room: Room;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [side, setSide] = useState(room.seats[0]?.side ?? FAR_END);
  const [isBusy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal>();
  const { requests } = room;
  const seat = room.seats.find((each) => each.side === side);

  const attempt = useCallback(async (request: Promise<SeatAnswer>): Promise<void> => {
    setBusy(true);
    setRefusal(undefined);
    const answer = await request;
    if ('refusal' in answer) setRefusal(answer.refusal);
    setBusy(false);
  }, []);

  useEffect(() => dispatch(openRoom(match.id)), [dispatch, match.id]);
  useEffect(() => void (requests && attempt(requests.inviteIfEmpty(side))), [attempt, requests, side]);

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
      {refusal && (
        <Notice
          tone="error"
          text={t(`assistant.refusal_${refusal === 'tooManyTries' ? refusal : 'unavailable'}`)}
          testID="invite-error"
        />
      )}
      {seat && !seat.device && <Invitation key={seat.code} seat={seat} />}
      {room.seats.map(
        ({ device, ...joined }) =>
          device && (
            <JoinedDevice
              key={joined.side}
              {...joined}
              device={device}
              onRemove={() => requests && void attempt(requests.remove(joined.side))}
            />
          ),
      )}
      {!seat?.device && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('assistant.newCode')}
          busy={isBusy}
          onPress={() =>
            requests && void attempt(seat ? requests.invite(side) : requests.inviteIfEmpty(side))
          }
          testID="new-code"
        />
      )}
    </Sheet>
  );
}
