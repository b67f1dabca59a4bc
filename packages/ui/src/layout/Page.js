import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../theme/look";
import { COLUMN } from "../theme/tokens";

/** A full screen, clear of the notch. Without a tab bar it avoids the keyboard too. */
const Page = ({ aboveTabs, children }) => {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: aboveTabs ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <KeyboardAvoidingView
      style={styles.page}
      behavior="padding"
      enabled={!aboveTabs}
    >
      <View style={[styles.column, insets]}>{children}</View>
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, ...COLUMN },
}));

export default Page;
