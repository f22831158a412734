import { EventFormScreen } from "@/components/form/event-form-screen";
import type { MatingEvent } from "@/domain/event";
import { useMatingForm } from "@/hooks/breeding/use-mating-form";
import type { EventFormProps } from "@/hooks/forms/use-event-form";
import { t } from "@/i18n";

import { LayCancelledField } from "./lay-cancelled-field";
import { LayDateFields } from "./lay-date-fields";
import { PartnerFields } from "./partner-fields";

export function MatingForm({ animal, event }: EventFormProps<MatingEvent>) {
  const model = useMatingForm({ animal, event });
  return (
    <EventFormScreen
      type="mating"
      animal={animal}
      form={model.form}
      occurredAtLabel={t("breeding.mating.occurredAt")}
    >
      <PartnerFields animal={animal} model={model} />
      {event?.layCancelled && (
        <LayCancelledField control={model.form.control} name="layCancelled" />
      )}
      <LayDateFields model={model} />
    </EventFormScreen>
  );
}
