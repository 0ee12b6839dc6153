import { lightColors as colors } from '../theme/colors';
import { html, type Html } from './html';

const CHART_WIDTH = 600;
const PLOT = { left: 40, top: 14, width: 550, height: 96 };
const PLOT_BOTTOM = PLOT.top + PLOT.height;
const MAX_BAR_WIDTH = 36;

export interface Gridline {
  value: number;
  label: string;
}

interface ChartAxes {
  /** In ascending order; the first and last bound the vertical axis. */
  gridlines: readonly Gridline[];
  /** Two labels mark the ends of the axis; more are centered in equal slots. */
  dateLabels: readonly string[];
}

function createVerticalScale({ gridlines }: ChartAxes): (value: number) => number {
  const min = gridlines[0]?.value ?? 0;
  const max = gridlines.at(-1)?.value ?? 1;
  return (value) => PLOT_BOTTOM - ((value - min) / (max - min)) * PLOT.height;
}

function renderDateLabels(labels: readonly string[]): Html[] {
  return labels.map((label, index) => {
    const isAxisEnd = labels.length === 2;
    const position = isAxisEnd ? index : (index + 0.5) / labels.length;
    const anchor = isAxisEnd ? ['start', 'end'][index] : 'middle';
    const x = PLOT.left + position * PLOT.width;
    return html`<text x="${x}" y="${PLOT_BOTTOM + 14}" text-anchor="${anchor}"
      >${label}</text
    >`;
  });
}

function renderChart(axes: ChartAxes, marks: Html): Html {
  const scaleY = createVerticalScale(axes);
  const gridlines = axes.gridlines.map(
    ({ value, label }) =>
      html`<path
          d="M${PLOT.left} ${scaleY(value)}h${PLOT.width}"
          stroke="${colors.control}"
        />
        <text x="${PLOT.left - 6}" y="${scaleY(value) + 3}" text-anchor="end">
          ${label}
        </text>`,
  );
  return html`<svg viewBox="0 0 ${CHART_WIDTH} ${PLOT_BOTTOM + 18}">
    ${gridlines} ${marks} ${renderDateLabels(axes.dateLabels)}
  </svg>`;
}

/** Draws evenly spaced bars, and a dashed line at `target`. */
export function renderBarChart(
  values: readonly number[],
  axes: ChartAxes,
  target?: Gridline,
): Html {
  const scaleY = createVerticalScale(axes);
  const slotWidth = PLOT.width / values.length;
  const barWidth = Math.min(slotWidth * 0.7, MAX_BAR_WIDTH);
  const bars = values.map(
    (value, index) =>
      html`<rect
        x="${PLOT.left + (index + 0.5) * slotWidth - barWidth / 2}"
        y="${scaleY(value)}"
        width="${barWidth}"
        height="${PLOT_BOTTOM - scaleY(value)}"
        rx="2"
        fill="${colors.ringEnd}"
      />`,
  );
  const targetLine =
    target &&
    html`<path
        d="M${PLOT.left} ${scaleY(target.value)}h${PLOT.width}"
        stroke="${colors.text}"
        stroke-dasharray="4 3"
      />
      <text x="${PLOT.left + PLOT.width}" y="9" text-anchor="end">
        - - ${target.label}
      </text>`;
  return renderChart(axes, html`${bars}${targetLine}`);
}

/** `position` runs from 0 at the left edge to 1 at the right edge. */
export function renderLineChart(
  points: readonly { position: number; value: number }[],
  axes: ChartAxes,
): Html {
  const scaleY = createVerticalScale(axes);
  const coordinates = points.map(
    ({ position, value }) => `${PLOT.left + position * PLOT.width},${scaleY(value)}`,
  );
  return renderChart(
    axes,
    html`<polyline
      points="${coordinates.join(' ')}"
      fill="none"
      stroke="${colors.primary}"
      stroke-width="1.5"
      stroke-linejoin="round"
    />`,
  );
}
