import type { PermissionName } from "@test/fakes/fake-permissions";
import { useState } from "react";
import { ScrollView, TextInput, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Columns } from "@/components/ui/columns";
import { Section } from "@/components/ui/panel";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";

import type { PreviewServices } from "../preview-services";
import { scanCode } from "../stand-ins/browser-code-scanner";
import { ReminderSection } from "./reminder-section";
import { usePolling } from "./use-polling";
import { WidgetSection } from "./widget-section";

/** Equal to the media query in `preview.css`. */
const MIN_WINDOW_WIDTH = 800;
const PERMISSION_NAMES: PermissionName[] = ["notifications", "camera", "library"];
const STATUS_OPTIONS = [
  { value: "undetermined", label: "Ask" },
  { value: "granted", label: "Grant" },
  { value: "denied", label: "Deny" },
] as const;

type PanelProps = { services: PreviewServices };

async function resetPreview(services: PreviewServices): Promise<void> {
  await services.storage.clear();
  for (const name of PERMISSION_NAMES) services.permissions.statuses[name] = "undetermined";
  window.location.assign("/");
}

function PermissionSection({ services }: PanelProps) {
  const statuses = usePolling(() => services.permissions.statuses);
  return (
    <Section title="Permissions">
      {PERMISSION_NAMES.map((name) => (
        <View key={name} className="flex-row items-center">
          <Text className="w-26 capitalize">{name}</Text>
          <SegmentedControl
            label={`${name} permission`}
            options={STATUS_OPTIONS}
            value={statuses[name]}
            onChange={(status) => services.setPermissionStatus(name, status)}
            className="flex-1"
          />
        </View>
      ))}
    </Section>
  );
}

function ScanSection() {
  const [text, setText] = useState("");
  return (
    <Section title="Code for the open scanner">
      <View className="flex-row gap-2">
        <TextInput
          aria-label="Code text"
          placeholder="tm://animal/…"
          value={text}
          onChangeText={setText}
          className="min-w-0 flex-1 rounded-field bg-input px-3 text-primary"
        />
        <Button label="Send" variant="tonal" isCompact onPress={() => scanCode(text)} />
      </View>
    </Section>
  );
}

export function PreviewPanel({ services }: PanelProps) {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;
  return (
    <ScrollView className="rounded-sheet bg-background" contentContainerClassName="gap-3 p-4">
      <Text variant="title">Preview</Text>
      <Columns>
        <Button
          label="Load sample"
          variant="tonal"
          onPress={() => window.location.assign("/?sample")}
        />
        <Button label="Reset" variant="neutral" onPress={() => resetPreview(services)} />
      </Columns>
      <PermissionSection services={services} />
      <ScanSection />
      <ReminderSection services={services} />
      <WidgetSection services={services} />
    </ScrollView>
  );
}
