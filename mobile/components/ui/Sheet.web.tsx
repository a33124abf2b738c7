import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { SheetTitle, type SheetProps } from './SheetTitle';
import { Touchable } from './Touchable';

/** A modal dialog, which gives a keyboard its focus trap and Escape, and keeps Reanimated out of start-up. */
export function Sheet({ children, testID, ...title }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent onRequestClose={title.onClose} aria-label={title.title}>
      <View style={styles.scrim}>
        <View style={styles.sheet} testID={testID}>
          <View style={styles.top}>
            <SheetTitle {...title} />
          </View>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.l }]}
          >
            {children}
          </ScrollView>
        </View>
        <Touchable aria-hidden tabIndex={-1} onPress={title.onClose} style={StyleSheet.absoluteFill} />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: theme.scrim },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    maxHeight: '92%',
    backgroundColor: theme.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  top: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  content: { gap: SPACE.m, paddingHorizontal: SPACE.l },
}));
