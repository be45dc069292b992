import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

type FormGroupProps = { title?: string; footer?: string; children: ReactNode };

/** An inset group of `FormRow`s. */
export function FormGroup({ title, footer, children }: FormGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title && (
        <AppText role="heading" variant="subtitle" color="secondary">
          {title}
        </AppText>
      )}
      <View className="overflow-hidden rounded-2xl bg-surface">
        {/* Each row draws a hairline above itself; this margin clips the first one. */}
        <View className="-mt-px">{children}</View>
      </View>
      {footer && (
        <AppText variant="metadata" color="secondary">
          {footer}
        </AppText>
      )}
    </View>
  );
}
