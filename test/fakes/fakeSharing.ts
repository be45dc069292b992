import type { Sharing } from '@/services/sharing/sharing';

export type FakeSharing = Sharing & {
  shares: { target: 'sheet' | 'instagram'; fileUri: string }[];
};

const CAPTURE_MS = 300;

/** Records each share. `share=error` fails the capture; `instagram=missing`, `denied` or `error`. */
export function createFakeSharing(scenario: URLSearchParams): FakeSharing {
  const instagram = scenario.get('instagram');
  const shares: FakeSharing['shares'] = [];

  return {
    shares,
    async captureCard(cardRef) {
      await new Promise((resolve) => setTimeout(resolve, CAPTURE_MS));
      if (!cardRef.current) throw new Error('cardRef has no mounted view');
      if (scenario.get('share') === 'error') throw new Error('The scenario fails the capture');
      return 'file:///cache/card.png';
    },
    async openShareSheet(fileUri) {
      shares.push({ target: 'sheet', fileUri });
    },
    canOpenInstagram: async () => instagram !== 'missing',
    async openInstagram(fileUri) {
      if (instagram === 'denied') return 'denied';
      if (instagram === 'error') throw new Error('The scenario fails to open Instagram');
      shares.push({ target: 'instagram', fileUri });
      return 'opened';
    },
  };
}
