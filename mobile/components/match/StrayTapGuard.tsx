import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_MS = 700;

/** Swallows the extra tap that often follows a game's last point, so it cannot hit a button that just appeared. */
export function StrayTapGuard({
  since = 0,
  children,
}: {
  since: number | undefined;
  children: ReactNode;
}): ReactElement {
  const [isGuarding, setGuarding] = useState(() => Math.abs(Date.now() - since) < GUARD_MS);
  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.fill}>
      {children}
      {isGuarding && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
