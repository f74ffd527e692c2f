/** Mounted once per signed-in user. */
export function useDraftSubmission() {}
