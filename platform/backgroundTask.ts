/** The task that refills the widgets and feeds the scorecard while the app is closed. */
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { WidgetServices } from '../core/services';

const TASK_NAME = 'plainair.refill';
/** The least wait between runs. The system picks the real moment. */
const INTERVAL_MIN = 30;

/** Must be called as the bundle loads: a launch in the background mounts no screen. */
export function defineRefillTask(services: WidgetServices): void {
  defineTask(TASK_NAME, async () => {
    try {
      await (await import('../core/widgets/refill')).refillWidgets(services);
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

export const scheduleRefills = () =>
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MIN });
