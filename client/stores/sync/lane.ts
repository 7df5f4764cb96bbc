import { MINUTE, SECOND } from '@licol/domain/common/time';
import { logIfFault } from '../../utils/errors';

/** Runs `work` one pass at a time. A pass that fails is tried again, later each time up to `longestWait`. */
export function createLane(work: () => Promise<void>, longestWait = 5 * MINUTE) {
  let running: Promise<void> | undefined;
  let wanted = false;
  let stopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function run() {
    // Lets `wake` note this run before any of the work starts.
    await Promise.resolve();
    while (wanted && !stopped) {
      wanted = false;
      clearTimeout(retry);
      try {
        await work();
        failures = 0;
      } catch (error) {
        logIfFault('sync.pass', error);
        const wait = Math.min(longestWait, SECOND * 2 ** failures++);
        // Jitter keeps every phone from coming back at once after an outage.
        if (!stopped) retry = setTimeout(wake, wait * (0.5 + Math.random() / 2));
      }
    }
    running = undefined;
  }

  /** Resolves after a whole pass that started after this call, whether or not it got through. */
  function wake(): Promise<void> {
    wanted = true;
    return (running ??= run());
  }

  function stop() {
    stopped = true;
    clearTimeout(retry);
  }

  return { wake, stop };
}
