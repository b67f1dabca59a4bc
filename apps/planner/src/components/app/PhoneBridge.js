import { useLook } from "@hourkept/ui";
import { StatusBar } from "expo-status-bar";
import { useForeground } from "../../device/useForeground";
import { useNetwork } from "../../device/useNetwork";

/** Ties the app to the phone's status bar, network and life cycle. */
const PhoneBridge = () => {
  useForeground();
  useNetwork();
  return <StatusBar style={useLook().scheme === "dark" ? "light" : "dark"} />;
};

export default PhoneBridge;
