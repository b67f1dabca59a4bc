import { Platform } from "react-native";

const GOOGLE_PLAY = {
  name: "Google Play",
  subscriptionsUrl: "https://play.google.com/store/account/subscriptions",
};

/** Where this phone's subscriptions are bought and cancelled. */
export const APP_STORE = Platform.select({
  ios: {
    name: "the App Store",
    subscriptionsUrl: "https://apps.apple.com/account/subscriptions",
  },
  android: GOOGLE_PLAY,
  default: { ...GOOGLE_PLAY, name: "your phone's app store" },
});
