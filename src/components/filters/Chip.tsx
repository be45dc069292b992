import type { ReactElement } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { TranslucentSurface } from '@/components/surfaces/TranslucentSurface';
import { AppText } from '@/components/text/AppText';
import { useThemeColors } from '@/hooks/useThemeColors';

type ChipProps = {
  name: string;
  icon: IconName;
  /** The labels of the chosen options; the chip is active when there is one. */
  selectedLabels: string[];
  onPress: () => void;
};

export function Chip({ name, icon, selectedLabels, onPress }: ChipProps): ReactElement {
  const colors = useThemeColors();
  const [firstLabel, ...otherLabels] = selectedLabels;
  const color = firstLabel ? 'accent' : 'label';
  const spokenOthers =
    otherLabels.length > 0 ? ` +${otherLabels.length} more: ${otherLabels.join(', ')}` : '';

  return (
    <Touchable
      accessibilityLabel={`${name} filter, ${firstLabel ?? 'all'}${spokenOthers}`}
      onPress={onPress}
      className="justify-center"
    >
      <TranslucentSurface
        className="flex-row items-center gap-1 rounded-full py-2 pl-3 pr-2"
        style={firstLabel ? { borderColor: colors.accent, borderWidth: 1 } : undefined}
      >
        <Icon name={icon} size={15} color={color} />
        <AppText variant="chip" color={color}>
          {firstLabel ?? name}
          {otherLabels.length > 0 && ` +${otherLabels.length}`}
        </AppText>
        <Icon name="chevron-down" size={15} color={color} />
      </TranslucentSurface>
    </Touchable>
  );
}
