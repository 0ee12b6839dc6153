import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { Sheet } from '../../components/ui/Sheet';
import { createTextSchema, LIMITS } from '../../domain/records';
import { strings } from '../../i18n';
import { useExclusiveAction } from './useExclusiveAction';

const { min, max } = LIMITS.favoriteNameLength;
const nameFormSchema = z.object({
  name: createTextSchema({ min, max }, strings.meal.item.nameError(min, max)),
});

interface FavoriteNameSheetProps {
  title: string;
  initialName: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
  /** Further actions, below the save button. */
  children?: ReactNode;
}

/** Names or renames a favorite. It is open for as long as it is mounted. */
export function FavoriteNameSheet({ title, children, ...props }: FavoriteNameSheetProps) {
  return (
    <Sheet isOpen title={title} onClose={props.onClose}>
      <FavoriteNameForm {...props} />
      {children}
    </Sheet>
  );
}

function FavoriteNameForm({
  initialName,
  onSubmit,
  onClose,
}: Omit<FavoriteNameSheetProps, 'title' | 'children'>) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: Array.from(initialName).slice(0, max).join('') },
  });
  const { runAction } = useExclusiveAction();
  const submitName = () =>
    runAction(
      handleSubmit(async ({ name }) => {
        await onSubmit(name);
        onClose();
      }),
    );
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={strings.meal.favorite.name}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitName}
      />
      <Button label={strings.meal.favorite.save} onPress={submitName} />
    </>
  );
}
