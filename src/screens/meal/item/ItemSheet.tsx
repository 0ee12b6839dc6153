import { useRef } from 'react';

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

  function handleEdit(item: MealItem | undefined) {
    isEditedRef.current = true;
    if (item) onChange(item);
  }

  async function dismissSheet() {
    if (isEditedRef.current) {
      if (!(await requestDiscardConfirmation())) return;
      onDiscard();
    }
    onClose();
  }

  function deleteItem() {
    onDelete();
    onClose();
  }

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
        onDone={onClose}
      />
    </Sheet>
  );
}
