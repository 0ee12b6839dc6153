import { Banner } from '../../../components/ui/Banner';
import { MenuGroup } from '../../../components/ui/MenuGroup';
import { getUnsavedMeal, type MealDraft } from '../../../domain/mealDraft';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { strings } from '../../../i18n';
import { getErrorText } from '../../../i18n/errors';
import { formatMealTitle } from '../../../i18n/mealTitle';
import { useIsOnline } from '../../../store/sessionHooks';
import { MealShortcutRow } from './MealShortcutRow';

interface DraftNoticesProps {
  draft: MealDraft;
  /** Absent after a restart, when only the draft's status is known. */
  estimateError: unknown;
  onContinueReview: () => void;
}

export function DraftNotices({
  draft,
  estimateError,
  onContinueReview,
}: DraftNoticesProps) {
  const isOnline = useIsOnline();
  const currentDate = useCurrentDate();
  const { formatRelativeDate } = useFormatters();
  const unsavedMeal = getUnsavedMeal(draft);
  const { add, estimate } = strings.meal;
  return (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          title={add.offlineTitle}
          message={add.offlineMessage}
        />
      )}
      {isOnline && draft.status === 'estimating' && (
        <Banner tone="info" message={estimate.interrupted} />
      )}
      {isOnline && draft.status === 'failed' && (
        <Banner
          tone="danger"
          message={estimateError ? getErrorText(estimateError) : estimate.failed}
        />
      )}
      {unsavedMeal && (
        <MenuGroup>
          <MealShortcutRow
            title={formatMealTitle(unsavedMeal.items)}
            items={unsavedMeal.items}
            detail={
              unsavedMeal.localDate === currentDate
                ? add.unsavedMeal
                : add.unsavedMealOn(
                    formatRelativeDate(unsavedMeal.localDate, currentDate),
                  )
            }
            icon="create-outline"
            iconColor="warning"
            actionIcon="arrow-forward"
            formatLabel={add.continueMeal}
            onPress={onContinueReview}
          />
        </MenuGroup>
      )}
    </>
  );
}
