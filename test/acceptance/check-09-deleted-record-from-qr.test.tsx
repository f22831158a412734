import { answerDialog, launchApp, press } from "@test/app-driver";
import { buildAnimal } from "@test/builders";
import { decodeRenderedCode } from "@test/qr-decoder";
import { scanCode } from "@test/scan-driver";
import { seedServices } from "@test/seed-services";
import { screen } from "expo-router/testing-library";

it("reports the code of a deleted animal as missing", async () => {
  const services = seedServices({ savedAnimals: [buildAnimal({ name: "Juno" })] });
  const app = await launchApp(services);
  await press(/^Juno/);
  await press("QR code");
  const codeText = decodeRenderedCode();
  await press("Back");
  await press("More");
  await press("Delete animal");
  await answerDialog(services, "Delete");

  await press(/^Scan/);
  await scanCode(codeText);

  expect(screen.getByText("Record no longer exists")).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/scan");
});
