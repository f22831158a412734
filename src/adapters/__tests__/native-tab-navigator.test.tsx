import { act, renderRouter, screen } from "expo-router/testing-library";
import { router } from "expo-router";
import { Text } from "react-native";

import { NativeTabNavigator } from "../native-tab-navigator";

jest.mock("expo-symbols", () => ({ unstable_getMaterialSymbolSourceAsync: async () => null }));

const TABS = [
  { routeName: "index", label: "Animals", icon: "animal" },
  { routeName: "feeding", label: "Feeding", icon: "feeding" },
];

it("shows the route of the selected tab", async () => {
  await renderRouter({
    _layout: () => <NativeTabNavigator tabs={TABS} />,
    index: () => <Text>Animals route</Text>,
    feeding: () => <Text>Feeding route</Text>,
  });

  await act(async () => router.navigate("/feeding"));

  expect(screen.getByText("Feeding route")).toBeOnTheScreen();
});
