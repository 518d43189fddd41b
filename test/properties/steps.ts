import fc from 'fast-check';
import type { SalesLineOptions } from '../valve/buildSalesLine';
import { type Fault, FAULT_RESPONSES } from '../valve/faults';
import type { FakeWishlistLine } from '../valve/types';
import {
  appIdArbitrary,
  salesLinesArbitrary,
  wishlistLinesArbitrary,
} from './reportArbitraries';

/** After `successCount` more calls, the next `failureCount` calls fail. */
export interface FailureSchedule {
  successCount: number;
  failureCount: number;
}

export type Step =
  | { type: 'restateSales'; ageInDays: number; lines: SalesLineOptions[] }
  | {
      type: 'restateWishlist';
      appId: number;
      ageInDays: number;
      lines: FakeWishlistLine[];
    }
  | { type: 'failRequests'; fault: Fault; schedule: FailureSchedule }
  | { type: 'failWrites'; schedule: FailureSchedule }
  | { type: 'exitAfterWrites'; writeCount: number }
  | { type: 'runCheck' }
  | { type: 'startCheck'; durationMs: number }
  | {
      type: 'addGame' | 'removeGame' | 'moveGameFirst' | 'addEvent' | 'addGoal';
      appId: number;
    }
  | { type: 'setPro'; isPro: boolean }
  | { type: 'advanceTime'; hourCount: number };

// Most values are small, so that steps meet on one date or inside one check.
const ageArbitrary = fc.oneof({ arbitrary: fc.nat(2), weight: 3 }, fc.nat(92));
const callCountArbitrary = fc.oneof(
  { arbitrary: fc.nat(10), weight: 3 },
  fc.nat(100),
);

const scheduleArbitrary = fc.record({
  successCount: callCountArbitrary,
  failureCount: fc.integer({ min: 1, max: 20 }),
});

const faultArbitrary = fc.constantFrom<Fault>(
  FAULT_RESPONSES.rateLimited,
  FAULT_RESPONSES.serverError,
  FAULT_RESPONSES.htmlBody,
  'truncatedBody',
  'timeout',
  'connectionError',
);

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('restateSales'),
      ageInDays: ageArbitrary,
      lines: salesLinesArbitrary,
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('restateWishlist'),
      appId: appIdArbitrary,
      // Only today and yesterday are not final.
      ageInDays: fc.nat(1),
      lines: wishlistLinesArbitrary,
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('runCheck') }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'addGame',
        'removeGame',
        'moveGameFirst',
        'addEvent',
        'addGoal',
      ),
      appId: appIdArbitrary,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('advanceTime'),
      hourCount: fc.oneof({ arbitrary: fc.nat(72), weight: 9 }, fc.nat(2400)),
    }),
  },
  fc.record({ type: fc.constant('startCheck'), durationMs: fc.nat(600) }),
  fc.record({
    type: fc.constant('failRequests'),
    fault: faultArbitrary,
    schedule: scheduleArbitrary,
  }),
  fc.record({ type: fc.constant('failWrites'), schedule: scheduleArbitrary }),
  fc.record({
    type: fc.constant('exitAfterWrites'),
    writeCount: callCountArbitrary,
  }),
  fc.record({ type: fc.constant('setPro'), isPro: fc.boolean() }),
);

export const stepsArbitrary = fc.array(stepArbitrary, {
  maxLength: 40,
  size: 'max',
});
