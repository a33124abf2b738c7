import type { Match } from '@pickleball/core/scoring/match';
import type { MatchState } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { usePanelOrder } from '@/hooks/usePanelOrder';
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
  const { sunlight, speakCall } = useAppSelector(({ preferences }) => preferences);
  const panels = usePanelOrder(match.id, state.firstEndTeam);
  const toggleFullScreen = fullScreenToggle();
  const thenClose = (action: () => void) => (): void => {
    action();
    onDone();
  };
  return (
    <Section title={t('score.display')}>
      {match.mode === 'score' && (
        <>
          <MenuRow
            icon="swap-vertical"
            title={t('score.swapPanels')}
            onPress={thenClose(panels.swap)}
            trailing={false}
            testID="swap-panels"
          />
          <MenuRow
            icon="pin"
            title={t('score.pinPanels')}
            detail={t('score.pinPanelsDetail')}
            on={panels.isPinned}
            onPress={panels.togglePinned}
            testID="pin-panels"
          />
        </>
      )}
      <MenuRow
        icon="sunny"
        title={t('score.sunlight')}
        on={sunlight}
        onPress={() => dispatch(preferencesChanged({ sunlight: !sunlight }))}
        testID="sunlight"
      />
      <MenuRow
        icon="volume-high"
        title={t('score.speakCall')}
        on={speakCall}
        onPress={() => dispatch(preferencesChanged({ speakCall: !speakCall }))}
        testID="speak-call"
      />
      {toggleFullScreen && (
        <MenuRow
          icon="expand"
          title={t('score.fullScreen')}
          onPress={thenClose(toggleFullScreen)}
          trailing={false}
          testID="full-screen"
        />
      )}
      {Platform.OS === 'web' && match.mode === 'score' && (
        <AppText variant="caption" muted>
          {t('score.keysHint')}
        </AppText>
      )}
    </Section>
  );
}
