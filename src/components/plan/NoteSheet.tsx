import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { usePlanItem } from '@/hooks/usePlanItem';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { Assignment } from '@/lib/permits/assignment';
import { NOTE_MAX_LENGTH } from '@/lib/plan/planItem';
import { GUTTER, MAX_FONT_SCALE } from '@/lib/theme/layout';
import { TEXT_STYLES } from '@/lib/theme/typography';

import { CharacterCount } from './CharacterCount';

type NoteSheetProps = { assignment: Assignment; onClose: () => void };

/** Saves each change, so that closing the sheet in any way keeps the text. */
export function NoteSheet({ assignment, onClose }: NoteSheetProps): ReactElement {
  const colors = useThemeColors();
  const { planItem, saveNote } = usePlanItem(assignment);
  const [initialNote] = useState(planItem?.note ?? '');
  const [note, setNote] = useState(initialNote);

  const isSaved = note === (planItem?.note ?? '');

  function handleChangeText(text: string): void {
    setNote(text);
    try {
      saveNote(text);
    } catch {
      // The text now differs from the stored note, which shows the error notice.
    }
  }

  return (
    <Sheet title="Note" onConfirm={() => !isSaved && handleChangeText(note)} onClose={onClose}>
      <View className="gap-2">
        <AppText variant="subtitle" color="secondary" numberOfLines={1}>
          {assignment.name}
        </AppText>
        <BottomSheetTextInput
          autoFocus
          multiline
          accessibilityLabel="Note"
          placeholder="Where to stand, which lens, who to find"
          placeholderTextColor={colors.secondary}
          // Merged notes can exceed the limit, and Android would truncate them.
          maxLength={Math.max(NOTE_MAX_LENGTH, initialNote.length)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // The sheet's portal renders one commit late, so a controlled value would drop keystrokes.
          defaultValue={initialNote}
          onChangeText={handleChangeText}
          style={{
            ...TEXT_STYLES.body,
            height: 140,
            padding: GUTTER,
            borderRadius: 20,
            outlineStyle: 'solid',
            outlineWidth: 0,
            textAlignVertical: 'top',
            color: colors.label,
            backgroundColor: colors.surface,
          }}
        />
        <View className="flex-row justify-between gap-3">
          <IconText icon={planItem ? 'lock-outline' : 'star-outline'}>
            {planItem ? 'Saved as you type, only on this phone' : 'A note adds this to your plan'}
          </IconText>
          <CharacterCount count={note.length} maxCount={NOTE_MAX_LENGTH} />
        </View>
      </View>
      {!isSaved && (
        <Notice
          icon="alert-circle-outline"
          title="Couldn’t save this note"
          message="Your phone may be out of storage. Copy the text before you close."
          action={{ label: 'Retry', onPress: () => handleChangeText(note) }}
        />
      )}
    </Sheet>
  );
}
