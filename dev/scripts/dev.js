import { join } from "node:path";
import { PASSWORD } from "../seeds/admin.js";
import { PEOPLE } from "../seeds/people.js";
import { seedMissingAccounts } from "../seeds/seed.js";
import { portsIn, startEmulators } from "./emulators.js";
import { requirePrerequisites } from "./prerequisites.js";
import { ROOT, startService } from "./processes.js";

const CONFIG = "firebase.dev.json";
const APP_PORT = 8081;

await requirePrerequisites({ ports: [APP_PORT, ...portsIn(CONFIG)] });

console.log(
  "Starting the Firebase emulators. Their log is firebase-debug.log.",
);
await startEmulators(CONFIG, { dataFolder: "dev/.data" });
await seedMissingAccounts(Date.now());
await startService("expo", ["start", "--web", "--port", String(APP_PORT)], {
  cwd: join(ROOT, "dev"),
  env: { BROWSER: "none" },
  ready: /Waiting on/i,
});

console.log(`\nHourkept is at http://localhost:${APP_PORT}\n`);
console.log(`Test logins, with the password ${PASSWORD}:`);
for (const { email, about } of PEOPLE)
  console.log(`  ${email.padEnd(22)}${about}`);
console.log("\nCtrl-C stops everything and keeps the data in dev/.data.\n");
