import { fillField, launchApp, press } from "@test/app-driver";
import { buildAnimal, buildWeight } from "@test/builders";
import { layOutWeightChart } from "@test/chart-driver";
import { seedServices } from "@test/seed-services";
import { act, screen } from "expo-router/testing-library";

import { updateSettings } from "@/state/commands/settings-commands";
import { createStore } from "@/state/store";

const animal = buildAnimal();
const weights = [
  buildWeight(animal, { occurredAt: "2027-01-03T09:00:00+01:00", grams: 120 }),
  buildWeight(animal, { occurredAt: "2027-01-08T09:00:00+01:00", grams: 135 }),
];

async function launchAnimalRoute(path, savedEvents, weightUnit = "g") {
  const services = seedServices({ savedAnimals: [animal], savedEvents });
  updateSettings(createStore(services), { weightUnit });
  await launchApp(services, `/animal/${animal.id}${path}`);
  return { loadEvents: () => createStore(services).getCareEvents(animal.id) };
}

describe("weight form", () => {
  it("stores a weight typed in kg as grams", async () => {
    const { loadEvents } = await launchAnimalRoute("/log/weight", [], "kg");

    await fillField("Weight", "1,125");
    await press("Save");

    expect(loadEvents()).toMatchObject([{ type: "weight", grams: 1125 }]);
  });

  it("names both readings of 1,250 g and saves nothing", async () => {
    const { loadEvents } = await launchAnimalRoute("/log/weight", []);

    await fillField("Weight", "1,250");
    await press("Save");

    expect(screen.getByText(/could mean 1250 or 1\.25/)).toBeOnTheScreen();
    expect(loadEvents()).toEqual([]);
  });

  it("shows the change since the entry before the chosen date", async () => {
    await launchAnimalRoute("/log/weight", weights);

    await fillField("Weight", "118.5");
    await fillField("Date", "2027-01-05");

    expect(screen.getByText("Since 3 Jan")).toBeOnTheScreen();
    expect(screen.getByText("−1.5 g")).toBeOnTheScreen();
  });

  it("asks to check the unit when grams are typed as kilograms", async () => {
    await launchAnimalRoute("/log/weight", [buildWeight(animal, { grams: 1450 })], "kg");

    await fillField("Weight", "950");

    expect(screen.getByText("Check the unit")).toBeOnTheScreen();
  });

  it.each(["g", "kg"])("keeps the grams when only the note is edited in %s", async (unit) => {
    const weight = buildWeight(animal, { grams: 453.59237 });
    const { loadEvents } = await launchAnimalRoute(`/event/${weight.id}`, [weight], unit);

    await fillField("Note", "Before feeding");
    await press("Save");

    expect(loadEvents()).toEqual([{ ...weight, note: "Before feeding" }]);
  });
});

describe("weight tab", () => {
  async function openWeightTab(savedEvents) {
    await launchAnimalRoute("", savedEvents);
    await press("Weight", "radio");
  }

  /** Calls the chart's responder handlers, each with an `[x, y]` location. */
  async function touchChart(locationsByHandler) {
    const chart = await layOutWeightChart();
    for (const [handler, [x, y]] of Object.entries(locationsByHandler)) {
      const nativeEvent = { pageX: x, pageY: y, locationX: x, locationY: y };
      await act(async () => chart.props[handler]({ nativeEvent }));
    }
  }

  it("offers to log the first weight", async () => {
    await openWeightTab([]);

    expect(screen.getByText("Not weighed")).toBeOnTheScreen();
    expect(screen.getByText("No weights yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Log weight" })).toBeOnTheScreen();
  });

  it("shows a single entry as text without a chart", async () => {
    await openWeightTab(weights.slice(0, 1));

    expect(screen.getByText("The chart appears with the second entry.")).toBeOnTheScreen();
    expect(screen.queryByRole("img", { name: /^Weight chart/ })).toBeNull();
  });

  it("reads out the tapped point", async () => {
    await openWeightTab(weights);

    await touchChart({ onResponderGrant: [60, 100], onResponderRelease: [61, 101] });

    expect(screen.getByText("3 Jan 2027")).toBeOnTheScreen();
  });

  it("follows a horizontal drag", async () => {
    await openWeightTab(weights);

    await touchChart({ onResponderGrant: [300, 100], onResponderMove: [60, 110] });

    expect(screen.getByText("3 Jan 2027")).toBeOnTheScreen();
  });

  it("keeps the selection during a vertical drag", async () => {
    await openWeightTab(weights);

    await touchChart({ onResponderGrant: [60, 100], onResponderMove: [70, 40] });

    expect(screen.getByText("8 Jan 2027")).toBeOnTheScreen();
  });
});
