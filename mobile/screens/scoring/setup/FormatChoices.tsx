import { TARGETS } from '@pickleball/core/scoring/format';
import type { MatchSetup } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui/Segmented';

type Format = Pick<MatchSetup, 'target' | 'scoring'>;

/** The target and scoring system, which a match and a session both ask for. */
export function FormatChoices({
  format,
  onChange,
}: {
  format: Format;
  onChange(changes: Partial<Format>): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Segmented
        label={t('scoring.target')}
        value={format.target}
        onChange={(target) => onChange({ target })}
        options={TARGETS.map((value) => ({ value, label: String(value), testID: `target-${value}` }))}
      />
      <Segmented
        label={t('scoring.scoring')}
        value={format.scoring}
        onChange={(scoring) => onChange({ scoring })}
        options={(['sideout', 'rally'] as const).map((value) => ({
          value,
          label: t(`scoring.scoring_${value}`),
          testID: `scoring-${value}`,
        }))}
      />
    </>
  );
}
