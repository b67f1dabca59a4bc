import { createPlannerStore } from "@hourkept/store";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from "react-native-safe-area-context";
import { Provider } from "react-redux";
import AppFrame from "./src/components/app/AppFrame";
import { LinksContext } from "./src/components/paywall/LegalLinks";
import MissingSettingsScreen from "./src/screens/MissingSettingsScreen";

const storeFor = ({ firebase, billing, notifier }) =>
  createPlannerStore({
    storage: AsyncStorage,
    // Firebase loads after the plan is on the screen.
    connect: async () => {
      const { connectToFirebase } = await import("@hourkept/services");
      return connectToFirebase({ ...firebase, storage: AsyncStorage });
    },
    billing,
    notifier,
    now: () => Date.now(),
    writerId: randomUUID().slice(0, 8),
  });

/** Makes the root component from what an entry point hands in. */
const createApp = ({ missingSettings = [], links, ...services }) => {
  const store = missingSettings.length ? null : storeFor(services);
  const App = () => (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {store ? (
          <Provider store={store}>
            <LinksContext value={links}>
              <AppFrame />
            </LinksContext>
          </Provider>
        ) : (
          <MissingSettingsScreen names={missingSettings} />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
  return App;
};

export default createApp;
