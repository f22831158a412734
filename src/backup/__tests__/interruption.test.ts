import { importText, readRecords } from "@test/backup-driver";
import { buildAnimal, buildFeeding } from "@test/builders";
import { createFakeServices, type FakeServices } from "@test/fakes/fake-services";
import backup from "@test/fixtures/backup-v1.json";
import { seedServices } from "@test/seed-services";

import { removeOrphanedPhotos } from "@/state/photo-cleanup";
import { createStore } from "@/state/store";

const BACKUP_TEXT = JSON.stringify(backup);
const storedAnimal = buildAnimal({ name: "Noodle", photoUri: "photos/noodle.jpg" });
const storedFeeding = buildFeeding(storedAnimal);

function createSeededServices() {
  const services = seedServices({ savedAnimals: [storedAnimal], savedEvents: [storedFeeding] });
  services.photoStorage.files.set("photos/noodle.jpg", "bm9vZGxl");
  return services;
}

/** Returns services that stop writing after `writeLimit` writes, as a terminated process does. */
function limitWrites(services: FakeServices, writeLimit: number) {
  const counter = { writeCount: 0 };
  const wrapWrite =
    (write) =>
    (...parameters) => {
      if (++counter.writeCount > writeLimit) throw new Error(`Exceeded writeLimit ${writeLimit}`);
      return write(...parameters);
    };
  const { storage, photoStorage } = services;
  return {
    ...services,
    counter,
    storage: { ...storage, set: wrapWrite(storage.set), remove: wrapWrite(storage.remove) },
    photoStorage: {
      ...photoStorage,
      writeBase64: wrapWrite(photoStorage.writeBase64),
      remove: wrapWrite(photoStorage.remove),
    },
  };
}

async function readStateAfterLaunch(services: FakeServices) {
  await removeOrphanedPhotos(createStore(services));
  return { ...readRecords(services), photoFiles: [...services.photoStorage.files.values()] };
}

it.each([
  ["at first launch", createFakeServices],
  ["on a phone in use", createSeededServices],
])("leaves the old or the new state after any write of an import %s", async (_, createPhone) => {
  const oldState = await readStateAfterLaunch(createPhone());
  const completed = limitWrites(createPhone(), Infinity);
  await importText(completed, BACKUP_TEXT);
  const totalWriteCount = completed.counter.writeCount;
  const newState = await readStateAfterLaunch(completed);
  // The photos come first; the journal write after them commits the import.
  const commitWriteCount = Object.keys(backup.photos).length + 1;
  expect(totalWriteCount).toBeGreaterThan(commitWriteCount);

  for (let writeLimit = 0; writeLimit <= totalWriteCount; writeLimit++) {
    const services = createPhone();
    await Promise.allSettled([importText(limitWrites(services, writeLimit), BACKUP_TEXT)]);

    expect(await readStateAfterLaunch(services)).toEqual(
      writeLimit < commitWriteCount ? oldState : newState,
    );
  }
});

it("removes the written photos when the commit fails", async () => {
  const services = createSeededServices();
  services.storage.failAfterWrites(0);

  await expect(importText(services, BACKUP_TEXT)).rejects.toThrow("Simulated write failure");

  expect([...services.photoStorage.files.keys()]).toEqual(["photos/noodle.jpg"]);
});

it("removes the first photo when the second cannot be written", async () => {
  const services = createFakeServices();
  const { writeBase64 } = services.photoStorage;
  services.photoStorage.writeBase64 = jest
    .fn()
    .mockImplementationOnce(writeBase64)
    .mockRejectedValue(new Error("No space left"));

  await expect(importText(services, BACKUP_TEXT)).rejects.toThrow("No space left");

  expect(services.photoStorage.files.size).toBe(0);
});
