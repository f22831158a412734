import { DateField } from "@/components/form/date-fields";
import { FormScreen } from "@/components/form/form-screen";
import { RowPanel } from "@/components/ui/panel";
import { AnimalAvatar } from "@/components/ui/record-image";
import { Text } from "@/components/ui/text";
import type { Animal } from "@/domain/animal";
import { addCalendarDays } from "@/domain/dates";
import { usePauseForm } from "@/hooks/feeding/use-pause-form";
import { useToday } from "@/hooks/use-now";
import { t } from "@/i18n";
import { ChoiceChips } from "@/components/ui/choice-chips";

import { NextFeedingRow } from "./next-feeding-row";

const WEEK_COUNTS = [1, 2, 6, 12];

export function PauseForm({ animal }: { animal: Animal }) {
  const form = usePauseForm(animal);
  const today = useToday();

  return (
    <FormScreen
      form={form}
      title={t("feeding.pause.title")}
      subtitle={animal.name}
      leading={<AnimalAvatar animal={animal} size={44} />}
    >
      <RowPanel>
        <DateField
          control={form.control}
          name="pausedUntil"
          label={t("feeding.pause.until")}
          minimumDate={addCalendarDays(today, 1)}
        >
          <ChoiceChips
            choices={WEEK_COUNTS.map((count) => ({
              value: addCalendarDays(today, count * 7),
              label: t("feeding.pause.weeks", { count }),
            }))}
            selectedValue={form.result.pausedUntil}
            onSelect={(value) =>
              form.setValue("pausedUntil", value, { shouldDirty: true, shouldValidate: true })
            }
          />
        </DateField>
        <NextFeedingRow animal={form.result} />
      </RowPanel>
      <Text tone="secondary" className="px-0.5">
        {t("feeding.pause.explanation")}
      </Text>
    </FormScreen>
  );
}
