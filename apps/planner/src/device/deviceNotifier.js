import { REMINDER_SNOOZE_MINUTES } from "@hourkept/store";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL = "reminders";
const CATEGORY = "block";
const BUTTONS = {
  done: "Done",
  snooze: `Snooze ${REMINDER_SNOOZE_MINUTES} min`,
};

const IN_A_BROWSER = {
  getPermission: async () => "unavailable",
  listPending: async () => [],
  onResponse: () => () => {},
};

// Android 13 reports "denied" before it has ever asked, so the status cannot be used.
const permissionFrom = ({ granted, canAskAgain }) => {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
};

const register = async () => {
  // Android 13 shows no prompt until a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: "Block reminders",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  // A button must open the app, or it does nothing once the app has been killed.
  await Notifications.setNotificationCategoryAsync(
    CATEGORY,
    Object.entries(BUTTONS).map(([identifier, buttonTitle]) => ({
      identifier,
      buttonTitle,
      options: { opensAppToForeground: true },
    })),
  );
};

const onResponse = (listener) => {
  const deliver = ({ actionIdentifier, notification: { request } }) => {
    Notifications.clearLastNotificationResponse();
    Notifications.dismissNotificationAsync(request.identifier);
    listener({
      blockId: request.identifier,
      at: request.content.data.at,
      action: actionIdentifier in BUTTONS ? actionIdentifier : "open",
    });
  };
  const subscription =
    Notifications.addNotificationResponseReceivedListener(deliver);
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) deliver(launchedBy);
  return () => subscription.remove();
};

/** The Notifier on the phone's local notifications. A reminder's identifier is its block's id. */
export const createDeviceNotifier = () => {
  if (Platform.OS === "web") return IN_A_BROWSER;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const registered = register();

  return {
    getPermission: async () =>
      permissionFrom(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      await registered;
      return (await Notifications.requestPermissionsAsync()).granted
        ? "granted"
        : "denied";
    },
    schedule: async (blockId, at, title) => {
      await registered;
      // iOS throws on a time that has just passed.
      if (at <= Date.now()) return;
      await Notifications.scheduleNotificationAsync({
        identifier: blockId,
        content: {
          title,
          body: "It's time to start.",
          sound: true,
          categoryIdentifier: CATEGORY,
          data: { at },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL,
        },
      });
    },
    cancel: (blockId) =>
      Notifications.cancelScheduledNotificationAsync(blockId),
    listPending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier, content }) => ({
          blockId: identifier,
          at: content.data.at,
          title: content.title,
        }),
      ),
    onResponse,
  };
};
