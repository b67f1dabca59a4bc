import { blocksPlannedOn } from "@hourkept/engine";
import {
  createPlannerStore,
  deviceChanged,
  operations,
  selectLive,
  selectPlan,
  signIn,
} from "@hourkept/store";
import { createFakeBilling } from "../../dev/fakes/fakeBilling.js";
import { createFakeNotifier } from "../../dev/fakes/fakeNotifier.js";
import { createMemoryStorage } from "./memoryStorage.js";

export const isSynced = (state) =>
  selectLive(state) && Object.keys(state.queue).length === 0;

let launches = 0;

/**
 * A phone running the real store. Its storage, reminders and sign-in outlive a
 * restart. `server.connect(network, keychain)` gives it a connection.
 */
export const createDevice = (
  server,
  {
    clockError = 0,
    permission = "granted",
    storage = createMemoryStorage(),
    ...link
  } = {},
) => {
  const now = () => Date.now() + device.clockError;
  const device = {
    clockError,
    storage,
    network: { up: true, latency: () => 1, losesAnswer: () => false, ...link },
    keychain: {},
    billing: createFakeBilling(now),
    notifier: createFakeNotifier({ now, permission }),
    state: () => device.store.getState(),
    plan: () => selectPlan(device.state()),
    blocksOn: (date) => blocksPlannedOn(device.plan(), date),
    dispatch: (action) => device.store.dispatch(action),
    edit: (name, input) => device.dispatch(operations[name](input)),
    setOnline: (online) => {
      device.network.up = online;
      device.dispatch(deviceChanged({ online }));
    },
    signIn: async (email, password) => {
      await device.until((state) => !state.session.starting);
      await device.dispatch(signIn({ email, password }));
    },
    kill: () => device.store?.stop(),
    restart: () => {
      device.kill();
      const { billing, notifier, network, keychain } = device;
      const connect = async () => server.connect(network, keychain);
      device.store = createPlannerStore({
        storage,
        connect,
        billing,
        notifier,
        now,
        writerId: `w${(launches += 1)}`,
      });
      device.setOnline(network.up);
    },
    /** Resolves as soon as the state passes `check`. */
    until: (check) =>
      new Promise((resolve) => {
        const look = () => check(device.state()) && resolve(stop());
        const stop = device.store.subscribe(look);
        look();
      }),
  };
  device.restart();
  return device;
};
