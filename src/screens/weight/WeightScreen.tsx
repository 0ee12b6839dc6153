import { useCallback, useState } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { WeightEntry } from '../../domain/records';
import { strings } from '../../i18n';
import { useWeights } from '../../store/journalHooks';
import { WeightList } from './WeightList';
import { WeightSheet } from './WeightSheet';

export function WeightScreen() {
  const entries = useWeights();
  const [editor, setEditor] = useState<{ entry?: WeightEntry }>();
  const openEditor = useCallback((entry?: WeightEntry) => setEditor({ entry }), []);
  const latest = entries.at(-1);

  return (
    <Screen
      header={<ScreenHeader title={strings.weight.title} />}
      footer={<Button label={strings.weight.add} onPress={openEditor} />}
      isScrollable={!latest}
    >
      {latest ? (
        <WeightList entries={entries} latest={latest} onEdit={openEditor} />
      ) : (
        <EmptyState icon="scale" iconColor="protein" {...strings.weight.empty} />
      )}
      {editor && (
        <WeightSheet entry={editor.entry} onClose={() => setEditor(undefined)} />
      )}
    </Screen>
  );
}
