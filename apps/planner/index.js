import { registerRootComponent } from "expo";
import createApp from "./App";
import { createDeviceNotifier } from "./src/device/deviceNotifier";
import { readSettings } from "./src/settings";

// A store's Billing is handed in here too; docs/release.md says how to write one.
registerRootComponent(
  createApp({ ...readSettings(), notifier: createDeviceNotifier() }),
);
