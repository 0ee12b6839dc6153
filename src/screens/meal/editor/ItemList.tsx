import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MenuGroup } from '../../../components/ui/MenuGroup';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { showToast } from '../../../components/ui/toast';
import { createId } from '../../../domain/ids';
import { LIMITS, type MealItem } from '../../../domain/records';
import { useIsFirstFrame } from '../../../hooks/useIsFirstFrame';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { ItemSheet } from '../item/ItemSheet';
import { ItemRow } from './ItemRow';

interface ItemListProps {
  items: MealItem[];
  onChange: (updateItems: (items: MealItem[]) => MealItem[]) => void;
}

interface OpenItem {
  itemId: string;
  initialItem?: MealItem;
}

function upsertItem(items: MealItem[], item: MealItem, index = items.length): MealItem[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items.slice(0, index), item, ...items.slice(index)];
}

/** A meal's items with their editor, which opens at once for a meal without items. */
export function ItemList({ items, onChange }: ItemListProps) {
  const [openItem, setOpenItem] = useState<OpenItem | undefined>(() =>
    items.length === 0 ? { itemId: createId() } : undefined,
  );
  // The screen slides in without waiting for the editor's fields.
  const isFirstFrame = useIsFirstFrame();
  const editItem = useCallback(
    (item: MealItem) => setOpenItem({ itemId: item.id, initialItem: item }),
    [],
  );
  const text = strings.meal.editor;
  const isFull = items.length >= LIMITS.itemCount.max;

  const putItem = (item: MealItem, index?: number) =>
    onChange((current) => upsertItem(current, item, index));
  const removeItem = (itemId: string) =>
    onChange((current) => current.filter(({ id }) => id !== itemId));

  function deleteItem(itemId: string) {
    const index = items.findIndex(({ id }) => id === itemId);
    const item = items[index];
    if (!item) return;
    removeItem(itemId);
    showToast({
      message: strings.meal.item.removed(item.name),
      action: { label: strings.common.undo, onPress: () => putItem(item, index) },
    });
  }

  return (
    <>
      <MenuGroup>
        {items.map((item) => (
          <ItemRow key={item.id} item={item} onPress={editItem} />
        ))}
        {(items.length === 0 || isFull) && (
          <Text color="textMuted" style={styles.note}>
            {isFull ? text.itemLimit(LIMITS.itemCount.max) : text.noItems}
          </Text>
        )}
        {!isFull && (
          <TextButton
            icon="add-circle-outline"
            label={text.addItem}
            onPress={() => setOpenItem({ itemId: createId() })}
            style={styles.addButton}
          />
        )}
      </MenuGroup>
      {openItem && !isFirstFrame && (
        <ItemSheet
          key={openItem.itemId}
          {...openItem}
          onChange={putItem}
          onDiscard={() =>
            openItem.initialItem
              ? putItem(openItem.initialItem)
              : removeItem(openItem.itemId)
          }
          onDelete={() => deleteItem(openItem.itemId)}
          onClose={() => setOpenItem(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.lg },
  addButton: { minHeight: 50, justifyContent: 'flex-start' },
});
