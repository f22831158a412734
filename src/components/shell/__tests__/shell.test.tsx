import { launchApp, press } from "@test/app-driver";
import { buildAnimal } from "@test/builders";
import { seedServices } from "@test/seed-services";
import { screen } from "expo-router/testing-library";

it("leads from an unknown route to Home", async () => {
  const app = await launchApp(seedServices(), "/unknown");

  await press("Go to your animals");

  expect(app.getPathname()).toBe("/");
});

it("reports a link to an unknown animal", async () => {
  await launchApp(seedServices(), `/animal/${buildAnimal().id}`);

  expect(screen.getByText("Record no longer exists")).toBeOnTheScreen();
});

it("recovers from a render error on Try again", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const services = seedServices();
  const getLocale = jest.spyOn(services.device, "getLocale").mockImplementation(() => {
    throw new Error("Simulated getLocale failure");
  });
  await launchApp(services);
  getLocale.mockRestore();

  await press("Try again");

  expect(screen.getByText("No animals yet")).toBeOnTheScreen();
});
