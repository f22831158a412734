import { screen } from "expo-router/testing-library";

import { fillField, press } from "../app-driver";
import { juno } from "../breeding-builders";
import { launchBreeding, readBreedingEvents } from "../breeding-driver";

it("blocks an egg entry with 0 fertile and 0 infertile eggs", async () => {
  const services = await launchBreeding(`/animal/${juno.id}`);
  await press("Log event");
  await press(/^Egg laying/);
  await fillField("Fertile", "0");
  await fillField("Infertile", "0");

  await press("Save");

  expect(screen.getByText("Enter at least one egg, fertile or infertile.")).toBeOnTheScreen();
  expect(readBreedingEvents(services)).toEqual([]);
});
