import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

/** Grey cards that pulse while a list loads. */
export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(0.4));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(1), fadeTo(0.4)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={[styles.list, { opacity }]}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.block} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((theme) => ({
  list: { gap: SPACE.m },
  block: { height: 88, borderRadius: RADIUS.card, backgroundColor: theme.skeleton },
}));
