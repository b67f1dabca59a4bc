// Jest has no phone, so the native halves of these libraries are replaced.

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [
    { timeZone: "Europe/London", uses24hourClock: false },
  ]),
  getLocales: () => [{ regionCode: "GB" }],
}));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: () => {} }),
}));
jest.mock("expo-font", () => ({ isLoaded: () => true }));
