import errorTexts from './en/errors.json';

/** Returns `{ title, message }` for `error.reason`, or a general text for any other error. */
export function describeError(error, t) {
  const reason = error.reason in errorTexts ? error.reason : 'internal_error';
  return { title: t(`errors.${reason}.title`), message: t(`errors.${reason}.message`) };
}
