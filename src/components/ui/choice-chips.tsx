import { Chip, ChipGroup } from "./chip";

type ChoiceChipsProps = {
  choices: readonly { value: string; label: string }[];
  /** Leave undefined for suggestions, which have no selected state. */
  selectedValue?: string;
  onSelect(value: string): void;
};

/** Values that fill the field above them with one press. */
export function ChoiceChips({ choices, selectedValue, onSelect }: ChoiceChipsProps) {
  if (choices.length === 0) return null;
  return (
    <ChipGroup>
      {choices.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={selectedValue === undefined ? undefined : value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipGroup>
  );
}
