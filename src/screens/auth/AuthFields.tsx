import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { PASSWORD_MAX_BYTES, PASSWORD_MIN_LENGTH } from '../../domain/credentials';
import { strings } from '../../i18n';

const { fields } = strings.auth;

type FieldProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof FormTextField<Values, Output>>,
  'label'
> & { label?: string };

export function EmailField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  return (
    <FormTextField
      label={fields.email}
      inputMode="email"
      autoComplete="email"
      // iOS saves and fills a password only beside a username field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

const NEW_PASSWORD_PROPS = {
  autoComplete: 'new-password',
  placeholder: fields.passwordHint(PASSWORD_MIN_LENGTH),
  passwordRules: `minlength: ${PASSWORD_MIN_LENGTH}; maxlength: ${PASSWORD_MAX_BYTES};`,
} as const;

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FieldProps<Values, Output> & { isNew?: boolean }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={fields.password}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? fields.hidePassword : fields.showPassword}
          color="textMuted"
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...(isNew && NEW_PASSWORD_PROPS)}
      {...props}
    />
  );
}

// React Native maps this standard name to the hints of iOS and Android, but its types lack it.
const BIRTH_YEAR_HINT = 'bday-year' as TextInputProps['autoComplete'];

export function BirthYearField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  return (
    <FormTextField
      label={fields.birthYear}
      inputMode="numeric"
      autoComplete={BIRTH_YEAR_HINT}
      {...props}
    />
  );
}
