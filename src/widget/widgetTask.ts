import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { toLocalDate } from '../domain/dates';
import { buildWidgetSnapshot } from '../domain/widgetSnapshot';
import type { Services } from '../services/services';
import { readStoredDay } from '../store/storedDay';

const TASK_NAME = 'refresh-widget';
const MINIMUM_INTERVAL_MINUTES = 60;

/**
 * Rewrites the widget's snapshot from storage about every hour. Call it at module scope:
 * the system runs the task without mounting the app.
 */
export function registerWidgetTask({ storage, widget }: Services): Promise<void> {
  defineTask(TASK_NAME, async () => {
    const date = toLocalDate(new Date());
    const day = await readStoredDay(storage, date);
    if (day) {
      widget.writeSnapshot(
        JSON.stringify(buildWidgetSnapshot(date, day.meals, day.targets)),
      );
    } else {
      widget.clearSnapshot();
    }
    return BackgroundTaskResult.Success;
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
