import { exportText, importText, readRecords } from "@test/backup-driver";
import { collectionArbitrary } from "@test/collection-arbitrary";
import { createFakeServices } from "@test/fakes/fake-services";
import { generateCollection } from "@test/generate-collection";
import { seedServices } from "@test/seed-services";
import fc from "fast-check";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 100 };
const PHOTO_BYTE_COUNT = 300 * 1024;

/** Returns a phone that holds the records, with each `photo` stored as a file. */
function seedCollection({ terrariums, animals, events, ...fields }) {
  const photosByUri = new Map();
  function convertPhoto({ photo, ...record }) {
    if (!photo) return record;
    const photoUri = `photos/${record.id}.jpg`;
    photosByUri.set(photoUri, photo);
    return { ...record, photoUri };
  }
  const services = seedServices({
    ...fields,
    savedTerrariums: terrariums.map(convertPhoto),
    savedAnimals: animals.map(convertPhoto),
    savedEvents: events,
  });
  photosByUri.forEach((photo, photoUri) => services.photoStorage.files.set(photoUri, photo));
  return services;
}

it("restores any collection unchanged", () =>
  fc.assert(
    fc.asyncProperty(collectionArbitrary, async (collection) => {
      const source = seedCollection(collection);
      const target = createFakeServices();

      await importText(target, await exportText(source));

      expect(readRecords(target)).toEqual(readRecords(source));
    }),
    PROPERTY_OPTIONS,
  ));

it("skips everything in a second import of any collection", () =>
  fc.assert(
    fc.asyncProperty(collectionArbitrary, async (collection) => {
      const text = await exportText(seedCollection(collection));
      const target = createFakeServices();
      const firstCounts = await importText(target, text);
      const writtenCharacterCount = target.storage.getWrittenCharacterCount();

      const secondCounts = await importText(target, text);

      for (const [name, { imported }] of Object.entries(firstCounts)) {
        expect(secondCounts[name]).toEqual({ imported: 0, skipped: imported });
      }
      expect(target.storage.getWrittenCharacterCount()).toBe(writtenCharacterCount);
      expect(target.photoStorage.files.size).toBe(firstCounts.photos.imported);
    }),
    PROPERTY_OPTIONS,
  ));

it("restores 200 animals, 50,000 events and 200 photos of 300 KB", async () => {
  const options = { animalCount: 200, eventCount: 50_000, seed: 1, now: new Date() };
  const { savedTerrariums, savedAnimals, savedEvents } = generateCollection(options);
  const source = seedCollection({
    terrariums: savedTerrariums,
    animals: savedAnimals.map((animal) => ({
      ...animal,
      photo: Buffer.alloc(PHOTO_BYTE_COUNT, animal.id).toString("base64"),
    })),
    events: savedEvents,
  });
  const target = createFakeServices();

  const counts = await importText(target, await exportText(source));

  expect(counts).toMatchObject({
    animals: { imported: 200 },
    events: { imported: 50_000 },
    photos: { imported: 200 },
  });
  expect(readRecords(target)).toEqual(readRecords(source));
});
