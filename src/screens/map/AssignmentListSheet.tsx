import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AssignmentRow } from '@/components/assignments/AssignmentRow';
import { Sheet } from '@/components/sheets/Sheet';
import type { Assignment } from '@/lib/permits/assignment';

export type AssignmentList = { title: string; assignments: Assignment[] };

type AssignmentListSheetProps = AssignmentList & {
  onSelect: (assignment: Assignment) => void;
  onClose: () => void;
};

export function AssignmentListSheet({
  title,
  assignments,
  onSelect,
  onClose,
}: AssignmentListSheetProps): ReactElement {
  const { dismiss } = useBottomSheetModal();

  function handleSelect(assignment: Assignment): void {
    dismiss();
    onSelect(assignment);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="-mx-4">
        {assignments.map((assignment) => (
          <AssignmentRow
            key={assignment.id}
            assignment={assignment}
            isLocationShown
            onPress={handleSelect}
          />
        ))}
      </View>
    </Sheet>
  );
}
