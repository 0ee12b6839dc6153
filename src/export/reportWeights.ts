import { countDaysBetween } from '../domain/dates';
import type { WeightEntry } from '../domain/records';
import { createWeightFormatter, getDisplayWeight } from '../domain/units';
import type { Formatters } from '../i18n/formatters';
import { report } from '../i18n/report';
import { html, type Html } from './html';
import { renderLineChart } from './reportCharts';
import type { ReportData } from './reportData';

function renderWeightTrend(data: ReportData, formatters: Formatters): Html | undefined {
  const first = data.weights[0];
  const last = data.weights.at(-1);
  if (!first || !last || first === last) return undefined;

  const dayCount = countDaysBetween(first.date, last.date);
  const points = data.weights.map(({ date, kg }) => ({
    position: countDaysBetween(first.date, date) / dayCount,
    value: getDisplayWeight(kg, data.units),
  }));
  const values = points.map(({ value }) => value);
  const bounds = [Math.floor(Math.min(...values)), Math.floor(Math.max(...values)) + 1];
  const chart = renderLineChart(points, {
    gridlines: bounds.map((value) => ({ value, label: formatters.formatNumber(value) })),
    dateLabels: [first, last].map(({ date }) =>
      formatters.formatDate(date, 'shortWithYear'),
    ),
  });

  const { formatWeight, formatChange, unitSymbol } = createWeightFormatter(
    data.units,
    data.locale.languageTag,
  );
  const change = `${formatChange(first.kg, last.kg)} ${unitSymbol}`;
  return html`<p>
      ${report.weightChange(formatWeight(first.kg), formatWeight(last.kg), change)}
    </p>
    ${chart}`;
}

export function renderWeights(data: ReportData, formatters: Formatters): Html {
  const { formatWeight } = createWeightFormatter(data.units, data.locale.languageTag);
  const renderEntry = ({ date, kg }: WeightEntry) =>
    html`<div>
      <span class="muted">${formatters.formatDate(date, 'shortWithYear')}</span>
      <span>${formatWeight(kg)}</span>
    </div>`;

  return html`<section>
    <div class="block">
      <h2>${report.weightHeading}</h2>
      ${renderWeightTrend(data, formatters)}
    </div>
    <div class="weights">${data.weights.map(renderEntry)}</div>
  </section>`;
}
