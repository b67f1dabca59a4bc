import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createDeviceNotifier } from "./deviceNotifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: () => {},
  })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({
    granted: false,
    status: "denied",
  })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: 1000 });
});

test("the prompt comes after Android's channel and after buttons that open the app", async () => {
  expect(await createDeviceNotifier().requestPermission()).toBe("denied");
  const [prompt] =
    Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  const channels =
    Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channels.map((order) => order < prompt)).toEqual(
    Platform.OS === "android" ? [true] : [],
  );
  expect(
    Notifications.setNotificationCategoryAsync.mock.lastCall[1],
  ).toMatchObject(
    ["done", "snooze"].map((identifier) => ({
      identifier,
      options: { opensAppToForeground: true },
    })),
  );
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, status: "denied", canAskAgain: true }, "undetermined"],
  [{ granted: false, status: "denied", canAskAgain: false }, "denied"],
])("the phone's %j means %s", async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await createDeviceNotifier().getPermission()).toBe(permission);
});

test("a reminder is scheduled under its block's id and listed back, unless its time has passed", async () => {
  const notifier = createDeviceNotifier();
  await notifier.schedule("past", 1000, "Run");
  await notifier.schedule("block", 5000, "Gym");
  const requests = Notifications.scheduleNotificationAsync.mock.calls.flat();
  expect(requests).toMatchObject([
    {
      identifier: "block",
      trigger: { type: "date", date: 5000, channelId: "reminders" },
    },
  ]);

  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(requests);
  expect(await notifier.listPending()).toEqual([
    { blockId: "block", at: 5000, title: "Gym" },
  ]);
  await notifier.cancel("block");
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    "block",
  );
});

test("responses include the one that launched the app", () => {
  const responseWith = (actionIdentifier) => ({
    actionIdentifier,
    notification: {
      request: { identifier: "block", content: { data: { at: 5000 } } },
    },
  });
  Notifications.getLastNotificationResponse.mockReturnValue(
    responseWith("done"),
  );
  const listener = jest.fn();
  createDeviceNotifier().onResponse(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
    responseWith("expo.modules.notifications.actions.DEFAULT"),
  );
  expect(listener.mock.calls.flat()).toEqual(
    ["done", "open"].map((action) => ({ blockId: "block", at: 5000, action })),
  );
});
