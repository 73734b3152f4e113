/** Every area of the app, as Home's tiles. */
export const AREAS = [
  {
    group: 'worship',
    tiles: [
      { key: 'rites', href: '/rites', icon: 'rotate-left', gradient: 'green' },
      { key: 'duas', href: '/duas', icon: 'star-crescent', gradient: 'violet' },
      { key: 'qibla', href: '/qibla', icon: 'compass-outline', gradient: 'amber' },
      { key: 'quran', href: '/quran', icon: 'book-open-page-variant', gradient: 'steel' },
    ],
  },
  {
    group: 'journey',
    tiles: [
      { key: 'visa', href: '/visa', icon: 'passport', gradient: 'blue' },
      { key: 'insurance', href: '/insurance', icon: 'shield-check', gradient: 'teal' },
      { key: 'guides', href: '/guides', icon: 'account-star', gradient: 'accent' },
      { key: 'updates', href: '/updates', icon: 'bullhorn', gradient: 'steel' },
    ],
  },
  {
    group: 'giving',
    tiles: [
      { key: 'give', href: '/give', icon: 'hand-heart', gradient: 'green' },
      { key: 'sendDua', href: '/send-dua', icon: 'email-heart-outline', gradient: 'violet' },
      { key: 'sacrifice', href: '/sacrifice', icon: 'sheep', gradient: 'amber' },
      { key: 'activity', href: '/activity', icon: 'receipt-text', gradient: 'blue' },
    ],
  },
] as const;
