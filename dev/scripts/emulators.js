import { existsSync, mkdirSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DEMO_PROJECT, addressesIn } from "../project.js";
import { ROOT, startService } from "./processes.js";

const readConfig = (file) => JSON.parse(readFileSync(join(ROOT, file), "utf8"));

export const portsIn = (configFile) =>
  Object.values(readConfig(configFile).emulators)
    .flatMap(({ port, websocketPort }) => [port, websocketPort])
    .filter(Boolean);

/** Points the Admin SDK, here and in child processes, at a config file's emulators. */
const aimAtEmulators = (configFile) => {
  const addresses = addressesIn(readConfig(configFile));
  Object.assign(process.env, {
    GCLOUD_PROJECT: DEMO_PROJECT.projectId,
    FIRESTORE_EMULATOR_HOST: `${addresses.host}:${addresses.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${addresses.host}:${addresses.auth}`,
    EMULATOR_ADDRESSES: JSON.stringify(addresses),
  });
};

/** With a `dataFolder`, the emulators load it at the start and save to it at the end. */
export const startEmulators = async (configFile, { dataFolder } = {}) => {
  aimAtEmulators(configFile);
  const args = ["emulators:start", "--only", "auth,firestore,functions"];
  args.push("--config", configFile, "--project", DEMO_PROJECT.projectId);
  if (dataFolder) args.push("--export-on-exit", dataFolder);
  if (dataFolder && existsSync(join(ROOT, dataFolder)))
    args.push("--import", dataFolder);
  // The CLI finds its emulators through a file in the temporary folder, so the
  // dev set and the test set each need their own to run side by side.
  const TMPDIR = join(tmpdir(), `hourkept-${configFile}`);
  mkdirSync(TMPDIR, { recursive: true });
  await startService("firebase", args, {
    ready: /All emulators ready/,
    quiet: true,
    env: { TMPDIR, FUNCTIONS_DISCOVERY_TIMEOUT: "120" },
  });
};
