import { TARGETS } from '@pickleball/core/scoring/format';
import type { MatchSetup, Target } from '@pickleball/core/scoring/types';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { grow, Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { Numerals } from '../board/Numerals';

type Format = Pick<MatchSetup, 'target' | 'scoring'>;

/** The target and scoring system, which a match and a session both ask for. */
export function FormatChoices({
  format,
  onChange,
  children,
}: {
  format: Format;
  onChange(changes: Partial<Format>): void;
  /** Further stacked choices, to stand beside the scoring system. */
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <TargetTiles value={format.target} onChange={(target) => onChange({ target })} />
      <Row style={styles.columns}>
        <Segmented
          label={t('scoring.scoring')}
          stacked={Boolean(children)}
          style={grow}
          value={format.scoring}
          onChange={(scoring) => onChange({ scoring })}
          options={(['sideout', 'rally'] as const).map((value) => ({
            value,
            label: t(`scoring.scoring_${value}`),
            testID: `scoring-${value}`,
          }))}
        />
        {children}
      </Row>
    </>
  );
}

function TargetTiles({ value, onChange }: { value: Target; onChange(target: Target): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={styles.field}>
      <FieldLabel>{t('scoring.target')}</FieldLabel>
      <Row role="radiogroup" aria-label={t('scoring.target')}>
        {TARGETS.map((target) => (
          <Touchable
            key={target}
            role="radio"
            aria-label={String(target)}
            aria-checked={target === value}
            onPress={() => onChange(target)}
            style={[grow, styles.tile, target === value && styles.chosen]}
            testID={`target-${target}`}
          >
            <Numerals
              text={String(target)}
              width={72}
              height={50}
              reserveDigits={2}
              color={target === value ? theme.onPrimary : theme.text}
            />
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  field: { gap: SPACE.xs },
  columns: { alignItems: 'flex-end' },
  tile: {
    alignItems: 'center',
    paddingVertical: SPACE.m,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  chosen: { borderColor: theme.primary, backgroundColor: theme.primary },
}));
