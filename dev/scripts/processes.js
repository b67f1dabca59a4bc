import { fileURLToPath } from "node:url";
import { execa } from "execa";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

// Everything runs on this computer, so no tool needs to call out.
const LOCAL_ONLY = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
};
Object.assign(process.env, LOCAL_ONLY);

/** Runs one of the project's tools to its end, showing its output. */
export const run = execa({ cwd: ROOT, preferLocal: true, stdio: "inherit" });

const services = [];
let stopping = null;

const signalGroup = ({ pid }, signal) => {
  try {
    process.kill(-pid, signal);
  } catch (error) {
    if (error.code !== "ESRCH") throw error;
  }
};

/** Stops every service, waits for each to finish saving, and ends the process. */
export const shutDown = (exitCode) => {
  const stop = async (service) => {
    service.kill("SIGINT");
    await service.exited;
    signalGroup(service, "SIGKILL");
  };
  stopping ??= Promise.all(services.map(stop)).then(() =>
    process.exit(exitCode),
  );
  return stopping;
};

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
  process.on(signal, () => shutDown(130));

process.on("uncaughtException", (error) => {
  if (!stopping) console.error(error.shortMessage ?? error);
  shutDown(1);
});

/**
 * Starts a long-running program, and resolves once it prints `ready`. It gets its
 * own process group, so that Ctrl-C reaches it once, through `shutDown`: a second
 * interrupt makes the emulators skip saving their data.
 */
export const startService = (command, args, { ready, quiet, ...options }) =>
  new Promise((resolve) => {
    const service = execa(command, args, {
      cwd: ROOT,
      preferLocal: true,
      detached: true,
      stdin: "ignore",
      all: true,
      buffer: false,
      reject: false,
      ...options,
    });
    let recentOutput = "";
    service.all.on("data", (chunk) => {
      recentOutput = (recentOutput + chunk).slice(-5000);
      if (!quiet) process.stdout.write(chunk);
      if (ready.test(recentOutput)) resolve();
    });
    service.exited = new Promise((exited) => service.once("exit", exited));
    service.exited.then(() => {
      if (stopping) return;
      console.error(
        `${quiet ? recentOutput : ""}\n${command} stopped unexpectedly.`,
      );
      shutDown(1);
    });
    services.push(service);
  });
