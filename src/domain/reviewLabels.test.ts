import { calculatePositivePct, findNextReviewLabel } from './reviewLabels';

it.each([
  [39, 11, 5, 'Very Positive'],
  [0, 0, 10, 'Positive'],
  [3, 3, 4, 'Mostly Positive'],
  [0, 9, 6, 'Mixed'],
  [39, 61, 2, 'Mixed'],
  [40, 60, 100, 'Mostly Positive'],
  [7, 3, 5, 'Positive'],
  [8, 2, 40, 'Very Positive'],
  [499, 0, 1, 'Overwhelmingly Positive'],
  [900, 100, 1000, 'Overwhelmingly Positive'],
])(
  'with %p positive and %p negative reviews, needs %p for %s',
  (positive, negative, requiredPositiveCount, label) => {
    expect(findNextReviewLabel({ positive, negative })).toEqual({
      label,
      requiredPositiveCount,
    });
  },
);

it('has no next label at Overwhelmingly Positive', () => {
  expect(findNextReviewLabel({ positive: 475, negative: 25 })).toBeNull();
});

it.each([
  [799, 201, 79],
  [29, 71, 29],
  [0, 5, 0],
  [0, 0, null],
])(
  'rounds %p positive and %p negative reviews down to %p percent',
  (positive, negative, expected) => {
    expect(calculatePositivePct({ positive, negative })).toBe(expected);
  },
);
