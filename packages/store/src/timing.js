/** An error that the app can explain by its `reason`. */
export const failure = (reason) => Object.assign(new Error(reason), { reason });

/** Stops waiting after `limit` milliseconds. The work itself goes on. */
export const withTimeout = (work, limit) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(failure("timeout")), limit);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/** Runs `job` once, `delay` milliseconds after the first of any number of requests. */
export const delayed = (job, delay) => {
  let timer = null;
  const cancel = () => {
    clearTimeout(timer);
    timer = null;
  };
  const request = () => {
    timer ??= setTimeout(() => {
      cancel();
      job();
    }, delay);
  };
  return { request, cancel };
};

/** Returns a function that runs jobs one after another, whether or not they fail. */
export const inTurn = () => {
  let last = Promise.resolve();
  return (job) => (last = last.then(job, job));
};

/** Calls `listener` whenever one of the values that `select` lists has changed. */
export const observe = (store, select, listener) => {
  let last = select(store.getState());
  // Redux still calls a listener that was removed during the same action.
  let stopped = false;
  const unsubscribe = store.subscribe(() => {
    const next = select(store.getState());
    if (stopped || next.every((value, index) => value === last[index])) return;
    last = next;
    listener();
  });
  return () => {
    stopped = true;
    unsubscribe();
  };
};
