import type { Match } from '@pickleball/core/scoring/match';
import { useContext, useEffect, useState } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { host, type Hosting, type RoomSeat, type SeatRequests } from '@/slices/assistantActions';
import type { Recorder } from '@/services/recordingStorage';
import { RelayContext } from './RelayContext';

export interface Room {
  seats: RoomSeat[];
  /** Undefined until the room has a key and a channel. */
  requests: SeatRequests | undefined;
}

/** The match's assistants. Nothing connects until the match has had an invitation. */
export function useRoom(match: Match, recorder: Recorder | undefined): Room {
  const dispatch = useAppDispatch();
  const relay = useContext(RelayContext);
  const [seats, setSeats] = useState<RoomSeat[]>([]);
  const [hosting, setHosting] = useState<Hosting>();
  const roomKey = recorder?.roomKey;

  useEffect(() => {
    if (!roomKey) return;
    const started = dispatch(host(relay, roomKey, match.id, setSeats));
    setHosting(started);
    return started.stop;
  }, [dispatch, relay, roomKey, match.id]);

  useEffect(() => hosting?.showBoard(), [hosting, match.log, match.players, recorder?.recording.open]);

  return { seats, requests: hosting };
}
