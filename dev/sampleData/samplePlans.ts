import type { Plan, Segment } from '../../src/domain/plans/plan';

const WARM_UP: Segment = {
  id: 'warm-up',
  name: 'Warm-up',
  minutes: 8,
  target: { minZone: 2, maxZone: 3 },
};
const REST: Segment = { id: 'rest', name: 'Rest', minutes: 3 };
const GAMES: Segment = { id: 'games', name: 'Small games', minutes: 12 };
const COOL_DOWN: Segment = {
  id: 'cool-down',
  name: 'Cool-down',
  minutes: 5,
  target: { minZone: 1, maxZone: 2 },
};

export const SAMPLE_SEGMENTS: Segment[] = [
  WARM_UP,
  { id: 'relay', name: 'Relay races', minutes: 12, target: { minZone: 3, maxZone: 4 } },
  REST,
  GAMES,
  COOL_DOWN,
];

export const RELAY_PLAN: Plan = { id: 'relays', name: 'Relay games', segments: SAMPLE_SEGMENTS };

export const CIRCUIT_PLAN: Plan = {
  id: 'circuits',
  name: 'Circuit stations',
  segments: [
    WARM_UP,
    {
      id: 'stations',
      name: 'Stations',
      intervals: { goSeconds: 40, recoverSeconds: 20, roundCount: 12 },
      target: { minZone: 3, maxZone: 5 },
    },
    REST,
    GAMES,
    COOL_DOWN,
  ],
};

export const VOLLEYBALL_PLAN: Plan = {
  id: 'volleyball',
  name: 'Volleyball skills',
  segments: [WARM_UP, { id: 'drills', name: 'Passing drills', minutes: 15 }, GAMES, COOL_DOWN],
};

export const SAMPLE_PLANS = [RELAY_PLAN, CIRCUIT_PLAN, VOLLEYBALL_PLAN];

/** How hard the simulated class works, from 0 (seated) to 1 (sprinting). */
export const INTENSITY_BY_SEGMENT_ID: Record<string, number> = {
  'warm-up': 0.27,
  relay: 0.62,
  stations: 0.74,
  drills: 0.3,
  rest: 0.1,
  games: 0.5,
  'cool-down': 0.08,
};
