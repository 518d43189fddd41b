import { AppError } from '../domain/AppError';
import { describeError } from './errorMessages';

it.each([
  ['timeout', '20 seconds'],
  ['salesPageLimit', '200 pages'],
  ['storedValueLimit', '1.5 MB'],
  ['exportRowLimit', '250,000 rows'],
  ['gameLimit', '50 games'],
] as const)('names the limit in the message for %s', (code, expected) => {
  expect(describeError(new AppError(code, ''))).toContain(expected);
});

it('does not show the message of an unexpected error', () => {
  expect(describeError(new Error('key=0123'))).toBe(
    'Something went wrong. Try again.',
  );
});
