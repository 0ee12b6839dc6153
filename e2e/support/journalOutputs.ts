import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';
import Papa from 'papaparse';

import type { LocalDate } from '../../src/domain/dates';
import type { WidgetSnapshot } from '../../src/domain/widgetSnapshot';
import { createFormatters } from '../../src/i18n/formatters';
import { openSettingsRow } from './accountActions';
import { expect, getButton, openTab } from './test';

type CsvRow = Record<'date' | 'time' | 'item', string> & { kcal: number };

const { formatDate } = createFormatters({
  languageTag: 'en-US',
  uses24HourClock: false,
});

const parseKcal = (text: string) => Number(text.replace(/\D/g, ''));

async function readLabelledKcal(locator: Locator): Promise<number> {
  const label = (await locator.getAttribute('aria-label')) ?? '';
  return parseKcal(/[\d,]+ kcal/.exec(label)?.[0] ?? '');
}

/** Exports the last seven days. The Export screen must be open. */
export async function exportCsvRows(page: Page): Promise<CsvRow[]> {
  await page.getByRole('radio', { name: 'CSV spreadsheet' }).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  return Papa.parse<CsvRow>(csv, { header: true, dynamicTyping: { kcal: true } }).data;
}

export function sumCsvKcal(rows: readonly CsvRow[], date: LocalDate): number {
  const dayRows = rows.filter((row) => row.date === date);
  return Math.round(dayRows.reduce((sum, row) => sum + row.kcal, 0));
}

/** The preview opens the report's HTML in a new page. */
async function exportReportDay(page: Page, date: LocalDate) {
  await page.getByRole('radio', { name: 'PDF report' }).click();
  const popup = page.waitForEvent('popup');
  await getButton(page, 'Export PDF').click();
  const table = (await popup)
    .getByRole('table')
    .filter({ hasText: formatDate(date, 'longWithYear') });
  const totalCell = table
    .getByRole('row', { name: 'Day total' })
    .getByRole('cell')
    .first();
  return { text: await table.innerText(), kcal: parseKcal(await totalCell.innerText()) };
}

/**
 * Reads the calories of the current day, `date`, from every output. The app must show Today,
 * for an account without targets.
 */
export async function readOutputs(page: Page, date: LocalDate) {
  const ring = page.getByRole('img', { name: /kcal eaten/ });
  await expect(ring).toBeVisible();
  const today = await readLabelledKcal(ring);
  const widgetJson = await page.evaluate(() =>
    localStorage.getItem('mealjot.dev.widget'),
  );
  const snapshot = JSON.parse(widgetJson ?? '') as WidgetSnapshot;

  await openTab(page, 'Journal');
  const journal = await readLabelledKcal(getButton(page, /^Today, .* kcal/));
  await openTab(page, 'Trends');
  const trends = await readLabelledKcal(
    page
      .getByRole('group', { name: 'Calories by day' })
      .getByRole('button', { name: `${formatDate(date, 'long')},` }),
  );

  await openSettingsRow(page, /^Export/);
  const csvRows = await exportCsvRows(page);
  const reportDay = await exportReportDay(page, date);
  return {
    csvRows,
    reportText: reportDay.text,
    widgetDate: snapshot.date,
    kcal: {
      today,
      journal,
      trends,
      csv: sumCsvKcal(csvRows, date),
      pdf: reportDay.kcal,
      widget: snapshot.kcal.eaten,
    },
  };
}
