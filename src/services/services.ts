import type { Camera } from "./camera";
import type { Device } from "./device";
import type { Dialogs } from "./dialogs";
import type { Files } from "./files";
import type { KeyValueStorage } from "./key-value-storage";
import type { Logger } from "./logger";
import type { PhotoPicker } from "./photo-picker";
import type { PhotoStorage } from "./photo-storage";
import type { Printer } from "./printer";
import type { Reminders } from "./reminders";
import type { Sharing } from "./sharing";
import type { Views } from "./views";
import type { WidgetPublisher } from "./widget-publisher";

/** Everything that touches the device. The entry point supplies the implementations. */
export type Services = {
  camera: Camera;
  device: Device;
  dialogs: Dialogs;
  files: Files;
  logger: Logger;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  printer: Printer;
  reminders: Reminders;
  sharing: Sharing;
  storage: KeyValueStorage;
  views: Views;
  widgetPublisher: WidgetPublisher;
};

/** The services that code outside React uses. */
export type HeadlessServices = Omit<Services, "views">;
