import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { collectAlerts } from './deliver';

const TASK = 'collect-alerts';
/** Listings arrive once a day, so the system's floor of 15 would only cost battery. */
const MINUTES_AT_LEAST = 60;

// The app's entry imports this file, because a background launch mounts no screen.
defineTask(TASK, () =>
  collectAlerts().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

/** Lets the phone wake the closed app to collect alerts. The phone decides whether and when. */
export function collectInBackground(wanted: boolean): Promise<void> {
  return wanted ? registerTaskAsync(TASK, { minimumInterval: MINUTES_AT_LEAST }) : unregisterTaskAsync(TASK);
}
