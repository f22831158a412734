export const photos = {
  add: "Add photo",
  change: "Change photo",
  remove: "Remove photo",
  importing: "Preparing photo…",
  failed: "That photo could not be added. Check the phone's free space, or choose another one.",
  source: { camera: "Camera", library: "Library" },
  denied: {
    camera: {
      title: "Camera access is off",
      message: "Mossback needs the camera to take the photo. Allow it in Settings.",
    },
    library: {
      title: "Photo access is off",
      message: "Mossback needs your library to show your photos. Allow it in Settings.",
    },
  },
} as const;
