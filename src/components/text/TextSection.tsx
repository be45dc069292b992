import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { useOpenUrl } from '@/hooks/useOpenUrl';

import { AppText } from './AppText';

export type TextSectionContent = {
  heading: string;
  paragraphs: string[];
  links?: { label: string; url: string }[];
};

type TextSectionProps = TextSectionContent & { children?: ReactNode };

/** A heading over running text, on a page that is meant for reading. */
export function TextSection({
  heading,
  paragraphs,
  links = [],
  children,
}: TextSectionProps): ReactElement {
  const openUrl = useOpenUrl();

  return (
    <View className="gap-2">
      <AppText role="heading" variant="heading">
        {heading}
      </AppText>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="secondary">
          {paragraph}
        </AppText>
      ))}
      {children}
      {links.length > 0 && (
        <View className="-my-2 items-start">
          {links.map(({ label, url }) => (
            <LinkButton key={url} label={label} icon="open-in-new" onPress={() => openUrl(url)} />
          ))}
        </View>
      )}
    </View>
  );
}
