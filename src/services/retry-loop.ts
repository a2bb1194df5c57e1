import { focusManager, onlineManager } from '@tanstack/react-query';

import { calculateBackoffMs } from '@/domain/backoff';

/**
 * Runs sendPendingWork, never twice at once: when the session starts, when the phone reconnects,
 * when the app returns to the foreground, on request, and with backoff after it rejects.
 */
export class RetryLoop {
  private lastRun: Promise<void> = Promise.resolve();
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly sendPendingWork: () => Promise<void>,
    private readonly signal: AbortSignal,
  ) {
    const runIfActive = (isActive: boolean) => isActive && this.requestRun();
    const unsubscribers = [
      onlineManager.subscribe(runIfActive),
      focusManager.subscribe(runIfActive),
    ];
    signal.addEventListener('abort', () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearTimeout(this.retryTimer);
    });
    this.requestRun();
  }

  /** Starts a run in the background, unless the phone is offline. */
  requestRun(): void {
    if (onlineManager.isOnline()) void this.runNow();
  }

  /** Starts a run after the current one, and settles as that run does. */
  runNow(): Promise<void> {
    const run = this.lastRun.then(() => {
      clearTimeout(this.retryTimer);
      if (this.signal.aborted) throw new Error('The session has ended.');
      return this.sendPendingWork();
    });
    this.lastRun = run.then(
      () => {
        this.failureCount = 0;
      },
      () => this.scheduleRetry(),
    );
    return run;
  }

  private scheduleRetry(): void {
    if (this.signal.aborted) return;
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.requestRun(), calculateBackoffMs(this.failureCount));
  }
}
