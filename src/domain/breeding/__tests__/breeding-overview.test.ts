import { atlas, buildClutch, buildPairing, juno, zeus } from "@test/breeding-builders";

import { sortEvents } from "../../event";
import { createBreedingOverview } from "../breeding-overview";

function createOverview(events, animals = [juno, atlas, zeus]) {
  return createBreedingOverview({ animals, breedingEvents: sortEvents(events) }, "2027-01-10");
}

it("lists a female once with each distinct date, and leads to the earliest", () => {
  const earliest = buildPairing("2026-12-05", { expectedLayDate: "2027-02-02" });
  const events = [buildPairing("2026-12-01", { expectedLayDate: "2027-02-09" }), earliest];

  expect(createOverview(events)).toMatchObject({
    expecting: [{ dates: ["2027-02-02", "2027-02-09"], mainEvent: earliest, matingCount: 2 }],
    paired: [],
  });
});

it("lists a mating without a date as paired for 12 months", () => {
  expect(createOverview([buildPairing("2026-01-10")]).paired).toHaveLength(1);
  expect(createOverview([buildPairing("2026-01-09")]).paired).toEqual([]);
});

it("keeps an expected lay whose mating is older than 12 months", () => {
  const events = [buildPairing("2025-06-01", { expectedLayDate: "2025-08-01" })];

  expect(createOverview(events).expecting).toHaveLength(1);
});

it("names a partner by the current name", () => {
  const animals = [juno, { ...atlas, name: "Titan" }];

  expect(createOverview([buildPairing("2026-12-01")], animals).paired).toMatchObject([
    { partnerNames: ["Titan"] },
  ]);
});

it("gives each clutch the partners of the matings that it closed", () => {
  const events = [
    buildPairing("2026-06-01"),
    buildClutch("2026-08-01"),
    buildPairing("2026-10-01", { partnerAnimalId: zeus.id }),
    buildClutch("2026-12-01"),
  ];

  expect(createOverview(events).incubating).toMatchObject([
    { partnerNames: ["Atlas"] },
    { partnerNames: ["Zeus"] },
  ]);
});

it("names no partner for a clutch more than 12 months after the mating", () => {
  const events = [buildPairing("2025-06-01"), buildClutch("2026-12-01")];

  expect(createOverview(events).incubating).toMatchObject([{ partnerNames: [] }]);
});

it("orders incubating clutches by hatch date, with undated ones last", () => {
  const events = [
    buildClutch("2026-11-01"),
    buildClutch("2026-12-01", { incubationDays: 90 }),
    buildClutch("2026-12-20", { incubationDays: 30 }),
  ];

  expect(
    createOverview(events).incubating.map(({ expectedHatchDate }) => expectedHatchDate),
  ).toEqual(["2027-01-19", "2027-03-01", undefined]);
});

it("lists hatched and infertile clutches as past, newest first", () => {
  const hatched = buildClutch("2026-05-01", { actualHatchDate: "2026-07-01", hatchedCount: 5 });
  const infertile = buildClutch("2026-12-01", { fertileCount: 0, infertileCount: 3 });

  expect(createOverview([hatched, infertile])).toMatchObject({
    incubating: [],
    past: [{ clutch: infertile }, { clutch: hatched }],
  });
});

it("skips the events of an animal that is not in the collection", () => {
  const events = [buildClutch("2026-12-01"), buildPairing("2026-12-05")];

  expect(createOverview(events, [])).toEqual({
    incubating: [],
    expecting: [],
    paired: [],
    past: [],
  });
});
