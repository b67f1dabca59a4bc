import { Page } from "@hourkept/ui";
import { useNavigationState } from "@react-navigation/native";
import { Platform, StyleSheet, View } from "react-native";
import { OnScreenContext } from "../hooks/usePlan";

const TabPage = ({ routeKey, children }) => {
  const isCurrent = useNavigationState(
    ({ routes, index }) => routes[index].key === routeKey,
  );
  return (
    <OnScreenContext value={isCurrent}>
      <View style={[styles.page, !isCurrent && styles.behind]}>
        <Page aboveTabs>{children}</Page>
      </View>
    </OnScreenContext>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  // A browser keeps the other tabs in the page, where a keyboard would still reach them.
  behind: Platform.select({ web: { visibility: "hidden" }, default: {} }),
});

export default TabPage;
