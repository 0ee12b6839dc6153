import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { DateTimeSheet } from '../../components/ui/DateTimeSheet';
import { FieldError } from '../../components/ui/FieldError';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { Sheet } from '../../components/ui/Sheet';
import { showErrorToast, showToast } from '../../components/ui/toast';
import { getEndOfDay, toInstant, toLocalDate } from '../../domain/dates';
import type { WeightEntry } from '../../domain/records';
import { createTypedNumberSchema } from '../../domain/typedNumbers';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { requestDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { strings } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useJournalActions, usePreferences, useWeights } from '../../store/journalHooks';
import { createWeightField } from './weightField';

interface WeightSheetProps {
  /** The entry to edit; absent for a new one. */
  entry?: WeightEntry;
  onClose: () => void;
}

/** The form that adds or edits a weight. Mount it while it is open. */
export function WeightSheet({ entry, onClose }: WeightSheetProps) {
  const { locale, haptics } = useServices();
  const { saveWeight, deleteWeight } = useJournalActions();
  const { formatRelativeDate } = useFormatters();
  const { formatWeight } = useWeightFormatter();
  const currentDate = useCurrentDate();
  const weights = useWeights();
  const field = createWeightField(usePreferences().units, locale.languageTag);
  const [isPickingDate, setIsPickingDate] = useState(false);

  const schema = z.object({
    weight: createTypedNumberSchema(field.rules),
    // After travel west, an existing entry can be dated tomorrow; it stays editable.
    date: z
      .string()
      .refine(
        (date) => date <= currentDate || date === entry?.date,
        strings.weight.futureDate,
      ),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      weight: field.formatText(entry?.kg),
      date: entry?.date ?? currentDate,
    },
  });
  const { isDirty, isSubmitting, errors } = formState;
  const { value: date, onChange: setDate } = useController({
    control,
    name: 'date',
  }).field;
  const replacedEntry = weights.find(
    (other) => other.date === date && date !== entry?.date,
  );

  const save = handleSubmit(async ({ weight }) => {
    try {
      if (isDirty) {
        await saveWeight({ date, kg: field.resolveKg(weight, entry?.kg) }, entry?.date);
      }
      haptics.notifySuccess();
      onClose();
    } catch (error) {
      showErrorToast(error);
    }
  });

  async function deleteEntry(deletedEntry: WeightEntry) {
    try {
      await deleteWeight(deletedEntry.date);
      onClose();
      const restoreEntry = () => saveWeight(deletedEntry).catch(showErrorToast);
      showToast({
        message: strings.weight.deleted,
        action: { label: strings.common.undo, onPress: restoreEntry },
      });
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function requestClose() {
    if (!isDirty || (await requestDiscardConfirmation())) onClose();
  }

  return (
    <>
      <Sheet
        isOpen
        title={entry ? strings.weight.edit : strings.weight.add}
        onClose={requestClose}
        action={
          entry && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={strings.weight.delete}
              onPress={() => deleteEntry(entry)}
            />
          )
        }
      >
        <FormTextField
          control={control}
          name="weight"
          label={field.label}
          keyboardType="decimal-pad"
          autoFocus={!entry}
          selectTextOnFocus
        />
        <MenuGroup>
          <MenuRow
            icon="calendar"
            label={strings.common.date}
            value={formatRelativeDate(date, currentDate)}
            onPress={() => setIsPickingDate(true)}
          />
        </MenuGroup>
        {!!errors.date?.message && <FieldError message={errors.date.message} />}
        {replacedEntry && !isSubmitting && (
          <Banner
            tone="info"
            message={strings.weight.replaces(formatWeight(replacedEntry.kg))}
          />
        )}
        <Button label={strings.common.save} isLoading={isSubmitting} onPress={save} />
      </Sheet>
      <DateTimeSheet
        isOpen={isPickingDate}
        title={strings.common.date}
        mode="date"
        value={toInstant(date)}
        maximumDate={getEndOfDay(currentDate)}
        onConfirm={(instant) => setDate(toLocalDate(instant))}
        onClose={() => setIsPickingDate(false)}
      />
    </>
  );
}
