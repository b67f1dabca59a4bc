import { readFileSync, readdirSync } from "node:fs";
import { join, resolve } from "node:path";
import { ROOT, run } from "./processes.js";

const APP = join(ROOT, "apps/planner");
const DEV_ONLY = /^(\.\.\/|\/)*(dev|test|bench|packages\/\w+\/testing)\//;

const refuseDevFiles = (bundle, sources) => {
  if (!sources.some((source) => source.includes("packages/engine/src/"))) {
    throw new Error(`The sources of ${bundle} could not be read.`);
  }
  const found = sources.filter((source) => DEV_ONLY.test(source));
  if (found.length) throw new Error(`${bundle} holds ${found.join(", ")}.`);
  console.log(`${bundle}: ${sources.length} sources, none from dev/.`);
};

const sourcesIn = (folder) => {
  const map = readdirSync(folder).find((file) => file.endsWith(".map"));
  return JSON.parse(readFileSync(resolve(folder, map), "utf8")).sources;
};

await run(
  "expo",
  ["export", "--platform", "ios", "--platform", "android", "--source-maps"],
  {
    cwd: APP,
    stdio: ["ignore", "ignore", "inherit"],
  },
);
for (const platform of ["ios", "android"]) {
  refuseDevFiles(
    `The ${platform} bundle`,
    sourcesIn(join(APP, "dist/_expo/static/js", platform)),
  );
}

await run("npm", ["run", "build", "--workspace", "functions"]);
refuseDevFiles("The functions bundle", sourcesIn(join(ROOT, "functions/dist")));
