import { ChoiceChips } from "@/components/ui/choice-chips";
import { SegmentedField, SelectField } from "@/components/form/choice-fields";
import { DateField } from "@/components/form/date-fields";
import { TextField } from "@/components/form/text-field";
import { RowPanel } from "@/components/ui/panel";
import { sexSchema } from "@/domain/animal";
import { MAX_NAME_LENGTH } from "@/domain/field-schemas";
import { compareNames } from "@/domain/text";
import {
  useSpeciesSuggestions,
  type AnimalFormController,
} from "@/hooks/animal-form/use-animal-form";
import { useTerrariums } from "@/hooks/use-collection";
import { useToday } from "@/hooks/use-now";
import { t } from "@/i18n";

const SEX_OPTIONS = sexSchema.options.map((value) => ({ value, label: t(`common.sex.${value}`) }));

export function IdentityFields({ form }: { form: AnimalFormController }) {
  const { control, setValue } = form;
  const speciesSuggestions = useSpeciesSuggestions(form);

  return (
    <RowPanel>
      <TextField
        control={control}
        name="name"
        label={t("feeding.animalForm.name")}
        placeholder={t("feeding.animalForm.namePlaceholder")}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="species"
        label={t("feeding.animalForm.species")}
        placeholder={t("feeding.animalForm.speciesPlaceholder")}
        autoCorrect={false}
      >
        <ChoiceChips
          choices={speciesSuggestions.map((value) => ({ value, label: value }))}
          onSelect={(value) =>
            setValue("species", value, { shouldDirty: true, shouldValidate: true })
          }
        />
      </TextField>
    </RowPanel>
  );
}

export function DetailFields({ form: { control } }: { form: AnimalFormController }) {
  const today = useToday();
  const terrariumOptions = [...useTerrariums()]
    .sort(compareNames)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <RowPanel>
      <SegmentedField
        control={control}
        name="sex"
        label={t("feeding.animalForm.sex")}
        options={SEX_OPTIONS}
      />
      <DateField
        control={control}
        name="birthDate"
        label={t("feeding.animalForm.birthDate")}
        maximumDate={today}
        isOptional
      />
      <SelectField
        control={control}
        name="terrariumId"
        label={t("feeding.animalForm.terrarium")}
        options={[{ value: "", label: t("feeding.animalForm.noTerrarium") }, ...terrariumOptions]}
      />
    </RowPanel>
  );
}
