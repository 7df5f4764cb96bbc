import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'reminder-upkeep';
const EVERY_MINUTES = 60;

/** Android's WorkManager runs `work` with the app closed, when it sees fit and there is a network. */
export async function runInBackground(work: () => Promise<unknown>) {
  defineTask(TASK, () => work().then(() => BackgroundTaskResult.Success));
  await registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
