import { recorderTime } from '@pickleball/core/relay/link';
import { tapOn, withWaitingTaps, type RemoteTap } from '@pickleball/core/relay/remote';
import { unpackMatch } from '@pickleball/core/scoring/schema';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '@/lib/haptics';
import { showError, showSuccess } from '@/lib/toast';
import { JoinScreen } from './JoinScreen';
import { LeaveSeatButton } from './LeaveSeatButton';
import { LiveBoard } from './LiveBoard';
import { useLink } from './useLink';
import { WaitingScreen } from './WaitingScreen';

/** A tap that has taken this long is no longer shown as if it had counted. */
const SLOW_TAP_MS = 500;

export function RemoteScreen({ code }: { code?: string }): ReactElement {
  const { t } = useTranslation();
  const { stage, isRecorderHeard, join, send, leave } = useLink('remote', code);
  const link = stage.name === 'linked' ? stage.link : undefined;
  const isSending = useIsSlow(link?.outbox[0]?.id);
  useRefusalToast(link?.view && (link.view.duplicateId ?? null), showSuccess, t('relay.tapRefused'));
  useRefusalToast(link?.view && (link.view.lostId ?? null), showError, t('relay.tapLost'));
  if (stage.name !== 'linked') return <JoinScreen linkedCode={code} stage={stage} onJoin={join} />;

  const { view, outbox, clockOffset } = stage.link;
  const leaveButton = <LeaveSeatButton hasUnsent={outbox.length > 0} onLeave={leave} />;
  if (!view?.match) return <WaitingScreen title={t('relay.remote')} actions={leaveButton} />;

  const match = withWaitingTaps(unpackMatch(view.match), outbox);
  const isOnCourt = match.mode === 'analysis';
  function press(button: RemoteTap['button']): void {
    const tap = tapOn(match, button, recorderTime({ clockOffset }, Date.now()));
    if (!tap) return;
    send(tap);
    playHaptic('point');
  }
  const controls = {
    onRallyWon: press,
    onUndo: () => press('undo'),
    onNextGame: () => press('nextGame'),
    onRematch: view.canRematch && outbox.length === 0 ? () => press('rematch') : undefined,
  };
  return (
    <LiveBoard
      match={match}
      // The buttons never change places, so that a thumb finds them without looking.
      arrangement={{ ...view.arrangement, firstTeam: 0 }}
      clockOffset={clockOffset}
      downTitle={isRecorderHeard ? undefined : t('relay.notScoring')}
      downDetail={outbox.length > 0 ? t('relay.unsent', { total: outbox.length }) : undefined}
      controls={isRecorderHeard && !isOnCourt ? controls : undefined}
      notice={isOnCourt ? t('relay.onCourt') : isSending ? t('relay.sending') : undefined}
      trailing={leaveButton}
    />
  );
}

function useIsSlow(oldestTapId: string | undefined): boolean {
  const [slowId, setSlowId] = useState<string>();
  useEffect(() => {
    if (oldestTapId === undefined) return;
    const timer = setTimeout(() => setSlowId(oldestTapId), SLOW_TAP_MS);
    return () => clearTimeout(timer);
  }, [oldestTapId]);
  return slowId !== undefined && slowId === oldestTapId;
}

/** Undefined stands for not yet known, so that a refusal from before this screen opened is no news. */
function useRefusalToast(
  refusedId: string | null | undefined,
  show: (text: string) => void,
  text: string,
): void {
  const known = useRef(refusedId);
  useEffect(() => {
    if (refusedId && known.current !== undefined && known.current !== refusedId) show(text);
    known.current = refusedId;
  }, [refusedId, show, text]);
}
