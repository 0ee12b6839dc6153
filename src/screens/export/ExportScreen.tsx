import { useState } from 'react';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { OptionList, type Option } from '../../components/ui/OptionSheet';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';
import { DateRangePicker } from './DateRangePicker';
import { useExport, type ExportFormat } from './useExport';
import { useExportRange } from './useExportRange';

const text = strings.export;

const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'pdf', icon: 'document-text', ...text.formats.pdf },
  { value: 'csv', icon: 'grid', iconColor: 'carbs', ...text.formats.csv },
];

/** About 200 pages. */
const LONG_REPORT_MEAL_COUNT = 1500;

export function ExportScreen() {
  const { formatNumber } = useFormatters();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const exportRange = useExportRange();
  const { mealCount, weightCount, areMealsLoaded, sharing } = useExport(
    format,
    exportRange.range,
  );
  const isLoaded = areMealsLoaded && exportRange.isFinal;
  const isEmpty = isLoaded && mealCount + weightCount === 0;
  const entryCounts = [
    mealCount > 0 && text.mealCount(mealCount, formatNumber(mealCount)),
    weightCount > 0 && text.weightCount(weightCount, formatNumber(weightCount)),
  ].filter(Boolean);

  return (
    <Screen
      header={<ScreenHeader title={text.title} />}
      footer={
        <>
          {isEmpty && <Banner icon="calendar-clear-outline" message={text.empty} />}
          {sharing.isError && <Banner tone="danger" message={text.failed} />}
          <Button
            label={text.actions[format]}
            icon="share-outline"
            disabled={isEmpty}
            isLoading={!isLoaded || sharing.isPending}
            onPress={sharing.mutate}
          />
        </>
      }
    >
      <SectionHeader title={text.formatTitle} />
      <OptionList
        label={text.formatTitle}
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      <SectionHeader
        title={text.rangeTitle}
        detail={isLoaded ? entryCounts.join(' · ') : undefined}
        style={{ marginTop: spacing.sm }}
      />
      <DateRangePicker {...exportRange} />
      {format === 'pdf' && mealCount > LONG_REPORT_MEAL_COUNT && (
        <Banner tone="info" message={text.longReport} />
      )}
    </Screen>
  );
}
