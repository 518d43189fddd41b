import { mergeLabels } from './dimensionLabels';

const KNOWN_LABELS = {
  countries: { DE: { name: 'Germany', region: 'Western Europe' } },
  packages: { 100: 'Emberwake', 101: 'Soundtrack' },
};

it('returns the same object when no label is new', () => {
  const received = {
    countries: { DE: { name: 'Germany', region: 'Western Europe' } },
    packages: { 100: 'Emberwake' },
  };

  expect(mergeLabels(KNOWN_LABELS, received)).toBe(KNOWN_LABELS);
});

it('replaces a renamed package and keeps the others', () => {
  const received = { countries: {}, packages: { 100: 'Emberwake Deluxe' } };

  expect(mergeLabels(KNOWN_LABELS, received).packages).toEqual({
    100: 'Emberwake Deluxe',
    101: 'Soundtrack',
  });
});

it('replaces a country whose region changed', () => {
  const received = {
    countries: { DE: { name: 'Germany', region: 'Europe' } },
    packages: {},
  };

  expect(mergeLabels(KNOWN_LABELS, received).countries.DE?.region).toBe(
    'Europe',
  );
});
