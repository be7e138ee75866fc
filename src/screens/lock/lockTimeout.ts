const LOCK_TIMEOUT_MS = 30_000;

/** A negative duration means that the clock was set back, which also locks. */
export const shouldLock = (backgroundDurationMs: number): boolean =>
  backgroundDurationMs >= LOCK_TIMEOUT_MS || backgroundDurationMs < 0;
