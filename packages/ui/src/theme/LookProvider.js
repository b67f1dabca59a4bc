import { useEffect } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import { LookContext } from "./look";
import { LOOKS } from "./tokens";

/** `appearance` is "light", "dark", or "system" to follow the phone. */
const LookProvider = ({ appearance, children }) => {
  const system = useColorScheme();
  const followsSystem = appearance === "system";

  useEffect(() => {
    // The keyboard and the pickers' dialogs follow this, not our tokens.
    if (Platform.OS !== "web")
      Appearance.setColorScheme(followsSystem ? "unspecified" : appearance);
  }, [appearance, followsSystem]);

  const look = LOOKS[followsSystem ? system : appearance] ?? LOOKS.light;
  return <LookContext value={look}>{children}</LookContext>;
};

export default LookProvider;
