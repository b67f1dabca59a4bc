import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS } from "./test/support/browser.js";

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000 },
});
