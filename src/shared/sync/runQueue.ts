/** A background run uploads steps and skips the data that only screens need. */
export type SyncMode = 'foreground' | 'background';
export type SyncStage = (mode: SyncMode) => Promise<void>;

/**
 * Runs `stage`, which must not reject, one at a time. All requests made during a run share one
 * further run, in foreground mode if any of them asked for it.
 */
export function createRunQueue(stage: SyncStage): SyncStage {
  let lastRun = Promise.resolve();
  let requestedModes: SyncMode[] = [];

  function startRequestedRun(): Promise<void> {
    const mode = requestedModes.includes('foreground') ? 'foreground' : 'background';
    requestedModes = [];
    return stage(mode);
  }

  return (mode) => {
    if (requestedModes.length === 0) lastRun = lastRun.then(startRequestedRun);
    requestedModes.push(mode);
    return lastRun;
  };
}
