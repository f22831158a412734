import { FormScreen } from "@/components/form/form-screen";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { PhotoField } from "@/components/photos/photo-field";
import { RowPanel, Section } from "@/components/ui/panel";
import { MAX_NAME_LENGTH } from "@/domain/field-schemas";
import type { Terrarium } from "@/domain/terrarium";
import { useTerrariumForm } from "@/hooks/terrariums/use-terrarium-form";
import { useOccupants } from "@/hooks/terrariums/use-terrarium-summary";
import { t } from "@/i18n";
import { DIMENSION_NAMES } from "@/i18n/describe-terrarium";

/** `terrarium` is absent for a new one. */
export function TerrariumForm({ terrarium }: { terrarium?: Terrarium }) {
  const { form, terrariumId } = useTerrariumForm(terrarium);
  const { groups } = useOccupants(terrariumId);
  const { control } = form;
  return (
    <FormScreen
      form={form}
      title={terrarium ? t("terrariums.form.editTitle") : t("terrariums.form.newTitle")}
    >
      <PhotoField
        control={control}
        name="photoUri"
        label={t("terrariums.form.photo")}
        recordId={terrariumId}
        groups={groups}
      />
      <RowPanel>
        <TextField
          control={control}
          name="name"
          label={t("terrariums.form.name")}
          placeholder={t("terrariums.form.namePlaceholder")}
          maxLength={MAX_NAME_LENGTH}
        />
      </RowPanel>
      <Section title={t("terrariums.form.size")}>
        <RowPanel>
          {DIMENSION_NAMES.map((name) => (
            <NumberField
              key={name}
              control={control}
              name={name}
              label={t(`terrariums.form.${name}`)}
              kind="decimal"
              unit={t("terrariums.form.unit")}
            />
          ))}
        </RowPanel>
      </Section>
      <RowPanel>
        <TextField
          control={control}
          name="notes"
          label={t("terrariums.form.notes")}
          placeholder={t("terrariums.form.notesPlaceholder")}
          multiline
        />
      </RowPanel>
    </FormScreen>
  );
}
