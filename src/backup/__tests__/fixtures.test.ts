// Every release must open these fixtures. Add a file for a new version; never edit an old one.
import { exportText, importText, readRecords } from "@test/backup-driver";
import { createFakeServices } from "@test/fakes/fake-services";
import { createMemoryStorage } from "@test/fakes/memory-storage";
import backup from "@test/fixtures/backup-v1.json";
import storageDump from "@test/fixtures/storage-v1.json";
import trialBackup from "@test/fixtures/trial-backup-v1.json";

const { settings, terrariums, animals, events } = backup;

it("imports every field of the version 1 backup", async () => {
  const services = createFakeServices();

  await importText(services, JSON.stringify(backup));

  expect(JSON.parse(await exportText(services))).toMatchObject({
    settings,
    terrariums,
    animals,
    events,
    photos: backup.photos,
  });
});

it("loads every field of the version 1 storage dump", () => {
  const storage = createMemoryStorage(Object.entries(storageDump));

  const { careEvents, breedingEvents, ...records } = readRecords({
    ...createFakeServices(),
    storage,
  });

  expect(records).toMatchObject({ settings, terrariums, animals });
  expect([...careEvents, ...breedingEvents]).toMatchObject(events);
});

it("imports the trial edition's backup", async () => {
  const services = createFakeServices();

  await importText(services, JSON.stringify(trialBackup));

  expect(readRecords(services)).toMatchObject({
    terrariums: [{ name: "Desert 90", widthCm: 90 }],
    animals: [
      { name: "Mango", nextFeedDate: "2027-01-14", photo: Object.values(trialBackup.photos)[0] },
      { name: "Søren", nextFeedDate: "2027-01-08" },
    ],
    careEvents: [{ grams: 64.5 }, { foodType: "Crickets", quantity: 6 }],
    breedingEvents: [{ expectedHatchDate: "2027-02-13" }],
  });
});
