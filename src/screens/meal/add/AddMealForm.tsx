import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { requestConfirmation } from '../../../components/ui/confirmation';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { TextButton } from '../../../components/ui/TextButton';
import { showErrorToast } from '../../../components/ui/toast';
import type { LocalDate } from '../../../domain/dates';
import {
  createDraft,
  getUnsavedMeal,
  hasDraftInput,
  isDraftTextTooLong,
  startManualReview,
  type MealDraft,
} from '../../../domain/mealDraft';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { requestDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { strings } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/routes';
import { useDraftActions } from '../../../store/draft';
import { spacing } from '../../../theme/tokens';
import { MEAL_TYPE_OPTIONS } from '../mealTypeOptions';
import { useExclusiveAction } from '../useExclusiveAction';
import { AddMealFooter } from './AddMealFooter';
import { DraftDateChip } from './DraftDateChip';
import { DraftNotices } from './DraftNotices';
import { EstimateProgress } from './EstimateProgress';
import { FrequentMeals } from './FrequentMeals';
import { MealTextBox } from './MealTextBox';
import { useEstimate } from './useEstimate';

interface AddMealFormProps {
  draft: MealDraft;
  /** The day that Add was opened for; clearing the draft returns to it. */
  requestedDate?: LocalDate;
}

const confirmReplacement = () => requestConfirmation(strings.meal.add.replace);

export function AddMealForm({ draft, requestedDate }: AddMealFormProps) {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const { updateDraft, replaceDraft } = useDraftActions(showErrorToast);
  const { runAction } = useExclusiveAction();
  const openReview = () => navigation.navigate('Review');
  const { estimateDraft, cancelEstimate, isEstimating, error } = useEstimate(openReview);
  const [isInputRequired, setIsInputRequired] = useState(false);
  const hasInput = hasDraftInput(draft);
  const hasUnsavedMeal = getUnsavedMeal(draft) !== undefined;
  const text = strings.meal.add;
  useAndroidBack(cancelEstimate, isEstimating);

  async function submitEstimate() {
    setIsInputRequired(!hasInput);
    if (!hasInput) return;
    if (hasUnsavedMeal && draft.isMealEdited && !(await confirmReplacement())) return;
    await estimateDraft(draft);
  }

  async function logManually() {
    if (hasUnsavedMeal && !(await confirmReplacement())) return;
    setIsInputRequired(false);
    updateDraft((current) => startManualReview(current, new Date()));
    openReview();
  }

  async function resetDraft() {
    if (!(await requestDiscardConfirmation())) return;
    setIsInputRequired(false);
    replaceDraft(createDraft(requestedDate ?? currentDate, new Date()));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading="close"
          title={text.title}
          action={
            (hasInput || hasUnsavedMeal) &&
            !isEstimating && <TextButton label={text.clear} onPress={resetDraft} />
          }
        />
      }
      footer={
        <AddMealFooter
          isEstimating={isEstimating}
          disabled={isDraftTextTooLong(draft)}
          onEstimate={() => runAction(submitEstimate)}
          onLogManually={() => runAction(logManually)}
          onCancel={cancelEstimate}
        />
      }
    >
      {isEstimating ? (
        <EstimateProgress draft={draft} />
      ) : (
        <DraftNotices draft={draft} estimateError={error} onContinueReview={openReview} />
      )}
      {/* Hidden, not unmounted: a remounted text box would raise the keyboard over Review. */}
      <View style={[styles.form, isEstimating && styles.hidden]}>
        <DraftDateChip
          date={draft.date}
          onChange={(date) => updateDraft(() => ({ date }))}
        />
        <SegmentedControl
          label={strings.meal.mealType}
          options={MEAL_TYPE_OPTIONS}
          value={draft.mealType}
          onChange={(mealType) => updateDraft(() => ({ mealType }))}
        />
        <MealTextBox draft={draft} isInputMissing={isInputRequired && !hasInput} />
        <FrequentMeals date={draft.date} mealType={draft.mealType} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.block },
  hidden: { display: 'none' },
});
