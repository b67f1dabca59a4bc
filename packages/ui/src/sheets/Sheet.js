import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "../buttons/Button";
import Scroller from "../layout/Scroller";
import Text from "../text/Text";
import { themedStyles } from "../theme/look";
import { COLUMN, RADIUS, SPACE } from "../theme/tokens";

// A browser leaves the focus on the button behind the sheet.
const takeFocus = (panel) => {
  if (Platform.OS === "web" && panel && !panel.contains(document.activeElement))
    panel.focus({ preventScroll: true });
};

/**
 * A panel at the bottom of the screen; the navigator slides it in over a scrim.
 * With a `verb` it is a form, and its left button is Cancel. A `tall` one keeps
 * its height as its content changes, and a `bare` one brings its own scrolling.
 */
const Sheet = ({ title, verb, onSubmit, onClose, tall, bare, children }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top + SPACE.lg }]}
    >
      <Pressable
        style={StyleSheet.absoluteFill}
        onPress={onClose}
        accessible={false}
        tabIndex={-1}
      />
      <View
        ref={takeFocus}
        tabIndex={-1}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          (tall || bare) && styles.tall,
          { paddingBottom: bottom },
        ]}
      >
        <View style={styles.bar}>
          <View style={styles.side}>
            <Button
              kind="plain"
              title={verb ? "Cancel" : "Close"}
              color={verb ? "danger" : "accent"}
              onPress={onClose}
            />
          </View>
          <Text type="label" role="heading" centered style={styles.title}>
            {title}
          </Text>
          <View style={[styles.side, styles.end]}>
            {Boolean(verb) && (
              <Button kind="plain" title={verb} onPress={onSubmit} />
            )}
          </View>
        </View>
        {bare ? children : <Scroller>{children}</Scroller>}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: "flex-end" },
  panel: {
    ...COLUMN,
    flexShrink: 1,
    overflow: "hidden",
    outlineStyle: "solid",
    outlineWidth: 0,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.bar,
  },
  side: { minWidth: 76, alignItems: "flex-start" },
  end: { alignItems: "flex-end" },
  title: { flex: 1 },
}));

export default Sheet;
