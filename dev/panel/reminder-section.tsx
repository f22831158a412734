import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { PanelRow, RowPanel, Section } from "@/components/ui/panel";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { toTimestamp } from "@/domain/dates";
import { hasFeedingActions, type Reminder } from "@/domain/reminder";
import type { ReminderResponse } from "@/services/reminders";

import type { PreviewServices } from "../preview-services";
import { usePolling } from "./use-polling";

const ACTION_LABELS = { open: "Tap", ate: "Ate", refused: "Refused" };

type SectionProps = { services: PreviewServices };

function getActions(reminder: Reminder): ReminderResponse["action"][] {
  return hasFeedingActions(reminder) ? ["open", "ate", "refused"] : ["open"];
}

function ReminderRow({ reminder, children }: { reminder: Reminder; children: ReactNode }) {
  return (
    <PanelRow className="flex-row flex-wrap items-center">
      <View className="flex-1" style={{ minWidth: 160 }}>
        <Text variant="dataSmall" tone="secondary">
          {toTimestamp(new Date(reminder.fireAt)).slice(0, 16).replace("T", " ")}
        </Text>
        <Text variant="captionStrong">{reminder.title}</Text>
        <Text variant="caption" tone="secondary">
          {reminder.body}
        </Text>
      </View>
      <View className="flex-row gap-2">{children}</View>
    </PanelRow>
  );
}

function DeliveredSection({ services: { reminders } }: SectionProps) {
  const delivered = usePolling(reminders.listDelivered);
  if (delivered.length === 0) return null;
  return (
    <Section title="Delivered reminders">
      <RowPanel>
        {delivered.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder}>
            {getActions(reminder).map((action) => (
              <Button
                key={action}
                label={ACTION_LABELS[action]}
                accessibilityLabel={`${ACTION_LABELS[action]}: ${reminder.title}`}
                variant="tonal"
                isCompact
                onPress={() => reminders.respond(reminder, action)}
              />
            ))}
          </ReminderRow>
        ))}
      </RowPanel>
    </Section>
  );
}

function PendingSection({ services: { reminders, device } }: SectionProps) {
  const pending = usePolling(reminders.listPending);
  const exactAlarmStatus = usePolling(() => reminders.state.exactAlarmStatus);

  function setExactAlarms(isGranted: boolean): void {
    Object.assign(reminders.state, { exactAlarmStatus: isGranted ? "granted" : "denied" });
    device.enterForeground();
  }

  return (
    <Section title={`Pending reminders (${pending.length})`}>
      <RowPanel>
        <SwitchRow
          label="Grant exact alarms"
          value={exactAlarmStatus === "granted"}
          onChange={setExactAlarms}
        />
        {pending.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder}>
            <Button
              label="Fire"
              accessibilityLabel={`Fire: ${reminder.title}`}
              variant="neutral"
              isCompact
              onPress={() => reminders.deliver(reminder)}
            />
          </ReminderRow>
        ))}
      </RowPanel>
    </Section>
  );
}

export function ReminderSection({ services }: SectionProps) {
  return (
    <>
      <DeliveredSection services={services} />
      <PendingSection services={services} />
    </>
  );
}
