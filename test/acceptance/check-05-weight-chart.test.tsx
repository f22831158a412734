import { fillField, launchApp, openTab, press } from "@test/app-driver";
import { buildAnimal } from "@test/builders";
import { layOutWeightChart } from "@test/chart-driver";
import { seedServices } from "@test/seed-services";
import { screen } from "expo-router/testing-library";

async function openWeightTab() {
  await press(/^Juno/);
  await press("Weight", "radio");
}

async function logWeight(date, text) {
  await press("Log weight");
  await fillField("Date", date);
  await fillField("Weight", text);
  await press("Save");
}

it("charts 120 g and 135 g as two rising points, and shows them as 0.12 and 0.135 in kg", async () => {
  await launchApp(seedServices({ savedAnimals: [buildAnimal()] }));
  await openWeightTab();

  await logWeight("2027-01-03", "120");
  await logWeight("2027-01-10", "135");
  await layOutWeightChart();

  const markers = screen.getAllByTestId("weight-marker").map(({ props }) => props);
  expect(markers).toHaveLength(2);
  expect(markers[1].cx).toBeGreaterThan(markers[0].cx);
  expect(markers[1].cy).toBeLessThan(markers[0].cy);

  await press("Back");
  await openTab("Settings");
  await press(/kg|Kilograms/, "radio");
  await openTab("Animals");
  await openWeightTab();

  expect(screen.getByRole("img", { name: /from 0\.12 kg .* to 0\.135 kg/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^0\.12 kg/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^0\.135 kg/ })).toBeOnTheScreen();
});
