import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useSingleAction } from '@/hooks/useSingleAction';
import type { CardRef } from '@/services/sharing/sharing';

export type ShareTarget = 'sheet' | 'instagram';
export type ShareFailure = 'denied' | 'error';

type ShareActions = {
  cardRef: CardRef;
  hasInstagram: boolean;
  activeTarget: ShareTarget | null;
  failure: ShareFailure | null;
  handleShare: (target: ShareTarget) => Promise<void>;
};

export function useShareActions(): ShareActions {
  const { sharing } = useRuntime().services;
  const cardRef: CardRef = useRef(null);
  const [hasInstagram, setHasInstagram] = useState(false);
  const [target, setTarget] = useState<ShareTarget>('sheet');
  const [failure, setFailure] = useState<ShareFailure | null>(null);

  useEffect(() => {
    sharing.canOpenInstagram().then(setHasInstagram, () => setHasInstagram(false));
  }, [sharing]);

  async function shareToInstagram(fileUri: string): Promise<void> {
    try {
      if ((await sharing.openInstagram(fileUri)) === 'denied') setFailure('denied');
    } catch {
      await sharing.openShareSheet(fileUri);
    }
  }

  async function shareCard(nextTarget: ShareTarget): Promise<void> {
    Keyboard.dismiss();
    setTarget(nextTarget);
    setFailure(null);
    try {
      const fileUri = await sharing.captureCard(cardRef);
      if (nextTarget === 'instagram') await shareToInstagram(fileUri);
      else await sharing.openShareSheet(fileUri);
    } catch {
      setFailure('error');
    }
  }

  const { run: handleShare, isRunning } = useSingleAction(shareCard);

  return { cardRef, hasInstagram, activeTarget: isRunning ? target : null, failure, handleShare };
}
