import { TODAY, aBlock, aPlan, aUser, at } from "@hourkept/engine/testing";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { AppState, DeviceEventEmitter, Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";
import AppFrame from "../../apps/planner/src/components/app/AppFrame";
import { createDevice } from "../support/device.js";
import { createMemoryServer } from "../support/memoryServer.js";
import { pickInField } from "./pickers";

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

const tap = (name) => {
  fireEvent.press(screen.getByLabelText(name));
  return settle();
};

/** The whole app on this platform's components, signed in to a plan. */
const openApp = async (fields) => {
  const plan = aPlan(fields);
  jest.useFakeTimers({ now: plan.now });
  AppState.addEventListener.mockClear();
  const server = createMemoryServer();
  server.seed("user", plan);
  const device = createDevice(server);
  await device.signIn("user");
  render(
    <GestureHandlerRootView>
      <Provider store={device.store}>
        <AppFrame />
      </Provider>
    </GestureHandlerRootView>,
  );
  await settle();
  return device;
};

afterEach(() => jest.clearAllTimers());

test("a time picked on a phone in another zone is saved in the account's", async () => {
  const device = await openApp({
    user: aUser({ timeZone: "America/New_York" }),
  });
  await tap("Add block");
  await tap("Gym");
  pickInField(/^Start time/, "2020-01-01T09:00");
  await tap("Save");
  expect(device.blocksOn(TODAY)).toMatchObject([
    { start: Date.parse("2027-01-11T14:00Z") },
  ]);
});

test("a screen reader can skip a block without the swipe", async () => {
  await openApp({ blocks: [aBlock(`${TODAY} 09:00`)] });
  fireEvent(screen.getByLabelText(/^Gym, .*Planned$/), "accessibilityAction", {
    nativeEvent: { actionName: "skipped" },
  });
  await settle();
  expect(
    screen.getByLabelText("Gym, 9:00 am–10:00 am, Skipped"),
  ).toBeOnTheScreen();
});

test("the platform's way back asks before it drops a changed form", async () => {
  await openApp();
  await tap("Add block");
  fireEvent.changeText(screen.getByLabelText("Task"), "Dentist");
  if (Platform.OS === "android")
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  else fireEvent(screen.getByLabelText("New block"), "accessibilityEscape");
  await tap("Keep editing");
  expect(screen.getByLabelText("Task")).toHaveDisplayValue("Dentist");
});

test("the segmented control switches the library to archived tasks", async () => {
  await openApp();
  await tap("Tasks");
  const [control] = screen.UNSAFE_getAllByProps({ selectedIndex: 0 });
  fireEvent(control, "change", { nativeEvent: { selectedSegmentIndex: 1 } });
  await settle();
  expect(screen.getByText("Nothing archived")).toBeOnTheScreen();
});

test("returning from the background moves the day on, and offers the phone's new zone", async () => {
  await openApp({ blocks: [aBlock(`${TODAY} 09:00`)] });
  jest.setSystemTime(at("2027-01-12 08:00"));
  getCalendars.mockReturnValue([
    { timeZone: "Asia/Tokyo", uses24hourClock: true },
  ]);
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener("active"),
    ),
  );
  await settle();
  for (const text of [
    "Tue 12 Jan",
    "1 block marked missed",
    "Your phone is on Tokyo time",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
