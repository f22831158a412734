import { getSilhouetteSvg } from "@/constants/silhouettes";
import { getArtworkColors } from "@/constants/theme";
import { getTimestampDate } from "@/domain/dates";
import { getEventDate } from "@/domain/event";
import { getSpeciesGroup } from "@/domain/species";
import { t } from "@/i18n";
import { describeMeal } from "@/i18n/describe-feeding";

import type { HistoryInput } from "./history-input";
import { escapeHtml } from "./html";

type Fact = { label: string; value: string | undefined; caption?: string };

function listFacts({ animal, lastWeight, formatter, weightUnit }: HistoryInput): Fact[] {
  const { birthDate, feedIntervalDays, lastFedAt, status } = animal;
  const facts: Fact[] = [
    { label: t("report.document.sex"), value: t(`common.sex.${animal.sex}`) },
    {
      label: t("report.document.birthDate"),
      value: birthDate && formatter.formatFullDate(birthDate),
    },
    {
      label: t("report.document.interval"),
      value: feedIntervalDays
        ? t("format.interval", { count: feedIntervalDays })
        : t("format.unscheduled"),
    },
    {
      label: t("report.document.lastWeight"),
      value: lastWeight && formatter.formatWeight(lastWeight.grams, weightUnit),
      caption: lastWeight && formatter.formatFullDate(getEventDate(lastWeight)),
    },
    {
      label: t("report.document.lastMeal"),
      value: lastFedAt && formatter.formatFullDate(getTimestampDate(lastFedAt)),
      caption: lastFedAt && describeMeal(animal.lastMeal, formatter),
    },
  ];
  if (status !== "active")
    facts.push({ label: t("report.document.status"), value: t(`common.status.${status}`) });
  return facts;
}

function renderFact({ label, value, caption }: Fact): string {
  const valueHtml = value
    ? `<dd class="data">${escapeHtml(value)}</dd>`
    : `<dd class="secondary">${t("report.document.notRecorded")}</dd>`;
  const captionHtml = caption ? `<dd class="secondary">${escapeHtml(caption)}</dd>` : "";
  return `<div><dt>${label}</dt>${valueHtml}${captionHtml}</div>`;
}

function renderPortrait({ animal, photoBase64 }: HistoryInput): string {
  if (photoBase64)
    return `<div class="portrait"><img alt="" src="data:image/jpeg;base64,${escapeHtml(photoBase64)}"></div>`;
  const { from, to, silhouette } = getArtworkColors(animal.id);
  const style = `background: linear-gradient(150deg, ${from}, ${to}); color: ${silhouette}`;
  return `<div class="portrait" style="${style}">${getSilhouetteSvg(getSpeciesGroup(animal.species))}</div>`;
}

export function renderHeader(input: HistoryInput): string {
  const { name, species = "" } = input.animal;
  return `
<div class="heading">
  <span class="label">${t("report.document.title")}</span>
  <span class="brand">${t("common.appName")}</span>
</div>
<header>
  ${renderPortrait(input)}
  <div class="identity">
    <h1>${escapeHtml(name)}</h1>
    <p class="species secondary">${escapeHtml(species)}</p>
    <dl>${listFacts(input).map(renderFact).join("")}</dl>
  </div>
</header>`;
}
