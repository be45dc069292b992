import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

export type CardRef = RefObject<ComponentRef<typeof View> | null>;

/** `denied` is a refusal to add the card to the photo library, from which Instagram reads it. */
export type InstagramOutcome = 'opened' | 'denied';

export type Sharing = {
  /** Renders a 9:16 view to a PNG of the card's pixel size, and resolves to its `file://` URI. */
  captureCard: (cardRef: CardRef) => Promise<string>;
  /** Resolves when the system's sheet closes, whether or not the user shared. */
  openShareSheet: (fileUri: string) => Promise<void>;
  canOpenInstagram: () => Promise<boolean>;
  openInstagram: (fileUri: string) => Promise<InstagramOutcome>;
};
