// These render bare host elements, so that the fakes also load in Node without React Native.
import { createElement } from 'react';

import type { AppleButtonProps } from '../../src/services/appleSignIn';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

/** A test picks a value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return createElement('DateTimePicker', { ...props, 'aria-label': props.label });
}

export function FakeAppleButton({ onPress }: AppleButtonProps) {
  return createElement('AppleButton', {
    accessible: true,
    role: 'button',
    'aria-label': 'Continue with Apple',
    onPress,
  });
}
