import { exportText, importText } from "@test/backup-driver";
import { buildAnimal, buildFeeding, buildMating, buildTerrarium } from "@test/builders";
import { createFakeServices } from "@test/fakes/fake-services";
import { seedServices } from "@test/seed-services";

import { createStore } from "@/state/store";

import { exportBackup } from "../export-backup";

const LIMIT_BYTE_COUNT = 4000;

jest.mock("../backup-format", () => ({
  ...jest.requireActual("../backup-format"),
  MAX_BACKUP_BYTE_COUNT: 4000,
}));

function seedAnimalWithPhoto(photoByteCount: number) {
  const animal = buildAnimal({
    name: "Zoë 🦎",
    photoUri: "photos/a.jpg",
    notificationId: "feeding-1",
  });
  const services = seedServices({ savedAnimals: [animal], savedEvents: [buildFeeding(animal)] });
  services.photoStorage.files.set("photos/a.jpg", Buffer.alloc(photoByteCount).toString("base64"));
  return services;
}

it("names the file after the date", async () => {
  const { uri } = await exportBackup(createStore(seedServices()), { includePhotos: true });

  expect(uri).toBe("file:///cache/mossback-backup-2027-01-10.json");
});

it("leaves out the fields that belong to this phone", async () => {
  expect(await exportText(seedAnimalWithPhoto(3))).not.toMatch(
    /photoUri|notificationId|onboardingDone|schemaVersion/,
  );
});

it("counts a missing photo and exports the others", async () => {
  const animal = buildAnimal({ photoUri: "photos/a.jpg" });
  const terrarium = buildTerrarium({ photoUri: "photos/missing.jpg" });
  const services = seedServices({ savedAnimals: [animal], savedTerrariums: [terrarium] });
  services.photoStorage.files.set("photos/a.jpg", "cGhvdG8=");

  const result = await exportBackup(createStore(services), { includePhotos: true });

  expect(result.missingPhotoCount).toBe(1);
  expect(JSON.parse(services.files.readTemporaryFile(result.uri)).photos).toEqual({
    [animal.id]: "cGhvdG8=",
  });
});

it("leaves out a breeding event whose animal is not stored", async () => {
  const services = seedServices({ savedEvents: [buildMating(buildAnimal())] });

  expect(JSON.parse(await exportText(services)).events).toEqual([]);
});

describe("at the size limit", () => {
  async function calculateLargestPhotoByteCount() {
    const recordByteCount = Buffer.byteLength(await exportText(seedAnimalWithPhoto(0)));
    return 3 * Math.floor((LIMIT_BYTE_COUNT - recordByteCount - 1) / 4);
  }

  it("exports the largest file that an import accepts", async () => {
    const text = await exportText(seedAnimalWithPhoto(await calculateLargestPhotoByteCount()));

    expect((await importText(createFakeServices(), text)).photos.imported).toBe(1);
  });

  it("refuses a larger one, which fits without photos", async () => {
    const services = seedAnimalWithPhoto((await calculateLargestPhotoByteCount()) + 1);

    await expect(exportText(services)).rejects.toMatchObject({ fitsWithoutPhotos: true });
    expect(JSON.parse(await exportText(services, false)).photos).toEqual({});
  });

  it("measures the records in UTF-8 bytes", async () => {
    const services = seedServices({
      savedTerrariums: [buildTerrarium({ notes: "蛇".repeat(1500) })],
    });

    await expect(exportText(services)).rejects.toMatchObject({ fitsWithoutPhotos: false });
  });
});
