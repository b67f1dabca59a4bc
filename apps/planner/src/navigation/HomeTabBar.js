import {
  COLUMN,
  Icon,
  RADIUS,
  Row,
  SPACE,
  Text,
  Touchable,
  themedStyles,
} from "@hourkept/ui";
import { View } from "react-native";

export const TAB_BAR_HEIGHT = 64;

const ICONS = {
  Planner: "calendar",
  Tasks: "albums",
  Receipts: "receipt",
  Settings: "settings",
};

const HomeTabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row role="tablist" gap="xs" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index;
          const tone = active ? "accent" : "neutral";
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={active}
              style={[styles.tab, active && styles.active]}
              onPress={() => navigation.navigate(name)}
            >
              <Icon
                name={active ? ICONS[name] : `${ICONS[name]}-outline`}
                size={22}
                tone={tone}
              />
              <Text
                type="caption"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tabs: { ...COLUMN, minHeight: TAB_BAR_HEIGHT, paddingHorizontal: SPACE.sm },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    minHeight: 52,
    borderRadius: RADIUS.md,
  },
  active: { backgroundColor: tones.accent.tint },
}));

export default HomeTabBar;
