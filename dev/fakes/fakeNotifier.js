/**
 * Keeps reminders in memory.
 *
 * - `willAnswer("denied")` sets what the person says at the prompt.
 * - `setPermission("granted")` stands for a change in the phone's settings.
 * - `respond({blockId, at, action})` taps a reminder or one of its buttons.
 */
export const createFakeNotifier = ({
  now = Date.now,
  permission: initial = "undetermined",
  onPermission,
} = {}) => {
  const listeners = new Set();
  let reminders = [];
  let permission = initial;
  let answer = "granted";

  const setPermission = (next) => {
    permission = next;
    onPermission?.(next);
  };

  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      if (permission === "undetermined") setPermission(answer);
      return permission;
    },
    schedule: async (blockId, at, title) => {
      reminders.push({ blockId, at, title });
    },
    cancel: async (blockId) => {
      reminders = reminders.filter((reminder) => reminder.blockId !== blockId);
    },
    listPending: async () => reminders.filter(({ at }) => at > now()),
    onResponse: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    willAnswer: (next) => {
      answer = next;
    },
    setPermission,
    respond: (response) => listeners.forEach((listener) => listener(response)),
  };
};
