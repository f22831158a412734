import { Banner } from "@/components/ui/banner";
import { useReminderStatus } from "@/hooks/reminders/use-reminder-status";
import { t } from "@/i18n";

/** Says why reminders do not arrive. Renders nothing while they do. */
export function ReminderBanner() {
  const { status, permissionAction, retry } = useReminderStatus();

  if (status.permission === "denied" || (status.permission === "undetermined" && status.hasPlan))
    return (
      <Banner
        icon="bellOff"
        tone="warning"
        title={t("reminders.banner.offTitle")}
        action={permissionAction}
      />
    );
  if (status.hasFailure)
    return (
      <Banner
        icon="alert"
        tone="danger"
        title={t("reminders.banner.failedTitle")}
        action={{ label: t("common.tryAgain"), onPress: retry }}
      />
    );
  return null;
}
