import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/** Fixed phrases of SQLite and Hermes. The rest of a message can quote the user's data. */
const ALLOWED_MESSAGE_PATTERN = new RegExp(
  [
    '(?:CHECK|UNIQUE|FOREIGN KEY|NOT NULL) constraint failed',
    'database or disk is full',
    'database is locked',
    'database disk image is malformed',
    'unable to open database file',
    'is not a function',
    'Cannot read property',
    'Maximum call stack size exceeded',
    'Maximum update depth exceeded',
  ].join('|')
);
const ERROR_CLASS_PATTERN = /^[A-Za-z]*(?:Error|Exception)$/;
const BUNDLE_FILE_PATTERN = /^app:\/\/\/(?:main\.jsbundle|index\.android\.bundle)$/;

/**
 * Keeps positions only, from which the source map restores the names. The stack parser can mistake
 * a line of a multi-line message for a frame and put its text in `function` or `filename`.
 */
function filterFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter((frame) => BUNDLE_FILE_PATTERN.test(frame.filename ?? ''))
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
}

function filterException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_CLASS_PATTERN.test(type) ? type : 'Error',
    value: ALLOWED_MESSAGE_PATTERN.exec(value)?.[0] ?? '[Filtered]',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: filterFrames(stacktrace?.frames ?? []) },
  };
}

/** Builds a new event from allowed fields, so that a field added by a later SDK is dropped. */
export function filterCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(filterException) },
  };
}
