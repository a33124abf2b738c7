import { unpackMatch } from '@pickleball/core/scoring/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { setParams } from '@/lib/navigation';
import { JoinScreen } from './JoinScreen';
import { LiveBoard } from './LiveBoard';
import { useLink } from './useLink';
import { WaitingScreen } from './WaitingScreen';

/** Shows whatever its recorder is scoring. Its address holds all its state, so a TV needs only that after a restart. */
export function DisplayScreen({ code, mirror }: { code?: string; mirror?: string }): ReactElement {
  const { t } = useTranslation();
  const { stage, isRecorderHeard, join } = useLink('display', code);
  if (stage.name !== 'linked') return <JoinScreen linkedCode={code} stage={stage} onJoin={join} />;
  const { view, clockOffset } = stage.link;
  if (!view?.match) return <WaitingScreen title={t('relay.displayTitle')} />;
  const isMirrored = mirror === '1';
  return (
    <LiveBoard
      match={unpackMatch(view.match)}
      arrangement={view.arrangement}
      clockOffset={clockOffset}
      downTitle={isRecorderHeard ? undefined : t('relay.notLive')}
      isMirrored={isMirrored}
      trailing={
        <IconButton
          icon="swap-horizontal"
          label={t('relay.mirror')}
          onPress={() => setParams({ mirror: isMirrored ? undefined : '1' })}
          testID="mirror"
        />
      }
    />
  );
}
