import { aPlan, at } from "@hourkept/engine/testing";
import { createDevice } from "./device.js";
import { createMemoryServer } from "./memoryServer.js";

export const UID = "user";

/** Lets five seconds pass on Jest's fake clock: enough for anything under way to finish. */
export const settle = () => jest.advanceTimersByTimeAsync(5000);

export const setClock = (when) => jest.setSystemTime(at(when));

/** An account with a plan on an in-memory server, on a frozen clock. */
export const startWorld = (fields) => {
  const plan = aPlan(fields);
  jest.useFakeTimers({ now: plan.now });
  const server = createMemoryServer();
  server.seed(UID, plan);
  return {
    server,
    onServer: (kind) => server.recordsOf(UID, kind),
    addDevice: async (options) => {
      const device = createDevice(server, options);
      await device.signIn(UID);
      await settle();
      return device;
    },
  };
};
