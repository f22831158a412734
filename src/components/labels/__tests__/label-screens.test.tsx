import { advanceTime, enterForeground, launchApp, press } from "@test/app-driver";
import { buildAnimal, buildTerrarium } from "@test/builders";
import { decodePrintedCode, decodeRenderedCode } from "@test/qr-decoder";
import { scanCode } from "@test/scan-driver";
import { seedServices } from "@test/seed-services";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

const animal = buildAnimal({ name: "Juno" });
const terrarium = buildTerrarium({ name: "Rack A/1" });
const animalLink = `tm://animal/${animal.id}`;
const terrariumLink = `tm://terrarium/${terrarium.id}`;

const getLinkingUrl = jest.spyOn(jest.requireMock("expo-linking"), "getLinkingURL");

const createServices = () => seedServices({ savedAnimals: [animal], savedTerrariums: [terrarium] });

async function launchAt(url: string, services = createServices()) {
  const app = await launchApp(services, url);
  return { app, services };
}

describe("QR screen", () => {
  it("draws and prints the link of a terrarium", async () => {
    const { services } = await launchAt(`/terrarium/${terrarium.id}`);
    await press("QR code");
    await press("Print");

    expect(decodeRenderedCode()).toBe(terrariumLink);
    expect(decodePrintedCode(services.printer.printedDocuments[0]?.html)).toBe(terrariumLink);
  });

  it("shares a PNG that is named after the record", async () => {
    const { services } = await launchAt(`/terrarium/${terrarium.id}/qr`);
    await press("Share image");

    expect(services.sharing.sharedFiles).toEqual([
      { uri: "file:///cache/Rack A 1.png", type: "png" },
    ]);
  });

  it("reports a failed print and allows another attempt", async () => {
    const { services } = await launchAt(`/animal/${animal.id}/qr`);
    jest.spyOn(services.printer, "print").mockRejectedValueOnce(new Error("No print service"));
    await press("Print");
    expect(screen.getByText("The label could not be printed")).toBeOnTheScreen();

    await press("Print");

    expect(services.printer.printedDocuments).toHaveLength(1);
  });
});

describe("Scan screen", () => {
  it("opens a terrarium", async () => {
    const { app } = await launchAt("/scan");
    await scanCode(terrariumLink);

    expect(app.getPathname()).toBe(`/terrarium/${terrarium.id}`);
  });

  it("opens only the first record of a burst of scans", async () => {
    const { app } = await launchAt("/scan");
    const { onChangeText: reportScan } = screen.getByTestId("code-scanner").props;
    await act(async () =>
      [animalLink, animalLink, terrariumLink].forEach((text) => reportScan(text)),
    );
    await advanceTime();
    expect(app.getPathname()).toBe(`/animal/${animal.id}`);

    await press("Back");

    expect(app.getPathname()).toBe("/");
  });

  it("reports a foreign code once while it stays in view", async () => {
    const { services } = await launchAt("/scan");
    await scanCode("Crickets, size 3");
    await scanCode("Crickets, size 3");

    expect(screen.getByText("Not a code from this app")).toBeOnTheScreen();
    expect(services.device.state.hapticTickCount).toBe(1);
  });

  it("keeps scanning after a foreign code", async () => {
    const { app } = await launchAt("/scan");
    await scanCode("Crickets, size 3");
    await scanCode(animalLink);

    expect(app.getPathname()).toBe(`/animal/${animal.id}`);
  });

  it("reports a terrarium link with the id of an animal as missing", async () => {
    await launchAt("/scan");
    await scanCode(`tm://terrarium/${animal.id}`);

    expect(screen.getByText("Record no longer exists")).toBeOnTheScreen();
  });

  it("switches the torch on and off", async () => {
    await launchAt("/scan");
    await press("Turn torch on");
    expect(screen.getByTestId("code-scanner")).toBeSelected();

    await press("Turn torch off");

    expect(screen.getByTestId("code-scanner")).not.toBeSelected();
  });

  it("explains a denied permission and starts once Settings grants it", async () => {
    const services = createServices();
    services.permissions.promptAnswer = "denied";
    await launchAt("/scan", services);
    expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
    await press("Open Settings");
    expect(services.device.state.settingsOpenCount).toBe(1);

    services.permissions.statuses.camera = "granted";
    await enterForeground(services);

    expect(screen.getByTestId("code-scanner")).toBeOnTheScreen();
  });

  it("offers another attempt when the camera fails to start", async () => {
    await launchAt("/scan");
    await fireEvent(screen.getByTestId("code-scanner"), "blur");
    expect(screen.getByText("The camera did not start")).toBeOnTheScreen();

    await press("Try again");

    expect(screen.getByTestId("code-scanner")).toBeOnTheScreen();
  });
});

describe.each([
  ["an animal", animalLink, `/animal/${animal.id}`],
  ["a terrarium", terrariumLink, `/terrarium/${terrarium.id}`],
])("cold start from the link of %s", (_kind, link, path) => {
  afterEach(() => jest.mocked(Linking.getInitialURL).mockReset());

  // Android's router times out after 150 ms. iOS reads the link synchronously.
  it.each([0, 500])("opens it once above Home when the URL takes %i ms", async (delayMs) => {
    getLinkingUrl.mockReturnValue(link);
    jest
      .mocked(Linking.getInitialURL)
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, delayMs, link)));
    // With a null location, the router reads the link from the platform.
    const { app } = await launchAt(null as never);
    await advanceTime(200);
    await advanceTime(delayMs);
    expect(app.getPathname()).toBe(path);
    expect(router.canGoBack()).toBe(true);

    await press("Back");

    expect(app.getPathname()).toBe("/");
  });
});
