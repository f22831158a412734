import { launchApp } from "@test/app-driver";
import { seedServices } from "@test/seed-services";
import { screen } from "expo-router/testing-library";

beforeEach(() => launchApp(seedServices(), "/about"));

it("shows the installed version", () => {
  expect(screen.getByText("Version 1.0.0")).toBeOnTheScreen();
});

it("states where the records are kept", () => {
  expect(screen.getByText("Your records stay on this phone")).toBeOnTheScreen();
});

it("credits the silhouettes' authors, source and license", () => {
  expect(
    screen.getByText(
      /Lorc, Delapouite, DarkZaitzev and Caro Asercion at game-icons.net.*CC BY 3.0/,
    ),
  ).toBeOnTheScreen();
});
