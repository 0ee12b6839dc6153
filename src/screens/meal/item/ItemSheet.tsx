import { useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { IconButton } from '../../../components/ui/IconButton';
import { Sheet } from '../../../components/ui/Sheet';
import type { MealItem } from '../../../domain/records';
import { requestDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { strings } from '../../../i18n';
import { ItemForm } from './ItemForm';

interface ItemSheetProps {
  itemId: string;
  /** Absent for a new item. */
  initialItem?: MealItem;
  /** Called on each valid edit, so that the totals and the draft follow the typing. */
  onChange: (item: MealItem) => void;
  onDiscard: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** The item editor. It is open for as long as it is mounted. */
export function ItemSheet({
  itemId,
  initialItem,
  onChange,
  onDiscard,
  onDelete,
  onClose,
}: ItemSheetProps) {
  const isEditedRef = useRef(false);
  const text = strings.meal.item;

  // An edit renders the parent with new callbacks, which would render the sheet a second time.
  const closeSheet = useLatestCallback(onClose);

  const handleEdit = useLatestCallback((item: MealItem | undefined) => {
    isEditedRef.current = true;
    if (item) onChange(item);
  });

  const dismissSheet = useLatestCallback(async () => {
    if (isEditedRef.current) {
      if (!(await requestDiscardConfirmation())) return;
      onDiscard();
    }
    onClose();
  });

  const deleteItem = useLatestCallback(() => {
    onDelete();
    onClose();
  });

  return (
    <Sheet
      isOpen
      title={initialItem ? text.editTitle : text.addTitle}
      onClose={dismissSheet}
      action={
        initialItem && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={text.remove}
            onPress={deleteItem}
          />
        )
      }
    >
      <ItemForm
        itemId={itemId}
        initialItem={initialItem}
        onEdit={handleEdit}
        onDone={closeSheet}
      />
    </Sheet>
  );
}
