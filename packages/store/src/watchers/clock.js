import { MINUTE } from "@hourkept/engine";
import { reconcileOccurrences } from "../operations/save.js";
import { deviceChanged } from "../slices/device.js";

/** Moves the state's clock on each minute, and with it today and what is missed. */
export const watchClock = ({ dispatch }, { now }) => {
  let timer;
  const waitForNextMinute = () => {
    timer = setTimeout(tick, MINUTE - (now() % MINUTE));
  };
  const tick = () => {
    waitForNextMinute();
    dispatch(deviceChanged({ now: now() }));
    dispatch(reconcileOccurrences());
  };
  waitForNextMinute();
  return () => clearTimeout(timer);
};
