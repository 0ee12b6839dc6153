import { DAYS_PER_WEEK } from '../domain/dates';
import type { DailyIntake, IntakeSummary } from '../domain/intakeSummary';
import {
  calculateMacroShares,
  calculateRatio,
  MACROS,
  NUTRIENTS,
  sumMealNutrients,
  sumNutrients,
  type Nutrients,
} from '../domain/nutrition';
import { MEAL_TYPES, type MealType } from '../domain/records';
import { common } from '../i18n/common';
import type { Formatters } from '../i18n/formatters';
import { report } from '../i18n/report';
import { html, type Html } from './html';
import { renderBarChart } from './reportCharts';
import type { ReportData } from './reportData';

const MAX_DAILY_BAR_COUNT = 92;
const KCAL_AXIS_STEP = 1000;

function renderAverages(average: Nutrients, formatters: Formatters): Html {
  const shares = calculateMacroShares(average);
  const macroTiles = MACROS.map(
    (macro) =>
      html`<div class="tile ${macro}">
        ${common.macros[macro]}
        <strong>${formatters.formatGrams(average[macro])}</strong>
        <span class="muted">
          ${report.energyShare(formatters.formatNumber(shares[macro] * 100))}
        </span>
      </div>`,
  );
  return html`<h2>${report.averageHeading}</h2>
    <div class="columns">
      <div class="tile">
        ${report.calories}
        <strong>${formatters.formatKcal(average.kcal)}</strong>
        <span class="muted">${report.perLoggedDay}</span>
      </div>
      ${macroTiles}
    </div>`;
}

function averageKcalByPeriod(days: readonly DailyIntake[], periodDayCount: number) {
  return Array.from({ length: Math.ceil(days.length / periodDayCount) }, (_, index) => {
    const loggedTotals = days
      .slice(index * periodDayCount, (index + 1) * periodDayCount)
      .flatMap((day) => day.totals ?? []);
    return calculateRatio(sumNutrients(loggedTotals).kcal, loggedTotals.length);
  });
}

function renderCalorieChart(
  { range, targets }: ReportData,
  days: readonly DailyIntake[],
  formatters: Formatters,
): Html {
  const isDaily = days.length <= MAX_DAILY_BAR_COUNT;
  const values = averageKcalByPeriod(days, isDaily ? 1 : DAYS_PER_WEEK);
  const highestKcal = Math.max(targets.kcal ?? 1, ...values);
  const axisMax = Math.ceil(highestKcal / KCAL_AXIS_STEP) * KCAL_AXIS_STEP;
  const axes = {
    gridlines: [0, axisMax / 2, axisMax].map((value) => ({
      value,
      label: formatters.formatNumber(value),
    })),
    dateLabels:
      days.length <= DAYS_PER_WEEK
        ? days.map(({ date }) => formatters.formatDate(date, 'medium'))
        : [range.start, range.end].map((date) =>
            formatters.formatDate(date, 'shortWithYear'),
          ),
  };
  const target = targets.kcal
    ? {
        value: targets.kcal,
        label: report.targetLine(formatters.formatKcal(targets.kcal)),
      }
    : undefined;

  return html`<h2>${isDaily ? report.dailyChartHeading : report.weeklyChartHeading}</h2>
    ${renderBarChart(values, axes, target)}`;
}

function renderTable(headings: readonly string[], rows: readonly string[][]): Html {
  const renderRow = ([label, ...cells]: string[]) =>
    html`<tr>
      <th>${label}</th>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table class="ruled">
    <thead>
      <tr>
        <th></th>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderTargets(
  { targets }: ReportData,
  average: Nutrients | undefined,
  formatters: Formatters,
): Html {
  const rows = NUTRIENTS.flatMap((nutrient) => {
    const target = targets[nutrient];
    if (target === undefined) return [];
    const label = nutrient === 'kcal' ? report.calories : common.macros[nutrient];
    const format = nutrient === 'kcal' ? formatters.formatKcal : formatters.formatGrams;
    if (!average)
      return [[label, format(target), report.missingValue, report.missingValue]];
    const difference = Math.round(average[nutrient]) - target;
    const sign = difference === 0 ? '' : difference < 0 ? '−' : '+';
    return [
      [
        label,
        format(target),
        format(average[nutrient]),
        sign + format(Math.abs(difference)),
      ],
    ];
  });

  return html`<div>
    <h2>${report.targetsHeading}</h2>
    ${
      rows.length > 0
        ? renderTable([report.target, report.average, report.difference], rows)
        : html`<p class="muted">${report.noTargets}</p>`
    }
  </div>`;
}

function renderMealTypes({ meals }: ReportData, formatters: Formatters): Html {
  const totalKcal = sumMealNutrients(meals).kcal;
  const createRow = (mealType: MealType) => {
    const mealsOfType = meals.filter((meal) => meal.mealType === mealType);
    const { kcal } = sumMealNutrients(mealsOfType);
    return [
      common.mealTypes[mealType],
      formatters.formatNumber(mealsOfType.length),
      formatters.formatKcal(calculateRatio(kcal, mealsOfType.length)),
      report.percent(formatters.formatNumber(calculateRatio(kcal, totalKcal) * 100)),
    ];
  };
  const headings = [report.mealCount, report.average, report.calorieShare];

  return html`<div>
    <h2>${report.mealTypesHeading}</h2>
    ${renderTable(headings, MEAL_TYPES.map(createRow))}
  </div>`;
}

export function renderSummary(
  data: ReportData,
  { days, average }: IntakeSummary,
  formatters: Formatters,
): Html {
  return html`<section>
    ${average && renderAverages(average, formatters)}
    ${average && renderCalorieChart(data, days, formatters)}
    <div class="columns wide block">
      ${renderTargets(data, average, formatters)}
      ${average && renderMealTypes(data, formatters)}
    </div>
  </section>`;
}
