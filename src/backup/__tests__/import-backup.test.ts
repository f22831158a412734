import { buildBackupText, exportText, importText, readRecords } from "@test/backup-driver";
import {
  buildAnimal,
  buildEggs,
  buildFeeding,
  buildMating,
  buildTerrarium,
  buildWeight,
} from "@test/builders";
import { createFakeServices } from "@test/fakes/fake-services";
import { seedServices } from "@test/seed-services";

import { deleteAnimal } from "@/state/commands/delete-animal";
import { createStore } from "@/state/store";

const UNKNOWN_ID = "00000000-0000-4000-8000-00000000dead";
const animal = buildAnimal();

async function importIntoEmptyStore(fields) {
  const services = createFakeServices();
  await importText(services, buildBackupText(fields));
  return readRecords(services);
}

describe("accepted forms", () => {
  const text = buildBackupText({ animals: [animal], events: [buildWeight(animal)] });

  it.each([
    ["a byte order mark", `\uFEFF${text}`],
    ["indentation and CRLF", JSON.stringify(JSON.parse(text), null, "\t").replaceAll("\n", "\r\n")],
    ["null optional fields", text.replace('"grams"', '"note":null,"grams"')],
    ["null photos", text.replace('"photos":{}', '"photos":null')],
    ["unknown keys", text.replaceAll('"id"', '"color":"green","id"')],
    ["a space before the time", text.replace(/(\d)T(\d)/g, "$1 $2")],
    ["an offset without a colon", text.replace("+01:00", "+0100")],
    ["upper-case ids", text.replace(/"[0-9a-f-]{36}"/g, (id) => id.toUpperCase())],
  ])("reads %s like the plain file", async (_, variant) => {
    const [plainServices, variantServices] = [createFakeServices(), createFakeServices()];

    await importText(plainServices, text);
    await importText(variantServices, variant);

    expect(readRecords(variantServices)).toEqual(readRecords(plainServices));
  });

  it("reads a photo with an upper-case key and wrapped lines", async () => {
    const photos = { [animal.id.toUpperCase()]: "cGhv\r\ndG8=\r\n" };

    const { animals } = await importIntoEmptyStore({ animals: [animal], photos });

    expect(animals[0].photo).toBe("cGhvdG8=");
  });

  it("accepts an event in the future", async () => {
    const events = [buildWeight(animal, { occurredAt: "2030-01-01T10:00:00+01:00" })];

    expect((await importIntoEmptyStore({ animals: [animal], events })).careEvents).toEqual(events);
  });
});

describe("derived fields", () => {
  it("ignores the file's photoUri and notificationId", async () => {
    const services = createFakeServices();
    const animals = [{ ...animal, photoUri: "../mmkv/mossback", notificationId: 7 }];

    await importText(services, buildBackupText({ animals }));

    expect(services.storage.getString("animals")).not.toMatch(/photoUri|notificationId/);
  });

  it("derives the due date from the feedings, not from the file", async () => {
    const { animals } = await importIntoEmptyStore({
      animals: [{ ...animal, nextFeedAt: "2027-05-01T16:00:00Z" }],
      events: [buildFeeding(animal)],
    });

    expect(animals[0].nextFeedDate).toBe("2027-01-17");
  });

  it("keeps the due date of a never-fed animal", async () => {
    const { animals } = await importIntoEmptyStore({
      animals: [{ ...animal, nextFeedAt: "2027-01-03T18:00:00+01:00" }],
    });

    expect(animals[0].nextFeedDate).toBe("2027-01-03");
  });

  it("adds one feeding for a lastFedAt without one, however often it is imported", async () => {
    const services = createFakeServices();
    const lastFedAt = "2027-01-07T18:00:00+01:00";
    const text = buildBackupText({ animals: [{ ...animal, lastFedAt }] });

    await importText(services, text);
    await importText(services, text);

    const { animals, careEvents } = readRecords(services);
    expect(careEvents).toMatchObject([{ type: "feeding", refused: false, occurredAt: lastFedAt }]);
    expect(animals[0].nextFeedDate).toBe("2027-01-14");
  });

  it.each([
    ["2027-01-06T23:30:00Z", "2027-01-07T00:30:00+01:00"],
    ["2026-07-06T23:30:00.000Z", "2026-07-07T01:30:00+02:00"],
    ["2027-01-06T21:00:00-05:00", "2027-01-06T21:00:00-05:00"],
    ["2027-01-06T23:30:00+00:00", "2027-01-06T23:30:00+00:00"],
  ])("stores occurredAt %s as %s in Berlin", async (occurredAt, expected) => {
    const events = [buildWeight(animal, { occurredAt })];

    const { careEvents } = await importIntoEmptyStore({ animals: [animal], events });

    expect(careEvents[0].occurredAt).toBe(expected);
  });

  it.each([
    { incubationDays: 60, expectedHatchDate: "2027-12-24" },
    { expectedHatchDate: "2027-03-11" },
  ])("makes the incubation of %j consistent", async (fields) => {
    const events = [buildEggs(animal, fields)];

    const { breedingEvents } = await importIntoEmptyStore({ animals: [animal], events });

    expect(breedingEvents).toMatchObject([{ incubationDays: 60, expectedHatchDate: "2027-03-11" }]);
  });
});

describe("references", () => {
  it("drops an unknown terrariumId", async () => {
    const { animals } = await importIntoEmptyStore({
      animals: [{ ...animal, terrariumId: UNKNOWN_ID }],
    });

    expect(animals[0].terrariumId).toBeUndefined();
  });

  it("keeps a terrariumId that only the phone knows", async () => {
    const terrarium = buildTerrarium();
    const services = seedServices({ savedTerrariums: [terrarium] });

    await importText(
      services,
      buildBackupText({ animals: [{ ...animal, terrariumId: terrarium.id }] }),
    );

    expect(readRecords(services).animals[0].terrariumId).toBe(terrarium.id);
  });

  it("drops an unknown partnerAnimalId and keeps the partner's name", async () => {
    const mating = buildMating(animal, { partnerAnimalId: UNKNOWN_ID, partnerName: "Atlas" });

    const { breedingEvents } = await importIntoEmptyStore({ animals: [animal], events: [mating] });

    expect(breedingEvents).toEqual([{ ...mating, partnerAnimalId: undefined }]);
  });

  it("restores a mating on the female, with the name of the deleted male", async () => {
    const female = buildAnimal({ sex: "female" });
    const male = buildAnimal({ name: "Atlas", sex: "male" });
    const mating = buildMating(male, { partnerAnimalId: female.id });
    const source = seedServices({ savedAnimals: [female, male], savedEvents: [mating] });
    deleteAnimal(createStore(source), male.id);
    const target = createFakeServices();

    await importText(target, await exportText(source));

    expect(readRecords(target).breedingEvents).toMatchObject([
      { id: mating.id, animalId: female.id, partnerName: "Atlas" },
    ]);
  });
});

describe("stored records", () => {
  it("leaves a stored animal as it is and adds only its missing events", async () => {
    const [storedWeight, newWeight] = [buildWeight(animal), buildWeight(animal, { grams: 135 })];
    const services = seedServices({ savedAnimals: [animal], savedEvents: [storedWeight] });

    const counts = await importText(
      services,
      buildBackupText({
        animals: [{ ...animal, name: "Old name" }],
        events: [{ ...storedWeight, grams: 1 }, newWeight],
        photos: { [animal.id]: "cGhvdG8=" },
      }),
    );

    expect(counts).toEqual({
      animals: { imported: 0, skipped: 1 },
      terrariums: { imported: 0, skipped: 0 },
      events: { imported: 1, skipped: 1 },
      photos: { imported: 0, skipped: 1 },
    });
    expect(readRecords(services)).toMatchObject({
      animals: [{ name: "Juno", photo: undefined }],
      careEvents: [storedWeight, newWeight],
    });
  });

  it("skips an event whose id is stored on another animal", async () => {
    const weight = buildWeight(animal);
    const services = seedServices({ savedAnimals: [animal], savedEvents: [weight] });
    const otherAnimal = buildAnimal();
    const events = [{ ...weight, animalId: otherAnimal.id }];

    await importText(services, buildBackupText({ animals: [otherAnimal], events }));

    expect(readRecords(services).careEvents).toEqual([weight]);
  });

  it("applies the file's settings at first launch", async () => {
    const { settings } = await importIntoEmptyStore({ settings: { weightUnit: "kg" } });

    expect(settings).toMatchObject({
      weightUnit: "kg",
      defaultFeedTime: "18:00",
      onboardingDone: true,
    });
  });

  it("ignores the file's settings after first launch", async () => {
    const services = seedServices();

    await importText(services, buildBackupText({ settings: { weightUnit: "kg" } }));

    expect(readRecords(services).settings.weightUnit).toBe("g");
  });
});
