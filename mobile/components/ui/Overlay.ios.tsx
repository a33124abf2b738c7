import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { SetLayersContext, type OverlayProps } from './OverlayLayers';
import { ThemeContext } from './ThemeContext';

/**
 * A plain view at the app's root, with its screen's theme and navigation. A Modal is a view controller here:
 * one that comes or goes during a screen transition can freeze the app, and sign-in dismisses one unannounced.
 */
export function Overlay({ onClose, children }: OverlayProps): null {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  const navigation = useContext(NavigationContext);
  const theme = useTheme();

  useLayoutEffect(() => {
    const layer = (
      <View style={StyleSheet.absoluteFill} aria-modal onAccessibilityEscape={onClose}>
        <NavigationContext value={navigation}>
          <ThemeContext value={theme}>{children}</ThemeContext>
        </NavigationContext>
      </View>
    );
    setLayers((layers) => new Map(layers).set(id, layer));
  }, [id, setLayers, navigation, theme, onClose, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([other]) => other !== id)));
  }, [id, setLayers]);
  return null;
}
