import { Panel } from "./panel";
import { Text, type Tone } from "./text";

/** A longer value would wrap in a tile of half the screen's width. */
const MAX_LARGE_VALUE_LENGTH = 10;

type StatTileProps = { label: string; value: string; caption?: string; tone?: Tone };

export function StatTile({ label, value, caption, tone }: StatTileProps) {
  return (
    <Panel accessible className="grow gap-0.5 px-3.5 py-3">
      <Text variant="label" tone="secondary" className="mb-0.5">
        {label}
      </Text>
      <Text variant={value.length > MAX_LARGE_VALUE_LENGTH ? "data" : "dataLarge"} tone={tone}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
      ) : null}
    </Panel>
  );
}
