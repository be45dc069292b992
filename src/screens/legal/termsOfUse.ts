import { STORE_NAME } from '@/services/billing/appStore';

import { GOOGLE_PRIVACY_LINK, type LegalDocument } from './legalDocument';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of Use',
  summary: 'By using Sidelight, you agree to these terms.',
  sections: [
    {
      heading: 'What Sidelight is',
      paragraphs: [
        'Sidelight helps you plan photography from the event permits that the City of New York publishes on NYC Open Data. It is not affiliated with or endorsed by the city.',
        'You may use it for personal and professional work. Your notes, captions and photographs are yours.',
      ],
    },
    {
      heading: 'Check before you go',
      paragraphs: [
        'Events move, change and get canceled, and the city’s data can be late or wrong. Scores, map positions and light times are estimates. Your phone may deliver a notification late or not at all.',
        'Sidelight is provided as is, without warranty, as far as the law allows.',
      ],
    },
    {
      heading: 'On the street',
      paragraphs: [
        'A listing is not a press pass, a ticket or permission to photograph. You are responsible for your safety, for following the law and for respecting the people in front of your lens.',
      ],
    },
    {
      heading: 'Sidelight Pro',
      paragraphs: [
        `Pro is a monthly or annual subscription that adds high-priority alerts, an alert radius and saved filters. It is charged to your ${STORE_NAME} account at the price shown when you subscribe.`,
        'It renews automatically unless you cancel at least 24 hours before the period ends. Cancel from Manage subscription in Settings; deleting the app does not cancel it. The store handles refunds.',
        'When Pro ends, its alerts stop and its settings lock. Their values are kept in case you subscribe again.',
      ],
    },
    {
      heading: 'Google Maps',
      paragraphs: [
        'Sidelight includes Google Maps features and content, including Street View. By using them, you agree to be bound by the Google Terms of Service and the Google Maps Additional Terms of Service, and your use is subject to the Google Privacy Policy.',
      ],
      links: [
        { label: 'Google Terms of Service', url: 'https://policies.google.com/terms' },
        { label: 'Google Maps Additional Terms', url: 'https://maps.google.com/help/terms_maps/' },
        GOOGLE_PRIVACY_LINK,
      ],
    },
    {
      heading: 'Changes',
      paragraphs: ['These terms may change with an app update. This page shows the current ones.'],
    },
  ],
};
