import createApp from "@hourkept/planner/App";
import { registerRootComponent } from "expo";
import devConfig from "../firebase.dev.json";
import { createFakeBilling } from "./fakes/fakeBilling.js";
import { createFakeNotifier } from "./fakes/fakeNotifier.js";
import { DEMO_PROJECT, addressesIn } from "./project.js";

// Browser tests set `hourkept.firebase` before this runs, to reach their own
// emulators. They and the console drive the fakes through the same object.
globalThis.hourkept = {
  firebase: { project: DEMO_PROJECT, addresses: addressesIn(devConfig) },
  links: {
    terms: "https://example.com/terms",
    privacy: "https://example.com/privacy",
  },
  billing: createFakeBilling(),
  notifier: createFakeNotifier({
    permission:
      globalThis.localStorage?.getItem("dev/reminderPermission") ?? undefined,
    onPermission: (answer) =>
      globalThis.localStorage?.setItem("dev/reminderPermission", answer),
  }),
  ...globalThis.hourkept,
};

registerRootComponent(createApp(globalThis.hourkept));
