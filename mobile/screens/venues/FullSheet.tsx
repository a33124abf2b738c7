import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/components/ui/Overlay';
import { Row } from '@/components/ui/Row';
import { SheetTitle, type SheetProps } from '@/components/ui/SheetTitle';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

/** A sheet that fills the screen and cannot be dragged, for content that takes drags itself. */
export function FullSheet({
  children,
  footer,
  testID,
  ...title
}: SheetProps & { footer?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Overlay label={title.title} onClose={title.onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.page} testID={testID}>
        <View
          style={[
            styles.page,
            { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right },
          ]}
        >
          <View style={styles.bar}>
            <SheetTitle {...title} />
          </View>
          {children}
          {Boolean(footer) && <Row style={[styles.bar, styles.footer]}>{footer}</Row>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  bar: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  footer: { justifyContent: 'space-between' },
}));
