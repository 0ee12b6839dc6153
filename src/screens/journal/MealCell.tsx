import type { ComponentProps } from 'react';

import { MealRow } from '../../components/nutrition/MealRow';
import { CardSlice } from '../../components/ui/CardSlice';

interface MealCellProps extends ComponentProps<typeof MealRow> {
  isFirst: boolean;
  isLast: boolean;
}

export function MealCell({
  meal,
  favoriteName,
  onPress,
  isFirst,
  isLast,
}: MealCellProps) {
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <MealRow meal={meal} favoriteName={favoriteName} onPress={onPress} />
    </CardSlice>
  );
}
