import { useState } from 'react';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { showErrorToast } from '../../components/ui/toast';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import type { Formatters } from '../../i18n/formatters';
import { getPartitionPeriod, getPartitionType } from '../../store/journal/partitions';
import { useStores } from '../../store/StoreProvider';
import { useJournal, useJournalState } from '../../store/useJournalState';

function describePartitions(keys: readonly string[], { formatDate }: Formatters): string {
  const descriptions = keys.map((key) => {
    const type = getPartitionType(key);
    if (type !== 'meals') return strings.sync.otherParts[type];
    return strings.sync.formatMonthMeals(
      formatDate(`${getPartitionPeriod(key)}-01`, 'month'),
    );
  });
  return [...new Set(descriptions)].join(', ');
}

/** Tells the user about stored data that was corrupt or could not be read. */
export function StorageNotices() {
  const formatters = useFormatters();
  const { sync } = useStores();
  const journal = useJournal();
  const corruptKeys = useJournalState((state) => state.progress.corruptPartitionKeys);
  const unreadableKeys = useJournalState((state) => state.unreadableKeys);
  // The sheet closes even when the dismissal cannot be stored.
  const [dismissedKeys, setDismissedKeys] = useState<readonly string[]>();
  const [isUnreadableDismissed, setIsUnreadableDismissed] = useState(false);
  const { corruptData, unreadableMonths } = strings.sync;

  function dismissCorruptNotice() {
    setDismissedKeys(corruptKeys);
    journal
      ?.update(() => ({ progress: { corruptPartitionKeys: [] } }))
      .catch(showErrorToast);
  }

  function retryLoading() {
    journal?.loadPartitions().then(sync.syncNow, showErrorToast);
  }

  if (corruptKeys.length > 0 && corruptKeys !== dismissedKeys) {
    return (
      <Sheet isOpen title={corruptData.title} onClose={dismissCorruptNotice}>
        <Text color="textMuted">
          {corruptData.formatMessage(describePartitions(corruptKeys, formatters))}
        </Text>
        <Button label={corruptData.dismiss} onPress={dismissCorruptNotice} />
      </Sheet>
    );
  }
  if (unreadableKeys.length === 0 || isUnreadableDismissed) return null;
  return (
    <Sheet
      isOpen
      title={unreadableMonths.title}
      onClose={() => setIsUnreadableDismissed(true)}
    >
      <Text color="textMuted">
        {unreadableMonths.formatMessage(describePartitions(unreadableKeys, formatters))}
      </Text>
      <Button label={strings.common.tryAgain} onPress={retryLoading} />
    </Sheet>
  );
}
