import { adminOf, createAccount } from "./admin.js";
import { livedPlan } from "./livedPlan.js";
import { PEOPLE } from "./people.js";

/** Creates the test logins that the emulators lack, with history up to `now`. */
export const seedMissingAccounts = async (now) => {
  const admin = adminOf();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { users } = await admin.auth.getUsers(
    PEOPLE.map(({ email }) => ({ email })),
  );
  for (const person of PEOPLE) {
    if (users.some(({ email }) => email === person.email)) continue;
    await createAccount(admin, person.email, livedPlan(person, now, timeZone));
  }
};
