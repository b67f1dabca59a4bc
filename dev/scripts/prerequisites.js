import { existsSync } from "node:fs";
import { createServer } from "node:net";
import { delimiter, join } from "node:path";

const onPath = (program) =>
  process.env.PATH.split(delimiter)
    .flatMap((folder) =>
      ["", ".exe", ".cmd"].map((ending) => join(folder, program + ending)),
    )
    .find(existsSync);

export const chromiumPath = () =>
  process.env.CHROMIUM_PATH ??
  ["chromium", "chromium-browser", "google-chrome"].map(onPath).find(Boolean);

const isBusy = (port) =>
  new Promise((resolve) => {
    const probe = createServer();
    probe.once("error", () => resolve(true));
    probe.listen(port, "127.0.0.1", () => probe.close(() => resolve(false)));
  });

/** Ends the process, naming each missing program and each busy port. */
export const requirePrerequisites = async ({ ports, needsChromium }) => {
  const busy = await Promise.all(ports.map(isBusy));
  const problems = [
    !onPath("java") &&
      "Java is missing. The Firestore emulator needs version 17 or later.",
    !onPath("firebase") &&
      "The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14",
    needsChromium &&
      !chromiumPath() &&
      "Chromium is missing. Install it, or set CHROMIUM_PATH.",
    ...ports.map(
      (port, index) =>
        busy[index] &&
        `Port ${port} is busy. Stop the program that is using it.`,
    ),
  ].filter(Boolean);
  if (!problems.length) return;
  console.error(problems.join("\n"));
  process.exit(1);
};
