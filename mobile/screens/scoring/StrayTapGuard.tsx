import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrayTapPause } from '@/hooks/useStrayTapPause';

/** Swallows the extra tap that often follows a game's last point, so it cannot hit a button that just appeared. */
export function StrayTapGuard({
  since,
  children,
}: {
  since: number | undefined;
  children: ReactNode;
}): ReactElement {
  const isGuarding = useStrayTapPause(since);
  return (
    <View style={styles.fill}>
      {children}
      {isGuarding && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
