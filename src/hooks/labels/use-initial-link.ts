import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { Linking } from "react-native";

import { getRecordPath, parseRecordLink } from "@/domain/record-link";
import { useServices } from "@/services/services-context";

/**
 * Opens the record of the link that launched the app, unless the router has. On Android the router
 * waits only 150 ms for that link and then starts at Home.
 */
export function useInitialLink(): void {
  const { logger } = useServices();
  const pathname = usePathname();

  const openInitialLink = useEffectEvent((url: string | null | undefined) => {
    const reference = parseRecordLink(url ?? "");
    if (reference && pathname === "/") router.push(getRecordPath(reference));
  });

  useEffect(() => {
    async function readInitialLink(): Promise<void> {
      openInitialLink(await Linking.getInitialURL());
    }
    readInitialLink().catch((error: unknown) =>
      logger.logError("Failed to open the initial URL", error),
    );
  }, [logger]);
}
