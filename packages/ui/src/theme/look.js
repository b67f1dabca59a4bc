import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { LOOKS } from "./tokens";

export const LookContext = createContext(LOOKS.light);

/** The current `{scheme, colors, tones}`. */
export const useLook = () => useContext(LookContext);

/** Makes a hook for a style sheet, which is built once for each look. */
export const themedStyles = (build) => {
  const sheets = {};
  return function useStyles() {
    const look = useLook();
    return (sheets[look.scheme] ??= StyleSheet.create(build(look)));
  };
};
