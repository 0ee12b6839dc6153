import { lightColors as colors } from '../theme/colors';
import { html } from './html';

// Color marks use SVG and borders, because print engines may drop CSS backgrounds.
export const reportStyles = html`<style>
  @page {
    margin: 44pt 42pt;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: ${colors.textMuted};
    }
  }
  body {
    margin: 0;
    font:
      9pt/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    color: ${colors.text};
    -webkit-print-color-adjust: exact;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    padding-bottom: 10pt;
    border-bottom: 2pt solid ${colors.primary};
  }
  h1 {
    margin: 0;
    font-size: 22pt;
    letter-spacing: -0.4pt;
  }
  h2 {
    margin: 18pt 0 7pt;
    font-size: 12pt;
    break-after: avoid;
  }
  p {
    margin: 3pt 0;
  }
  svg {
    display: block;
    width: 100%;
    font-size: 9px;
    fill: ${colors.textMuted};
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 2pt 4pt;
    text-align: right;
    vertical-align: top;
    overflow-wrap: anywhere;
  }
  th:first-child,
  td:first-child,
  .text {
    text-align: left;
  }
  thead th {
    font-size: 8pt;
    vertical-align: bottom;
    color: ${colors.textMuted};
    border-bottom: 1pt solid ${colors.textMuted};
  }
  tr,
  .block {
    break-inside: avoid;
  }
  .brand {
    font-size: 12pt;
    font-weight: 700;
    color: ${colors.primary};
  }
  .muted {
    font-weight: 400;
    color: ${colors.textMuted};
  }
  .columns {
    display: flex;
    gap: 10pt;
  }
  .columns.wide {
    gap: 24pt;
  }
  .columns > * {
    flex: 1;
  }
  .tile {
    padding: 8pt 10pt;
    border: 1pt solid ${colors.control};
    border-top: 3pt solid ${colors.primary};
    border-radius: 5pt;
  }
  .tile.proteinG {
    border-top-color: ${colors.protein};
  }
  .tile.carbsG {
    border-top-color: ${colors.carbs};
  }
  .tile.fatG {
    border-top-color: ${colors.fat};
  }
  .tile strong {
    display: block;
    font-size: 16pt;
  }
  .ruled tbody tr,
  .weights div {
    border-bottom: 0.5pt solid ${colors.control};
  }
  .ruled tbody th {
    font-weight: 400;
  }
  .day {
    margin-bottom: 16pt;
  }
  .day .name {
    width: 34%;
  }
  .day .portion {
    width: 19%;
  }
  .day .date {
    font-size: 10.5pt;
    color: ${colors.text};
  }
  .day .meal {
    font-weight: 700;
    background: ${colors.background};
    break-after: avoid;
  }
  .day .total {
    font-weight: 700;
    border-top: 1pt solid ${colors.textMuted};
    break-before: avoid;
  }
  .weights {
    display: flex;
    flex-wrap: wrap;
    gap: 0 4%;
    margin-top: 8pt;
  }
  .weights div {
    display: flex;
    justify-content: space-between;
    width: 22%;
    padding: 2.5pt 0;
    break-inside: avoid;
  }
</style>`;
