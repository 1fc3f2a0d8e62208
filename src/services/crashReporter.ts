/** Receives non-fatal errors. Reporting never blocks the caller. */
export interface CrashReporter {
  reportError: (error: unknown) => void;
}
