import type { ComponentType } from "react";

import { EggsForm } from "@/components/breeding/eggs-form";
import { MatingForm } from "@/components/breeding/mating-form";
import { FeedingForm } from "@/components/feeding/feeding-form";
import { IllnessForm } from "@/components/health/illness-form";
import { MoltForm } from "@/components/health/molt-form";
import { WeightForm } from "@/components/weight/weight-form";
import type { Animal } from "@/domain/animal";
import type { AnimalEvent, EventOfType, EventType } from "@/domain/event";
import type { EventFormProps } from "@/hooks/forms/use-event-form";

const EVENT_FORMS: { [Type in EventType]: ComponentType<EventFormProps<EventOfType<Type>>> } = {
  feeding: FeedingForm,
  weight: WeightForm,
  mating: MatingForm,
  eggs: EggsForm,
  molt: MoltForm,
  illness: IllnessForm,
};

export function NewEventForm({ animal, type }: { animal: Animal; type: EventType }) {
  const Form = EVENT_FORMS[type];
  return <Form animal={animal} />;
}

export function EditEventForm({ animal, event }: { animal: Animal; event: AnimalEvent }) {
  // TypeScript does not correlate `event.type` with the props of the form that it selects.
  const Form = EVENT_FORMS[event.type] as ComponentType<EventFormProps<AnimalEvent>>;
  return <Form animal={animal} event={event} />;
}
