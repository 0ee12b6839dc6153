import { useState } from 'react';

import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { Sheet } from '../../components/ui/Sheet';
import type { Favorite } from '../../domain/records';
import { strings } from '../../i18n';
import { formatItemNames } from '../../i18n/mealTitle';
import { useJournalActions } from '../../store/journalHooks';
import { FavoriteNameSheet } from '../meal/FavoriteNameSheet';

interface FavoriteOptionsProps {
  favorite: Favorite;
  onDelete: () => void;
  onClose: () => void;
}

export function FavoriteOptions({ favorite, onDelete, onClose }: FavoriteOptionsProps) {
  const { saveFavorite } = useJournalActions();
  const [isRenaming, setIsRenaming] = useState(false);

  if (isRenaming) {
    return (
      <FavoriteNameSheet
        title={strings.favorites.renameTitle}
        initialName={favorite.name}
        onSubmit={(name) => saveFavorite({ ...favorite, name })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      isOpen
      title={favorite.name}
      subtitle={formatItemNames(favorite.items)}
      onClose={onClose}
    >
      <MenuGroup>
        <MenuRow
          icon="pencil"
          label={strings.favorites.rename}
          onPress={() => setIsRenaming(true)}
        />
        <MenuRow
          isDestructive
          icon="trash"
          label={strings.common.delete}
          onPress={() => {
            onClose();
            onDelete();
          }}
        />
      </MenuGroup>
    </Sheet>
  );
}
