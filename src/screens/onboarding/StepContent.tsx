import { NutritionSummary } from '../../components/nutrition/NutritionSummary';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { UNIT_SYSTEMS } from '../../domain/records';
import { strings } from '../../i18n';
import { MeasurementFields } from '../profile/MeasurementFields';
import { ChoiceList, PregnancyField } from '../profile/ProfileFields';
import { SuggestionBreakdown } from '../targets/SuggestionBreakdown';
import { MedicalNotice } from './MedicalNotice';
import type { Onboarding } from './useOnboarding';

const text = strings.onboarding;
const UNIT_OPTIONS = UNIT_SYSTEMS.map((value) => ({ value, label: text.units[value] }));

export function StepContent({ onboarding }: { onboarding: Onboarding }) {
  const { step, control, trigger, units, suggestion, changeUnits } = onboarding;

  switch (step) {
    case 'sex':
    case 'activity':
      return <ChoiceList control={control} name={step} />;
    case 'measurements':
      return (
        <>
          <SegmentedControl
            label={text.unitsLabel}
            options={UNIT_OPTIONS}
            value={units}
            onChange={changeUnits}
          />
          <MeasurementFields control={control} trigger={trigger} units={units} />
        </>
      );
    case 'pregnancy':
      return <PregnancyField control={control} />;
    case 'notice':
      return <MedicalNotice />;
    case 'targets':
      return (
        suggestion && (
          <>
            <NutritionSummary
              nutrients={suggestion.targets}
              kcalCaption={strings.targets.kcalCaption}
            />
            <SuggestionBreakdown suggestion={suggestion} units={units} />
          </>
        )
      );
  }
}
