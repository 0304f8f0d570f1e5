import type { Plan } from '../../src/domain/plans/plan';
import { CIRCUIT_PLAN, RELAY_PLAN, VOLLEYBALL_PLAN } from './samplePlans';

export interface SampleClass {
  name: string;
  studentCount: number;
  age: number;
  /** Shifts the last names against the first names, so that classes have different students. */
  nameOffset: number;
  plan: Plan;
  /** The class had one session a week, from `firstWeek` to `lastWeek` weeks ago. */
  firstWeek: number;
  lastWeek?: number;
  /** `mixed` rates the students who have no strap, and `straps` leaves them unmeasured. */
  measurement: 'mixed' | 'straps' | 'ratings';
  isArchived?: boolean;
}

export const SAMPLE_CLASSES: SampleClass[] = [
  {
    name: '7B',
    studentCount: 30,
    age: 12,
    nameOffset: 0,
    plan: RELAY_PLAN,
    firstWeek: 15,
    measurement: 'mixed',
  },
  {
    name: 'Year 9 Fitness',
    studentCount: 60,
    age: 14,
    nameOffset: 0,
    plan: RELAY_PLAN,
    firstWeek: 7,
    measurement: 'mixed',
  },
  {
    name: '8C',
    studentCount: 36,
    age: 13,
    nameOffset: 3,
    plan: CIRCUIT_PLAN,
    firstWeek: 5,
    measurement: 'straps',
  },
  {
    name: '7A',
    studentCount: 26,
    age: 12,
    nameOffset: 7,
    plan: RELAY_PLAN,
    firstWeek: 7,
    measurement: 'mixed',
  },
  {
    name: '8D',
    studentCount: 18,
    age: 13,
    nameOffset: 11,
    plan: CIRCUIT_PLAN,
    firstWeek: 3,
    measurement: 'straps',
  },
  {
    name: 'Year 10 Games',
    studentCount: 24,
    age: 15,
    nameOffset: 17,
    plan: VOLLEYBALL_PLAN,
    firstWeek: 3,
    measurement: 'ratings',
  },
  {
    name: '6A',
    studentCount: 22,
    age: 11,
    nameOffset: 23,
    plan: RELAY_PLAN,
    firstWeek: 15,
    lastWeek: 13,
    measurement: 'ratings',
    isArchived: true,
  },
];

/** The last student on the roster of `className` was in `formerClassName` before `week`. */
export const SAMPLE_MOVE = { className: '7B', formerClassName: '7A', week: 4 };
