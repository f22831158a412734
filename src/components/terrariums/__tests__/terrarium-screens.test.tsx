import { answerDialog, fillField, launchApp, press } from "@test/app-driver";
import { buildAnimal, buildTerrarium } from "@test/builders";
import { seedServices } from "@test/seed-services";
import { screen } from "expo-router/testing-library";

import { createStore } from "@/state/store";

const terrarium = buildTerrarium({ name: "Rack A", widthCm: 85, depthCm: 45, heightCm: 15 });
const detailPath = `/terrarium/${terrarium.id}`;

describe("Terrariums tab", () => {
  it("sorts the cards by name with numeric collation", async () => {
    const savedTerrariums = ["Tub 10", "Tub 2"].map((name) => buildTerrarium({ name }));
    await launchApp(seedServices({ savedTerrariums }), "/terrariums");

    const names = screen.getAllByText(/^Tub/).map((text) => text.props.children);
    expect(names).toEqual(["Tub 2", "Tub 10"]);
  });

  it("leaves sold and deceased animals out of the count", async () => {
    const savedAnimals = (["active", "active", "sold", "deceased"] as const).map((status) =>
      buildAnimal({ status, terrariumId: terrarium.id }),
    );
    await launchApp(seedServices({ savedTerrariums: [terrarium], savedAnimals }), "/terrariums");

    expect(screen.getByLabelText("Rack A, 85 × 45 × 15 cm, 2 animals")).toBeOnTheScreen();
  });
});

describe("terrarium form", () => {
  it("opens a new terrarium after Save and lists it behind", async () => {
    await launchApp(seedServices(), "/terrariums");
    expect(screen.getByText("No terrariums yet")).toBeOnTheScreen();
    await press("Add terrarium");
    await fillField("Name", " Desert ");
    await fillField("Width", "90,5");
    await press("Save");

    expect(screen.getByRole("heading", { name: "Desert" })).toBeOnTheScreen();
    await press("Back");
    expect(screen.getByRole("button", { name: "Desert, 90.5 cm wide, Empty" })).toBeOnTheScreen();
  });

  it("shows an error beside each invalid field", async () => {
    await launchApp(seedServices(), "/terrarium/new");
    await fillField("Height", "0");
    await press("Save");

    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
    expect(screen.getByText("Enter a number above 0.")).toBeOnTheScreen();
  });

  it("shows an edit on the detail screen", async () => {
    await launchApp(seedServices({ savedTerrariums: [terrarium] }), detailPath);
    await press("Edit");
    await fillField("Depth", "");
    await fillField("Notes", "Heat mat");
    await press("Save");

    expect(screen.getByText("85 cm wide, 15 cm high")).toBeOnTheScreen();
    expect(screen.getByText("Heat mat")).toBeOnTheScreen();
  });

  it("keeps the draft when the save fails", async () => {
    const services = seedServices();
    await launchApp(services, "/terrarium/new");
    await fillField("Name", "Desert");
    services.storage.failAfterWrites(0);
    await press("Save");

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Desert");
  });
});

describe("terrarium detail", () => {
  it("opens one of its animals", async () => {
    const animal = buildAnimal({ name: "Juno", terrariumId: terrarium.id });
    const services = seedServices({ savedTerrariums: [terrarium], savedAnimals: [animal] });
    const app = await launchApp(services, detailPath);

    await press(/^Juno/);

    expect(app.getPathname()).toBe(`/animal/${animal.id}`);
  });

  it("adds an animal to the terrarium", async () => {
    const services = seedServices({ savedTerrariums: [terrarium] });
    await launchApp(services, detailPath);
    await press("Add animal");
    await fillField("Name", "Juno");
    await press("Save");

    expect(createStore(services).getCollection().animals).toMatchObject([
      { name: "Juno", terrariumId: terrarium.id },
    ]);
  });

  it("returns to the tab after a confirmed deletion", async () => {
    const services = seedServices({ savedTerrariums: [terrarium] });
    await launchApp(services, "/terrariums");
    await press(/^Rack A/);
    await press("Delete terrarium");
    await answerDialog(services, "Delete");

    expect(screen.getByText("No terrariums yet")).toBeOnTheScreen();
  });

  it("keeps the terrarium when the deletion is cancelled", async () => {
    const services = seedServices({ savedTerrariums: [terrarium] });
    await launchApp(services, detailPath);
    await press("Delete terrarium");
    await answerDialog(services, "Cancel");

    expect(createStore(services).getCollection().terrariums).toEqual([terrarium]);
  });

  it.each(["", "/edit", "/qr"])("reports an unknown id at the route suffix %p", async (suffix) => {
    await launchApp(seedServices(), detailPath + suffix);

    expect(screen.getByText("Record no longer exists")).toBeOnTheScreen();
  });
});
