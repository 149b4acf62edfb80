import { planStageChange } from '../stage-change';

it.each([
  ['shot', 'editing', 0, true],
  ['agreement', 'delivered', 0, true],
  ['shot', 'editing', 1, false],
  ['agreement', 'shot', 0, false],
  ['editing', 'selection', 0, false],
  ['selection', 'editing', 0, false],
] as const)(
  'from %s to %s with %i songs, locksEmptySongs is %s',
  (from, to, songCount, expected) => {
    expect(planStageChange(from, to, songCount).locksEmptySongs).toBe(expected);
  },
);
