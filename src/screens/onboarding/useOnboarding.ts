import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { showErrorToast } from '../../components/ui/toast';
import type { Nutrients } from '../../domain/nutrition';
import type { UnitSystem } from '../../domain/records';
import type { AvailableSuggestion } from '../../domain/targetSuggestion';
import { useServices } from '../../services/ServicesContext';
import { useJournalActions, usePreferences } from '../../store/journalHooks';
import { createProfileFormSchema, createProfileFormValues } from '../profile/profileForm';
import { useProfileAnswers } from '../profile/useProfileAnswers';

/** The steps that always exist. `targets` follows them when there is a suggestion. */
export const BASE_STEPS = [
  'sex',
  'measurements',
  'activity',
  'pregnancy',
  'notice',
] as const;

export type Step = (typeof BASE_STEPS)[number] | 'targets';

/** The state of onboarding. Nothing is stored before its last step. */
export function useOnboarding() {
  const { languageTag } = useServices().locale;
  const { savePreferences, saveTargets } = useJournalActions();
  const { storedAnswers, saveAnswers, getSuggestion } = useProfileAnswers();
  const [units, setUnits] = useState(usePreferences().units);
  const [history, setHistory] = useState<Step[]>([]);
  const [suggestion, setSuggestion] = useState<AvailableSuggestion>();
  const step = history.at(-1) ?? 'sex';

  // The unrounded answers at the last change of units, so that switching back is exact.
  const [convertedAnswers, setConvertedAnswers] = useState(storedAnswers);
  const schema = createProfileFormSchema(convertedAnswers, { units, languageTag });
  const initialValues = createProfileFormValues(storedAnswers, { units, languageTag });
  const { control, formState, getValues, handleSubmit, reset, trigger } = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialValues,
  });

  // Setting the whole history makes two calls within one render advance one step.
  const openStep = (nextStep: Step) => setHistory([...history, nextStep]);

  /** Returns the form's values with each invalid measurement back at its initial text. */
  function getValidValues() {
    const values = getValues();
    const issues = schema.safeParse(values).error?.issues ?? [];
    const getSource = (name: string) =>
      issues.some((issue) => issue.path[0] === name) ? initialValues : values;
    return {
      ...values,
      height: getSource('height').height,
      weight: getSource('weight').weight,
    };
  }

  function skipQuestions() {
    reset(getValidValues());
    openStep('notice');
  }

  /** Converts valid measurements. An invalid one was probably typed in the other units. */
  function changeUnits(nextUnits: UnitSystem) {
    const answers = schema.parse(getValidValues());
    const converted = createProfileFormValues(answers, { units: nextUnits, languageTag });
    reset({ ...converted, weight: converted.weight || getValues('weight') });
    setConvertedAnswers(answers);
    setUnits(nextUnits);
  }

  const finish = (targets?: Nutrients) =>
    handleSubmit(async (answers) => {
      try {
        await saveAnswers(answers);
        if (targets) await saveTargets({ ...targets, source: 'suggested' });
        // Written last, because it makes the navigator leave onboarding.
        await savePreferences({ units, disclaimerAcceptedAt: new Date().toISOString() });
      } catch (error) {
        showErrorToast(error);
      }
    })();

  function acceptNotice() {
    const result = getSuggestion(schema.parse(getValues()));
    if (result.status !== 'available') return finish();
    setSuggestion(result);
    openStep('targets');
  }

  function goBack() {
    // Measurements are editable on one step only, so no other step may hold invalid ones.
    reset(getValidValues());
    setHistory(history.slice(0, -1));
  }

  return {
    step,
    control,
    trigger,
    units,
    suggestion,
    canGoBack: history.length > 0,
    isSaving: formState.isSubmitting,
    goBack,
    submitAnswer: handleSubmit(() =>
      openStep(BASE_STEPS[BASE_STEPS.findIndex((name) => name === step) + 1] ?? 'notice'),
    ),
    skipQuestions,
    changeUnits,
    acceptNotice,
    finish,
  };
}

export type Onboarding = ReturnType<typeof useOnboarding>;
