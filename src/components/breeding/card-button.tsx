import type { SheetAction } from "@/components/ui/action-sheet";
import { Button, type ButtonProps } from "@/components/ui/button";
import type { Animal } from "@/domain/animal";
import { t } from "@/i18n";

type CardButtonProps = Pick<ButtonProps, "variant" | "isDisabled" | "className"> & {
  action: Pick<SheetAction, "label" | "onPress">;
  mother: Animal;
};

/** A button whose accessible name includes the mother, because every card has the same label. */
export function CardButton({ action: { label, onPress }, mother, ...props }: CardButtonProps) {
  return (
    <Button
      label={label}
      accessibilityLabel={t("breeding.actions.forAnimal", { action: label, name: mother.name })}
      onPress={onPress}
      {...props}
    />
  );
}
