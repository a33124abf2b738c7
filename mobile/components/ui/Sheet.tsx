import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/theme';
import { TextInputContext } from './TextInputContext';
import { ThemeContext } from './ThemeContext';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { SheetTitle, type SheetProps } from './SheetTitle';
import { Touchable } from './Touchable';

/** The library's own tap would close a sheet that a double tap had just opened. */
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
    >
      <Touchable aria-hidden onPress={() => close()} style={StyleSheet.absoluteFill} />
    </BottomSheetBackdrop>
  );
}

/** Its children are drawn at the app's root, so it carries their screen's theme and navigation over to them. */
export function Sheet({ children, testID, ...title }: SheetProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const isRendered = useRef(true);

  useEffect(() => {
    isRendered.current = true;
    const modal = sheet.current;
    modal?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => {
      isRendered.current = false;
      back.remove();
      // Left to itself, a sheet removed before it starts to open would stay on screen.
      modal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      // A sheet that another replaced reports its dismissal late, which must not close the new one.
      onDismiss={() => isRendered.current && title.onClose()}
      stackBehavior="push"
      accessible={false}
      topInset={insets.top + SPACE.l}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      keyboardBlurBehavior="restore"
    >
      <BottomSheetScrollView
        testID={testID}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: SPACE.m,
          paddingLeft: insets.left + SPACE.l,
          paddingRight: insets.right + SPACE.l,
          paddingBottom: insets.bottom + SPACE.l,
        }}
      >
        <NavigationContext value={navigation}>
          <ThemeContext value={theme}>
            <TextInputContext value={BottomSheetTextInput}>
              <SheetTitle {...title} />
              {children}
            </TextInputContext>
          </ThemeContext>
        </NavigationContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles((theme) => ({
  background: { backgroundColor: theme.surface, borderRadius: RADIUS.sheet },
  handle: { width: 42, height: 5, backgroundColor: theme.border },
}));
