jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The Android view loads its font asynchronously, outside `act`.
jest.mock("expo-symbols", () => ({ SymbolView: () => null }));

jest.mock("react-native/Libraries/Modal/Modal", () => ({
  __esModule: true,
  default: require("./fakes/fake-modal").FakeModal,
}));

require("@shopify/flash-list/jestSetup");

// Every test starts on Sunday 10 January 2027 at 10:00, local time.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-10T10:00:00") });
});
