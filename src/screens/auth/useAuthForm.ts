import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import { getErrorText } from '../../i18n/errors';

interface AuthFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  /** The field beside which an API error is shown. Other errors become `errorText`. */
  fieldsByErrorCode?: Partial<Record<ApiErrorCode, Path<Values>>>;
  onSubmit: (values: Output) => Promise<void>;
}

/** A validated form whose input stays when `onSubmit` fails. */
export function useAuthForm<Values extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  fieldsByErrorCode = {},
  onSubmit,
}: AuthFormOptions<Values, Output>) {
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<
    Values,
    unknown,
    Output
  >({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors, isSubmitting } = formState;

  const submitValues = handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const code = error instanceof ApiError ? error.code : undefined;
      const field = code && fieldsByErrorCode[code];
      setError(field ?? 'root.server', { type: code, message: getErrorText(error) });
    }
  });

  return {
    control,
    getValues,
    setFocus,
    isSubmitting,
    errorText: errors.root?.server?.message,
    submit: () => {
      if (!isSubmitting) void submitValues();
    },
  };
}
