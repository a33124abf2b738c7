import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { usePanelOrder } from '../board/usePanelOrder';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { fullScreenToggle } from '@/lib/hostWindow';
import { preferencesChanged } from '@/slices/preferencesSlice';

export function DisplayOptions({
  match,
  state,
  onDone,
}: {
  match: Match;
  state: MatchState;
  onDone(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sunlight, speakCall, speakServer } = useAppSelector(({ preferences }) => preferences);
  const panels = usePanelOrder(match.id, state.firstEndTeam);
  const toggleFullScreen = fullScreenToggle();
  const thenClose = (action: () => void) => (): void => {
    action();
    onDone();
  };
  return (
    <Section title={t('scoring.display')}>
      {match.mode === 'score' && (
        <>
          <MenuRow
            icon="swap-vertical"
            title={t('scoring.swapPanels')}
            onPress={thenClose(panels.swap)}
            trailing={false}
            testID="swap-panels"
          />
          <MenuRow
            icon="pin"
            title={t('scoring.pinPanels')}
            detail={t('scoring.pinForMatch')}
            on={panels.isPinned}
            onPress={panels.togglePinned}
            testID="pin-panels"
          />
        </>
      )}
      <MenuRow
        icon="sunny"
        title={t('scoring.sunlight')}
        on={sunlight}
        onPress={() => dispatch(preferencesChanged({ sunlight: !sunlight }))}
        testID="sunlight"
      />
      <MenuRow
        icon="volume-high"
        title={t('scoring.speakCall')}
        on={speakCall}
        onPress={() => dispatch(preferencesChanged({ speakCall: !speakCall }))}
        testID="speak-call"
      />
      {speakCall && (
        <MenuRow
          icon="person"
          title={t('scoring.speakServer')}
          on={speakServer}
          onPress={() => dispatch(preferencesChanged({ speakServer: !speakServer }))}
          testID="speak-server"
        />
      )}
      {toggleFullScreen && (
        <MenuRow
          icon="expand"
          title={t('scoring.fullScreen')}
          onPress={thenClose(toggleFullScreen)}
          trailing={false}
          testID="full-screen"
        />
      )}
    </Section>
  );
}
