import { observablePrimitive } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { Modal, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { SCRIM_COLOR } from "@/constants/theme";
import type { DialogRequest } from "@/services/dialogs";

const request$ = observablePrimitive<DialogRequest | undefined>(undefined);
let resolveDialog: (isConfirmed: boolean) => void = () => {};

export function showBrowserDialog(request: DialogRequest): Promise<boolean> {
  return new Promise((resolve) => {
    resolveDialog = resolve;
    request$.set(request);
  });
}

function closeDialog(isConfirmed: boolean): void {
  request$.set(undefined);
  resolveDialog(isConfirmed);
}

/** Stands in for the system alert. */
export function BrowserDialogHost() {
  const request = useValue(request$);
  if (!request) return null;
  return (
    <Modal transparent aria-label={request.title} onRequestClose={() => closeDialog(false)}>
      <View className="flex-1 justify-center p-6" style={{ backgroundColor: SCRIM_COLOR }}>
        <View className="gap-2 rounded-sheet bg-panel p-6">
          <Text role="heading" variant="subtitle">
            {request.title}
          </Text>
          {request.message ? <Text tone="secondary">{request.message}</Text> : null}
          <View className="mt-3 flex-row flex-wrap justify-end gap-2">
            {request.cancelLabel ? (
              <Button
                label={request.cancelLabel}
                variant="plain"
                onPress={() => closeDialog(false)}
              />
            ) : null}
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? "danger" : "tonal"}
              onPress={() => closeDialog(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
