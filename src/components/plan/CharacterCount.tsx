import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';

type CharacterCountProps = { count: number; maxCount: number };

export function CharacterCount({ count, maxCount }: CharacterCountProps): ReactElement {
  return (
    <AppText
      variant="chip"
      color={count >= maxCount ? 'danger' : 'secondary'}
      accessibilityLabel={`${count} of ${maxCount} characters`}
    >
      {count}/{maxCount}
    </AppText>
  );
}
