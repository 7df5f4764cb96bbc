import { performance } from 'node:perf_hooks';

const MEASURED_OVER_MS = 100;
const BUSY_SHARE = 0.3;

let last = performance.eventLoopUtilization();
let isBusy = false;

/** Whether the thread that answers every request has lately had enough work to delay them. */
export function isMainThreadBusy() {
  const { idle, active, utilization } = performance.eventLoopUtilization(last);
  if (idle + active >= MEASURED_OVER_MS) {
    last = performance.eventLoopUtilization();
    isBusy = utilization > BUSY_SHARE;
  }
  return isBusy;
}
