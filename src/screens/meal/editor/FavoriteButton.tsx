import { useState } from 'react';

import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { showErrorToast, showToast } from '../../../components/ui/toast';
import { createFavorite, haveEqualItems } from '../../../domain/mealCopies';
import type { Favorite, MealItem } from '../../../domain/records';
import { strings } from '../../../i18n';
import { formatMealTitle } from '../../../i18n/mealTitle';
import { useServices } from '../../../services/ServicesContext';
import { useFavorites, useJournalActions } from '../../../store/journalHooks';
import { FavoriteNameSheet } from '../FavoriteNameSheet';

interface FavoriteButtonProps {
  items: MealItem[];
  onCreate: (favoriteId: string) => void;
}

/** The star. It is filled while a favorite has exactly these items, and then edits it. */
export function FavoriteButton({ items, onCreate }: FavoriteButtonProps) {
  const { saveFavorite, deleteFavorite } = useJournalActions();
  const { haptics } = useServices();
  const matchingFavorite = useFavorites().find((favorite) =>
    haveEqualItems(favorite.items, items),
  );
  const [sheet, setSheet] = useState<{ favorite?: Favorite }>();
  const editedFavorite = sheet?.favorite;
  const text = strings.meal.favorite;
  const closeSheet = () => setSheet(undefined);

  async function saveName(name: string) {
    if (editedFavorite) return saveFavorite({ ...editedFavorite, name });
    const favorite = createFavorite(name, items, new Date());
    await saveFavorite(favorite);
    onCreate(favorite.id);
    haptics.notifySuccess();
    showToast({ message: text.added(name) });
  }

  return (
    <>
      <IconButton
        icon={matchingFavorite ? 'star' : 'star-outline'}
        color={matchingFavorite ? 'fat' : 'text'}
        label={matchingFavorite ? text.edit : text.add}
        disabled={items.length === 0}
        onPress={() => setSheet({ favorite: matchingFavorite })}
      />
      {sheet && (
        <FavoriteNameSheet
          title={editedFavorite ? text.edit : text.add}
          initialName={editedFavorite?.name ?? formatMealTitle(items)}
          onSubmit={saveName}
          onClose={closeSheet}
        >
          {editedFavorite && (
            <Button
              variant="secondary"
              label={text.remove}
              onPress={() =>
                deleteFavorite(editedFavorite.id).then(closeSheet, showErrorToast)
              }
            />
          )}
        </FavoriteNameSheet>
      )}
    </>
  );
}
