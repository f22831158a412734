import { indexById } from "@/domain/collection";
import { getTimestampTime } from "@/domain/dates";
import { EVENT_TYPES, getEventDate, type AnimalEvent, type EventType } from "@/domain/event";
import { t } from "@/i18n";
import { describeEntryCount } from "@/i18n/describe-entry-count";
import { describeEvent, type EventContext } from "@/i18n/describe-event";
import { joinDetails } from "@/i18n/join-text";

import type { HistoryInput } from "./history-input";
import { countEventsByType } from "./history-selection";
import { escapeHtml } from "./html";

/** Dates, times and types repeat across rows, and Intl and i18next calls are slow. */
function memoize<Key extends string>(format: (key: Key) => string): (key: Key) => string {
  const textsByKey = new Map<Key, string>();
  return (key) => {
    const text = textsByKey.get(key) ?? format(key);
    textsByKey.set(key, text);
    return text;
  };
}

function renderType(type: EventType): string {
  return `<span class="type type-${type}">${t(`common.eventType.${type}`)}</span>`;
}

function renderRows({
  animal,
  animals,
  events,
  formatter,
  weightUnit,
  includesNotes,
}: HistoryInput) {
  const formatDate = memoize(formatter.formatFullDate);
  const formatTime = memoize(formatter.formatTime);
  const renderRowType = memoize(renderType);
  const context: EventContext = {
    animalId: animal.id,
    animalsById: indexById(animals),
    formatter,
    weightUnit,
    formatDate,
  };

  function renderRow(event: AnimalEvent): string {
    const { title, detail } = describeEvent(event, context);
    const date = escapeHtml(formatDate(getEventDate(event)));
    const time = escapeHtml(formatTime(getTimestampTime(event.occurredAt)));
    const description = joinDetails(`<strong>${escapeHtml(title)}</strong>`, escapeHtml(detail));
    const note = includesNotes && event.note ? `<p class="note">${escapeHtml(event.note)}</p>` : "";
    return `<tr><td><span class="data">${date}</span> <span class="secondary">${time}</span></td><td>${renderRowType(event.type)}</td><td>${description}${note}</td></tr>`;
  }

  return events.map(renderRow).reverse().join("\n");
}

/** Returns the chosen range and types, and one row per event, newest first. */
export function renderEventSection(input: HistoryInput): string {
  const { events, formatter, range, types } = input;
  const counts = countEventsByType(events);
  const scope = joinDetails(
    t("report.document.dateRange", {
      startDate: formatter.formatFullDate(range.startDate),
      endDate: formatter.formatFullDate(range.endDate),
    }),
    describeEntryCount(events.length, formatter),
  );
  const typeItems = EVENT_TYPES.filter((type) => types.includes(type)).map(
    (type) =>
      `<li>${renderType(type)} <span class="data">${formatter.formatNumber(counts[type])}</span></li>`,
  );
  return `
<section>
  <div class="heading"><h2>${t("report.document.events")}</h2><span class="secondary">${escapeHtml(scope)}</span></div>
  <ul class="types">${typeItems.join("")}</ul>
  <table>
    <thead><tr><th>${t("report.document.dateColumn")}</th><th>${t("report.document.typeColumn")}</th><th>${t("report.document.detailColumn")}</th></tr></thead>
    <tbody>${renderRows(input)}</tbody>
  </table>
</section>`;
}
