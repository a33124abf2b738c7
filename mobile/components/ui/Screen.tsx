import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Buttons in a bar that stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False where the body scrolls by itself or fills the screen. Give a list `pageContent` as its content style. */
  scroll?: boolean;
  testID?: string;
}

export const pageContent: ViewStyle = {
  flexGrow: 1,
  width: '100%',
  maxWidth: CONTENT_WIDTH,
  alignSelf: 'center',
  padding: SPACE.l,
  gap: SPACE.l,
};

export function Screen({ children, footer, scroll = true, testID, ...header }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottom = { paddingBottom: header.tab ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page} testID={testID}>
      <Header {...header} />
      <View style={[styles.body, sides, !footer && bottom]}>
        {scroll ? (
          <ScrollView contentContainerStyle={pageContent} keyboardShouldPersistTaps="handled" tabIndex={0}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {Boolean(footer) && (
        <View style={[styles.footer, sides, bottom]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  body: { flex: 1 },
  footer: { backgroundColor: theme.surface, borderTopWidth: 1, borderColor: theme.border },
  footerContent: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
}));
