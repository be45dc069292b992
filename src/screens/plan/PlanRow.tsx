import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { is24HourAtom } from '@/atoms/clockAtoms';
import { AssignmentRow } from '@/components/assignments/AssignmentRow';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { IconText } from '@/components/text/IconText';
import { useOpenAssignment } from '@/hooks/useOpenAssignment';
import { usePlanItem } from '@/hooks/usePlanItem';
import type { PlanEntry } from '@/lib/plan/planEntries';
import { listPlanFlags, type PlanFlag } from '@/lib/plan/planFlags';
import type { ColorToken } from '@/lib/theme/colors';

import { SwipeToRemove } from './SwipeToRemove';

const NOTE_MAX_LINE_COUNT = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove from plan' }];

const FLAG_STYLES: Record<PlanFlag['kind'], { icon: IconName; color: ColorToken }> = {
  unlisted: { icon: 'calendar-remove-outline', color: 'danger' },
  timeChanged: { icon: 'clock-alert-outline', color: 'band-high' },
  overlap: { icon: 'alert-circle-outline', color: 'band-high' },
};

type PlanRowProps = {
  entry: PlanEntry;
  isEditing: boolean;
  /** Calls `remove` unless another row's button was pressed just before. */
  runRemoval: (remove: () => void) => Promise<void>;
};

export function PlanRow({ entry, isEditing, runRemoval }: PlanRowProps): ReactElement {
  const { assignment, item } = entry;
  const { handleRemove } = usePlanItem(assignment);
  const handleOpenAssignment = useOpenAssignment();
  // A drag must not end in a press of the row.
  const [isSwiping, setIsSwiping] = useState(false);

  const flags = listPlanFlags(entry, useAtomValue(is24HourAtom));
  const note = item.note.trim();

  return (
    <SwipeToRemove onRemove={handleRemove} onSwipingChange={setIsSwiping}>
      {isEditing && (
        <Touchable
          accessibilityLabel={`Remove ${assignment.name}`}
          onPress={() => void runRemoval(handleRemove)}
          className="items-end pr-1 pt-4"
        >
          <Icon name="minus-circle" size={24} color="danger" />
        </Touchable>
      )}
      <View className="flex-1">
        <AssignmentRow
          assignment={assignment}
          isStarShown={false}
          spokenDetails={[...flags.map((flag) => flag.text), note]}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleRemove}
          onPress={() => !isSwiping && handleOpenAssignment(assignment)}
        >
          {flags.map(({ kind, text }) => (
            <IconText key={kind} variant="chip" numberOfLines={2} {...FLAG_STYLES[kind]}>
              {text}
            </IconText>
          ))}
          {note !== '' && (
            <IconText icon="note-text-outline" color="label" numberOfLines={NOTE_MAX_LINE_COUNT}>
              {note}
            </IconText>
          )}
        </AssignmentRow>
      </View>
    </SwipeToRemove>
  );
}
