import { router, type Href } from "expo-router";

import { ListRow } from "@/components/ui/list-row";
import { RowPanel, Section } from "@/components/ui/panel";
import { t } from "@/i18n";

import type { PreviewServices } from "../preview-services";
import { usePolling } from "./use-polling";

/** Lists the current entry of the published timeline. A press follows the widget's link. */
export function WidgetSection({ services }: { services: PreviewServices }) {
  const feedings = usePolling(() => services.widgetPublisher.getCurrentFeedings());
  return (
    <Section title="Widget">
      <RowPanel>
        {feedings.length === 0 && <ListRow hasDivider title={t("widget.layout.empty")} />}
        {feedings.map(({ name, url, dueText, isOverdue }, index) => (
          <ListRow
            key={url}
            hasDivider
            title={index === 0 ? name : t("widget.layout.followingPrefix") + name}
            titleVariant={index === 0 ? "subtitle" : "body"}
            titleTone={isOverdue ? "danger" : "primary"}
            value={dueText}
            onPress={() => router.push(url.replace("tm:/", "") as Href)}
          />
        ))}
      </RowPanel>
    </Section>
  );
}
