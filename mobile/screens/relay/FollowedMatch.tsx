import { joinRoom, type Joined } from '@pickleball/core/relay/joinRoom';
import { newLink, type Link } from '@pickleball/core/relay/link';
import { withSeen } from '@pickleball/core/relay/sharedMatch';
import type { Match } from '@pickleball/core/scoring/match';
import { unpackMatch } from '@pickleball/core/scoring/schema';
import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { grow, Row } from '@/components/ui/Row';
import { MIN_TOUCH, SPACE } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { BoardText } from '@/screens/scoring/board/BoardText';
import { selectToken } from '@/slices/accountSlice';
import { takeOver } from '@/slices/relayActions';
import { LiveBoard } from './LiveBoard';
import { RelayContext } from './RelayContext';

const BAR_HEIGHT = MIN_TOUCH + 2 * SPACE.s;

/** A member's match that another of their devices is scoring: a display, until they take over. */
export function FollowedMatch({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { link, isHeard, askRecorder } = useFollowing(match.id);
  const [step, setStep] = useState<'following' | 'asking' | 'takingOver'>('following');
  const seen = link?.view?.match ? unpackMatch(link.view.match) : undefined;

  function take(): void {
    setStep('takingOver');
    void dispatch(takeOver(match.id, seen, isHeard ? askRecorder : undefined));
  }

  return (
    <View style={grow} testID="followed-match">
      <SafeAreaInsetsContext value={{ ...insets, bottom: insets.bottom + BAR_HEIGHT }}>
        <LiveBoard
          match={withSeen(match, seen)}
          arrangement={link?.view?.arrangement}
          clockOffset={link?.clockOffset ?? 0}
          downTitle={isHeard ? undefined : t('relay.notLive')}
        />
      </SafeAreaInsetsContext>
      <Row style={[styles.bar, { bottom: insets.bottom, left: insets.left, right: insets.right }]}>
        <BoardText size={14} muted numberOfLines={2} style={grow}>
          {t('relay.following')}
        </BoardText>
        <Button
          label={t('relay.takeOver')}
          busy={step === 'takingOver'}
          onPress={isHeard ? take : () => setStep('asking')}
          once
          testID="take-over"
        />
      </Row>
      {step === 'asking' && (
        <ConfirmDialog
          title={t('relay.takeOverTitle')}
          detail={t('relay.takeOverDetail')}
          confirmLabel={t('relay.takeOver')}
          onConfirm={take}
          onCancel={() => setStep('following')}
        />
      )}
    </View>
  );
}

interface Following {
  link: Link<'follower'> | undefined;
  isHeard: boolean;
  askRecorder(deviceId: string): void;
}

function useFollowing(matchId: string): Following {
  const relay = useContext(RelayContext);
  const token = useAppSelector(selectToken);
  const [link, setLink] = useState<Link<'follower'>>();
  const [isHeard, setHeard] = useState(false);
  const joined = useRef<Joined<'follower'>>(undefined);
  useEffect(() => {
    if (!token) return;
    const lose = (): void => setHeard(false);
    const listener = { changed: setLink, heard: setHeard, ended: lose };
    const seat = newLink<'follower'>({ code: matchId, side: 0 });
    const room = joinRoom<'follower'>(relay, { role: 'follower', code: matchId, token }, seat, listener);
    joined.current = room;
    return () => {
      room.stop();
      lose();
    };
  }, [relay, matchId, token]);
  return { link, isHeard, askRecorder: (takeOverOn) => joined.current?.send({ takeOverOn }) };
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', height: BAR_HEIGHT, paddingHorizontal: SPACE.m },
});
