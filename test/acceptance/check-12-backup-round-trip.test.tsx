import { screen } from "expo-router/testing-library";

import { advanceTime, launchApp, press } from "../app-driver";
import { readRecords, readSharedText } from "../backup-driver";
import { buildAnimal, buildFeeding, buildTerrarium, buildWeight } from "../builders";
import { createFakeServices } from "../fakes/fake-services";
import { seedServices } from "../seed-services";

it("brings back all records, photos and reminders after a reinstall", async () => {
  const terrarium = buildTerrarium({ photoUri: "photos/rack.jpg" });
  const animal = buildAnimal({ terrariumId: terrarium.id, photoUri: "photos/juno.jpg" });
  const oldInstall = seedServices({
    savedTerrariums: [terrarium],
    savedAnimals: [animal],
    savedEvents: [buildFeeding(animal), buildWeight(animal)],
  });
  oldInstall.photoStorage.files.set("photos/rack.jpg", "cmFjaw==");
  oldInstall.photoStorage.files.set("photos/juno.jpg", "anVubw==");
  await launchApp(oldInstall, "/settings");
  await press(/^Export backup/);
  await advanceTime(1000);
  await screen.unmount();

  const newInstall = createFakeServices();
  newInstall.files.setPickedText(readSharedText(oldInstall));
  const app = await launchApp(newInstall);
  await press("Import from file");
  await advanceTime(1000);
  expect(screen.getByText("Import complete")).toBeOnTheScreen();
  await press("Done");

  expect(app.getPathname()).toBe("/");
  expect(screen.getByText("Juno")).toBeOnTheScreen();
  expect(readRecords(newInstall)).toEqual(readRecords(oldInstall));
  expect(newInstall.reminders.listPending()).toMatchObject([
    { animalIds: [animal.id], fireAt: new Date("2027-01-17T18:00:00").toISOString() },
  ]);
});
