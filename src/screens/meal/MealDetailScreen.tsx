import { useState } from 'react';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { requestConfirmation } from '../../components/ui/confirmation';
import { EmptyState } from '../../components/ui/EmptyState';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { hideToast, showErrorToast, showToast } from '../../components/ui/toast';
import { areMealsEqual } from '../../domain/mealCopies';
import type { Meal } from '../../domain/records';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { formatRejection } from '../../i18n/formatRejection';
import { formatMealTitle } from '../../i18n/mealTitle';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useFavorites, useJournalActions, useMeal } from '../../store/journalHooks';
import { CopyMealSheet } from './editor/CopyMealSheet';
import { FavoriteButton } from './editor/FavoriteButton';
import { MealEditor, type MealChangeHandler } from './editor/MealEditor';
import { useExclusiveAction } from './useExclusiveAction';
import { useQuickLog } from './useQuickLog';

const text = strings.meal.detail;

export function MealDetailScreen({ navigation, route }: ScreenProps<'MealDetail'>) {
  const storedMeal = useMeal(route.params.mealId);
  const favorites = useFavorites();
  const { saveMeal, deleteMeal } = useJournalActions();
  const { haptics } = useServices();
  const { runAction, isRunning } = useExclusiveAction();
  const { formatRelativeDate } = useFormatters();
  const currentDate = useCurrentDate();
  const logMeal = useQuickLog();
  const [isCopying, setIsCopying] = useState(false);
  // Unsaved edits survive a change or a deletion that arrives from another device.
  const [editedMeal, setEditedMeal] = useState<Meal>();
  const meal = editedMeal ?? storedMeal;
  const isStored = (candidate: Meal) =>
    !!storedMeal && areMealsEqual(candidate, storedMeal);
  const hasChanges = !!editedMeal && !isStored(editedMeal);
  const { skipConfirmation } = useDiscardConfirmation(hasChanges);

  if (!meal) {
    return (
      <Screen header={<ScreenHeader />}>
        {!isRunning && (
          <EmptyState
            icon="trash-outline"
            title={text.missingTitle}
            message={text.missingMessage}
            action={{ label: text.goBack, onPress: navigation.goBack }}
          />
        )}
      </Screen>
    );
  }

  const changeMeal: MealChangeHandler = (getChanges) =>
    setEditedMeal((current = meal) => {
      const changedMeal = { ...current, ...getChanges(current) };
      // After a reverted edit, the screen follows the stored meal again.
      return isStored(changedMeal) ? undefined : changedMeal;
    });

  const closeScreen = () => {
    skipConfirmation();
    navigation.goBack();
  };

  const saveChanges = async () => {
    await saveMeal(meal);
    haptics.notifySuccess();
    // An item's Undo no longer applies.
    hideToast();
    closeScreen();
    if (storedMeal && storedMeal.localDate !== meal.localDate) {
      showToast({
        message: text.movedTo(formatRelativeDate(meal.localDate, currentDate)),
      });
    }
  };

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: text.deleteTitle,
      message: text.deleteMessage,
      confirmLabel: strings.common.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMeal(meal.id);
    closeScreen();
    showToast({ message: text.deleted });
  };

  const linkFavorite = (favoriteId: string) => {
    if (hasChanges) changeMeal(() => ({ favoriteId }));
    else saveMeal({ ...meal, favoriteId }).catch(showErrorToast);
  };

  const relogMeal = async () => {
    if (await logMeal(meal)) closeScreen();
  };

  const favoriteName = favorites.find(({ id }) => id === meal.favoriteId)?.name;
  // A save shows in the store before it is written; a second tap must not hit Re-log.
  const isSaveShown =
    hasChanges || !!storedMeal?.rejection || (isRunning && !!editedMeal);
  return (
    <Screen
      header={
        <ScreenHeader
          title={formatMealTitle(meal.items, favoriteName) || text.title}
          action={<FavoriteButton items={meal.items} onCreate={linkFavorite} />}
        />
      }
      footer={
        isSaveShown ? (
          <Button
            label={strings.common.save}
            disabled={meal.items.length === 0}
            onPress={() => runAction(saveChanges)}
          />
        ) : (
          <Button icon="repeat" label={text.relog} onPress={relogMeal} />
        )
      }
    >
      {!storedMeal && !isRunning && (
        <Banner
          title={text.deletedElsewhereTitle}
          message={text.deletedElsewhereMessage}
        />
      )}
      {storedMeal?.rejection && (
        <Banner
          title={text.rejectedTitle}
          message={formatRejection(storedMeal.rejection)}
        />
      )}
      <MealEditor meal={meal} onChange={changeMeal} />
      <MenuGroup>
        {meal.items.length > 0 && (
          <MenuRow
            icon="copy-outline"
            label={text.copy}
            onPress={() => setIsCopying(true)}
          />
        )}
        <MenuRow
          isDestructive
          icon="trash-outline"
          label={text.delete}
          trailing={null}
          onPress={() => runAction(confirmDeletion)}
        />
      </MenuGroup>
      <CopyMealSheet isOpen={isCopying} meal={meal} onClose={() => setIsCopying(false)} />
    </Screen>
  );
}
