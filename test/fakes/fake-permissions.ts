import type { Camera } from "@/services/camera";
import type { PermissionStatus } from "@/services/permission-status";

export type PermissionName = "notifications" | "camera" | "library";
export type FakePermissions = ReturnType<typeof createFakePermissions>;

export function createFakePermissions() {
  const permissions = {
    statuses: {
      notifications: "undetermined",
      camera: "undetermined",
      library: "undetermined",
    } as Record<PermissionName, PermissionStatus>,
    /** The answer to the next system prompt. */
    promptAnswer: "granted" as PermissionStatus,
    prompts: [] as PermissionName[],
    /** Prompts only while the status is undetermined, as the platforms do. */
    async request(name: PermissionName): Promise<PermissionStatus> {
      if (permissions.statuses[name] === "undetermined") {
        permissions.prompts.push(name);
        permissions.statuses[name] = permissions.promptAnswer;
      }
      return permissions.statuses[name];
    },
  };
  return permissions;
}

export function createFakeCamera(permissions: FakePermissions): Camera {
  return {
    getPermissionStatus: async () => permissions.statuses.camera,
    requestPermission: () => permissions.request("camera"),
  };
}
