import { hideToast } from "@hourkept/ui";
import { createNavigationContainerRef } from "@react-navigation/native";
import { Keyboard } from "react-native";

export const navigationRef = createNavigationContainerRef();

/** Opens a sheet from anywhere, including a toast or a reminder. */
export const openSheet = (name, params) => {
  // Either would cover the sheet's lowest buttons.
  hideToast();
  Keyboard.dismiss();
  navigationRef.navigate(name, params);
};
