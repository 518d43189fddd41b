import { calculateChartLayout } from './chartLayout';

function listTickLabels(values, unit) {
  const days = values.map(value => ({
    date: '2027-01-09',
    status: 'reported',
    isComplete: true,
    value,
  }));
  return calculateChartLayout(days, unit, 300).ticks.map(tick => tick.label);
}

describe('calculateChartLayout', () => {
  it('rounds the ticks and covers the largest value', () => {
    expect(listTickLabels([{ value: 1234 }], 'count')).toEqual([
      '0',
      '500',
      '1k',
      '1.5k',
    ]);
  });

  it('extends below zero for a negative day', () => {
    expect(
      listTickLabels([{ value: -199_900 }, { value: 380_000 }], 'usd'),
    ).toEqual(['−$20', '$0', '$20', '$40']);
  });

  it('covers the background series', () => {
    expect(
      listTickLabels([{ value: 10, backgroundValue: 28 }], 'count'),
    ).toEqual(['0', '10', '20', '30']);
  });

  it('keeps whole-number ticks when every day is zero', () => {
    expect(listTickLabels([{ value: 0 }], 'count')).toEqual([
      '0',
      '1',
      '2',
      '3',
    ]);
  });
});
