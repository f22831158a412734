import fc from "fast-check";

import { addCalendarDays, getTimestampDate } from "@/domain/dates";
import { DEFAULT_SETTINGS } from "@/domain/settings";

const makeOptional = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.option(arbitrary, { nil: undefined, freq: 3 });

const id = fc.uuid({ version: 4 });
const text = fc.oneof(
  fc.string({ unit: "binary", minLength: 1, maxLength: 30 }),
  fc.constantFrom('"},{"', "\\", "null", "__proto__", "\ud83e", "<b>Tom & Jerry</b>", "a\r\nb"),
);
const instant = fc
  .date({ min: new Date("2015-01-01"), max: new Date("2027-01-09"), noInvalidDate: true })
  .map((value) => value.toISOString());
const date = instant.map(getTimestampDate);
const time = instant.map((value) => value.slice(11, 16));
const offset = fc.constantFrom("+01:00", "+02:00", "+00:00", "-08:00", "+05:45");
// The constant makes equal instants frequent, so that the order of ties is tested.
const occurredAt = fc.oneof(
  fc.tuple(instant, offset).map(([value, suffix]) => value.slice(0, 19) + suffix),
  fc.constant("2027-01-09T18:00:00+01:00"),
);
const createdAt = fc.oneof(instant, fc.constant("2027-01-09T17:00:00.000Z"));
const amount = fc.integer({ min: 1, max: 10_000_000 }).map((hundredths) => hundredths / 100);
const dayInterval = fc.integer({ min: 1, max: 365 });

const recordFields = {
  id,
  name: text,
  /** Base64 content, in place of `photoUri`. */
  photo: makeOptional(fc.base64String({ minLength: 4 })),
  createdAt,
  updatedAt: instant,
};

const terrarium = fc.record({
  ...recordFields,
  widthCm: makeOptional(amount),
  depthCm: makeOptional(amount),
  heightCm: makeOptional(amount),
  notes: makeOptional(text),
});

function createAnimalArbitrary(terrariumIds: string[]) {
  return fc.record({
    ...recordFields,
    species: makeOptional(text),
    sex: fc.constantFrom("male", "female", "unknown"),
    birthDate: makeOptional(date),
    terrariumId: fc.constantFrom(undefined, ...terrariumIds),
    status: fc.constantFrom("active", "sold", "deceased"),
    feedIntervalDays: makeOptional(dayInterval),
    feedTime: time,
    remindersOn: fc.boolean(),
    firstFeedDate: makeOptional(date),
    pausedUntil: makeOptional(date),
  });
}

function createEventArbitrary(animalIds: string[]) {
  const animalId = fc.constantFrom(...animalIds);
  const baseFields = { id, animalId, occurredAt, note: makeOptional(text), createdAt };
  const createRecord = (type: string, fields: object) =>
    fc.record({ ...baseFields, type: fc.constant(type), ...fields });

  return fc.oneof(
    createRecord("feeding", {
      refused: fc.boolean(),
      foodType: makeOptional(text),
      quantity: makeOptional(amount),
      quantityUnit: fc.constantFrom("pieces", "g"),
      retryDays: makeOptional(dayInterval),
    }),
    createRecord("weight", { grams: amount }),
    createRecord("mating", {
      partnerAnimalId: makeOptional(animalId),
      partnerName: makeOptional(text),
      expectedLayDate: makeOptional(date),
      layCancelled: makeOptional(fc.boolean()),
    }),
    createRecord("eggs", {
      fertileCount: fc.nat(200),
      infertileCount: fc.integer({ min: 1, max: 200 }),
      incubationDays: makeOptional(fc.integer({ min: 1, max: 730 })),
      actualHatchDate: makeOptional(date),
      hatchedCount: makeOptional(fc.nat(200)),
      nextExpectedLayDate: makeOptional(date),
      layCancelled: makeOptional(fc.boolean()),
    }).map((eggs) => ({
      ...eggs,
      expectedHatchDate:
        eggs.incubationDays &&
        addCalendarDays(getTimestampDate(eggs.occurredAt), eggs.incubationDays),
    })),
    createRecord("molt", {
      result: fc.constantFrom("complete", "partial", "stuck"),
      affectedArea: makeOptional(text),
    }),
    createRecord("illness", {
      diagnosis: text,
      treatment: makeOptional(text),
      resolvedAt: makeOptional(date),
    }),
  );
}

const settings = fc
  .record({
    weightUnit: fc.constantFrom("g", "kg"),
    defaultFeedTime: time,
    breedingRemindersOn: fc.boolean(),
    animalLayout: fc.constantFrom("grid", "list"),
  })
  .map((fields) => ({ ...DEFAULT_SETTINGS, ...fields, onboardingDone: true }));

const getId = (record: { id: string }) => record.id;
const createList = (item, maxLength: number) =>
  fc.uniqueArray(item, { selector: getId, maxLength, size: "max" });

/** Any settings and records that the app's commands can store. */
export const collectionArbitrary = createList(terrarium, 3).chain((terrariums) =>
  createList(createAnimalArbitrary(terrariums.map(getId)), 5).chain((animals) =>
    fc.record({
      settings,
      terrariums: fc.constant(terrariums),
      animals: fc.constant(animals),
      events:
        animals.length > 0
          ? createList(createEventArbitrary(animals.map(getId)), 30)
          : fc.constant([]),
    }),
  ),
);
