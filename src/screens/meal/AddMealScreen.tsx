import { startTransition, useCallback, useEffect, useState } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { hideToast, showErrorToast } from '../../components/ui/toast';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { strings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useDraft, useDraftActions } from '../../store/draft';
import { AddMealForm } from './add/AddMealForm';

export function AddMealScreen({ route }: ScreenProps<'AddMeal'>) {
  const date = route.params?.date;
  const currentDate = useCurrentDate();
  const draft = useDraft();
  const { openDraft } = useDraftActions(showErrorToast);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const text = strings.meal.add;

  const loadDraft = useCallback(() => {
    openDraft(date).then(
      // The screen slides in with its header while the form renders.
      () => startTransition(() => setStatus('ready')),
      () => setStatus('failed'),
    );
  }, [openDraft, date]);
  // `currentDate` makes a screen that was left open overnight resume on the new day.
  useEffect(loadDraft, [loadDraft, currentDate]);
  // The previous meal's toast would cover the Estimate button.
  useEffect(() => hideToast(), []);

  if (status === 'ready' && draft)
    return <AddMealForm draft={draft} requestedDate={date} />;
  return (
    <Screen header={<ScreenHeader leading="close" title={text.title} />}>
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle"
          iconColor="warning"
          title={text.draftErrorTitle}
          message={text.draftErrorMessage}
          action={{ label: strings.common.tryAgain, onPress: loadDraft }}
        />
      )}
    </Screen>
  );
}
