import { hostRoom, type Host, type Hosting, type RoomSeat } from '@pickleball/core/relay/hostRoom';
import type { Relay } from '@pickleball/core/relay/relay';
import { canRematch, hearTaps, refusedTaps, type HeardTaps } from '@pickleball/core/relay/remote';
import type { Role, ViewOf } from '@pickleball/core/relay/roles';
import type { HostCredentials } from '@pickleball/core/relay/schema';
import { isScoredElsewhere, shareMatch, withRecorder, withSeen } from '@pickleball/core/relay/sharedMatch';
import { stateOf, type Match } from '@pickleball/core/scoring/match';
import { panelOrder } from '@pickleball/core/scoring/panelOrder';
import { replaceWith } from '@/lib/navigation';
import { HEARD_TAPS, ownId, RECORDER_ID, SHOWN_MATCH_ID } from '@/services/relay/relayStorage';
import type { AppThunk } from '@/store';
import type { LastingRole } from './relaySlice';
import { syncRecordNow } from './replicaActions';
import { matches, startNextMatch } from './scoringSlice';

const HAND_OVER_PATIENCE_MS = 6000;
const HAND_OVER_POLL_MS = 300;

/** The shown match, while this device is the one that scores it. */
function shownMatch(): AppThunk<Match | undefined> {
  return (dispatch, getState, { values }) => {
    const id = values.peek(SHOWN_MATCH_ID)?.value;
    const match = id === undefined ? undefined : dispatch(matches.held(id));
    const isFollowed =
      match && getState().account && isScoredElsewhere(match, values.peek(RECORDER_ID)?.value);
    return isFollowed ? undefined : match;
  };
}

function shownView(): AppThunk<ViewOf<'display'>> {
  return (dispatch, getState) => {
    const match = dispatch(shownMatch());
    if (!match) return { match: null };
    const { preferences } = getState();
    const { firstTeam } = panelOrder(preferences, match.id, stateOf(match).firstEndTeam);
    return {
      match: shareMatch(match),
      arrangement: { firstTeam, dismissedBannerAt: preferences.dismissedBannerAt },
    };
  };
}

/** Hosts a room, and shows it every change to the shown match, whichever screen is open. */
function hostShownMatch<R extends Role>(
  relay: Relay,
  credentials: HostCredentials & { role: R },
  host: Host<R>,
): AppThunk<Hosting> {
  return (dispatch, _getState, { values, records }) => {
    const hosting = hostRoom(relay, credentials, host);
    let shown = dispatch(shownMatch());
    function showIfChanged(): void {
      const before = shown;
      shown = dispatch(shownMatch());
      // Not within the tap's own dispatch, which nothing here may hold up or fail.
      if (shown !== before) queueMicrotask(hosting.show);
    }
    const stops = [records.subscribe(showIfChanged), values.subscribe(showIfChanged), hosting.stop];
    return { ...hosting, stop: () => stops.forEach((stop) => stop()) };
  };
}

export function hostLastingRoom(
  relay: Relay,
  role: LastingRole,
  key: string,
  seatsChanged: (seats: RoomSeat[]) => void,
): AppThunk<Hosting> {
  return (dispatch, getState, { values, records }) => {
    const view = (): ViewOf<'display'> => dispatch(shownView());
    if (role === 'display') return dispatch(hostShownMatch(relay, { role, key }, { view, seatsChanged }));
    const heardTaps = (): HeardTaps => values.peek(HEARD_TAPS)?.value ?? [];
    function offersRematch(): boolean {
      const match = dispatch(shownMatch());
      return match !== undefined && match.id === getState().relay.matchInFront && canRematch(match);
    }
    return dispatch(
      hostShownMatch(
        relay,
        { role, key },
        {
          seatsChanged,
          view: () => ({ ...view(), ...refusedTaps(heardTaps()), canRematch: offersRematch() }),
          async receive(taps) {
            await values.read(HEARD_TAPS);
            const before = dispatch(shownMatch());
            if (!before) return false;
            const { match, heard, rematch } = hearTaps(
              { match: before, heard: heardTaps(), rematch: offersRematch() ? 'offered' : undefined },
              taps,
              Date.now(),
            );
            dispatch(matches.update(match.id, () => match));
            // If this is not stored, a repeated tap still answers a score that has passed.
            if (heard !== heardTaps()) values.write(HEARD_TAPS, heard).catch(() => undefined);
            return records.whenSaved(
              'match',
              rematch === 'accepted' ? dispatch(openRematch(match)) : match.id,
            );
          },
        },
      ),
    );
  };
}

/** Returns the new match's id. It is the shown match before its screen opens, so that a second press starts no other. */
function openRematch(match: Match): AppThunk<string> {
  return (dispatch, _getState, { values }) => {
    const id = dispatch(startNextMatch(match));
    values.write(SHOWN_MATCH_ID, id).catch(() => undefined);
    replaceWith(`/match/${id}`);
    return id;
  };
}

/** Shows a member's match on their other devices, and hands the scoring to one that asks. */
export function hostFollowers(relay: Relay, token: string, matchId: string): AppThunk<Hosting> {
  return (dispatch) =>
    dispatch(
      hostShownMatch(
        relay,
        { role: 'follower', token, matchId },
        {
          view: () => (dispatch(shownMatch())?.id === matchId ? dispatch(shownView()) : undefined),
          receive(requests) {
            for (const { event } of requests)
              dispatch(matches.update(matchId, (match) => withRecorder(match, event.takeOverOn)));
            return dispatch(syncRecordNow('match', matchId));
          },
        },
      ),
    );
}

/**
 * Makes this device the match's recorder. A recorder that can be asked hands the match over through sync, so that
 * neither writes a version that the other has not seen. Otherwise this takes it, with the rallies last seen live.
 */
export function takeOver(
  id: string,
  seen: Match | undefined,
  askRecorder?: (deviceId: string) => void,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { values }) => {
    const deviceId = ownId(values, RECORDER_ID);
    const isHandedOver = (): boolean => dispatch(matches.held(id))?.recorderId === deviceId;
    const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));
    const deadline = Date.now() + HAND_OVER_PATIENCE_MS;
    askRecorder?.(deviceId);
    do {
      if (askRecorder) await pause(HAND_OVER_POLL_MS);
      await Promise.race([dispatch(syncRecordNow('match', id)), pause(deadline - Date.now())]);
    } while (askRecorder && !isHandedOver() && Date.now() < deadline);
    if (!isHandedOver())
      dispatch(matches.update(id, (match) => withRecorder(withSeen(match, seen), deviceId)));
  };
}
