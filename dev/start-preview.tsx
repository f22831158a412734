import { registerRootComponent } from "expo";
import { loadAsync } from "expo-font";
import { createPortal } from "react-dom";

import { FONT_FAMILIES } from "@/constants/theme";
import { App } from "@/mossback-app";
import { ServicesContext } from "@/services/services-context";
import { createStore } from "@/state/store";

import { PreviewPanel } from "./panel/preview-panel";
import { createPreviewApi } from "./preview-api";
import { loadPreviewServices, type PreviewServices } from "./preview-services";
import { createSampleCollection } from "./sample/sample-collection";
import { BrowserDialogHost } from "./stand-ins/browser-dialogs";

/** The phones embed these fonts at build time. */
function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.display]: require("../assets/fonts/Solway-ExtraBold.ttf"),
    [FONT_FAMILIES.title]: require("../assets/fonts/Solway-Bold.ttf"),
    [FONT_FAMILIES.mono]: require("../assets/fonts/SpaceMono-Bold.ttf"),
  });
}

/** Replaces the stored data when the URL has `?sample`, and removes it so that a reload keeps edits. */
async function applySampleParameter(services: PreviewServices): Promise<void> {
  const url = new URL(window.location.href);
  if (!url.searchParams.has("sample")) return;
  await services.storage.clear();
  createStore(services).commitTransaction(createSampleCollection(new Date()));
  services.permissions.statuses.notifications = "granted";
  url.searchParams.delete("sample");
  window.history.replaceState(null, "", url);
}

export async function startPreview(): Promise<void> {
  const [services] = await Promise.all([loadPreviewServices(), loadFonts()]);
  await applySampleParameter(services);
  window.preview = createPreviewApi(services);

  const panelElement = document.createElement("aside");
  panelElement.id = "preview-panel";
  document.body.append(panelElement);

  registerRootComponent(() => (
    <ServicesContext value={services}>
      <App services={services} />
      <BrowserDialogHost />
      {createPortal(<PreviewPanel services={services} />, panelElement)}
    </ServicesContext>
  ));
}
