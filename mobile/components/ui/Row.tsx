import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';

export function Row({ wrap, style, ...props }: ViewProps & { wrap?: boolean }): ReactElement {
  return <View {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** For the child of a row that takes the room left over. */
export const { grow } = StyleSheet.create({ grow: { flex: 1, minWidth: 0 } });

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  wrap: { flexWrap: 'wrap' },
});
