import { useEffect, useState } from "react";

import type { PermissionStatus } from "@/services/permission-status";
import { useServices } from "@/services/services-context";

type CameraStatus = "starting" | "ready" | "denied" | "failed";

/** Asks for the camera permission, and reads it again when the keeper returns from Settings. */
export function useCameraStatus() {
  const { camera, device, logger } = useServices();
  const [status, setStatus] = useState<CameraStatus>("starting");

  useEffect(() => {
    function applyPermission(permission: Promise<PermissionStatus>): void {
      permission.then(
        (permissionStatus) => setStatus(permissionStatus === "granted" ? "ready" : "denied"),
        (error: unknown) => {
          logger.logError("Failed to read the camera permission", error);
          setStatus("denied");
        },
      );
    }
    applyPermission(camera.requestPermission());
    return device.subscribeToForeground(() => applyPermission(camera.getPermissionStatus()));
  }, [camera, device, logger]);

  return {
    status,
    handleCameraError(error: Error) {
      logger.logError("The camera failed to start", error);
      setStatus("failed");
    },
    restartCamera: () => setStatus("ready"),
  };
}
