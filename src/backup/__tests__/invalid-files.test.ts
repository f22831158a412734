import { buildBackupText } from "@test/backup-driver";
import { buildAnimal, buildEggs, buildTerrarium, buildWeight } from "@test/builders";
import { createPickedFile } from "@test/fakes/fake-files";
import { createFakeServices } from "@test/fakes/fake-services";

import { createStore } from "@/state/store";

import { MAX_BACKUP_BYTE_COUNT } from "../backup-format";
import { describeProblem } from "../describe-problem";
import { importBackup } from "../import-backup";

const animal = buildAnimal({ name: "Zoë" });
const terrarium = buildTerrarium();
const weight = buildWeight(animal);

/** Each file has a valid animal and photo, so that a partial import would be visible. */
function buildText(fields = {}) {
  return buildBackupText({ animals: [animal], photos: { [animal.id]: "cGhvdG8=" }, ...fields });
}

const buildEventText = (fields) => buildText({ events: [{ ...weight, ...fields }] });
const buildAnimalText = (fields) => buildText({ animals: [{ ...animal, ...fields }] });

it.each([
  ["an empty file", "", "The file is empty."],
  ["a truncated file", buildText().slice(0, -20), "The file is cut off or is not JSON."],
  ["a CSV file", "name,species\nJuno,Ball python", "The file is cut off or is not JSON."],
  ["a ZIP archive", Buffer.from("504b030414000000ff", "hex"), "This is a ZIP archive."],
  ["a JPEG", Buffer.from("ffd8ffe000104a46", "hex"), "The file is not UTF-8 text."],
  ["Latin-1 text", Buffer.from(buildText(), "latin1"), "The file is not UTF-8 text."],
  ["another app's JSON", '{"version":3,"notes":[]}', "The file is not a Mossback backup."],
  ["a JSON array", "[]", "The file is not a Mossback backup."],
  ["JSON null", "null", "The file is not a Mossback backup."],
  ["a newer version", buildText({ version: 2 }), "Update the app"],
  ["version 0", buildText({ version: 0 }), "Backup: version cannot be 0."],
  ["a missing list", buildText({ events: undefined }), "Backup: events is missing."],
  [
    "an invalid setting",
    buildText({ settings: { weightUnit: "lb" } }),
    'Backup: weightUnit cannot be "lb".',
  ],
  ["a null record", buildText({ events: [null] }), "Event 1 is not a record."],
  ["a missing field", buildAnimalText({ sex: null }), "Animal 1 (Zoë): sex is missing."],
  [
    "an invalid time",
    buildAnimalText({ feedTime: "25:00" }),
    'Animal 1 (Zoë): feedTime cannot be "25:00".',
  ],
  [
    "an impossible date",
    buildAnimalText({ birthDate: "2026-02-30" }),
    'birthDate cannot be "2026-02-30".',
  ],
  ["a name of 61 characters", buildAnimalText({ name: "a".repeat(61) }), "name cannot be"],
  ["an id that is a storage key", buildAnimalText({ id: "breeding" }), 'id cannot be "breeding".'],
  ["a photo key that is a path", buildText({ photos: { "../a": "cGhvdG8=" } }), "Photo ../a:"],
  ["invalid Base64", buildText({ photos: { [animal.id]: "???" } }), `Photo ${animal.id}:`],
  ["an unknown event type", buildEventText({ type: "bath" }), 'Event 1: type cannot be "bath".'],
  ["a weight of 0", buildEventText({ grams: 0 }), "Event 1: grams cannot be 0."],
  [
    "a timestamp without an offset",
    buildEventText({ occurredAt: "2027-01-10T09:00:00" }),
    "Event 1: occurredAt cannot be",
  ],
  [
    "an event of no animal",
    buildEventText({ animalId: terrarium.id }),
    "Event 1: its animalId matches no animal.",
  ],
  [
    "a clutch of no eggs",
    buildEventText(buildEggs(animal, { fertileCount: 0 })),
    "Event 1: fertileCount and infertileCount cannot both be 0.",
  ],
  [
    "a hatch beyond the calendar",
    buildEventText(buildEggs(animal, { incubationDays: 1e9 })),
    "Event 1: incubationDays cannot be 1000000000.",
  ],
  [
    "a duplicate event id",
    buildText({ events: [weight, weight] }),
    "Event 2: its id appears twice",
  ],
  [
    "a duplicate id in another case",
    buildText({ terrariums: [terrarium, { ...terrarium, id: terrarium.id.toUpperCase() }] }),
    "Terrarium 2 (Rack A): its id appears twice",
  ],
])("refuses %s with its cause and writes nothing", async (_, content, expectedText) => {
  const services = createFakeServices();

  const error = await importBackup(createStore(services), createPickedFile(content)).catch(
    (reason) => reason,
  );

  expect(describeProblem(error.problem)).toContain(expectedText);
  expect(services.storage.getWrittenCharacterCount()).toBe(0);
  expect(services.photoStorage.state.fileCount).toBe(0);
});

it("refuses a file over the limit without reading it, and removes its copy", async () => {
  const file = {
    byteCount: MAX_BACKUP_BYTE_COUNT + 1,
    readBytes: jest.fn(),
    removeCopy: jest.fn(),
  };

  const error = await importBackup(createStore(createFakeServices()), file).catch(
    (reason) => reason,
  );

  expect(describeProblem(error.problem)).toBe("The file is 201 MB. A backup can be up to 200 MB.");
  expect(file.readBytes).not.toHaveBeenCalled();
  expect(file.removeCopy).toHaveBeenCalledTimes(1);
});
