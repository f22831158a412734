import { advanceTime, answerDialog, launchApp, press } from "@test/app-driver";
import { readSharedText } from "@test/backup-driver";
import { buildAnimal } from "@test/builders";
import { createFakeServices } from "@test/fakes/fake-services";
import backup from "@test/fixtures/backup-v1.json";
import { seedServices } from "@test/seed-services";
import { act, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Platform } from "react-native";

import { MAX_BACKUP_BYTE_COUNT } from "@/backup/backup-format";

const BACKUP_TEXT = JSON.stringify(backup);

async function pressAndWait(name: string | RegExp) {
  await press(name);
  await advanceTime(1000);
}

function seedAnimalWithPhoto() {
  const services = seedServices({ savedAnimals: [buildAnimal({ photoUri: "photos/a.jpg" })] });
  services.photoStorage.files.set("photos/a.jpg", "cGhvdG8=");
  return services;
}

describe("first launch", () => {
  it("shows the counts before Home", async () => {
    const services = createFakeServices();
    services.files.setPickedText(BACKUP_TEXT);
    await launchApp(services);

    await pressAndWait("Import from file");

    expect(screen.getByText("3 imported")).toBeOnTheScreen();
    expect(screen.getByText("7 imported")).toBeOnTheScreen();
    expect(screen.queryByText("Juno")).not.toBeOnTheScreen();
  });

  it("stays after an invalid file and names the cause", async () => {
    const services = createFakeServices();
    services.files.setPickedText(BACKUP_TEXT.slice(0, 200));
    await launchApp(services);

    await pressAndWait("Import from file");

    expect(screen.getByText("File not recognised")).toBeOnTheScreen();
    expect(screen.getByText(/^The file is cut off/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start empty" })).toBeOnTheScreen();
  });

  it("shows no error when the picker is cancelled", async () => {
    const services = createFakeServices();
    await launchApp(services);

    await pressAndWait("Import from file");

    expect(screen.queryByText(/not recognised|could not/)).not.toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start empty" })).toBeOnTheScreen();
  });

  it("opens one picker for a double tap", async () => {
    const services = createFakeServices();
    services.files.pickFile = jest.fn(() => new Promise(() => {}));
    await launchApp(services);

    await press("Import from file");
    await press("Import from file");

    expect(services.files.pickFile).toHaveBeenCalledTimes(1);
  });
});

describe("import in Settings", () => {
  async function startImportThatStallsOnPhotos() {
    const services = seedServices();
    services.files.setPickedText(BACKUP_TEXT);
    services.photoStorage.writeBase64 = () => new Promise(() => {});
    const app = await launchApp(services, "/settings");
    await pressAndWait(/^Import backup/);
    return app;
  }

  it("covers the app with the current step", async () => {
    await startImportThatStallsOnPhotos();

    expect(screen.getByText("Saving photos")).toBeOnTheScreen();
    expect(screen.queryByText("Import backup")).not.toBeOnTheScreen();
  });

  if (Platform.OS === "android") {
    it("ignores Back while it runs", async () => {
      const app = await startImportThatStallsOnPhotos();

      await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

      expect(screen.getByText("Saving photos")).toBeOnTheScreen();
      expect(app.getPathname()).toBe("/settings");
    });
  }

  it("rebuilds the reminders and trims the storage", async () => {
    const services = seedServices();
    services.files.setPickedText(BACKUP_TEXT);
    const rebuildAll = jest.spyOn(services.reminders, "rebuildAll");
    const trim = jest.spyOn(services.storage, "trim");
    await launchApp(services, "/settings");

    await pressAndWait(/^Import backup/);

    expect(rebuildAll).toHaveBeenCalledTimes(1);
    expect(trim).toHaveBeenCalledTimes(1);
  });

  it("counts the skipped records of a repeated import", async () => {
    const services = seedServices();
    services.files.setPickedText(BACKUP_TEXT);
    await launchApp(services, "/settings");
    await pressAndWait(/^Import backup/);
    await press("Done");

    await pressAndWait(/^Import backup/);

    expect(screen.getByText("Nothing new to import")).toBeOnTheScreen();
    expect(screen.getByText("7 skipped")).toBeOnTheScreen();
  });

  it("reports a failed write and uncovers the app", async () => {
    const services = seedServices();
    services.files.setPickedText(BACKUP_TEXT);
    await launchApp(services, "/settings");
    services.storage.failAfterWrites(0);

    await pressAndWait(/^Import backup/);

    expect(screen.getByText("The backup could not be imported")).toBeOnTheScreen();
    expect(screen.getByText("Import backup")).toBeOnTheScreen();
  });
});

describe("export", () => {
  it("shares a JSON file and shows the date", async () => {
    const services = seedAnimalWithPhoto();
    await launchApp(services, "/settings");
    expect(screen.getByText("No export on this phone yet")).toBeOnTheScreen();

    await pressAndWait(/^Export backup/);

    expect(services.sharing.sharedFiles).toMatchObject([{ type: "json" }]);
    expect(screen.getByText("Last exported 10 Jan")).toBeOnTheScreen();
  });

  it("reports a photo that is missing", async () => {
    const services = seedAnimalWithPhoto();
    services.photoStorage.files.clear();
    await launchApp(services, "/settings");

    await pressAndWait(/^Export backup/);

    expect(screen.getByText("1 photo was left out")).toBeOnTheScreen();
  });

  it("offers a backup without photos above the limit", async () => {
    const services = seedAnimalWithPhoto();
    services.photoStorage.getByteCount = async () => MAX_BACKUP_BYTE_COUNT;
    await launchApp(services, "/settings");
    await pressAndWait(/^Export backup/);
    expect(services.dialogs.getOpenDialog().message).toContain("it would be 267 MB");

    await answerDialog(services, "Export without photos");
    await advanceTime(1000);

    const { animals, photos } = JSON.parse(readSharedText(services));
    expect(animals).toHaveLength(1);
    expect(photos).toEqual({});
  });

  it("reports a failure and records no export", async () => {
    const services = seedAnimalWithPhoto();
    services.files.createTemporaryFile = () => Promise.reject(new Error("No space left"));
    await launchApp(services, "/settings");

    await pressAndWait(/^Export backup/);

    expect(screen.getByText("The backup could not be exported")).toBeOnTheScreen();
    expect(screen.getByText("No export on this phone yet")).toBeOnTheScreen();
  });
});
