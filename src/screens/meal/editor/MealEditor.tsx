import { StyleSheet } from 'react-native';

import { NutritionSummary } from '../../../components/nutrition/NutritionSummary';
import { MenuGroup } from '../../../components/ui/MenuGroup';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Text } from '../../../components/ui/Text';
import { sumNutrients } from '../../../domain/nutrition';
import type { Meal } from '../../../domain/records';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { CaptureNotices } from '../../capture/CaptureNotices';
import { PhotoButton } from '../../capture/PhotoButton';
import { PhotoPreview } from '../../capture/PhotoPreview';
import { usePhotoCapture } from '../../capture/usePhotoCapture';
import { ItemList } from './ItemList';
import { MealTimeChips } from './MealTimeChips';

/** Takes a function, because a photo or an Undo can arrive after other edits. */
export type MealChangeHandler = (getChanges: (meal: Meal) => Partial<Meal>) => void;

interface MealEditorProps {
  meal: Meal;
  onChange: MealChangeHandler;
}

/** The body of Review and Meal detail. */
export function MealEditor({ meal, onChange }: MealEditorProps) {
  const photo = usePhotoCapture({
    onChange: (photoPath) => onChange(() => ({ photoPath })),
  });
  const text = strings.meal.editor;
  return (
    <>
      <NutritionSummary
        nutrients={sumNutrients(meal.items)}
        kcalCaption={text.kcalTotal}
      />
      <MealTimeChips meal={meal} onChange={(changes) => onChange(() => changes)} />
      <ItemList
        items={meal.items}
        onChange={(updateItems) =>
          onChange(({ items }) => ({ items: updateItems(items) }))
        }
      />
      {meal.sourceText !== '' && (
        <MenuGroup title={text.sourceText}>
          <Text color="textMuted" selectable style={styles.sourceText}>
            {meal.sourceText}
          </Text>
        </MenuGroup>
      )}
      <PhotoPreview photoPath={meal.photoPath} capture={photo} />
      {!meal.photoPath && (
        <MenuGroup>
          <MenuRow label={text.addPhoto} trailing={<PhotoButton capture={photo} />} />
        </MenuGroup>
      )}
      <CaptureNotices photo={photo} />
    </>
  );
}

const styles = StyleSheet.create({ sourceText: { paddingVertical: spacing.lg } });
