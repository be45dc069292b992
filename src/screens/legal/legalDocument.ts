import type { TextSectionContent } from '@/components/text/TextSection';

export type LegalDocument = { title: string; summary: string; sections: TextSectionContent[] };

export const GOOGLE_PRIVACY_LINK = {
  label: 'Google Privacy Policy',
  url: 'https://policies.google.com/privacy',
};
