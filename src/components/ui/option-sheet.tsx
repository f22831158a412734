import { useState, type ReactNode } from "react";

import { normalizeText } from "@/domain/text";
import type { SheetController } from "@/hooks/use-sheet";
import { t } from "@/i18n";

import { Icon } from "./icon";
import { ListRow } from "./list-row";
import { PanelSegment, RowPanel } from "./panel";
import { SearchField } from "./search-field";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { VirtualList } from "./virtual-list";

/** A longer list is virtualized and searchable. */
const MAX_SHORT_LIST_LENGTH = 7;

export type SheetOption = {
  value: string;
  label: string;
  description?: string;
  leading?: ReactNode;
};

type OptionSheetProps = {
  controller: SheetController;
  title: string;
  options: readonly SheetOption[];
  selectedValue?: string;
  /** Must close the sheet. */
  onSelect(value: string): void;
};

type SearchableOptionsProps = {
  options: readonly SheetOption[];
  renderOption(option: SheetOption): ReactNode;
};

function SearchableOptions({ options, renderOption }: SearchableOptionsProps) {
  const [query, setQuery] = useState("");
  const normalizedQuery = normalizeText(query);
  const matches = options.filter(({ label, description = "" }) =>
    normalizeText(`${label} ${description}`).includes(normalizedQuery),
  );
  return (
    <>
      <SearchField placeholder={t("form.search")} value={query} onChange={setQuery} />
      <VirtualList
        data={matches}
        keyExtractor={(option) => option.value}
        contentContainerStyle={{ paddingBottom: 16 }}
        ListEmptyComponent={
          <Text tone="secondary" className="py-8 text-center">
            {t("form.noMatch")}
          </Text>
        }
        renderItem={({ item, index }) => (
          <PanelSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderOption(item)}
          </PanelSegment>
        )}
      />
    </>
  );
}

export function OptionSheet({
  controller,
  title,
  options,
  selectedValue,
  onSelect,
}: OptionSheetProps) {
  const isLongList = options.length > MAX_SHORT_LIST_LENGTH;

  function renderOption({ value, label, description, leading }: SheetOption) {
    return (
      <ListRow
        key={value}
        title={label}
        subtitle={description}
        leading={leading}
        trailing={value === selectedValue && <Icon name="check" tone="accent" />}
        hasDivider={!isLongList}
        onPress={() => onSelect(value)}
      />
    );
  }

  return (
    <Sheet controller={controller} title={title} hasList={isLongList}>
      {isLongList ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <RowPanel>{options.map(renderOption)}</RowPanel>
      )}
    </Sheet>
  );
}
