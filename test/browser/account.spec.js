import { randomUUID } from "node:crypto";
import { TODAY, aBlock } from "@hourkept/engine/testing";
import { PASSWORD } from "../../dev/seeds/admin.js";
import { newAccount } from "../support/emulated.js";
import { expect, expectNone, expectShown, test } from "./fixtures.js";

const signUp = async (phone) => {
  const email = `${randomUUID()}@example.com`;
  await phone.tap("Create an account");
  await phone.fill({
    "E-mail": ` ${email.toUpperCase()} `,
    Password: PASSWORD,
  });
  await phone.tap("Sign up");
  return email;
};

test("a new user enters last week by hand, accepts a move, and finds it on a second phone", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const email = await signUp(phone);
  for (const button of ["Next", "Next", "Skip"]) await phone.tap(button);
  await expectShown(phone.text("No blocks today — add one"));

  for (const day of ["05", "06", "07", "08", "09", "10"]) {
    await phone.addBlock({
      Task: "Gym",
      Date: `2027-01-${day}`,
      "Start time": "07:00",
    });
  }
  await phone.tap("Mark Gym done");
  await phone.tap("Today");
  await phone.tap(/^Move ‘Gym’ 07:00 → 17:00/);
  await expectShown(phone.text(/^You finished 1 of 6 blocks before 09:00;/));
  await phone.tap("Accept");

  const other = await openPhone();
  await other.signIn(email);
  await other.goTo("Tasks");
  await expectShown(other.text("30 min · 17:00"), other.text("1 of 6 done"));
});

test("onboarding finds a zone by city, proposes a night worker's waking hours, and plans a first task", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signUp(phone);
  await phone.fill({ "Search by city": "sao pau" });
  await phone.tap(/^São Paulo/);
  await phone.tap("Next");
  await phone.choose("Night shifts");
  await expect(phone.field("Up at")).toHaveValue("15:00");
  await phone.tap("Next");
  await phone.tap("Start planning");
  await expectShown(phone.text("Enter a title."));
  await phone.fill({ Title: "Walk" });
  await phone.choose("Daily");
  await phone.tap("Start planning");
  await expectShown(phone.button("Walk, 15:00–15:30, Planned"));
  await expectNone(phone.text("Your phone is on London time"));
});

test("sign-in explains a wrong password and a timeout, and sends a reset link", async ({
  openPhone,
}) => {
  const { email } = await newAccount();
  const phone = await openPhone();
  await phone.fill({ "E-mail": email, Password: "wrong" });
  await phone.tap("Sign in");
  await expectShown(
    phone.text("That e-mail address and password don't match."),
  );

  await phone.page.route(/signInWithPassword/, () => {});
  await phone.tap("Sign in");
  await expect(phone.button("Sign in")).toHaveAttribute("aria-busy", "true");
  await phone.page.clock.fastForward(15_000);
  await expectShown(phone.text(/^This is taking too long/));

  await phone.tap("Forgot your password?");
  await phone.tap("Send reset link");
  await expectShown(
    phone.text(`If ${email} has an account, a link is on its way.`),
  );
});

test("with the server out of reach the app reopens on its own copy, and sign-out warns", async ({
  signedIn,
}) => {
  const phone = await signedIn({ blocks: [aBlock(`${TODAY} 09:00`)] });
  const { page } = phone;
  await page.route(
    (url) => url.origin !== process.env.APP_URL,
    (route) => route.abort(),
  );
  await phone.tap("Mark Gym done");
  await page.waitForFunction(() =>
    Object.keys(window.localStorage).some((key) => key.includes("/unsent/")),
  );
  await page.reload();
  await expectShown(
    phone.block("Gym", "Done"),
    phone.text("Offline — changes will sync"),
  );
  await phone.goTo("Settings");
  await phone.tap("Sign out");
  await expectShown(phone.text("1 change not synced yet"));
  await phone.tap("Cancel");

  await page.unrouteAll();
  await expectShown((await phone.another()).block("Gym", "Done"));
});

test("a refused edit and a failed local save are both shown, with Retry", async ({
  signedIn,
}) => {
  const phone = await signedIn({ blocks: [aBlock(`${TODAY} 09:00`)] });
  const marker = phone.account.db.doc(`deletions/${phone.account.uid}`);
  await marker.set({ finished: false });
  await phone.page.evaluate(() => {
    const used = Object.entries(window.localStorage).flat().join("").length;
    window.localStorage.setItem("x", "x".repeat(5 * 1024 * 1024 - used - 100));
  });
  await phone.tap("Mark Gym done");
  await expectShown(
    phone.button("1 change couldn't sync"),
    phone.button(/^Couldn't save on this phone/),
  );

  await Promise.all([
    marker.delete(),
    phone.page.evaluate(() => window.localStorage.removeItem("x")),
  ]);
  await phone.tap("1 change couldn't sync");
  await phone.tap("Retry");
  await expectShown((await phone.another()).block("Gym", "Done"));
  await expectNone(phone.button(/couldn't/i));
});

test("the Paywall explains a failure, a hang, a cancellation and nothing to restore", async ({
  signedIn,
}) => {
  const phone = await signedIn();
  const storeWill = (behaviours) =>
    phone.page.evaluate(
      (given) => window.hourkept.billing.behave(given),
      behaviours,
    );
  await storeWill({ getOffer: "fail" });
  await phone.goTo("Settings");
  await phone.tap(/^Get Hourkept Plus/);
  await expectShown(phone.text("The store's price couldn't be loaded."));
  await storeWill({});
  await phone.tap(/Retry$/);
  await expectShown(
    phone.text("$3.99 a month"),
    phone.text("Terms of use"),
    phone.text("Privacy policy"),
  );

  for (const [behaviours, button, message] of [
    [{ purchase: "fail" }, "Subscribe", /^The store couldn't finish that/],
    [{ purchase: "decline" }, "Subscribe", /^The purchase was cancelled/],
    [{ restore: "decline" }, "Restore", /no subscription to restore\.$/],
    [{ purchase: "hang" }, "Subscribe", /^The store is taking too long/],
  ]) {
    await storeWill(behaviours);
    await phone.tap(button);
    await phone.page.clock.fastForward(20_000);
    await expectShown(phone.text(message));
  }
  await expect(phone.button("Subscribe")).toBeEnabled();
});

test("deleting the account takes its password, and leaves nothing to sign in to", async ({
  signedIn,
}) => {
  const phone = await signedIn({}, { withFunctions: true });
  await phone.goTo("Settings");
  await phone.tap("Delete account");
  await phone.fill({ Password: "wrong" });
  await phone.tap("Delete my account");
  await expectShown(phone.text("That isn't your password."));
  await phone.fill({ Password: PASSWORD });
  await phone.tap("Delete my account");
  await phone.fill({ "E-mail": phone.account.email, Password: PASSWORD });
  await phone.tap("Sign in");
  await expectShown(
    phone.text("That e-mail address and password don't match."),
  );
});
