import { StyleSheet, View } from 'react-native';

import { OptionCard, type OptionCardProps } from './OptionCard';
import { Sheet } from './Sheet';

export interface Option<Value> extends Pick<
  OptionCardProps,
  'label' | 'description' | 'icon' | 'iconColor'
> {
  value: Value;
}

interface OptionListProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionList<Value extends string>({
  label,
  options,
  value: selectedValue,
  onChange,
}: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(({ value, ...option }) => (
        <OptionCard
          key={value}
          {...option}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

interface OptionSheetProps<Value extends string> extends Omit<
  OptionListProps<Value>,
  'label'
> {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string>({
  isOpen,
  title,
  onClose,
  onChange,
  ...props
}: OptionSheetProps<Value>) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <OptionList
        {...props}
        label={title}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: 10 } });
