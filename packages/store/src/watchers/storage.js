import { saveLocally } from "../operations/session.js";
import { delayed, observe } from "../timing.js";

const storedParts = ({
  records,
  queue,
  progress,
  preferences,
  session,
  device,
}) => [
  records,
  queue,
  progress,
  preferences,
  session.account,
  device.appearance,
];

/** Writes every change to the phone. */
export const watchStorage = (store) => {
  const save = delayed(() => store.dispatch(saveLocally()), 0);
  const stop = observe(store, storedParts, save.request);
  return () => {
    stop();
    save.cancel();
  };
};
