import { screen } from "expo-router/testing-library";

import { launchApp, press } from "../app-driver";
import { createFakeServices } from "../fakes/fake-services";

it("shows an empty Home after Start empty on a fresh install", async () => {
  await launchApp(createFakeServices());

  await press("Start empty");

  expect(screen.getByText("No animals yet")).toBeOnTheScreen();
});
