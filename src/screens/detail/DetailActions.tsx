import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { NoteSheet } from '@/components/plan/NoteSheet';
import { AppText } from '@/components/text/AppText';
import { usePlanItem } from '@/hooks/usePlanItem';
import type { Assignment } from '@/lib/permits/assignment';

import { ActionTile } from './ActionTile';
import { useAddToCalendar } from './useAddToCalendar';
import { useOpenInMaps } from './useOpenInMaps';

/** The five actions, and under them the user's note. */
export function DetailActions({ assignment }: { assignment: Assignment }): ReactElement {
  const navigation = useNavigation();
  const { planItem, handleTogglePlanned } = usePlanItem(assignment);
  const note = planItem?.note.trim() ?? '';
  const handleAddToCalendar = useAddToCalendar(assignment, note);
  const handleOpenInMaps = useOpenInMaps(assignment);
  const [isNoteOpen, setIsNoteOpen] = useState(false);

  const isPlanned = planItem !== undefined;

  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        <ActionTile
          icon={isPlanned ? 'star' : 'star-outline'}
          label={isPlanned ? 'Planned' : 'Star'}
          accessibilityLabel={isPlanned ? 'Planned, remove from plan' : 'Star, add to plan'}
          isActive={isPlanned}
          onPress={handleTogglePlanned}
        />
        <ActionTile
          icon={note ? 'note-text' : 'note-text-outline'}
          label="Note"
          accessibilityLabel={note ? 'Edit note' : 'Add note'}
          onPress={() => setIsNoteOpen(true)}
        />
        <ActionTile
          icon="calendar-plus"
          label="Calendar"
          accessibilityLabel="Add to calendar"
          onPress={handleAddToCalendar}
        />
        <ActionTile
          icon="export-variant"
          label="Share"
          accessibilityLabel="Share card"
          onPress={() => navigation.navigate('Share', { id: assignment.id, date: assignment.date })}
        />
        <ActionTile
          icon="navigation-variant-outline"
          label="Maps"
          accessibilityLabel="Open in maps"
          onPress={handleOpenInMaps}
        />
      </View>
      {note !== '' && (
        <Touchable
          accessibilityLabel={`Your note: ${note}`}
          onPress={() => setIsNoteOpen(true)}
          className="flex-row gap-3 rounded-2xl bg-surface px-4 py-3"
        >
          <AppText variant="callout" numberOfLines={12} className="flex-1">
            {note}
          </AppText>
          <Icon name="pencil-outline" size={18} color="secondary" />
        </Touchable>
      )}
      {isNoteOpen && <NoteSheet assignment={assignment} onClose={() => setIsNoteOpen(false)} />}
    </>
  );
}
