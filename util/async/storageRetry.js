import { sleep } from '../time/durations';

const ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 100;

/** Runs a storage operation, repeating it after a failure. Rejects with the last error. */
export async function retryStorageOperation(runOperation) {
  for (let attempt = 1; attempt < ATTEMPT_COUNT; attempt += 1) {
    try {
      return await runOperation();
    } catch {
      await sleep(RETRY_DELAY_MS);
    }
  }
  return runOperation();
}
