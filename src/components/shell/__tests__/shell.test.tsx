import { launchApp, openTab, press } from "@test/app-driver";
import { buildAnimal } from "@test/builders";
import { seedServices } from "@test/seed-services";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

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

it("opens one form on a double tap", async () => {
  const animal = buildAnimal();
  const app = await launchApp(seedServices({ savedAnimals: [animal] }), `/animal/${animal.id}`);
  const button = screen.getByRole("button", { name: "Log feeding" });

  await fireEvent.press(button);
  await fireEvent.press(button);
  await press("Save");

  expect(app.getPathname()).toBe(`/animal/${animal.id}`);
});

it("presents a linked screen above an open form", async () => {
  // The router warns in development that it presents the screen as a modal.
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const [animal, linkedAnimal] = [buildAnimal(), buildAnimal()];
  await launchApp(
    seedServices({ savedAnimals: [animal, linkedAnimal] }),
    `/animal/${animal.id}/log/weight`,
  );

  await act(async () => router.navigate(`/animal/${linkedAnimal.id}`));

  const nativeScreens = screen.container.queryAll((node) => "stackPresentation" in node.props);
  expect(nativeScreens.at(-1).props.stackPresentation).toBe("modal");
});

it("shows a change from another tab on return", async () => {
  await launchApp(seedServices({ savedAnimals: [buildAnimal()] }));
  await openTab("Feeding");
  await press("Ate, Juno");

  await openTab("Animals");

  expect(screen.getByRole("button", { name: "Juno, 17 Jan 18:00" })).toBeOnTheScreen();
});
