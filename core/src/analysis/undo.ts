import { canUndo, undo } from '../scoring/log';
import { marksByEvent, standingMarks, withdrawn } from './marks';
import { followLog, justEnded, openPlay, withOpen, type Recorded } from './recording';

/** What each of the court's two undo buttons would take back. */
export interface Undoable {
  shot: 'shot' | 'ending' | null;
  rally: 'inPlay' | 'result' | null;
}

export function undoableIn(recorded: Recorded): Undoable {
  const { marks, question } = recorded.recording.open;
  if (standingMarks(marks).length > 0) return { shot: question ? 'ending' : 'shot', rally: 'inPlay' };
  return { shot: justEnded(recorded) ? 'ending' : null, rally: canUndo(recorded.match) ? 'result' : null };
}

/** Takes back the last shot, on whichever phones it was tapped, or an ending, whose rally comes back into play. */
export function undoShot(recorded: Recorded, now: number): Recorded {
  const { marks } = recorded.recording.open;
  const { ending } = openPlay(recorded);
  const event = marksByEvent(marks).findLast((made) => !ending || made.includes(ending.mark));
  if (!event) return justEnded(recorded) ? undoResult(recorded, now) : recorded;
  return withOpen(recorded, { marks: marks.map((mark) => (event.includes(mark) ? withdrawn(mark) : mark)) });
}

/** Throws away the rally in play or, with none, the last result. Marks for it that are still on their way go too. */
export function undoRally(recorded: Recorded, now: number): Recorded {
  const reopened = undoableIn(recorded).rally === 'result' ? undoResult(recorded, now) : recorded;
  return withOpen(reopened, { since: now, marks: [] });
}

function undoResult({ match: before, recording }: Recorded, now: number): Recorded {
  const match = undo(before);
  return { match, recording: followLog(recording, match.log, now) };
}
