import { BottomSheetModalProvider, useBottomSheetModal } from '@gorhom/bottom-sheet';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

const openSheetCountAtom = atom(0);

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});

/** Shows sheets above `children`. Android has no modal view, so this hides them from TalkBack. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const isCovered = useAtomValue(openSheetCountAtom) > 0;

  return (
    <BottomSheetModalProvider>
      <View
        // A view that is flattened only at times would move every screen to a new native parent.
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** Confines a screen reader to the sheet in `children`, and closes it on VoiceOver's escape. */
export function SheetOverlay({ children }: PropsWithChildren): ReactElement {
  const { dismiss } = useBottomSheetModal();
  const setOpenSheetCount = useSetAtom(openSheetCountAtom);

  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={() => dismiss()} style={styles.overlay}>
      {children}
    </View>
  );
}
