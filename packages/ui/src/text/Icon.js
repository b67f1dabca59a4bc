import Ionicons from "@expo/vector-icons/Ionicons";
import { useLook } from "../theme/look";

/** Decorative: whatever holds it carries the label. Coloured as `Text` is. */
const Icon = ({ name, size = 20, color = "text", tone }) => {
  const { colors, tones } = useLook();
  return (
    <Ionicons
      name={name}
      size={size}
      color={tone ? tones[tone].ink : colors[color]}
      aria-hidden
    />
  );
};

export default Icon;
