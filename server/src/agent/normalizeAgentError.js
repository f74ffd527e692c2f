const MAX_ERROR_LENGTH = 500;

/** The values of a command's `error` that only the server may write. */
const RESERVED_ERRORS = ['cancelled', 'device_released'];

/**
 * Makes an agent's error text storable, or returns null when it is blank. Refusing the text would
 * refuse the whole check-in, each time that the agent repeats it.
 */
export function normalizeAgentError(error) {
  const singleLine = error
    .toWellFormed()
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();
  const text = [...singleLine].slice(0, MAX_ERROR_LENGTH).join('');
  if (text === '') return null;
  return RESERVED_ERRORS.includes(text) ? `agent: ${text}` : text;
}
