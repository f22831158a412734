import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { BackHandler, Platform, View } from "react-native";

import { MessageScreen } from "@/components/shell/message-screen";
import { BackupOverlayContext, type BackupOverlayContent } from "@/hooks/backup/use-backup-overlay";

import { BackupProgressView } from "./backup-progress-view";
import { ImportSummary } from "./import-summary";

function BackupOverlay({ content, onClose }: { content: BackupOverlayContent; onClose(): void }) {
  const canClose = content.kind === "summary";
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      if (canClose) onClose();
      return true;
    });
    return () => subscription.remove();
  }, [canClose, onClose]);

  return (
    <View className="absolute inset-0">
      <StatusBar style="auto" />
      <MessageScreen>
        {content.kind === "summary" ? (
          <ImportSummary counts={content.counts} onClose={onClose} />
        ) : (
          <BackupProgressView operation={content.operation} progress={content.progress} />
        )}
      </MessageScreen>
    </View>
  );
}

/**
 * Lies above the router, because the first import replaces the screen that started it. It is not a
 * `Modal`, because iOS cannot present one while the file picker or the share sheet is animating.
 */
export function BackupOverlayProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<BackupOverlayContent>();
  return (
    <BackupOverlayContext value={setContent}>
      <View aria-hidden={content !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {content && <BackupOverlay content={content} onClose={() => setContent(undefined)} />}
    </BackupOverlayContext>
  );
}
