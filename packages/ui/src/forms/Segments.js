import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { Platform, StyleSheet } from "react-native";
import { useLook } from "../theme/look";
import { TAP_SIZE } from "../theme/tokens";
import ChoiceField from "./ChoiceField";

/** The platform's segmented control for `options`, each `[value, title]`. */
const Segments = ({ options, value, onChange }) => {
  const { scheme } = useLook();
  // In a browser the library does not expose which segment is chosen.
  if (Platform.OS === "web")
    return <ChoiceField options={options} value={value} onChange={onChange} />;
  return (
    <SegmentedControl
      values={options.map(([, title]) => title)}
      selectedIndex={options.findIndex(([option]) => option === value)}
      onChange={({ nativeEvent }) =>
        onChange(options[nativeEvent.selectedSegmentIndex][0])
      }
      appearance={scheme}
      style={styles.control}
    />
  );
};

const styles = StyleSheet.create({ control: { height: TAP_SIZE } });

export default Segments;
