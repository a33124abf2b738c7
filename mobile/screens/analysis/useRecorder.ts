import type { Recording } from '@pickleball/core/analysis/recording';
import { settle } from '@pickleball/core/analysis/settle';
import { hostAssistants, type AssistedRecorder, type Edit } from '@pickleball/core/assistant/hostAssistants';
import type { RoomSeat, SeatRequests } from '@pickleball/core/relay/hostRoom';
import type { Match } from '@pickleball/core/scoring/match';
import { useContext, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { RelayContext } from '@/screens/relay/RelayContext';
import { openRecorder, readRecorded, saveRecorded, saveRecorder } from '@/slices/analysisActions';
import { selectRecorder } from '@/slices/analysisSlice';

export interface OpenRecorder {
  recording: Recording;
  seats: RoomSeat[];
  /** Undefined until the match has had an invitation. Nothing connects before that. */
  requests: SeatRequests | undefined;
  edit(change: Edit): void;
}

/** The match's recording and its assistants. Undefined while the recording is being read. */
export function useRecorder({ id, log, players }: Match): OpenRecorder | undefined {
  const dispatch = useAppDispatch();
  const relay = useContext(RelayContext);
  const recorder = useAppSelector((root) => selectRecorder(root, id));
  const assisted = useRef<AssistedRecorder>(undefined);
  const key = recorder?.roomKey;

  useEffect(() => void dispatch(openRecorder(id)), [dispatch, id]);
  // Before the paint, so that an undone rally's marks never show under the new call.
  useLayoutEffect(() => void dispatch(readRecorded(id)), [dispatch, id, log]);
  useEffect(() => assisted.current?.show(), [log, players]);

  // Before any other effect, so that the room is there for the invitation's first request.
  useLayoutEffect(() => {
    if (!key) return;
    const saveSeats = (seats: RoomSeat[]): void => void dispatch(saveRecorder(id, { seats }));
    const known = dispatch((_dispatch, getState) => selectRecorder(getState(), id)?.seats ?? []);
    const seats = known.map((seat) => ({ ...seat, isHeard: false }));
    saveSeats(seats);
    assisted.current = hostAssistants(
      relay,
      { key, matchId: id, seats },
      {
        read: () => dispatch(readRecorded(id)),
        write: (recorded) => dispatch(saveRecorded(recorded)),
        seatsChanged: saveSeats,
      },
    );
    return assisted.current.stop;
  }, [dispatch, relay, key, id]);

  const requests = useMemo(
    (): SeatRequests => ({
      list: () => assisted.current!.list(),
      invite: (side) => assisted.current!.invite(side),
      inviteIfEmpty: (side) => assisted.current!.inviteIfEmpty(side),
      remove: (side) => assisted.current!.remove(side),
    }),
    [],
  );

  function edit(change: Edit): void {
    if (assisted.current) return assisted.current.edit(change);
    const [recorded, now] = [dispatch(readRecorded(id)), Date.now()];
    if (recorded) void dispatch(saveRecorded(settle(change(recorded, now), { now, assistants: [] })));
  }

  return recorder && { ...recorder, requests: key ? requests : undefined, edit };
}
