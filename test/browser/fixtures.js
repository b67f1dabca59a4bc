import { aPlan } from "@hourkept/engine/testing";
import { test as base, expect } from "@playwright/test";
import { newPhone } from "../support/browser.js";
import { QUIET_PROJECT, newAccount } from "../support/emulated.js";

// Chromium itself logs each refused request, such as a wrong password's.
const isAppFault = (message) =>
  ["error", "warning"].includes(message.type()) &&
  !message.text().startsWith("Failed to load resource");

export const test = base.extend({
  /** Opens the app on a new phone whose clock starts at `now`. Its console must stay clean. */
  openPhone: async ({ browser }, use) => {
    const faults = [];
    await use(async ({ now = aPlan().now, prepare, ...options } = {}) => {
      // A click can miss a toast that is still sliding in.
      const phone = await newPhone(browser, {
        reducedMotion: "reduce",
        ...options,
      });
      const { page } = phone;
      page.on("pageerror", (error) => faults.push(error.stack));
      page.on(
        "console",
        (message) => isAppFault(message) && faults.push(message.text()),
      );
      await page.clock.install({ time: now });
      await prepare?.(page);
      await page.goto("/");
      return phone;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  /**
   * Signs in to a new account that holds a plan; `another()` does so on a second
   * phone. Only an account `withFunctions` pays for a trigger on each seeded block.
   */
  signedIn: async ({ openPhone }, use) => {
    await use(async (plan = {}, { withFunctions, ...options } = {}) => {
      const account = await newAccount(
        plan,
        withFunctions ? undefined : QUIET_PROJECT,
      );
      const another = async (more) => {
        const phone = await openPhone({
          now: plan.now,
          projectId: account.projectId,
          ...options,
          ...more,
        });
        await phone.signIn(account.email);
        return Object.assign(phone, { account, another });
      };
      return another();
    });
  },
});

export const expectShown = async (...locators) => {
  for (const locator of locators) await expect(locator).toBeVisible();
};

export const expectNone = (locator) => expect(locator).toHaveCount(0);

/** Drags from an element's middle; `whenHeld` runs between the press and the move. */
export const drag = async (locator, [dx, dy], whenHeld) => {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await whenHeld?.();
  await mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 8 });
  await mouse.up();
};

export { expect };
