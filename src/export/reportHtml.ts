import { summarizeIntake } from '../domain/intakeSummary';
import { common } from '../i18n/common';
import { createFormatters } from '../i18n/formatters';
import { report } from '../i18n/report';
import { html } from './html';
import type { ReportData } from './reportData';
import { renderDays } from './reportDays';
import { reportStyles } from './reportStyles';
import { renderSummary } from './reportSummary';
import { renderWeights } from './reportWeights';

/** Returns the self-contained HTML document that is printed to the PDF report. */
export function createReportHtml(data: ReportData): string {
  const formatters = createFormatters(data.locale);
  const { start, end } = data.range;
  const summary = summarizeIntake(data.meals, start, end);
  const dateRange = report.dateRange(
    formatters.formatDate(start, 'shortWithYear'),
    formatters.formatDate(end, 'shortWithYear'),
  );
  const loggedDays = report.loggedDays(
    formatters.formatNumber(summary.loggedDayCount),
    formatters.formatNumber(summary.days.length),
  );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${report.title}, ${dateRange}</title>
        ${reportStyles}
      </head>
      <body>
        <header>
          <div>
            <h1>${report.title}</h1>
            <p>${dateRange} <span class="muted">· ${loggedDays}</span></p>
          </div>
          <p class="brand">${common.appName}</p>
        </header>
        <p class="muted">${report.disclaimer}</p>
        ${renderSummary(data, summary, formatters)}
        ${data.weights.length > 0 && renderWeights(data, formatters)}
        ${data.meals.length > 0 && renderDays(summary.days, formatters)}
      </body>
    </html>`.markup;
}
