import { use, useEffect, useRef, useState } from "react";

import type { PhotoSource } from "@/services/photo-picker";
import { useServices } from "@/services/services-context";
import { removePhoto } from "@/state/photo-cleanup";

import { SaveLockContext } from "../forms/save-lock-context";
import { useAction } from "../use-action";
import { useStore } from "../use-runtime";

type PhotoImportState =
  { status: "idle" | "importing" | "failed" } | { status: "denied"; source: PhotoSource };

/**
 * Picks and stores photos for a draft, and locks Save meanwhile. After the unmount it deletes every
 * file that it stored and that no record references.
 */
export function usePhotoImport(onImport: (photoUri: string) => void) {
  const store = useStore();
  const { photoPicker, photoStorage } = useServices();
  const runAction = useAction();
  const setIsSaveLocked = use(SaveLockContext);
  const [state, setState] = useState<PhotoImportState>({ status: "idle" });
  /** Undefined after the unmount. */
  const importedUrisRef = useRef<string[]>(undefined);

  useEffect(() => {
    const importedUris: string[] = [];
    importedUrisRef.current = importedUris;
    return () => {
      importedUrisRef.current = undefined;
      for (const photoUri of importedUris) void removePhoto(store, photoUri);
    };
  }, [store]);

  async function pickAndStorePhoto(source: PhotoSource): Promise<PhotoImportState> {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === "denied") return { status: "denied", source };
    if (result.status === "picked") {
      const photoUri = await photoStorage.importImage(result.sourceUri);
      if (importedUrisRef.current) {
        importedUrisRef.current.push(photoUri);
        onImport(photoUri);
      } else {
        await removePhoto(store, photoUri);
      }
    }
    return { status: "idle" };
  }

  async function importPhoto(source: PhotoSource): Promise<void> {
    setState({ status: "importing" });
    setIsSaveLocked(true);
    await runAction(
      async () => setState(await pickAndStorePhoto(source)),
      () => setState({ status: "failed" }),
    );
    setIsSaveLocked(false);
  }

  return { state, importPhoto };
}
