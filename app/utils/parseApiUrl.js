/** Returns the origin of `value`, and throws unless it is an https URL. */
export function parseApiUrl(value) {
  if (!value?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received ${value}`);
  }
  return new URL(value).origin;
}
