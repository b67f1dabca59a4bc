import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import PlannerScreen from "../screens/PlannerScreen";
import ReceiptsScreen from "../screens/ReceiptsScreen";
import SettingsScreen from "../screens/SettingsScreen";
import TaskLibraryScreen from "../screens/TaskLibraryScreen";
import HomeTabBar from "./HomeTabBar";
import TabPage from "./TabPage";

const Tabs = createBottomTabNavigator();

const HomeTabs = () => (
  <Tabs.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={({ route, children }) => (
      <TabPage routeKey={route.key}>{children}</TabPage>
    )}
    tabBar={(props) => <HomeTabBar {...props} />}
  >
    <Tabs.Screen name="Planner" component={PlannerScreen} />
    <Tabs.Screen name="Tasks" component={TaskLibraryScreen} />
    <Tabs.Screen name="Receipts" component={ReceiptsScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);

export default HomeTabs;
