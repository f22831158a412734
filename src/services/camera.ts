import type { PermissionStatus } from "./permission-status";

export interface Camera {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
