import { buildAnimal, buildFeeding, buildTerrarium, buildWeight } from "@test/builders";
import { seedServices } from "@test/seed-services";

import { StorageLoadError } from "../storage/read-value";
import { createStore } from "../store";

describe("createStore", () => {
  it("loads what an earlier launch committed", () => {
    const terrarium = buildTerrarium();
    const services = seedServices({ savedTerrariums: [terrarium] });

    expect(createStore(services).getCollection().terrariums).toEqual([terrarium]);
  });

  it("writes nothing at launch", () => {
    const services = seedServices({ savedAnimals: [buildAnimal()] });
    services.storage.failAfterWrites(0);

    expect(createStore(services).getCollection().animals).toHaveLength(1);
  });

  it.each(["settings", "terrariums", "animals", "events/breeding", "journal"])(
    "names the key %s when its value is truncated, and keeps the value",
    (key) => {
      const services = seedServices();
      services.storage.set(key, '[{"id":"');

      expect(() => createStore(services)).toThrow(`key "${key}"`);
      expect(services.storage.getString(key)).toBe('[{"id":"');
    },
  );

  it("resolves nextFeedAt in the current zone", () => {
    const animal = {
      ...buildAnimal(),
      nextFeedDate: "2027-01-17",
      nextFeedAt: "2027-01-17T23:00:00.000Z",
    };
    const services = seedServices();
    services.storage.set("animals", JSON.stringify([animal]));

    expect(createStore(services).getCollection().animals[0].nextFeedAt).toBe(
      "2027-01-17T17:00:00.000Z",
    );
  });
});

describe("commitTransaction", () => {
  const animal = buildAnimal();

  it("orders events by instant, whatever their offsets", () => {
    const later = buildWeight(animal, { occurredAt: "2027-01-09T21:00:00-05:00" });
    const earlier = buildWeight(animal, { occurredAt: "2027-01-10T01:00:00+01:00" });
    const services = seedServices({ savedAnimals: [animal], savedEvents: [later, earlier] });

    expect(createStore(services).getCareEvents(animal.id)).toEqual([earlier, later]);
  });

  it("rejects an invalid record and stores nothing", () => {
    const services = seedServices({ savedAnimals: [animal] });
    const storedValues = new Map(services.storage.values);

    expect(() =>
      createStore(services).commitTransaction({
        savedEvents: [buildFeeding(animal), buildWeight(animal, { grams: 0 })],
      }),
    ).toThrow(/grams/);
    expect(services.storage.values).toEqual(storedValues);
  });

  it("rejects an event of an unknown animal", () => {
    const store = createStore(seedServices());

    expect(() => store.commitTransaction({ savedEvents: [buildFeeding(animal)] })).toThrow(
      animal.id,
    );
  });

  it("does not overwrite events that fail to load", () => {
    const services = seedServices({ savedAnimals: [animal] });
    services.storage.set(`events/${animal.id}`, "[{");

    expect(() =>
      createStore(services).commitTransaction({ savedEvents: [buildFeeding(animal)] }),
    ).toThrow(StorageLoadError);
    expect(services.storage.getString(`events/${animal.id}`)).toBe("[{");
  });

  it("keeps the due date when a weight is logged after the events were set aside", () => {
    const services = seedServices({ savedAnimals: [animal], savedEvents: [buildFeeding(animal)] });
    services.storage.remove(`events/${animal.id}`);
    const store = createStore(services);

    store.commitTransaction({ savedEvents: [buildWeight(animal)] });

    expect(store.getCollection().animals[0].nextFeedDate).toBe("2027-01-17");
  });

  it("keeps the identity of the records that it does not change", () => {
    const store = createStore(seedServices({ savedAnimals: [animal, buildAnimal()] }));
    const before = store.getCollection();

    store.commitTransaction({ savedEvents: [buildFeeding(animal)] });

    expect(store.getCollection().animals[1]).toBe(before.animals[1]);
    expect(store.getCollection().breedingEvents).toBe(before.breedingEvents);
  });
});
