import type { ReactNode } from "react";

import { EVENT_TYPES, type EventType } from "@/domain/event";

import { Columns } from "./columns";

const TYPE_PAIRS = [0, 2, 4].map((index) => EVENT_TYPES.slice(index, index + 2));

/** One tile for each event type, two in a row. `renderTile` sets the tile's `key`. */
export function EventTypeGrid({ renderTile }: { renderTile(type: EventType): ReactNode }) {
  return TYPE_PAIRS.map((types) => <Columns key={types.join()}>{types.map(renderTile)}</Columns>);
}
