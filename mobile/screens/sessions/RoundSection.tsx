import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { grow, Row } from '@/components/ui/Row';
import { MIN_TOUCH, SPACE } from '@/constants/theme';

interface RoundSectionProps {
  title: string;
  isCurrent?: boolean;
  restingNames: string[];
  onSwap?(): void;
  /** A `GameRow` for each court. */
  children: ReactNode;
  testID: string;
}

export function RoundSection({
  title,
  isCurrent,
  restingNames,
  onSwap,
  children,
  testID,
}: RoundSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID={testID}>
      <Row style={styles.top}>
        <AppText variant={isCurrent ? 'title' : 'heading'} muted={!isCurrent} role="heading" style={grow}>
          {title}
        </AppText>
        {onSwap && (
          <Button
            variant="text"
            icon="swap-vertical"
            label={t('sessions.swap')}
            onPress={onSwap}
            testID="swap-players"
          />
        )}
      </Row>
      <Card style={styles.card}>
        <View style={styles.games}>{children}</View>
        {restingNames.length > 0 && (
          <Row wrap style={styles.resting}>
            <AppText variant="label" muted testID="resting-now">
              {t('sessions.restingNow', { number: restingNames.length })}
            </AppText>
            <AppText variant="caption" userText style={styles.names} testID="resting">
              {restingNames.join(', ')}
            </AppText>
          </Row>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: MIN_TOUCH },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  // The last row's rule lies under the card's own border.
  games: { marginBottom: -1 },
  resting: { paddingHorizontal: SPACE.m, paddingVertical: 6, rowGap: 0 },
  names: { flexShrink: 1 },
});
