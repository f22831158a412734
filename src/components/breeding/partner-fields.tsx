import { SelectField } from "@/components/form/choice-fields";
import { FieldHint } from "@/components/form/field-row";
import { TextField } from "@/components/form/text-field";
import { RowPanel } from "@/components/ui/panel";
import type { Animal } from "@/domain/animal";
import { hasDifferentSpecies, hasSameSex } from "@/domain/breeding/partner-candidates";
import { MAX_NAME_LENGTH } from "@/domain/field-schemas";
import type { MatingFormModel } from "@/hooks/breeding/use-mating-form";
import { t } from "@/i18n";

import { createAnimalOption } from "./animal-option";

export function PartnerFields({ animal, model }: { animal: Animal; model: MatingFormModel }) {
  const { form, partner, partnerCandidates } = model;
  // Without a partner the option is absent, so that the field reads "Not set".
  const outsideOptions = partner ? [{ value: "", label: t("breeding.mating.outsidePartner") }] : [];
  return (
    <RowPanel>
      {partnerCandidates.length > 0 && (
        <SelectField
          control={form.control}
          name="partnerAnimalId"
          label={t("breeding.mating.partner")}
          options={[...outsideOptions, ...partnerCandidates.map(createAnimalOption)]}
        >
          {partner && hasSameSex(animal, partner) && (
            <FieldHint text={t("breeding.mating.sameSex")} />
          )}
          {partner && hasDifferentSpecies(animal, partner) && (
            <FieldHint text={t("breeding.mating.otherSpecies", { name: partner.name })} />
          )}
        </SelectField>
      )}
      {!partner && (
        <TextField
          control={form.control}
          name="partnerName"
          label={t("breeding.mating.partnerName")}
          placeholder={t("breeding.mating.partnerNamePlaceholder")}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
    </RowPanel>
  );
}
