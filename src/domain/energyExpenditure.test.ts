import { simulateMedianError } from '../testing/expenditureSimulation';
import { addDays } from './dates';
import { estimateEnergyExpenditure } from './energyExpenditure';

const CURRENT_DATE = '2027-01-10';

function buildDays(dayCount: number, kcal: number) {
  return Array.from({ length: dayCount }, () => ({
    totals: { kcal, proteinG: 0, carbsG: 0, fatG: 0 },
  }));
}

function buildWeight(daysAgo: number, kg: number) {
  return { date: addDays(CURRENT_DATE, -daysAgo), kg };
}

const STABLE_WEIGHTS = [buildWeight(14, 70), buildWeight(0, 70)];

describe('estimateEnergyExpenditure', () => {
  it.each([
    [79, 2275],
    [80, 2000],
    [81, 1725],
  ])('with 2,000 kcal a day and 80 to %d kg in 28 days is %d', (endKg, expected) => {
    const weights = [buildWeight(28, 80), buildWeight(0, endKg)];

    const actual = estimateEnergyExpenditure(buildDays(28, 2000), weights, CURRENT_DATE);

    expect(actual).toMatchObject({ kcal: expect.closeTo(expected) });
  });

  it('leaves out days below 60% of the median', () => {
    const days = [...buildDays(14, 2000), ...buildDays(3, 1100)];

    const actual = estimateEnergyExpenditure(days, STABLE_WEIGHTS, CURRENT_DATE);

    expect(actual).toMatchObject({ kcal: 2000, partialDayCount: 3 });
  });

  it('leaves out days below 800 kcal even when they are the majority', () => {
    const actual = estimateEnergyExpenditure(
      buildDays(28, 400),
      STABLE_WEIGHTS,
      CURRENT_DATE,
    );

    expect(actual).toMatchObject({ status: 'insufficientData', completeDayCount: 0 });
  });

  it('needs 14 complete days', () => {
    const actual = estimateEnergyExpenditure(
      buildDays(13, 2000),
      STABLE_WEIGHTS,
      CURRENT_DATE,
    );

    expect(actual).toMatchObject({ status: 'insufficientData', completeDayCount: 13 });
  });

  it('needs weights that span 14 days inside the window', () => {
    const weights = [buildWeight(29, 70), buildWeight(13, 70), buildWeight(0, 70)];

    const actual = estimateEnergyExpenditure(buildDays(28, 2000), weights, CURRENT_DATE);

    expect(actual).toMatchObject({ status: 'insufficientData', weightSpanDays: 13 });
  });

  it('reports no figure after a mistyped weight', () => {
    const weights = [buildWeight(14, 70), buildWeight(0, 170)];

    const actual = estimateEnergyExpenditure(buildDays(28, 2000), weights, CURRENT_DATE);

    expect(actual).toEqual({ status: 'implausible' });
  });

  it('reports the standard error of two weights 14 days apart', () => {
    const actual = estimateEnergyExpenditure(
      buildDays(14, 2000),
      STABLE_WEIGHTS,
      CURRENT_DATE,
    );

    expect(actual).toMatchObject({ standardErrorKcal: expect.closeTo(544.5, 0) });
  });
});

describe('simulated people with 0.7 kg of scale noise', () => {
  const buildScenario = (weightIntervalDays: number, faultyDayShare: number) => ({
    weightIntervalDays,
    partialDayShare: faultyDayShare,
    unloggedDayShare: faultyDayShare,
  });

  it.each([0, 0.15])(
    'have a median error under 150 kcal with daily weights and a faulty day share of %d',
    (faultyDayShare) => {
      expect(simulateMedianError(buildScenario(1, faultyDayShare))).toBeLessThan(150);
    },
  );

  it.each([
    [1, 0, 86],
    [1, 0.15, 82],
    [3, 0, 144],
    [7, 0, 181],
  ])(
    'have the error in docs/methods.md with a weight every %d days and a faulty day share of %d',
    (weightIntervalDays, faultyDayShare, expected) => {
      const actual = simulateMedianError(
        buildScenario(weightIntervalDays, faultyDayShare),
      );

      expect(Math.round(actual)).toBe(expected);
    },
  );
});
