import { SegmentedField } from "@/components/form/choice-fields";
import { EventFormScreen } from "@/components/form/event-form-screen";
import { TextField } from "@/components/form/text-field";
import { Banner } from "@/components/ui/banner";
import { ListRow } from "@/components/ui/list-row";
import { PanelRow, RowPanel, SectionLabel } from "@/components/ui/panel";
import { getEventDate, moltResultSchema, type MoltEvent } from "@/domain/event";
import type { EventFormProps } from "@/hooks/forms/use-event-form";
import { useMoltForm } from "@/hooks/health/use-molt-form";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";

const RESULT_OPTIONS = moltResultSchema.options.map((value) => ({
  value,
  label: t(`care.molt.results.${value}`),
}));

function RecentMoltList({ molts }: { molts: readonly MoltEvent[] }) {
  const formatter = useFormatter();
  const today = useToday();
  return (
    <RowPanel>
      <PanelRow>
        <SectionLabel title={t("care.molt.recent")} />
      </PanelRow>
      {molts.map((molt) => (
        <ListRow
          key={molt.id}
          title={t(`care.molt.results.${molt.result}`)}
          titleTone={molt.result === "complete" ? "primary" : "warning"}
          subtitle={molt.affectedArea}
          value={formatter.formatDate(getEventDate(molt), today)}
          hasDivider
        />
      ))}
    </RowPanel>
  );
}

export function MoltForm({ animal, event }: EventFormProps<MoltEvent>) {
  const { form, isIncomplete, recentMolts } = useMoltForm({ animal, event });
  return (
    <EventFormScreen
      type="molt"
      animal={animal}
      form={form}
      occurredAtLabel={t("care.molt.occurredAt")}
    >
      <RowPanel>
        <SegmentedField
          control={form.control}
          name="result"
          label={t("care.molt.result")}
          options={RESULT_OPTIONS}
        />
        <TextField
          control={form.control}
          name="affectedArea"
          label={t("care.molt.affectedArea")}
          placeholder={t("care.molt.affectedAreaPlaceholder")}
        />
      </RowPanel>
      {isIncomplete && (
        <Banner
          icon="humidity"
          tone="warning"
          title={t("care.molt.humidityTitle")}
          message={t("care.molt.humidityMessage")}
        />
      )}
      {isIncomplete && recentMolts.length > 0 && <RecentMoltList molts={recentMolts} />}
    </EventFormScreen>
  );
}
