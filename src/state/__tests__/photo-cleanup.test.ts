import { buildAnimal, buildTerrarium } from "@test/builders";
import { seedServices } from "@test/seed-services";

import { removeOrphanedPhotos, removePhoto } from "../photo-cleanup";
import { createStore } from "../store";

const REFERENCED_URIS = ["photos/animal.jpg", "photos/terrarium.jpg"];
const ORPHANED_URI = "photos/orphan.jpg";

function createFixture() {
  const services = seedServices({
    savedAnimals: [buildAnimal({ status: "sold", photoUri: "photos/animal.jpg" })],
    savedTerrariums: [buildTerrarium({ photoUri: "photos/terrarium.jpg" })],
  });
  const { files } = services.photoStorage;
  for (const photoUri of [...REFERENCED_URIS, ORPHANED_URI]) files.set(photoUri, "");
  return { services, files, store: createStore(services) };
}

describe("removePhoto", () => {
  it("keeps a file that a record references", async () => {
    const { store, files } = createFixture();

    await removePhoto(store, "photos/animal.jpg");

    expect(files.has("photos/animal.jpg")).toBe(true);
  });

  it("logs a failure instead of rejecting", async () => {
    const { store, services } = createFixture();
    const error = new Error("Read-only file system");
    jest.spyOn(services.photoStorage, "remove").mockRejectedValue(error);

    await removePhoto(store, ORPHANED_URI);

    expect(services.logger.entries).toMatchObject([{ error }]);
  });
});

describe("removeOrphanedPhotos", () => {
  it("deletes only the files that no record references", async () => {
    const { store, files } = createFixture();

    await removeOrphanedPhotos(store);

    expect([...files.keys()]).toEqual(REFERENCED_URIS);
  });

  it("keeps an uncommitted file that is written while it runs", async () => {
    const { store, services, files } = createFixture();

    const [, photoUri] = await Promise.all([
      removeOrphanedPhotos(store),
      services.photoStorage.writeBase64(""),
    ]);

    expect(files.has(photoUri)).toBe(true);
  });

  it("deletes nothing while a value is set aside", async () => {
    const { store, services, files } = createFixture();
    services.storage.set("set-aside/animals", "[{");

    await removeOrphanedPhotos(store);

    expect(files.has(ORPHANED_URI)).toBe(true);
  });

  it("logs a failed listing instead of rejecting", async () => {
    const { store, services } = createFixture();
    const error = new Error("Unreadable directory");
    jest.spyOn(services.photoStorage, "listPhotoUris").mockRejectedValue(error);

    await removeOrphanedPhotos(store);

    expect(services.logger.entries).toMatchObject([{ error }]);
  });
});
