import { render, screen } from "@testing-library/react-native";
import createApp from "../App";
import { readSettings } from "./settings";

test("a build without its Firebase settings names the missing ones", async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: "key",
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: "",
    EXPO_PUBLIC_FIREBASE_APP_ID: " ",
  });
  const App = createApp(readSettings());
  render(<App />);
  const names = await screen.findAllByText(/^EXPO_PUBLIC_/);
  expect(names.map((name) => name.props.children)).toEqual([
    "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
    "EXPO_PUBLIC_FIREBASE_APP_ID",
  ]);
});
