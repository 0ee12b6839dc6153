import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { IconName } from '../../components/ui/Icon';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { OptionList, OptionSheet } from '../../components/ui/OptionSheet';
import { Toggle } from '../../components/ui/Toggle';
import {
  ACTIVITY_LEVELS,
  type ActivityLevel,
  type Sex,
  SEXES,
} from '../../domain/records';
import { strings } from '../../i18n';
import type { ProfileControl } from './profileForm';

const SEX_ICONS: Record<Sex, IconName> = {
  female: 'female',
  male: 'male',
  unspecified: 'person',
};

const ACTIVITY_ICONS: Record<ActivityLevel, IconName> = {
  sedentary: 'desktop',
  light: 'walk',
  moderate: 'bicycle',
  high: 'barbell',
};

const SEX_OPTIONS = SEXES.map((value) => ({
  value,
  icon: SEX_ICONS[value],
  label: strings.profile.sexes[value],
}));

const ACTIVITY_OPTIONS = ACTIVITY_LEVELS.map((value) => ({
  value,
  icon: ACTIVITY_ICONS[value],
  ...strings.profile.activities[value],
}));

const CHOICE_OPTIONS = { sex: SEX_OPTIONS, activity: ACTIVITY_OPTIONS };

interface ChoiceFieldProps {
  control: ProfileControl;
  name: keyof typeof CHOICE_OPTIONS;
}

/** Shows every option, for an onboarding step. */
export function ChoiceList({ control, name }: ChoiceFieldProps) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <OptionList<string>
      label={strings.profile[name]}
      options={CHOICE_OPTIONS[name]}
      value={value}
      onChange={onChange}
    />
  );
}

/** Shows the chosen option in a menu row, and the others in a sheet. */
export function ChoiceRow({ control, name }: ChoiceFieldProps) {
  const { value, onChange } = useController({ control, name }).field;
  const [isOpen, setIsOpen] = useState(false);
  const options = CHOICE_OPTIONS[name];
  return (
    <>
      <MenuRow
        icon={name === 'sex' ? 'person' : 'walk'}
        iconColor={name === 'sex' ? 'carbs' : 'primary'}
        label={strings.profile[name]}
        value={
          options.find((option) => option.value === value)?.label ??
          strings.profile.notSet
        }
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<string>
        isOpen={isOpen}
        title={strings.profile[name]}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function PregnancyField({ control }: { control: ProfileControl }) {
  const { value, onChange } = useController({
    control,
    name: 'pregnantOrBreastfeeding',
  }).field;
  const label = strings.profile.pregnancy;
  return (
    <MenuGroup>
      <MenuRow
        label={label}
        description={strings.profile.pregnancyDescription}
        trailing={<Toggle label={label} value={value} onChange={onChange} />}
      />
    </MenuGroup>
  );
}
