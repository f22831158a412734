import { fillField, launchApp, press } from "@test/app-driver";
import { buildAnimal, buildIllness, buildMolt } from "@test/builders";
import { seedServices } from "@test/seed-services";
import { screen } from "expo-router/testing-library";

import { createStore } from "@/state/store";

const animal = buildAnimal();

async function launchHealthRoute(path, savedEvents = []) {
  const services = seedServices({ savedAnimals: [animal], savedEvents });
  await launchApp(services, `/animal/${animal.id}${path}`);
  return () => createStore(services).getCareEvents(animal.id);
}

describe("molt form", () => {
  it("stores the result and the affected area", async () => {
    const loadEvents = await launchHealthRoute("/log/molt");

    await press("Partial", "radio");
    await fillField("Affected area", "Toes");
    await press("Save");

    expect(loadEvents()).toMatchObject([{ type: "molt", result: "partial", affectedArea: "Toes" }]);
  });

  it("suggests checking the humidity and shows recent results only for an incomplete molt", async () => {
    await launchHealthRoute("/log/molt", [buildMolt(animal, { affectedArea: "Tail tip" })]);
    expect(screen.queryByText("Check the humidity")).toBeNull();

    await press("Stuck", "radio");

    expect(screen.getByText("Check the humidity")).toBeOnTheScreen();
    expect(screen.getByText("Tail tip")).toBeOnTheScreen();
  });
});

describe("illness form", () => {
  it("stores the diagnosis and the treatment", async () => {
    const loadEvents = await launchHealthRoute("/log/illness");

    await fillField("Diagnosis", "Mites");
    await fillField("Treatment", "Baths");
    await press("Save");

    expect(loadEvents()).toMatchObject([
      { type: "illness", diagnosis: "Mites", treatment: "Baths" },
    ]);
  });

  it.each([
    ["Diagnosis", "  ", /^Enter a diagnosis/],
    ["Resolved", "2027-01-09", /^This is before the illness/],
    ["Resolved", "2027-01-11", /^This is in the future/],
  ])("rejects %s %j", async (label, text, message) => {
    const illness = buildIllness(animal);
    const loadEvents = await launchHealthRoute(`/event/${illness.id}`, [illness]);

    await fillField(label, text);
    await press("Save");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(loadEvents()).toEqual([illness]);
  });

  it("reopens an illness when its resolved date is cleared", async () => {
    const illness = buildIllness(animal, { resolvedAt: "2027-01-10" });
    const loadEvents = await launchHealthRoute(`/event/${illness.id}`, [illness]);

    await press("Clear Resolved");
    await press("Save");

    expect(loadEvents()).toEqual([{ ...illness, resolvedAt: undefined }]);
  });
});

describe("open illnesses", () => {
  it("resolves an illness today and removes it from the header", async () => {
    const illness = buildIllness(animal, { occurredAt: "2027-01-02T09:00:00+01:00" });
    const loadEvents = await launchHealthRoute("", [illness]);

    await press("Mark resolved: Mites");

    expect(loadEvents()).toEqual([{ ...illness, resolvedAt: "2027-01-10" }]);
    expect(screen.queryByText("Mark resolved")).toBeNull();
  });

  it("resolves one illness on a double tap", async () => {
    await launchHealthRoute("", [
      buildIllness(animal),
      buildIllness(animal, { diagnosis: "Scale rot" }),
    ]);

    await press("Mark resolved: Scale rot");
    await press("Mark resolved: Mites");

    expect(screen.getAllByText("Mark resolved")).toHaveLength(1);
  });

  it("shows three and counts the rest", async () => {
    await launchHealthRoute(
      "",
      Array.from({ length: 5 }, () => buildIllness(animal)),
    );

    expect(screen.getAllByText("Mark resolved")).toHaveLength(3);
    expect(screen.getByText(/^2 older unresolved illnesses/)).toBeOnTheScreen();
  });
});
