import { Platform, Switch } from "react-native";
import { useLook } from "../theme/look";
import { LOOKS } from "../theme/tokens";

const THUMB = LOOKS.light.colors.page;

const Toggle = ({ label, value, onChange }) => {
  const { colors } = useLook();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={8}
      trackColor={{ true: colors.accent, false: colors.inputOutline }}
      thumbColor={THUMB}
      {...(Platform.OS === "web" && {
        activeThumbColor: THUMB,
        style: { height: 26 },
      })}
    />
  );
};

export default Toggle;
