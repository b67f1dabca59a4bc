import { sandboxProof } from "../../dev/fakes/fakeVerifier.js";
import { pathOf } from "../../dev/seeds/admin.js";
import * as release from "../../functions/index.js";
import {
  closeConnections,
  connectAs,
  newAccount,
} from "../support/emulated.js";

const expiresAt = Date.UTC(2099, 0);
const proofFor = ({ uid }) =>
  sandboxProof({ accountId: uid, plus: true, expiresAt });
const entitlementOf = async ({ db, uid }) =>
  (await db.doc(pathOf(uid, "entitlements", "current")).get()).data();

afterEach(closeConnections);

test("a verified purchase is stored once, however often it is confirmed", async () => {
  const account = await newAccount();
  const { confirmPurchase } = await connectAs(account);
  await confirmPurchase(proofFor(account));
  const stored = await entitlementOf(account);
  await confirmPurchase(proofFor(account));
  expect(stored).toMatchObject({
    userId: account.uid,
    plus: true,
    expiresAt,
    source: "store",
  });
  expect(await entitlementOf(account)).toEqual(stored);
});

test("a false proof, another account's, a bare claim and a signed-out caller get nothing", async () => {
  const account = await newAccount();
  const { confirmPurchase } = await connectAs(account);
  for (const proof of [
    "forged",
    proofFor({ uid: "another" }),
    { plus: true, expiresAt },
  ]) {
    await expect(confirmPurchase(proof)).rejects.toMatchObject({
      reason: "refused",
    });
  }
  const signedOut = await connectAs({ projectId: account.projectId });
  await expect(
    signedOut.confirmPurchase(proofFor(account)),
  ).rejects.toMatchObject({ code: "functions/unauthenticated" });
  expect(await entitlementOf(account)).toBeUndefined();
});

test("the release functions grant nobody Plus without a verifier", async () => {
  const account = await newAccount();
  const request = {
    auth: { uid: account.uid },
    data: { proof: proofFor(account), plus: true, expiresAt },
  };
  await expect(release.confirmPurchase.run(request)).rejects.toMatchObject({
    code: "failed-precondition",
  });
  expect(await entitlementOf(account)).toBeUndefined();
});
