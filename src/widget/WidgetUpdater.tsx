import { useEffect } from 'react';

import { buildWidgetSnapshot } from '../domain/widgetSnapshot';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { useServices } from '../services/ServicesContext';
import { useMealsInRange, useTargets } from '../store/journalHooks';
import { useSession } from '../store/sessionHooks';

/**
 * Writes the widget's snapshot whenever today's meals or the targets change, whether by an
 * edit or a pull, and clears it without an account. Mount it once the session is restored.
 */
export function WidgetUpdater() {
  const { widget } = useServices();
  const { account } = useSession();
  const date = useCurrentDate();
  const { meals, isLoaded } = useMealsInRange(date, date);
  const targets = useTargets();
  const json =
    account && isLoaded
      ? JSON.stringify(buildWidgetSnapshot(date, meals, targets))
      : undefined;

  useEffect(() => {
    if (json) widget.writeSnapshot(json);
    else widget.clearSnapshot();
  }, [json, widget]);

  return null;
}
