import { buildFeeding } from "@test/builders";
import { loadAnimals, loadCareEvents, seedAnimal } from "@test/feeding-driver";

import { createStore } from "../../store";
import { logDueFeedings, logFeedings, undoFeedings } from "../feeding-commands";

const RAT = { occurredAt: "2026-12-01T18:00:00+01:00", foodType: "rat", quantity: 1 };

function createSubject(...parameters: Parameters<typeof seedAnimal>) {
  const { services, animal } = seedAnimal(...parameters);
  return { services, animal, store: createStore(services) };
}

describe("logFeedings", () => {
  it.each([{ refused: true }, { occurredAt: "2027-01-09T18:00:00+01:00" }])(
    "keeps a pause for %o",
    (fields) => {
      const { services, store, animal } = createSubject({ pausedUntil: "2027-03-01" });

      logFeedings(store, [buildFeeding(animal, fields)]);

      expect(loadAnimals(services)).toMatchObject([{ nextFeedDate: "2027-03-01" }]);
    },
  );
});

describe("logDueFeedings", () => {
  it("logs a refusal with the last food and no quantity", () => {
    const { store, animal } = createSubject({}, RAT);

    expect(logDueFeedings(store, [animal.id], "refused")).toMatchObject([
      { refused: true, foodType: "rat", quantity: undefined, retryDays: 1 },
    ]);
  });

  it("repeats the retry choice of the previous refusal", () => {
    const { store, animal } = createSubject({}, { ...RAT, refused: true, retryDays: 7 });

    expect(logDueFeedings(store, [animal.id], "refused")).toMatchObject([{ retryDays: 7 }]);
  });

  it("logs nothing on a repeated call", () => {
    const { services, store, animal } = createSubject();

    logDueFeedings(store, [animal.id], "ate");
    logDueFeedings(store, [animal.id], "ate");

    expect(loadCareEvents(services)).toHaveLength(1);
  });
});

describe("undoFeedings", () => {
  it("restores the pause that the feeding ended", () => {
    const { services, store, animal } = createSubject({ pausedUntil: "2027-01-10" }, RAT);
    logDueFeedings(store, [animal.id], "ate");
    expect(loadAnimals(services)[0]).not.toHaveProperty("pausedUntil");

    undoFeedings(store, [animal]);

    expect(loadAnimals(services)).toEqual([animal]);
  });

  it("keeps the earlier feedings on a repeated call", () => {
    const { services, store, animal } = createSubject({}, RAT);
    logDueFeedings(store, [animal.id], "refused");

    undoFeedings(store, [animal]);
    undoFeedings(store, [animal]);

    expect(loadCareEvents(services)).toMatchObject([RAT]);
  });
});
