import { cameToForeground, saveLocally } from "@hourkept/store";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useDispatch } from "react-redux";
import { forgetPhoneLocale } from "./locale";

/** Saves on leaving the app, and catches up with the clock and the server on return. */
export const useForeground = () => {
  const dispatch = useDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      forgetPhoneLocale();
      dispatch(state === "active" ? cameToForeground() : saveLocally());
    });
    return () => subscription.remove();
  }, [dispatch]);
};
