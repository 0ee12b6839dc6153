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
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors, isSubmitting } = form.formState;

  const submitValues = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const code = error instanceof ApiError ? error.code : undefined;
      const field = code && fieldsByErrorCode[code];
      form.setError(field ?? 'root.server', { type: code, message: getErrorText(error) });
    }
  });

  return {
    ...form,
    isSubmitting,
    errorText: errors.root?.server?.message,
    submit: () => {
      if (!isSubmitting) void submitValues();
    },
  };
}
