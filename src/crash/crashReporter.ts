/** An error without its message, which can quote file text and paths. */
export interface ScrubbedError {
  name: string;
  stackFrames: string[];
}

export interface CrashContext {
  /** `none` when no document is open. */
  extension: 'yaml' | 'yml' | 'other' | 'none';
  sizeBucket: 'under10KB' | 'under100KB' | 'under1MB' | 'over1MB' | 'none';
}

export interface CrashReporter {
  record(error: ScrubbedError, context: CrashContext): Promise<void>;
}

/** Errors that no `catch` and no error boundary handled. */
export interface UncaughtErrors {
  /** The platform's own handling follows when `listener` resolves to anything but true, or times out. */
  subscribe(listener: (error: unknown) => Promise<boolean>): void;
}
