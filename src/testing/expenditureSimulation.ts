import fc from 'fast-check';

import { addDays } from '../domain/dates';
import {
  estimateEnergyExpenditure,
  KCAL_PER_KG,
  WINDOW_DAY_COUNT,
} from '../domain/energyExpenditure';
import type { DailyIntake } from '../domain/intakeSummary';
import type { WeightEntry } from '../domain/records';
import { calculateMedian } from '../domain/statistics';

const CURRENT_DATE = '2027-01-10';
const PERSON_COUNT = 500;
const SEED = 7;
const SCALE_NOISE_KG = 0.7;
const DAILY_INTAKE_NOISE_KCAL = 300;
const UNIFORM_RESOLUTION = 2 ** 30;

export interface Scenario {
  weightIntervalDays: number;
  /** The share of days on which only 20% to 50% of the intake is logged. */
  partialDayShare: number;
  unloggedDayShare: number;
}

/** Returns a seeded generator of uniform values between 0 and 1, both excluded. */
function createRandom(): () => number {
  const integers = fc.noBias(fc.integer({ min: 1, max: UNIFORM_RESOLUTION - 1 }));
  const values = fc.sample(fc.infiniteStream(integers), { seed: SEED, numRuns: 1 })[0];
  return () => values?.next().value / UNIFORM_RESOLUTION;
}

/** Samples the standard normal distribution by the Box-Muller transform. */
function sampleNormal(random: () => number): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}

/** Returns the absolute error in kcal, or infinity when there is no estimate. */
function simulatePerson(scenario: Scenario, random: () => number): number {
  const expenditureKcal = 1700 + 1500 * random();
  const meanIntakeKcal = expenditureKcal - 500 + 800 * random();
  let trueKg = 55 + 55 * random();
  const days: Pick<DailyIntake, 'totals'>[] = [];
  const weights: WeightEntry[] = [];

  for (let daysAgo = WINDOW_DAY_COUNT; daysAgo >= 0; daysAgo--) {
    const date = addDays(CURRENT_DATE, -daysAgo);
    if (daysAgo % scenario.weightIntervalDays === 0) {
      weights.push({ date, kg: trueKg + SCALE_NOISE_KG * sampleNormal(random) });
    }
    const intakeKcal = meanIntakeKcal + DAILY_INTAKE_NOISE_KCAL * sampleNormal(random);
    trueKg += (intakeKcal - expenditureKcal) / KCAL_PER_KG;
    if (daysAgo > 0 && random() >= scenario.unloggedDayShare) {
      const loggedShare = random() < scenario.partialDayShare ? 0.2 + 0.3 * random() : 1;
      const kcal = intakeKcal * loggedShare;
      days.push({ totals: { kcal, proteinG: 0, carbsG: 0, fatG: 0 } });
    }
  }

  const estimate = estimateEnergyExpenditure(days, weights, CURRENT_DATE);
  return estimate.status === 'measured'
    ? Math.abs(estimate.kcal - expenditureKcal)
    : Infinity;
}

/** Simulates people with a known expenditure and returns the median error in kcal. */
export function simulateMedianError(scenario: Scenario): number {
  const random = createRandom();
  return calculateMedian(
    Array.from({ length: PERSON_COUNT }, () => simulatePerson(scenario, random)),
  );
}
