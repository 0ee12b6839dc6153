import type { DailyIntake } from '../domain/intakeSummary';
import { MACROS, NUTRIENTS, sumNutrients, type Nutrients } from '../domain/nutrition';
import type { Meal, MealItem } from '../domain/records';
import { common } from '../i18n/common';
import type { Formatters } from '../i18n/formatters';
import { report } from '../i18n/report';
import { html, type Html } from './html';

function renderNutrientCells(nutrients: Nutrients, { formatNumber }: Formatters): Html[] {
  return NUTRIENTS.map((nutrient) => html`<td>${formatNumber(nutrients[nutrient])}</td>`);
}

function renderItemRow(item: MealItem, formatters: Formatters): Html {
  const grams =
    item.grams === undefined ? report.missingValue : formatters.formatNumber(item.grams);
  return html`<tr>
    <td dir="auto">${item.name}</td>
    <td dir="auto" class="text muted">${item.portionText}</td>
    <td>${grams}</td>
    ${renderNutrientCells(item, formatters)}
  </tr>`;
}

function renderMealRows(meal: Meal, formatters: Formatters): Html {
  return html`<tr class="meal">
      <th colspan="3">
        ${common.mealTypes[meal.mealType]}
        <span class="muted">${formatters.formatMealTime(meal)}</span>
      </th>
      ${renderNutrientCells(sumNutrients(meal.items), formatters)}
    </tr>
    ${meal.items.map((item) => renderItemRow(item, formatters))}`;
}

// The date is in the table head, so it repeats when a day is longer than a page.
function renderDay({ date, meals, totals }: DailyIntake, formatters: Formatters): Html {
  if (!totals) return html``;
  return html`<table class="day block">
    <colgroup>
      <col class="name" />
      <col class="portion" />
    </colgroup>
    <thead>
      <tr>
        <th colspan="2" class="date">${formatters.formatDate(date, 'longWithYear')}</th>
        <th>${report.grams}</th>
        <th>${common.kcal}</th>
        ${MACROS.map((macro) => html`<th>${report.macroColumn(common.macros[macro])}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${meals.map((meal) => renderMealRows(meal, formatters))}
      <tr class="total">
        <th colspan="3">${report.dayTotal}</th>
        ${renderNutrientCells(totals, formatters)}
      </tr>
    </tbody>
  </table>`;
}

/** Renders one table per day that has meals. */
export function renderDays(days: readonly DailyIntake[], formatters: Formatters): Html {
  return html`<section>
    <h2>${report.journalHeading}</h2>
    ${days.map((day) => renderDay(day, formatters))}
  </section>`;
}
