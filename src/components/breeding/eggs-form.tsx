import { EventFormScreen } from "@/components/form/event-form-screen";
import { NumberField } from "@/components/form/number-field";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { RowPanel, Section } from "@/components/ui/panel";
import type { EggsEvent } from "@/domain/event";
import { useEggsForm } from "@/hooks/breeding/use-eggs-form";
import type { EventFormProps } from "@/hooks/forms/use-event-form";
import { t } from "@/i18n";

import { createHatchAction } from "./breeding-actions";
import { IncubationFields } from "./incubation-fields";
import { LayCancelledField } from "./lay-cancelled-field";
import { NextClutchField } from "./next-clutch-field";

export function EggsForm({ animal, event }: EventFormProps<EggsEvent>) {
  const model = useEggsForm({ animal, event });
  const { control } = model.form;
  return (
    <EventFormScreen
      type="eggs"
      animal={animal}
      form={model.form}
      occurredAtLabel={t("breeding.eggs.occurredAt")}
    >
      {animal.sex === "male" && (
        <Banner
          icon="info"
          tone="warning"
          title={t("breeding.eggs.maleTitle", { name: animal.name })}
          message={t("breeding.eggs.maleMessage")}
        />
      )}
      <Section title={t("breeding.eggs.eggsSection")}>
        <RowPanel>
          <NumberField
            control={control}
            name="fertileCount"
            label={t("breeding.eggs.fertile")}
            kind="count"
            placeholder="0"
          />
          <NumberField
            control={control}
            name="infertileCount"
            label={t("breeding.eggs.infertile")}
            kind="count"
            placeholder="0"
          />
        </RowPanel>
      </Section>
      <IncubationFields model={model} />
      {event && <Button {...createHatchAction(event)} variant="tonal" />}
      <NextClutchField model={model} />
      {event?.layCancelled && <LayCancelledField control={control} name="layCancelled" />}
    </EventFormScreen>
  );
}
