import { LIMITS } from '@pickleball/core/common/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '@/components/ui/Segmented';
import { SPACE } from '@/constants/theme';

const OPTIONS = Array.from({ length: LIMITS.courtsPerSession }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
  testID: `courts-${index + 1}`,
}));
const PER_ROW = 4;

/** Two rows, since eight thumb-sized choices do not fit across a small phone. */
export function CourtCount(props: { value: number; onChange(courts: number): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={{ gap: SPACE.xs }}>
      <Segmented {...props} label={t('sessions.courts')} options={OPTIONS.slice(0, PER_ROW)} />
      <Segmented {...props} label={t('sessions.courts')} hideLabel options={OPTIONS.slice(PER_ROW)} />
    </View>
  );
}
