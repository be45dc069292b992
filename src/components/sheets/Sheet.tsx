import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';
import { BarHeader } from '@/components/headers/BarHeader';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useThemeColors } from '@/hooks/useThemeColors';
import { GUTTER } from '@/lib/theme/layout';

import { SheetOverlay } from './SheetHost';

type SheetProps = {
  title: string;
  /** Adds a confirm button, which calls this and then closes the sheet. */
  onConfirm?: () => void;
  /** Called once the sheet has left the screen; the caller then unmounts it. */
  onClose: () => void;
  children: ReactNode;
};

/** By default the backdrop and the sheet are each one element, which hides the sheet's controls. */
const NO_ACCESSIBILITY_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      {...NO_ACCESSIBILITY_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** Opens when mounted and fits its content. A child closes it with `useBottomSheetModal`. */
export function Sheet({ title, onConfirm, onClose, children }: SheetProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => sheetRef.current?.present(), []);
  useHardwareBack(handleDismiss);

  function handleDismiss(): void {
    sheetRef.current?.dismiss();
  }

  function handleConfirm(): void {
    onConfirm?.();
    handleDismiss();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      {...NO_ACCESSIBILITY_PROPS}
      containerComponent={SheetOverlay}
      topInset={insets.top + GUTTER}
      handleComponent={null}
      backgroundComponent={null}
      backdropComponent={SheetBackdrop}
      keyboardBlurBehavior="restore"
      style={{
        backgroundColor: colors.page,
        borderColor: colors.separator,
        borderTopWidth: 1,
        borderTopLeftRadius: 32,
        borderTopRightRadius: 32,
        overflow: 'hidden',
      }}
      onDismiss={onClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
        <View className="bg-page pb-3 pt-4">
          <BarHeader
            title={title}
            leading={
              <RoundButton icon="close" accessibilityLabel="Close" onPress={handleDismiss} />
            }
            trailing={
              onConfirm && (
                <RoundButton
                  isPrimary
                  icon="check"
                  accessibilityLabel="Done"
                  onPress={handleConfirm}
                />
              )
            }
          />
        </View>
        <View className="gap-4 px-4" style={{ paddingBottom: insets.bottom + GUTTER }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
