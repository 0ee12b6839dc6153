import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { MACROS } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/useFormatters';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useTargets, useWeights } from '../../store/journalHooks';

export function PersonalSection() {
  const { settings } = strings;
  const navigation = useAppNavigation();
  const { formatKcal } = useFormatters();
  const { formatWeight } = useWeightFormatter();
  const targets = useTargets();
  const latestWeight = useWeights().at(-1);

  function formatTargets(): string {
    if (targets.kcal !== undefined) return formatKcal(targets.kcal);
    const hasMacroTarget = MACROS.some((macro) => targets[macro] !== undefined);
    return hasMacroTarget ? settings.macroTargetsOnly : settings.notSet;
  }

  return (
    <MenuGroup title={settings.sections.you}>
      <MenuRow
        label={settings.profile}
        icon="body"
        iconColor="carbs"
        onPress={() => navigation.navigate('Profile')}
      />
      <MenuRow
        label={settings.targets}
        value={formatTargets()}
        icon="flag"
        onPress={() => navigation.navigate('Targets')}
      />
      <MenuRow
        label={settings.weight}
        value={latestWeight ? formatWeight(latestWeight.kg) : settings.notSet}
        icon="scale"
        iconColor="protein"
        onPress={() => navigation.navigate('Weight')}
      />
    </MenuGroup>
  );
}
