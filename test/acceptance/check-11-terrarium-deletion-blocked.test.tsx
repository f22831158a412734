import { answerDialog, launchApp, openTab, press } from "@test/app-driver";
import { buildAnimal, buildTerrarium } from "@test/builders";
import { seedServices } from "@test/seed-services";

import { createStore } from "@/state/store";

it("refuses to delete a terrarium that holds an animal", async () => {
  const terrarium = buildTerrarium({ name: "Rack A" });
  const services = seedServices({
    savedTerrariums: [terrarium],
    savedAnimals: [buildAnimal({ terrariumId: terrarium.id })],
  });
  await launchApp(services);
  await openTab("Terrariums");
  await press("Rack A, 1 animal");

  await press("Delete terrarium");

  expect(services.dialogs.getOpenDialog()?.title).toBe("Move or delete its animals first");
  await answerDialog(services, "OK");
  expect(createStore(services).getCollection().terrariums).toEqual([terrarium]);
});
