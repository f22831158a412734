import { advanceTime, answerDialog, fillField, launchApp, press } from "@test/app-driver";
import { buildAnimal, buildTerrarium } from "@test/builders";
import type { FakeServices } from "@test/fakes/fake-services";
import { seedServices } from "@test/seed-services";
import { fireEvent, screen } from "expo-router/testing-library";

import { createStore } from "@/state/store";

const OLD_PHOTO_URI = "photos/old.jpg";
const IMPORT_DURATION_MS = 5000;

/** Opens the form of a terrarium that has a photo. */
async function openEditForm() {
  const terrarium = buildTerrarium({ photoUri: OLD_PHOTO_URI });
  const services = seedServices({ savedTerrariums: [terrarium] });
  services.photoStorage.files.set(OLD_PHOTO_URI, "b2xk");
  await launchApp(services, `/terrarium/${terrarium.id}`);
  await press("Edit");
  return services;
}

async function changePhoto(action = "Library") {
  await press("Change photo");
  await press(action);
}

function delayImports({ photoStorage }: FakeServices) {
  const { importImage } = photoStorage;
  photoStorage.importImage = async (sourceUri) => {
    await new Promise((resolve) => setTimeout(resolve, IMPORT_DURATION_MS));
    return importImage(sourceUri);
  };
}

const listFiles = (services: FakeServices) => [...services.photoStorage.files.keys()];
const getShownUri = () => screen.getByTestId("record-photo").props.source[0].uri;
const getStoredUri = (services: FakeServices) =>
  createStore(services).getCollection().terrariums[0]?.photoUri;

it.each(["Camera", "Library"])("saves a photo from the %s with a new record", async (source) => {
  const services = seedServices();
  await launchApp(services, "/terrarium/new");
  await fillField("Name", "Desert");
  await press("Add photo");
  await press(source);
  await press("Save");

  expect(services.permissions.prompts).toEqual([source.toLowerCase()]);
  expect(listFiles(services)).toEqual([getStoredUri(services)]);
});

it("shows a replaced photo at once", async () => {
  await openEditForm();
  await changePhoto();
  await press("Save");

  expect(getShownUri()).toBe("file:///documents/photos/1.jpg");
});

it("keeps only the file of the last choice after Save", async () => {
  const services = await openEditForm();
  await changePhoto();
  await changePhoto();
  await press("Save");

  expect(listFiles(services)).toEqual(["photos/2.jpg"]);
});

it("deletes a removed photo after Save, not before", async () => {
  const services = await openEditForm();
  await changePhoto("Remove photo");
  expect(listFiles(services)).toEqual([OLD_PHOTO_URI]);
  await press("Save");

  expect(getStoredUri(services)).toBeUndefined();
  expect(listFiles(services)).toEqual([]);
});

it("keeps only the old file when the form is discarded", async () => {
  const services = await openEditForm();
  await changePhoto();
  await press("Close");
  await answerDialog(services, "Discard");

  expect(listFiles(services)).toEqual([OLD_PHOTO_URI]);
});

it("deletes a file whose import finishes after the form closed", async () => {
  const services = await openEditForm();
  delayImports(services);
  await changePhoto();
  await press("Close");
  await advanceTime(IMPORT_DURATION_MS);

  expect(services.photoStorage.state.fileCount).toBe(1);
  expect(listFiles(services)).toEqual([OLD_PHOTO_URI]);
});

it("disables Save until the import has finished", async () => {
  const services = await openEditForm();
  delayImports(services);
  await changePhoto();
  expect(screen.getByText("Preparing photo…")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();

  await advanceTime(IMPORT_DURATION_MS);
  await press("Save");

  expect(getStoredUri(services)).toBe("photos/1.jpg");
});

it("keeps the photo when the picker is cancelled", async () => {
  const services = await openEditForm();
  services.photoPicker.state.nextResult = { status: "cancelled" };
  await changePhoto();
  await press("Save");

  expect(getStoredUri(services)).toBe(OLD_PHOTO_URI);
});

it("shows a failed import and leaves Save enabled", async () => {
  const services = await openEditForm();
  jest.spyOn(services.photoStorage, "importImage").mockRejectedValue(new Error("Disk full"));
  await changePhoto();

  expect(screen.getByText(/That photo could not be added/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
});

it.each([
  ["Camera", "Camera access is off"],
  ["Library", "Photo access is off"],
])("explains a denied %s and opens Settings", async (source, explanation) => {
  const services = await openEditForm();
  services.permissions.promptAnswer = "denied";
  await changePhoto(source);
  await press("Open Settings");

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(services.device.state.settingsOpenCount).toBe(1);
});

it("replaces a photo whose file is missing with the artwork", async () => {
  await openEditForm();

  await fireEvent(screen.getByTestId("record-photo"), "error", { nativeEvent: {} });

  expect(screen.queryByTestId("record-photo")).toBeNull();
});

it("shows and deletes an animal's photo after the document directory moved", async () => {
  const animal = buildAnimal({ photoUri: OLD_PHOTO_URI });
  const services = seedServices({ savedAnimals: [animal] });
  services.photoStorage.files.set(OLD_PHOTO_URI, "b2xk");
  services.photoStorage.state.documentDirectory = "file:///moved/";
  await launchApp(services, `/animal/${animal.id}`);
  expect(getShownUri()).toBe("file:///moved/photos/old.jpg");

  await press("More");
  await press("Delete animal");
  await answerDialog(services, "Delete");

  expect(listFiles(services)).toEqual([]);
});
