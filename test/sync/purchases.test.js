import { DAY } from "@hourkept/engine";
import {
  fetchOffer,
  restorePurchases,
  selectPlus,
  subscribe,
} from "@hourkept/store";
import { settle, startWorld } from "../support/fakeWorld.js";

const isPlusAfter = async (device, days) => {
  await settle();
  jest.setSystemTime(Date.now() + days * DAY);
  device.restart();
  await settle();
  return selectPlus(device.state());
};

test("a purchase whose confirmation is cut off is confirmed later", async () => {
  const device = await startWorld().addDevice();
  device.setOnline(false);
  expect(await device.dispatch(subscribe())).toBe("unconfirmed");
  expect(await isPlusAfter(device, 0)).toBe(false);
  device.setOnline(true);
  expect(await isPlusAfter(device, 0)).toBe(true);
});

test("the cached entitlement holds offline until it expires", async () => {
  const device = await startWorld().addDevice();
  await device.dispatch(subscribe());
  device.setOnline(false);
  expect([await isPlusAfter(device, 29), await isPlusAfter(device, 1)]).toEqual(
    [true, false],
  );
});

test("the store's renewal and cancellation reach the entitlement", async () => {
  const device = await startWorld().addDevice();
  await device.dispatch(subscribe());
  device.billing.announce({ plus: true, expiresAt: Date.now() + 60 * DAY });
  expect(await isPlusAfter(device, 45)).toBe(true);
  device.billing.announce({ plus: false, expiresAt: null });
  expect(await isPlusAfter(device, 0)).toBe(false);
});

test("a cancelled purchase and an empty restore grant nothing, and a silent store times out", async () => {
  const device = await startWorld().addDevice();
  device.billing.behave({
    purchase: "decline",
    restore: "decline",
    getOffer: "hang",
  });
  expect([
    await device.dispatch(subscribe()),
    await device.dispatch(restorePurchases()),
  ]).toEqual(["cancelled", "nothingToRestore"]);
  const offer = device.dispatch(fetchOffer()).catch(({ reason }) => reason);
  await jest.advanceTimersByTimeAsync(15_000);
  expect([await offer, selectPlus(device.state())]).toEqual(["timeout", false]);
});
