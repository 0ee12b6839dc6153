import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { hideToast, showErrorToast, showToast } from '../../components/ui/toast';
import { getRemainingDraft } from '../../domain/mealDraft';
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
  const draft = useDraft();
  const meal = draft?.meal;
  const { updateDraft, replaceDraft } = useDraftActions(showErrorToast);
  const { saveMeal } = useJournalActions();
  const { haptics } = useServices();
  const { runAction } = useExclusiveAction();
  const { formatRelativeDate } = useFormatters();
  const currentDate = useCurrentDate();
  const text = strings.meal.review;

  if (!draft || !meal) return <Screen header={<ScreenHeader />}>{null}</Screen>;

  const changeMeal: MealChangeHandler = (getChanges) =>
    updateDraft(({ meal: current }) =>
      current?.id === meal.id
        ? { meal: { ...current, ...getChanges(current) }, isMealEdited: true }
        : {},
    );

  const saveDraft = async () => {
    await saveMeal(meal);
    haptics.notifySuccess();
    navigation.popToTop();
    replaceDraft(getRemainingDraft(draft, meal));
    // An item's Undo no longer applies.
    hideToast();
    if (meal.localDate !== currentDate) {
      const day = formatRelativeDate(meal.localDate, currentDate);
      showToast({ message: text.savedTo(day) });
    }
  };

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
            onPress={() => runAction(saveDraft)}
          />
        </>
      }
    >
      <MealEditor meal={meal} onChange={changeMeal} />
    </Screen>
  );
}
