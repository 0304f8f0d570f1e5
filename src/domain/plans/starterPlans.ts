import type { Plan, Segment } from './plan';

const WARM_UP: Segment = {
  id: 'warm-up',
  name: 'Warm-up',
  minutes: 8,
  target: { minZone: 2, maxZone: 3 },
};
const COOL_DOWN: Segment = {
  id: 'cool-down',
  name: 'Cool-down',
  minutes: 5,
  target: { minZone: 1, maxZone: 2 },
};

/** Plans for a teacher to copy. */
export const STARTER_PLANS: Plan[] = [
  {
    id: 'team-games',
    name: 'Team games',
    segments: [
      WARM_UP,
      { id: 'skills', name: 'Skills practice', minutes: 10, target: { minZone: 2, maxZone: 3 } },
      { id: 'games', name: 'Small games', minutes: 17, target: { minZone: 3, maxZone: 4 } },
      COOL_DOWN,
    ],
  },
  {
    id: 'fitness-circuits',
    name: 'Fitness circuits',
    segments: [
      WARM_UP,
      { id: 'instructions', name: 'Instructions', minutes: 4, target: { minZone: 1, maxZone: 2 } },
      {
        id: 'circuits',
        name: 'Circuits',
        intervals: { goSeconds: 60, recoverSeconds: 30, roundCount: 8 },
        target: { minZone: 4, maxZone: 4 },
      },
      { id: 'games', name: 'Small games', minutes: 11 },
      COOL_DOWN,
    ],
  },
  {
    id: 'run-and-walk',
    name: 'Run and walk',
    segments: [
      WARM_UP,
      {
        id: 'run',
        name: 'Run and walk',
        intervals: { goSeconds: 120, recoverSeconds: 60, roundCount: 5 },
        target: { minZone: 3, maxZone: 4 },
      },
      { id: 'rest', name: 'Rest', minutes: 2 },
      COOL_DOWN,
    ],
  },
];
