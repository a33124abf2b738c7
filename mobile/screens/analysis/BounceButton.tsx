import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolButton } from './ToolButton';
import type { CourtTaps } from './useCourtTaps';

/** Makes the next tap on the court a bounce. */
export function BounceButton({ taps }: { taps: CourtTaps }): ReactElement {
  const { t } = useTranslation();
  return (
    <ToolButton
      icon="pickleball"
      label={t('analysis.bounce')}
      on={taps.isBounceNext}
      onPress={taps.toggleBounce}
      testID="mark-bounce"
    />
  );
}
