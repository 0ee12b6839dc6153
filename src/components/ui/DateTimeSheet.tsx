import { useState } from 'react';

import { strings } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimeFormProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  confirmLabel?: string;
  onConfirm: (value: Date) => void;
}

interface DateTimeSheetProps extends DateTimeFormProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** The platform's date and time pickers. Confirming closes the sheet. */
export function DateTimeSheet({
  isOpen,
  title,
  onClose,
  onConfirm,
  ...props
}: DateTimeSheetProps) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <DateTimeForm
        {...props}
        onConfirm={(value) => {
          onClose();
          onConfirm(value);
        }}
      />
    </Sheet>
  );
}

function DateTimeForm({
  mode,
  value: initialValue,
  minimumDate,
  maximumDate,
  confirmLabel = strings.common.done,
  onConfirm,
}: DateTimeFormProps) {
  const { DateTimePicker } = useServices();
  const [value, setValue] = useState(initialValue);
  return (
    <>
      {mode !== 'time' && (
        <DateTimePicker
          mode="date"
          label={strings.common.date}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={setValue}
        />
      )}
      {mode !== 'date' && (
        <DateTimePicker
          mode="time"
          label={strings.common.time}
          value={value}
          onChange={setValue}
        />
      )}
      <Button label={confirmLabel} onPress={() => onConfirm(value)} />
    </>
  );
}
