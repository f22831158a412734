import { View } from "react-native";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Badge } from "@/components/ui/badge";
import { Button, type ButtonProps } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { PanelRow } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";
import { toLocalDate } from "@/domain/dates";
import { useReminderStatus } from "@/hooks/reminders/use-reminder-status";
import { useNow } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";

type PermissionRowProps = {
  label: string;
  /** The consequence of the missing permission. Undefined when it is granted. */
  warning: string | undefined;
  action: Pick<ButtonProps, "label" | "accessibilityLabel" | "onPress">;
};

function PermissionRow({ label, warning, action }: PermissionRowProps) {
  if (!warning)
    return (
      <PanelRow accessible>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text className="shrink">{label}</Text>
          <Badge label={t("reminders.settings.allowed")} tone="accent" icon="check" />
        </View>
      </PanelRow>
    );
  return (
    <PanelRow>
      <AdaptiveRow>
        <View accessible className="shrink grow py-1">
          <Text>{label}</Text>
          <Text variant="caption" tone="warning">
            {warning}
          </Text>
        </View>
        <Button {...action} variant="tonal" isCompact />
      </AdaptiveRow>
    </PanelRow>
  );
}

/** The rows for the permission, exact alarms and the next reminder. */
export function ReminderStatusRows() {
  const { status, permissionAction, allowExactAlarms } = useReminderStatus();
  const { permission, exactAlarms, scheduled } = status;
  const formatter = useFormatter();
  const now = useNow();
  const nextReminder =
    permission === "denied" ? undefined : scheduled.find(({ fireAt }) => new Date(fireAt) > now);

  return (
    <>
      {permission && (
        <PermissionRow
          label={t("reminders.settings.permission")}
          warning={permission === "granted" ? undefined : t(`reminders.settings.${permission}`)}
          action={permissionAction}
        />
      )}
      {exactAlarms && exactAlarms !== "notRequired" && (
        <PermissionRow
          label={t("reminders.settings.exactAlarms")}
          warning={
            exactAlarms === "granted" ? undefined : t("reminders.settings.exactAlarmsDenied")
          }
          action={{
            label: t("reminders.settings.allow"),
            accessibilityLabel: t("reminders.settings.allowExactAlarms"),
            onPress: allowExactAlarms,
          }}
        />
      )}
      <ListRow
        hasDivider
        title={t("reminders.settings.nextReminder")}
        titleVariant="body"
        subtitle={nextReminder?.title ?? t("reminders.settings.noNextReminder")}
        value={
          nextReminder && formatter.formatDayTime(new Date(nextReminder.fireAt), toLocalDate(now))
        }
      />
    </>
  );
}
