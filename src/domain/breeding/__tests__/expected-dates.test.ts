import { atlas, buildClutch, buildPairing, juno } from "@test/breeding-builders";
import { buildAnimal, buildEggs, buildMating } from "@test/builders";

import { sortEvents } from "../../event";
import { getOpenExpectedDates } from "../expected-dates";

function getDates(events, animals = [juno, atlas]) {
  return getOpenExpectedDates({ animals, breedingEvents: sortEvents(events) });
}

describe("expected lay dates", () => {
  const pairing = buildPairing("2026-12-01", { expectedLayDate: "2027-02-02" });

  it.each([
    ["male", "female", "partner"],
    ["female", "male", "owner"],
    ["unknown", "female", "partner"],
    ["male", "unknown", "partner"],
    ["unknown", "unknown", "owner"],
    ["female", "female", "owner"],
    ["male", "male", "owner"],
  ])("assigns the lay of a %s owner and a %s partner to the %s", (ownerSex, partnerSex, role) => {
    const animals = {
      owner: buildAnimal({ sex: ownerSex }),
      partner: buildAnimal({ sex: partnerSex }),
    };
    const mating = buildMating(animals.owner, {
      partnerAnimalId: animals.partner.id,
      expectedLayDate: "2027-02-02",
    });

    expect(getDates([mating], Object.values(animals))).toMatchObject([
      { kind: "lay", date: "2027-02-02", animalId: animals[role].id, hasReminder: true },
    ]);
  });

  it("merges equal dates and orders different ones", () => {
    const events = [
      pairing,
      buildPairing("2026-12-05", { expectedLayDate: "2027-01-30" }),
      buildPairing("2026-12-09", { expectedLayDate: "2027-02-02" }),
      buildPairing("2026-12-12"),
    ];

    expect(getDates(events).map(({ date }) => date)).toEqual(["2027-01-30", "2027-02-02"]);
  });

  it("closes a mating on the date of an egg entry, even a later one that day", () => {
    const clutch = buildEggs(juno, { occurredAt: "2026-12-01T08:00:00+01:00" });

    expect(getDates([pairing, clutch])).toEqual([]);
  });

  it("keeps a mating open that is dated after the egg entry", () => {
    expect(getDates([pairing, buildClutch("2026-11-30")])).toMatchObject([{ kind: "lay" }]);
  });

  it("keeps a mating open when another animal lays", () => {
    expect(getDates([pairing, buildEggs(atlas)])).toMatchObject([{ animalId: juno.id }]);
  });

  it("closes a cancelled lay", () => {
    expect(getDates([{ ...pairing, layCancelled: true }])).toEqual([]);
  });

  it("expects only the next clutch of the newest egg entry", () => {
    const events = [
      pairing,
      buildClutch("2026-12-18", { nextExpectedLayDate: "2027-01-05" }),
      buildClutch("2027-01-04", { nextExpectedLayDate: "2027-01-22" }),
    ];

    expect(getDates(events)).toMatchObject([{ kind: "lay", date: "2027-01-22" }]);
  });
});

describe("expected hatch dates", () => {
  it.each([
    ["a leap day", "2028-02-01", 30, "2028-03-02"],
    ["the start of daylight saving", "2027-03-01", 60, "2027-04-30"],
    ["the end of daylight saving", "2027-10-01", 60, "2027-11-30"],
  ])("counts calendar days across %s", (_, layDate, incubationDays, date) => {
    const clutches = ["00:10", "23:50"].map((time) =>
      buildEggs(juno, { occurredAt: `${layDate}T${time}:00+01:00`, incubationDays }),
    );

    expect(getDates(clutches)).toMatchObject([{ kind: "hatch", date, events: clutches }]);
  });

  it.each([undefined, 0, 9e15])("uses the stored date when incubationDays is %s", (days) => {
    const fields = { incubationDays: days, expectedHatchDate: "2027-03-01" };

    expect(getDates([buildClutch("2027-01-01", fields)])).toMatchObject([{ date: "2027-03-01" }]);
  });

  it("has no reminder without fertile eggs", () => {
    const fields = { fertileCount: 0, infertileCount: 3, incubationDays: 60 };

    expect(getDates([buildClutch("2027-01-01", fields)])).toMatchObject([{ hasReminder: false }]);
  });

  it("closes a clutch whose hatch is recorded with 0 hatched", () => {
    const fields = { incubationDays: 60, actualHatchDate: "2027-01-09", hatchedCount: 0 };

    expect(getDates([buildClutch("2026-11-01", fields)])).toEqual([]);
  });
});

describe.each(["sold", "deceased"])("a %s partner", (status) => {
  const events = [
    buildClutch("2026-12-01", { incubationDays: 60 }),
    buildPairing("2026-12-20", { expectedLayDate: "2027-02-02" }),
  ];

  it("ends the mother's expected lay and keeps her clutch", () => {
    expect(getDates(events, [{ ...juno, status }, atlas])).toMatchObject([{ kind: "hatch" }]);
  });

  it("changes nothing when it is the father", () => {
    expect(getDates(events, [juno, { ...atlas, status }])).toEqual(getDates(events));
  });
});
