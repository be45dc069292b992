import { atom, useAtom } from 'jotai';
import { type ComponentProps, type ReactElement } from 'react';
import { Linking, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Assignment } from '@/lib/permits/assignment';
import { GUTTER } from '@/lib/theme/layout';

import { CaptionField } from './CaptionField';
import { CardPreview } from './CardPreview';
import { ShareCard } from './ShareCard';
import { type ShareFailure, useShareActions } from './useShareActions';

/** Drafts outlive the screen, so that closing it by accident loses no text. */
const captionByAssignmentIdAtom = atom<Record<string, string>>({});

const FAILURE_NOTICES: Record<ShareFailure, ComponentProps<typeof Notice>> = {
  denied: {
    icon: 'image-off-outline',
    title: 'Photos access is off',
    message: 'Instagram opens the card from Photos. Share works without it.',
    action: { label: 'Settings', onPress: () => void Linking.openSettings() },
  },
  error: {
    icon: 'alert-circle-outline',
    title: 'Couldn’t share the card',
    message: 'Your caption is still here. Please try again.',
  },
};

export function ShareComposer({ assignment }: { assignment: Assignment }): ReactElement {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const [captions, setCaptions] = useAtom(captionByAssignmentIdAtom);
  const { cardRef, hasInstagram, activeTarget, failure, handleShare } = useShareActions();

  const caption = captions[assignment.id] ?? '';
  const buttonClassName = isLargeText ? '' : 'grow';

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: 12,
        padding: GUTTER,
        paddingTop: 12,
        paddingBottom: Math.max(insets.bottom, GUTTER),
      }}
    >
      <CardPreview>
        <ShareCard ref={cardRef} assignment={assignment} caption={caption} />
      </CardPreview>
      {failure && <Notice {...FAILURE_NOTICES[failure]} />}
      <CaptionField
        value={caption}
        onChangeText={(text) => setCaptions({ ...captions, [assignment.id]: text })}
      />
      <View className={isLargeText ? 'gap-2' : 'flex-row gap-2'}>
        {hasInstagram && (
          <View className={buttonClassName}>
            <Button
              variant="secondary"
              icon="instagram"
              label="Instagram"
              isBusy={activeTarget === 'instagram'}
              onPress={() => handleShare('instagram')}
            />
          </View>
        )}
        <View className={buttonClassName}>
          <Button
            icon="export-variant"
            label="Share"
            isBusy={activeTarget === 'sheet'}
            onPress={() => handleShare('sheet')}
          />
        </View>
      </View>
    </ScrollView>
  );
}
