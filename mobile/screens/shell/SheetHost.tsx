import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayLayers } from '@/components/ui/OverlayLayers';

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <OverlayLayers>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </OverlayLayers>
    </GestureHandlerRootView>
  );
}
