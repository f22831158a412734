import type { Animal } from "@/domain/animal";
import { createReminderId, type Reminder } from "@/domain/reminder";
import type { BreedingNotice, PlanEntry } from "@/domain/reminder-plan";
import { compareNames } from "@/domain/text";
import { t } from "@/i18n";
import { describeMeal } from "@/i18n/describe-feeding";
import type { Formatter } from "@/i18n/formatter";
import { joinItems } from "@/i18n/join-text";

const MAX_LISTED_NAME_COUNT = 3;
const TEST_DELAY_MS = 5000;

type ReminderContent = Pick<Reminder, "animalIds" | "title" | "body" | "url">;

/** "Indigo, Juno and Pip" or "Indigo, Juno, Pip and 9 more". Requires at least two animals. */
function listNames(animals: readonly Animal[]): string {
  const names = [...animals].sort(compareNames).map(({ name }) => name);
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  return unlistedCount > 0
    ? t("reminders.notification.firstNames", {
        names: names.slice(0, MAX_LISTED_NAME_COUNT).join(", "),
        count: unlistedCount,
      })
    : joinItems(names);
}

function describeFeedings(animals: readonly Animal[], formatter: Formatter): ReminderContent {
  const animalIds = animals.map(({ id }) => id);
  const [animal] = animals;
  if (!animal || animals.length > 1) {
    const title = t("reminders.notification.groupTitle", { count: animals.length });
    return { animalIds, title, body: listNames(animals), url: "/feeding" };
  }
  const meal = describeMeal(animal.lastMeal, formatter);
  return {
    animalIds,
    title: t("reminders.notification.feedingTitle", { name: animal.name }),
    body: meal
      ? t("reminders.notification.lastMeal", { meal })
      : t("reminders.notification.noLastMeal"),
    url: `/animal/${animal.id}`,
  };
}

function getNoticeKey({ kind, leadDays }: BreedingNotice) {
  return `reminders.notification.${kind}${leadDays === 0 ? "Today" : "Ahead"}` as const;
}

function describeNotice(notice: BreedingNotice): string {
  const { name, sex } = notice.animal;
  // A male holds the lay date when his partner is outside the collection.
  const isPartnersLay = notice.kind === "lay" && sex === "male";
  const subject = isPartnersLay ? t("reminders.notification.partnerOf", { name }) : name;
  return t(getNoticeKey(notice), { name: subject, count: notice.leadDays });
}

function describeNotices(notices: readonly BreedingNotice[]): ReminderContent {
  const animalIds = [...new Set(notices.map(({ animal }) => animal.id))];
  const url = animalIds.length === 1 ? `/animal/${animalIds[0]}` : "/breeding";
  const [notice] = notices;
  if (!notice || notices.length > 1) {
    const title = t("reminders.notification.breedingGroupTitle", { count: notices.length });
    return { animalIds, title, body: notices.map(describeNotice).join("\n"), url };
  }
  return { animalIds, title: describeNotice(notice), body: t(`${getNoticeKey(notice)}Hint`), url };
}

export function createReminder(entry: PlanEntry, formatter: Formatter): Reminder {
  const { kind, fireAt } = entry;
  if (kind === "overflow")
    return {
      // Constant, so that moving the notice takes one call.
      id: kind,
      kind,
      fireAt,
      animalIds: [],
      title: t("reminders.notification.overflowTitle"),
      body: t("reminders.notification.overflowBody"),
      url: `/${entry.omittedKind}`,
    };
  const content =
    kind === "feeding"
      ? describeFeedings(entry.animals, formatter)
      : describeNotices(entry.notices);
  return { id: createReminderId(kind, fireAt), kind, fireAt, ...content };
}

export function createTestReminder(now: Date): Reminder {
  return {
    id: "test",
    kind: "test",
    fireAt: new Date(now.getTime() + TEST_DELAY_MS).toISOString(),
    animalIds: [],
    title: t("reminders.notification.testTitle"),
    body: t("reminders.notification.testBody"),
    url: "/settings",
  };
}
