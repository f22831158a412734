import { buildHistoryInput } from "@test/build-history-input";
import {
  buildAnimal,
  buildEggs,
  buildFeeding,
  buildIllness,
  buildMating,
  buildMolt,
  buildWeight,
} from "@test/builders";
import { readTableRows } from "@test/read-table-rows";

import { createHistoryDocument } from "../history-document";

const animal = buildAnimal();
const renderHtml = (fields) => createHistoryDocument(buildHistoryInput(animal, fields)).html;

/** Returns one event of each type, with `text` in every free-text field and `note` as its note. */
function buildEveryEventType(text, note) {
  return [
    buildFeeding(animal, { note, foodType: text }),
    buildWeight(animal, { note }),
    buildMating(animal, { note, partnerName: text }),
    buildEggs(animal, { note, expectedHatchDate: "2027-03-11" }),
    buildMolt(animal, { note, affectedArea: text }),
    buildIllness(animal, { note, diagnosis: text, treatment: text }),
  ];
}

it("lists events newest first, with the date, time, type, details and note", () => {
  const events = [
    buildMolt(animal, { occurredAt: "2026-12-24T21:30:00-08:00", note: "One piece" }),
    buildFeeding(animal, { quantity: 6, foodType: "crickets" }),
  ];

  expect(readTableRows(renderHtml({ events }))).toEqual([
    "10 Jan 2027 09:00 Feeding Ate · 6 crickets",
    "24 Dec 2026 21:30 Molt Complete molt One piece",
  ]);
});

it("adds no row for an expected date", () => {
  const events = [buildEggs(animal, { expectedHatchDate: "2027-03-11" })];

  expect(readTableRows(renderHtml({ events }))).toHaveLength(1);
});

it("names the other participant of a mating that was logged on the partner", () => {
  const partner = buildAnimal({ name: "Atlas" });
  const events = [buildMating(partner, { partnerAnimalId: animal.id, partnerName: animal.name })];

  expect(renderHtml({ events, animals: [animal, partner] })).toContain("Paired with Atlas");
});

it.each([
  [true, 6],
  [false, 0],
])("with includesNotes %s contains %d notes", (includesNotes, noteCount) => {
  const html = renderHtml({ events: buildEveryEventType("Text", "Private"), includesNotes });

  expect(html.split("Private").length - 1).toBe(noteCount);
});

it("escapes every user text", () => {
  const text = '</style><b>Tom & "Jerry"</b>';
  const html = renderHtml({
    animal: {
      ...animal,
      name: text,
      species: text,
      lastFedAt: "2027-01-10T09:00:00+01:00",
      lastMeal: { foodType: text, quantityUnit: "pieces" },
    },
    events: buildEveryEventType(text, text),
  });

  expect(html).toContain("<h1>&lt;/style&gt;&lt;b&gt;Tom &amp; &quot;Jerry&quot;&lt;/b&gt;</h1>");
  expect(html).not.toContain("<b>");
});

it("shows a single weight as a value in the chosen unit", () => {
  const html = renderHtml({ events: [buildWeight(animal, { grams: 135 })], weightUnit: "kg" });

  expect(html).toContain('single-weight">0.135 kg');
  expect(html).not.toContain("Weight chart");
});

it("omits the weight section without a weight", () => {
  expect(renderHtml({ events: [buildFeeding(animal)] })).not.toContain('<section class="weight">');
});

it("states the range and only the chosen types", () => {
  const html = renderHtml({ events: [buildFeeding(animal)], types: ["molt", "feeding"] });

  expect(html).toContain("1 Jan 2026 to 10 Jan 2027 · 1 entry");
  expect(html.match(/(?<=<li><span[^>]*>)[^<]+/g)).toEqual(["Feeding", "Molt"]);
});

it.each([
  ["US", 612, 792],
  ["DE", 595, 842],
  [undefined, 595, 842],
])("uses the paper of region %s", (regionCode, pageWidth, pageHeight) => {
  expect(createHistoryDocument(buildHistoryInput(animal, { regionCode }))).toMatchObject({
    pageWidth,
    pageHeight,
  });
});
