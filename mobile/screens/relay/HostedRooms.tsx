import type { Hosting, RoomSeat } from '@pickleball/core/relay/hostRoom';
import { useContext, useEffect, useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector, useServices } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import { ownId, ROOM_KEYS, SHOWN_MATCH_ID } from '@/services/relay/relayStorage';
import { selectToken } from '@/slices/accountSlice';
import { hostFollowers, hostLastingRoom } from '@/slices/relayActions';
import { linkSheetChanged, linkUseChanged, type LastingRole } from '@/slices/relaySlice';
import { LinkSheet } from './LinkSheet';
import { RelayContext } from './RelayContext';
import { useScoredOn } from './useSharing';

/** An empty room is given up so that the app stops connecting, but not while another browser tab may be inviting. */
const EMPTY_ROOM_MS = 30_000;
/** A remote goes quiet when it is pocketed between matches, and is still in use. */
const QUIET_LINK_MS = 5 * 60_000;

export function HostedRooms(): ReactElement {
  const token = useAppSelector(selectToken);
  const matchId = useStoredValue(SHOWN_MATCH_ID).value;
  return (
    <>
      <LastingRoom role="remote" />
      <LastingRoom role="display" />
      {matchId !== undefined && <ShownMatchRoom matchId={matchId} token={token} />}
    </>
  );
}

/** Keeps the shown match open, and for a member hosts their other devices. */
function ShownMatchRoom({ matchId, token }: { matchId: string; token: string | null }): null {
  const dispatch = useAppDispatch();
  const relay = useContext(RelayContext);
  const isScoredHere = useScoredOn(matchId) === 'here';
  useEffect(() => {
    if (token && isScoredHere) return dispatch(hostFollowers(relay, token, matchId)).stop;
  }, [dispatch, relay, token, matchId, isScoredHere]);
  return null;
}

function LastingRoom({ role }: { role: LastingRole }): ReactElement | null {
  const { values } = useServices();
  const { value: roomKey, isLoaded } = useStoredValue(ROOM_KEYS[role]);
  const isSheetOpen = useAppSelector((state) => state.relay.sheet === role);
  useEffect(() => {
    if (isSheetOpen && isLoaded && !roomKey) ownId(values, ROOM_KEYS[role]);
  }, [values, role, roomKey, isSheetOpen, isLoaded]);
  return roomKey ? <OpenRoom key={roomKey} role={role} roomKey={roomKey} isSheetOpen={isSheetOpen} /> : null;
}

function OpenRoom({
  role,
  roomKey,
  isSheetOpen,
}: {
  role: LastingRole;
  roomKey: string;
  isSheetOpen: boolean;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const relay = useContext(RelayContext);
  const { values } = useServices();
  const openings = useAppSelector((state) => state.relay.openings);
  const [seats, setSeats] = useState<RoomSeat[]>();
  const [hosting, setHosting] = useState<Hosting>();

  useEffect(() => {
    const started = dispatch(hostLastingRoom(relay, role, roomKey, setSeats));
    queueMicrotask(() => setHosting(started));
    return started.stop;
  }, [dispatch, relay, role, roomKey]);

  useEffect(() => void hosting?.list(), [hosting, openings]);

  const isHeard = seats?.some((seat) => seat.isHeard) ?? false;
  const hasSeat = Boolean(seats?.length);
  useEffect(() => {
    const tell = (): void => void dispatch(linkUseChanged({ role, isInUse: isHeard }));
    const timer = setTimeout(tell, hasSeat && !isHeard ? QUIET_LINK_MS : 0);
    return () => clearTimeout(timer);
  }, [dispatch, role, isHeard, hasSeat]);
  useEffect(() => () => void dispatch(linkUseChanged({ role, isInUse: false })), [dispatch, role]);

  const isUnused = !isSheetOpen && seats?.length === 0;
  useEffect(() => {
    if (!isUnused) return;
    const timer = setTimeout(
      () => void values.write(ROOM_KEYS[role], undefined).catch(() => undefined),
      EMPTY_ROOM_MS,
    );
    return () => clearTimeout(timer);
  }, [values, role, isUnused]);

  if (!isSheetOpen || !hosting) return null;
  return (
    <LinkSheet
      role={role}
      seat={seats?.[0]}
      requests={hosting}
      onClose={() => dispatch(linkSheetChanged(null))}
    />
  );
}
