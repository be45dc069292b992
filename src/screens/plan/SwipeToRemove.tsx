import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/layout';

const REMOVE_THRESHOLD = 110;
const SLIDE_SPRING = { mass: 0.5, stiffness: 900, energyThreshold: 1e-4 };

type SwipeToRemoveProps = {
  onRemove: () => void;
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
};

function renderRemoveLabel(): ReactElement {
  return (
    // The inset keeps the colour from showing through the seam between two rows.
    <View aria-hidden className="my-px flex-1 items-end justify-center bg-danger pr-5">
      <View className="items-center">
        <Icon name="trash-can-outline" color="on-tint" />
        <AppText variant="chip" color="on-tint" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          Remove
        </AppText>
      </View>
    </View>
  );
}

export function SwipeToRemove({
  onRemove,
  onSwipingChange,
  children,
}: SwipeToRemoveProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    // The row stays mounted when the removal fails, and must then slide back.
    swipeableRef.current?.close();
    onRemove();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={REMOVE_THRESHOLD}
      animationOptions={SLIDE_SPRING}
      renderRightActions={renderRemoveLabel}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={handleOpen}
    >
      <View className="flex-row bg-page">{children}</View>
    </ReanimatedSwipeable>
  );
}
