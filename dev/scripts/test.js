import { portsIn, startEmulators } from "./emulators.js";
import { requirePrerequisites } from "./prerequisites.js";
import { run, shutDown } from "./processes.js";
import { exportWeb, serveWeb } from "./webExport.js";

const CONFIG = "firebase.test.json";
const STAGES = ["unit", "server", "browser"];

// `npm test -- browser sync` runs one stage, and hands the rest to its runner.
const [only, ...filters] = process.argv.slice(2);
if (only && !STAGES.includes(only))
  throw new Error(`The stages are ${STAGES.join(", ")}.`);
const wanted = (stage) => !only || only === stage;
const jest = (...projects) =>
  run("jest", [...filters, "--selectProjects", ...projects]);

if (only !== "unit") {
  await requirePrerequisites({
    ports: portsIn(CONFIG),
    needsChromium: wanted("browser"),
  });
}
if (wanted("unit")) await jest("unit", "ios", "android");
if (only !== "unit")
  await Promise.all([startEmulators(CONFIG), wanted("browser") && exportWeb()]);
if (wanted("server")) await jest("server", "--runInBand");
if (wanted("browser")) {
  await serveWeb();
  await run("playwright", ["test", ...filters]);
}
await shutDown(0);
