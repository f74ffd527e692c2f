export const timer = {
  waitMs: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
};
