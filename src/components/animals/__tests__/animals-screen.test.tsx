import { advanceTime, fillField, launchApp, press } from "@test/app-driver";
import { buildAnimal, buildFeeding, buildTerrarium } from "@test/builders";
import { seedServices } from "@test/seed-services";
import { screen } from "expo-router/testing-library";

function getCardLabels() {
  return screen
    .queryAllByRole("button", { name: /^(Juno|Tub \d+|Zoë|Ember),/ })
    .map((card) => card.props.accessibilityLabel);
}

function getCardNames() {
  return getCardLabels().map((label) => label.split(",")[0]);
}

describe("Animals tab", () => {
  it("sorts by next feeding, then by numbered name, with unscheduled animals last", async () => {
    const savedAnimals = [
      buildAnimal({ name: "Juno", feedIntervalDays: undefined }),
      buildAnimal({ name: "Tub 10" }),
      buildAnimal({ name: "Tub 2" }),
      buildAnimal({ name: "Zoë", feedTime: "12:00" }),
    ];
    await launchApp(seedServices({ savedAnimals }));

    expect(getCardNames()).toEqual(["Zoë", "Tub 2", "Tub 10", "Juno"]);
  });

  it("reads a card as one label", async () => {
    const terrarium = buildTerrarium();
    const animal = buildAnimal({ species: "Ball python", terrariumId: terrarium.id });
    await launchApp(
      seedServices({
        savedTerrariums: [terrarium],
        savedAnimals: [animal],
        savedEvents: [buildFeeding(animal, { refused: true })],
      }),
    );

    expect(getCardLabels()).toEqual(["Juno, Ball python, Rack A, Tomorrow 18:00, Refused once"]);
  });

  it("marks an animal overdue while the screen is open", async () => {
    await launchApp(seedServices({ savedAnimals: [buildAnimal({ feedTime: "10:02" })] }));
    expect(getCardLabels()).toEqual(["Juno, Today 10:02"]);

    await advanceTime(2 * 60_000);

    expect(getCardLabels()).toEqual(["Juno, Overdue 10:02"]);
  });

  it("remembers the list layout after a relaunch", async () => {
    const services = seedServices({ savedAnimals: [buildAnimal()] });
    await launchApp(services);
    await press("Show as a list");

    await screen.unmount();
    await launchApp(services);

    expect(screen.getByRole("button", { name: "Show as a grid" })).toBeOnTheScreen();
  });
});

describe("search and filter", () => {
  beforeEach(async () => {
    const terrarium = buildTerrarium({ name: "Desert 90" });
    const savedAnimals = [
      buildAnimal({ name: "Juno", species: "Ball python" }),
      buildAnimal({ name: "Zoë", terrariumId: terrarium.id }),
      buildAnimal({ name: "Ember", status: "sold" }),
    ];
    await launchApp(seedServices({ savedTerrariums: [terrarium], savedAnimals }));
  });

  it.each([
    ["ZOE", "Zoë"],
    ["python ball", "Juno"],
    ["desert", "Zoë"],
    ["emb", "Ember"],
  ])("finds %s", async (query, expectedName) => {
    await fillField("Search", query);

    expect(getCardNames()).toEqual([expectedName]);
  });

  it("leaves sold animals out by default", () => {
    expect(getCardNames()).toEqual(["Juno", "Zoë"]);
  });

  it("lists sold animals under their filter", async () => {
    await press("Sold", "checkbox");

    expect(getCardLabels()).toEqual(["Ember, Sold"]);
  });

  it("offers to clear a search without a match", async () => {
    await fillField("Search", "axolotl");
    await press("Show all animals");

    expect(getCardNames()).toEqual(["Juno", "Zoë"]);
  });
});
