import { SwitchField } from "@/components/form/choice-fields";
import { DateField } from "@/components/form/date-fields";
import { FieldHint } from "@/components/form/field-row";
import { FormScreen } from "@/components/form/form-screen";
import { NumberField } from "@/components/form/number-field";
import { ResultRow } from "@/components/form/result-row";
import { TextField } from "@/components/form/text-field";
import { Button } from "@/components/ui/button";
import { EventBadge } from "@/components/ui/event-badge";
import { PanelRow, RowPanel, Section } from "@/components/ui/panel";
import { Text } from "@/components/ui/text";
import { getEventDate } from "@/domain/event";
import { MAX_NAME_LENGTH } from "@/domain/field-schemas";
import { useHatchForm, type HatchFormProps } from "@/hooks/breeding/use-hatch-form";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";

import { EggRow } from "./egg-row";

function HatchlingFields({ model }: { model: ReturnType<typeof useHatchForm> }) {
  const { form, addsHatchlings, hatchlingNames, addedHatchlingCount } = model;
  const count = hatchlingNames.length;
  const first = hatchlingNames[0];
  const last = hatchlingNames.at(-1);
  return (
    <Section title={t("breeding.hatch.hatchlingsSection")}>
      <RowPanel>
        <SwitchField
          control={form.control}
          name="addsHatchlings"
          label={t("breeding.hatch.addHatchlings")}
          description={
            addedHatchlingCount > 0
              ? t("breeding.hatch.alreadyAdded", { count: addedHatchlingCount })
              : t("breeding.hatch.addHatchlingsHint")
          }
        />
        {addsHatchlings && (
          <TextField
            control={form.control}
            name="namePrefix"
            label={t("breeding.hatch.namePrefix")}
            maxLength={MAX_NAME_LENGTH}
            autoCorrect={false}
          />
        )}
        {first && last && (
          <ResultRow
            icon="animal"
            title={t("breeding.hatch.newAnimals", { count })}
            caption={count > 1 ? t("breeding.hatch.nameRange", { first, last }) : first}
          />
        )}
      </RowPanel>
    </Section>
  );
}

export function HatchForm({ mother, clutch }: HatchFormProps) {
  const model = useHatchForm({ mother, clutch });
  const { form, isEditing, elapsedDays } = model;
  const today = useToday();
  const formatter = useFormatter();
  const layDate = getEventDate(clutch);
  return (
    <FormScreen
      form={form}
      title={t(`breeding.actions.${isEditing ? "editHatch" : "recordHatch"}`)}
      subtitle={mother.name}
      leading={<EventBadge type="eggs" icon="hatch" size={44} />}
    >
      <RowPanel>
        <PanelRow accessible className="py-3">
          <Text variant="bodyStrong">
            {t("breeding.summary.laidOn", { date: formatter.formatDate(layDate, today) })}
          </Text>
          <EggRow clutch={clutch} />
        </PanelRow>
        <DateField
          control={form.control}
          name="actualHatchDate"
          label={t("breeding.hatch.date")}
          minimumDate={layDate}
          maximumDate={today}
        >
          {elapsedDays > 0 && (
            <FieldHint text={t("breeding.hatch.afterDays", { count: elapsedDays })} />
          )}
        </DateField>
        <NumberField
          control={form.control}
          name="hatchedCount"
          label={t("breeding.hatch.count")}
          kind="count"
        >
          <FieldHint text={t("breeding.hatch.countHint")} />
        </NumberField>
      </RowPanel>
      {model.hasHatchlings && <HatchlingFields model={model} />}
      {isEditing && (
        <Button
          label={t("breeding.hatch.remove")}
          icon="undo"
          variant="danger"
          onPress={model.confirmRemoval}
        />
      )}
    </FormScreen>
  );
}
