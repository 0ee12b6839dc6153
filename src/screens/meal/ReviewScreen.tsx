import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { hideToast, showErrorToast, showToast } from '../../components/ui/toast';
import type { Meal } from '../../domain/records';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useDraft, useDraftActions } from '../../store/draft';
import { useJournalActions } from '../../store/journalHooks';
import { FavoriteButton } from './editor/FavoriteButton';
import { MealEditor, type MealChangeHandler } from './editor/MealEditor';
import { useExclusiveAction } from './useExclusiveAction';

/** Edits the draft's meal. Going back loses nothing: Add offers to continue with it. */
export function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const meal = useDraft()?.meal;
  const { updateDraft, clearDraft } = useDraftActions(showErrorToast);
  const { saveMeal } = useJournalActions();
  const { haptics } = useServices();
  const { runAction } = useExclusiveAction();
  const { formatRelativeDate } = useFormatters();
  const currentDate = useCurrentDate();
  const text = strings.meal.review;

  if (!meal) return <Screen header={<ScreenHeader />}>{null}</Screen>;

  const changeMeal: MealChangeHandler = (getChanges) =>
    updateDraft((draft) =>
      draft.meal?.id === meal.id
        ? { meal: { ...draft.meal, ...getChanges(draft.meal) }, isMealEdited: true }
        : {},
    );

  async function saveDraft(reviewedMeal: Meal) {
    await saveMeal(reviewedMeal);
    haptics.notifySuccess();
    navigation.popToTop();
    clearDraft();
    // An item's Undo no longer applies.
    hideToast();
    if (reviewedMeal.localDate !== currentDate) {
      const day = formatRelativeDate(reviewedMeal.localDate, currentDate);
      showToast({ message: text.savedTo(day) });
    }
  }

  const isManual = meal.inputMode === 'manual';
  return (
    <Screen
      header={
        <ScreenHeader
          title={isManual ? text.manualTitle : text.title}
          action={
            <FavoriteButton
              items={meal.items}
              onCreate={(favoriteId) => changeMeal(() => ({ favoriteId }))}
            />
          }
        />
      }
      footer={
        <>
          <Text variant="small" color="textMuted" isCentered>
            {isManual ? text.manualDisclaimer : text.disclaimer}
          </Text>
          <Button
            label={strings.common.save}
            disabled={meal.items.length === 0}
            onPress={() => runAction(() => saveDraft(meal))}
          />
        </>
      }
    >
      <MealEditor meal={meal} onChange={changeMeal} />
    </Screen>
  );
}
