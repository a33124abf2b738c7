import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch } from '@/hooks/useStore';
import { switchToAnalysis } from '@/slices/scoringSlice';
import type { MatchSheetProps } from './MatchSheets';

/** What "Invite assistant" opens in score mode, where there is no court to tap. */
export function SwitchModeSheet({ match, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Sheet title={t('assistant.invite')} onClose={onClose} testID="switch-mode-sheet">
      <AppText>{t('assistant.needsAnalysis')}</AppText>
      <Button
        label={t('assistant.switchToAnalysis')}
        onPress={() => dispatch(switchToAnalysis(match.id))}
        large
        testID="switch-to-analysis"
      />
    </Sheet>
  );
}
