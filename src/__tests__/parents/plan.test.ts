import { addDays } from 'date-fns/addDays';
import * as fc from 'fast-check';
import { AREAS, FORMS } from '@/services/bank/vocabulary';
import { parseTestDate } from '@/services/plan/dailyActivity';
import { buildSchedule } from '@/services/plan/schedule';

const WEDNESDAY = new Date(2027, 2, 10);
const BATTERIES = FORMS.flatMap((form) => AREAS.map((area) => ({ form, area })));
const NEXT_STEPS = [
  { area: 'nonverbal', skill: 'weakest' },
  { area: 'verbal', skill: 'second-weakest' },
];

function createSchedule({ daysLeft, today = WEDNESDAY, ...overrides }) {
  const history = {
    nextSteps: NEXT_STEPS,
    practicedAreas: [...AREAS],
    takenBatteries: [],
    hasCompletedToday: false,
    ...overrides,
  };
  return buildSchedule(today, addDays(today, daysLeft), history).map(({ activity }, index) => ({
    ...activity,
    daysLeft: daysLeft - index,
  }));
}

const filterByType = (schedule, ...types) => schedule.filter(({ type }) => types.includes(type));
const listTypes = (schedule) => schedule.map(({ type }) => type);

/** Runs `assertion` on seeded random inputs. `overrides` replaces individual arbitraries. */
function checkProperty(assertion, overrides = {}) {
  const inputs = fc.record({
    today: fc.nat(730).map((offset) => addDays(WEDNESDAY, offset)),
    daysLeft: fc.integer({ min: 2, max: 100 }),
    nextSteps: fc.subarray(NEXT_STEPS),
    practicedAreas: fc.subarray([...AREAS]),
    takenBatteries: fc.subarray(BATTERIES),
    hasCompletedToday: fc.boolean(),
    ...overrides,
  });
  const property = fc.property(inputs, (input) => void assertion(createSchedule(input), input));
  fc.assert(property, { seed: 7, numRuns: 200 });
}

describe('for any date and history', () => {
  test('the schedule has one activity per day, ending with rest and the test', () => {
    checkProperty((schedule, { daysLeft }) => {
      expect(schedule).toHaveLength(daysLeft + 1);
      expect(listTypes(schedule.slice(-2))).toEqual(['rest', 'testDay']);
    });
  });

  test('Form B is scheduled in the last two weeks, and Form A before them', () => {
    checkProperty((schedule) => {
      for (const { form, daysLeft } of filterByType(schedule, 'rehearsal')) {
        expect(form).toBe(daysLeft <= 14 ? 'B' : 'A');
      }
    });
  });

  test('rehearsals are at least three days apart', () => {
    checkProperty((schedule) => {
      for (const index of schedule.keys()) {
        expect(filterByType(schedule.slice(index, index + 3), 'rehearsal').length).toBeLessThan(2);
      }
    });
  });

  test('five weeks are enough to take every battery exactly once', () => {
    const toSortedKeys = (batteries) => batteries.map(({ form, area }) => form + area).sort();
    checkProperty(
      (schedule, { takenBatteries }) => {
        const batteries = [...takenBatteries, ...filterByType(schedule, 'rehearsal')];
        expect(toSortedKeys(batteries)).toEqual(toSortedKeys(BATTERIES));
      },
      { daysLeft: fc.integer({ min: 35, max: 400 }) }
    );
  });

  test('every two weeks include a rest day', () => {
    checkProperty((schedule) => {
      for (let index = 0; index + 14 <= schedule.length; index++) {
        expect(listTypes(schedule.slice(index, index + 14))).toContain('rest');
      }
    });
  });
});

describe('six weeks before the test', () => {
  const sixWeeks = { daysLeft: fc.constant(42) };

  test('Form A ends within the first three weeks', () => {
    checkProperty((schedule) => {
      expect(schedule.slice(21).filter(({ form }) => form === 'A')).toEqual([]);
    }, sixWeeks);
  });

  test('most days have a short session', () => {
    checkProperty((schedule) => {
      expect(filterByType(schedule, 'practice', 'quick').length).toBeGreaterThan(21);
    }, sixWeeks);
  });

  test('most short sessions practice a next step', () => {
    checkProperty(
      (schedule) => {
        const sessions = filterByType(schedule, 'practice', 'quick');
        expect(sessions.filter(({ skill }) => skill).length).toBeGreaterThan(sessions.length / 2);
      },
      { ...sixWeeks, nextSteps: fc.subarray(NEXT_STEPS, { minLength: 1 }) }
    );
  });

  test('every area gets general practice', () => {
    checkProperty((schedule) => {
      const sessions = filterByType(schedule, 'practice').filter(({ skill }) => !skill);
      expect(new Set(sessions.map(({ area }) => area))).toEqual(new Set(AREAS));
    }, sixWeeks);
  });

  test('a learner without history starts with Quick Mix, not a rehearsal', () => {
    const [firstDay] = createSchedule({ daysLeft: 42, practicedAreas: [], nextSteps: [] });
    expect(firstDay.type).toBe('quick');
  });

  test('a completed session marks only today as done', () => {
    const schedule = createSchedule({ daysLeft: 42, hasCompletedToday: true });
    expect(filterByType(schedule, 'done')).toEqual([{ type: 'done', daysLeft: 42 }]);
  });
});

describe('missed days', () => {
  test('a missed rehearsal moves to the next slot, and the days between are unchanged', () => {
    const original = createSchedule({ daysLeft: 42 });
    const afterMiss = createSchedule({ daysLeft: 41, today: addDays(WEDNESDAY, 1) });
    expect(original[0].type).toBe('rehearsal');
    expect(afterMiss.slice(0, 3)).toEqual([
      original[1],
      original[2],
      { ...original[0], daysLeft: 39 },
    ]);
  });

  test('a missed Form A adds nothing to the last two weeks', () => {
    const formA = BATTERIES.filter(({ form }) => form === 'A');
    expect(createSchedule({ daysLeft: 14 })).toEqual(
      createSchedule({ daysLeft: 14, takenBatteries: formA })
    );
  });
});

describe('boundary dates', () => {
  test.each([
    ['yesterday', -1, []],
    ['today', 0, ['testDay']],
    ['tomorrow', 1, ['rest', 'testDay']],
  ])('a test %s schedules no session', (_name, daysLeft, expected) => {
    expect(listTypes(createSchedule({ daysLeft }))).toEqual(expected);
  });

  test('a test a year away has three short sessions a week until the last eight weeks', () => {
    const lightPhase = createSchedule({ daysLeft: 364 }).filter(({ daysLeft }) => daysLeft > 56);
    const weekCount = lightPhase.length / 7;
    expect(filterByType(lightPhase, 'practice', 'quick')).toHaveLength(3 * weekCount);
    expect(filterByType(lightPhase, 'rest')).toHaveLength(4 * weekCount);
  });

  test('a stored date is parsed as local midnight', () => {
    expect(parseTestDate('2028-02-29')).toEqual(new Date(2028, 1, 29));
  });
});
