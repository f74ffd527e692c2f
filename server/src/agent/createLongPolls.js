/** The long polls that this instance holds. A poll holds a timer and no database connection. */
export function createLongPolls() {
  const pollsByKey = new Map();
  let isClosed = false;

  return {
    /** `result` resolves to true when `key` is woken, and to false on timeout or shutdown. */
    open(key, timeoutMs) {
      const polls = pollsByKey.get(key) ?? new Set();
      const poll = {};
      poll.result = new Promise((resolve) => {
        const timer = setTimeout(() => poll.end(false), isClosed ? 0 : timeoutMs);
        poll.end = (isWoken) => {
          clearTimeout(timer);
          if (polls.delete(poll) && polls.size === 0) pollsByKey.delete(key);
          resolve(isWoken);
        };
      });
      pollsByKey.set(key, polls.add(poll));
      return poll;
    },

    wake: (key) => pollsByKey.get(key)?.forEach((poll) => poll.end(true)),

    listKeys: () => [...pollsByKey.keys()],

    close() {
      isClosed = true;
      for (const polls of pollsByKey.values()) polls.forEach((poll) => poll.end(false));
    },
  };
}
