import { getYamlExtension } from '../files/getYamlExtension';
import type { CrashContext, ScrubbedError } from './crashReporter';

const STACK_FRAME =
  /^\s*at (?:async |new )?(?:([\w$.<>]+) \()?.*:(\d+:\d+)\)?$/;

/** Returns the part of `stack` after `message`, whose lines could look like frames. */
function removeMessage({ stack = '', message }: Error): string {
  const messageIndex = stack.indexOf(message);
  return messageIndex === -1 ? '' : stack.slice(messageIndex + message.length);
}

/** Keeps the class name, and the function name and position of each frame. */
export function scrubError(error: unknown): ScrubbedError {
  if (!(error instanceof Error)) return { name: typeof error, stackFrames: [] };
  const stackFrames = removeMessage(error)
    .split('\n')
    .map(line => STACK_FRAME.exec(line))
    .filter(match => match !== null)
    .map(
      ([, functionName = 'anonymous', position]) =>
        `${functionName}@${position}`,
    );
  return { name: error.constructor.name, stackFrames };
}

function getSizeBucket(size: number): CrashContext['sizeBucket'] {
  if (size < 10 * 1024) return 'under10KB';
  if (size < 100 * 1024) return 'under100KB';
  return size < 1024 * 1024 ? 'under1MB' : 'over1MB';
}

/** Reduces the open document, if any, to its extension and size bucket. */
export function scrubDocument(
  document: { displayName: string; text: string } | null,
): CrashContext {
  if (!document) return { extension: 'none', sizeBucket: 'none' };
  return {
    extension: getYamlExtension(document.displayName) ?? 'other',
    sizeBucket: getSizeBucket(document.text.length),
  };
}
