import { useWatch } from "react-hook-form";

import { SegmentedField } from "@/components/form/choice-fields";
import { FieldHint } from "@/components/form/field-row";
import { FormScreen } from "@/components/form/form-screen";
import { PhotoField } from "@/components/photos/photo-field";
import { RowPanel, Section } from "@/components/ui/panel";
import { animalStatusSchema } from "@/domain/animal";
import { getSpeciesGroup } from "@/domain/species";
import { useAnimalForm, type AnimalFormProps } from "@/hooks/animal-form/use-animal-form";
import { t } from "@/i18n";

import { DetailFields, IdentityFields } from "./identity-fields";
import { ScheduleFields } from "./schedule-fields";

const STATUS_OPTIONS = animalStatusSchema.options.map((value) => ({
  value,
  label: t(`common.status.${value}`),
}));

export function AnimalForm({ animal, terrariumId }: AnimalFormProps) {
  const form = useAnimalForm({ animal, terrariumId });
  const { control } = form;
  const [species, status] = useWatch({ control, name: ["species", "status"] });
  const speciesGroup = getSpeciesGroup(species);

  return (
    <FormScreen
      form={form}
      title={t(animal ? "feeding.animalForm.editTitle" : "feeding.animalForm.newTitle")}
      subtitle={animal?.name}
    >
      <PhotoField
        control={control}
        name="photoUri"
        label={t("feeding.animalForm.photo")}
        recordId={form.animal.id}
        groups={[speciesGroup]}
      />
      <IdentityFields form={form} />
      <ScheduleFields form={form} />
      <Section title={t("feeding.animalForm.details")}>
        <DetailFields form={form} />
        <RowPanel>
          <SegmentedField
            control={control}
            name="status"
            label={t("feeding.animalForm.status")}
            options={STATUS_OPTIONS}
          >
            {status !== "active" && <FieldHint text={t("feeding.animalForm.inactiveHint")} />}
          </SegmentedField>
        </RowPanel>
      </Section>
    </FormScreen>
  );
}
