import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { ReadingPage } from '@/components/surfaces/ReadingPage';
import { AppText } from '@/components/text/AppText';
import { TextSection } from '@/components/text/TextSection';
import type { RootStackParamList } from '@/lib/routes';

import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

const DOCUMENTS = { terms: TERMS_OF_USE, privacy: PRIVACY_POLICY };

export function LegalScreen({
  route,
}: StackScreenProps<RootStackParamList, 'Legal'>): ReactElement {
  const { title, summary, sections } = DOCUMENTS[route.params.document];

  return (
    <ReadingPage title={title}>
      <AppText variant="headline">{summary}</AppText>
      {sections.map((section) => (
        <TextSection key={section.heading} {...section} />
      ))}
    </ReadingPage>
  );
}
