import type { SheetOption } from "@/components/ui/option-sheet";
import { AnimalAvatar } from "@/components/ui/record-image";
import type { Animal } from "@/domain/animal";
import { t } from "@/i18n";
import { joinDetails } from "@/i18n/join-text";

export function createAnimalOption(animal: Animal): SheetOption {
  const details = [
    animal.sex !== "unknown" && t(`common.sex.${animal.sex}`),
    animal.species,
    animal.status !== "active" && t(`common.status.${animal.status}`),
  ];
  return {
    value: animal.id,
    label: animal.name,
    description: joinDetails(...details),
    leading: <AnimalAvatar animal={animal} size={40} />,
  };
}
