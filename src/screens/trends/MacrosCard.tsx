import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MacroFigure } from '../../components/nutrition/MacroFigure';
import { MacroSplitBar } from '../../components/nutrition/MacroSplitBar';
import { Card } from '../../components/ui/Card';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { MACROS, type Macros } from '../../domain/nutrition';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';

export const MacrosCard = memo(function MacrosCard({ average }: { average: Macros }) {
  return (
    <Card style={styles.card}>
      <SectionHeader title={strings.trends.macros} />
      <MacroSplitBar macros={average} height={13} />
      <View style={styles.figures}>
        {MACROS.map((macro) => (
          <MacroFigure key={macro} macro={macro} grams={average[macro]} />
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
