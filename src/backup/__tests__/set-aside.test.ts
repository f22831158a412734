import { exportText, importText, readRecords } from "@test/backup-driver";
import { createFakeServices } from "@test/fakes/fake-services";
import { createMemoryStorage } from "@test/fakes/memory-storage";
import backup from "@test/fixtures/backup-v1.json";

import { removeOrphanedPhotos } from "@/state/photo-cleanup";
import { setValueAside } from "@/state/storage/set-aside";
import { createStore } from "@/state/store";

const BACKUP_TEXT = JSON.stringify(backup);
const TRUNCATED_VALUE = '[{"id":"5f0c';
const KEYS = [
  "settings",
  "terrariums",
  "animals",
  "events/breeding",
  `events/${backup.animals[0].id}`,
  "journal",
];

async function createServicesWithSetAsideValue(key: string) {
  const services = createFakeServices();
  await importText(services, BACKUP_TEXT);
  const originalRecords = readRecords(services);
  services.storage.set(key, TRUNCATED_VALUE);
  setValueAside(services.storage, key, "1");
  return { services, originalRecords };
}

describe.each(KEYS)("with %s set aside", (key) => {
  it("restores every record from a backup and keeps the value", async () => {
    const { services, originalRecords } = await createServicesWithSetAsideValue(key);

    await importText(services, BACKUP_TEXT);

    expect(readRecords(services)).toEqual(originalRecords);
    expect(services.storage.getString(`set-aside/${key}/1`)).toBe(TRUNCATED_VALUE);
  });

  it("exports a backup that imports", async () => {
    const { services } = await createServicesWithSetAsideValue(key);

    const counts = await importText(createFakeServices(), await exportText(services));

    expect(counts.animals.imported).toBe(readRecords(services).animals.length);
  });

  it("removes no photo at launch", async () => {
    const { services } = await createServicesWithSetAsideValue(key);

    await removeOrphanedPhotos(createStore(services));

    expect(services.photoStorage.files.size).toBe(2);
  });
});

it("schedules a restored animal from stored feedings that are newer than the backup", async () => {
  const { services, originalRecords } = await createServicesWithSetAsideValue("animals");
  const animals = backup.animals.map(({ lastFedAt, nextFeedAt, ...animal }) => animal);

  await importText(services, JSON.stringify({ ...backup, animals, events: [] }));

  expect(readRecords(services).animals).toEqual(originalRecords.animals);
});

it.each([0, 1])("keeps the value when setting aside fails after %i writes", (writeCount) => {
  const storage = createMemoryStorage([["animals", TRUNCATED_VALUE]]);
  storage.failAfterWrites(writeCount);

  expect(() => setValueAside(storage, "animals", "1")).toThrow("Simulated write failure");

  expect(storage.getString("animals")).toBe(TRUNCATED_VALUE);
});
