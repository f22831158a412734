import type { Logger } from "@/services/logger";

export const consoleLogger: Logger = {
  logError: (message, error) => console.error(message, error),
};
