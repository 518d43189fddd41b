import type { FakeApp } from './types';

const FIRST_APP_ID = 3000010;

/** The first games cover the kinds and names that screens must handle. */
const LEADING_APPS: Pick<FakeApp, 'name' | 'kind'>[] = [
  { name: 'Emberwake', kind: 'paid' },
  { name: 'Tidepool Tactics', kind: 'unreleased' },
  { name: 'Rooftop Rally', kind: 'free' },
  { name: '星降る図書館の司書たち', kind: 'paid' },
  {
    name: 'The Extraordinary Expedition of Professor Quillfeather: Redux',
    kind: 'paid',
  },
  { name: 'Project Juniper', kind: 'hidden' },
];
const ADJECTIVES = [
  'Hollow',
  'Copper',
  'Midnight',
  'Paper',
  'Orbital',
  'Wild',
  'Frozen',
];
const NOUNS = [
  'Harbor',
  'Foundry',
  'Caravan',
  'Garden',
  'Signal',
  'Kingdom',
  'Depths',
  'Express',
];
const PRICES_IN_CENTS = [2499, 1999, 1499, 999];

export function createSeededApp(index: number): FakeApp {
  const name = `${ADJECTIVES[index % ADJECTIVES.length]} ${
    NOUNS[index % NOUNS.length]
  }`;
  return {
    appId: FIRST_APP_ID + 10 * index,
    priceCents: PRICES_IN_CENTS[index % PRICES_IN_CENTS.length] ?? 0,
    firstWishlistDate: '2024-06-01',
    ...(LEADING_APPS[index] ?? { name, kind: 'paid' }),
  };
}
