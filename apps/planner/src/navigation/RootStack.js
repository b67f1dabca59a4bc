import { useLook } from "@hourkept/ui";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useMemo, useState } from "react";
import { Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { ShownDayProvider } from "../hooks/useShownDay";
import { useReminderResponses } from "../hooks/useReminderResponses";
import HomeTabs from "./HomeTabs";
import { navigationRef } from "./navigationRef";
import { SHEETS } from "./sheets";

const Stack = createStackNavigator();

const sheetOptions = (colors, slides) => ({
  presentation: "transparentModal",
  animation: slides ? "slide_from_bottom" : "none",
  // A sheet's content scrolls, so dragging it must not also close it.
  gestureEnabled: false,
  cardOverlayEnabled: true,
  cardStyleInterpolator: ({ current: { progress }, layouts }) => ({
    cardStyle: {
      transform: [
        {
          translateY: progress.interpolate({
            inputRange: [0, 1],
            outputRange: [layouts.screen.height, 0],
          }),
        },
      ],
    },
    overlayStyle: { backgroundColor: colors.scrim, opacity: progress },
  }),
});

const RootStack = () => {
  const { colors, scheme } = useLook();
  // A browser would run the slide on the JavaScript thread.
  const slides = !useReducedMotion() && Platform.OS !== "web";
  const [ready, setReady] = useState(false);
  useReminderResponses(ready);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, scheme],
  );

  return (
    <ShownDayProvider>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        documentTitle={{ enabled: false }}
        onReady={() => setReady(true)}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
        >
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Group screenOptions={sheetOptions(colors, slides)}>
            {Object.entries(SHEETS).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </ShownDayProvider>
  );
};

export default RootStack;
