import { GOOGLE_PRIVACY_LINK, type LegalDocument } from './legalDocument';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy Policy',
  summary:
    'Sidelight has no account, no ads and no analytics, and its server keeps nothing about you.',
  sections: [
    {
      heading: 'What stays on your phone',
      paragraphs: [
        'Your home point, plan, notes and settings are stored only on this phone, encrypted with a key that never leaves it. Deleting the app deletes them. A day-before reminder shows its note, so the note can appear on your lock screen.',
        'Distances and light times are worked out on the phone, and notifications are scheduled there. Your location is never sent to Sidelight’s server.',
      ],
    },
    {
      heading: 'What goes to Sidelight’s server',
      paragraphs: [
        'The locations written on the city’s permits, to place them on the map. They are the same for everyone.',
        'A home address, only if you type one, to turn it into a point. It is not stored or logged.',
        'Your store receipt, only if you subscribe, to confirm Pro with Apple’s signature or with Google Play. It is not stored or logged. Sidelight never sees your payment details.',
        'The server sees your IP address and uses it only to limit the rate of requests. It does not log it.',
      ],
    },
    {
      heading: 'NYC Open Data',
      paragraphs: [
        'Your phone downloads the week’s permits straight from the city’s portal, which sees your IP address and the dates requested.',
      ],
    },
    {
      heading: 'Google Maps',
      paragraphs: [
        'Maps and street-level pictures come from Google Maps. To show them, Google receives your IP address, details of your device, and the map areas and event locations that you view. It handles them under the Google Privacy Policy, which is part of this policy.',
      ],
      links: [GOOGLE_PRIVACY_LINK],
    },
    {
      heading: 'What you share',
      paragraphs: [
        'A share card, a calendar event or a place opened in a maps app leaves Sidelight only when you send it. The app that receives it has its own policy.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'Every permission is optional. You can turn each one off in your phone’s settings, and the shot list keeps working.',
      ],
    },
  ],
};
