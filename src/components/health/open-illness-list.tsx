import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Text } from "@/components/ui/text";
import type { Animal } from "@/domain/animal";
import { getEventDate } from "@/domain/event";
import { useOpenIllnesses } from "@/hooks/health/use-open-illnesses";
import { useToday } from "@/hooks/use-now";
import { usePressCooldown } from "@/hooks/use-press-cooldown";
import { useFormatter } from "@/hooks/use-runtime";
import { t } from "@/i18n";

const MAX_VISIBLE_COUNT = 3;

export function OpenIllnessList({ animal }: { animal: Animal }) {
  const formatter = useFormatter();
  const today = useToday();
  const { illnesses, resolveIllness } = useOpenIllnesses(animal.id);
  const { isCoolingDown, runWithCooldown } = usePressCooldown();

  if (illnesses.length === 0) return null;
  return (
    <View className="gap-2">
      {illnesses.slice(0, MAX_VISIBLE_COUNT).map((illness) => (
        <Banner
          key={illness.id}
          icon="illness"
          tone="warning"
          title={illness.diagnosis}
          message={t("care.illness.since", {
            date: formatter.formatDate(getEventDate(illness), today),
          })}
          action={{
            label: t("care.illness.markResolved"),
            accessibilityLabel: t("care.illness.markResolvedLabel", {
              diagnosis: illness.diagnosis,
            }),
            isDisabled: isCoolingDown,
            onPress: () => runWithCooldown(() => resolveIllness(illness)),
          }}
        />
      ))}
      {illnesses.length > MAX_VISIBLE_COUNT && (
        <Text variant="caption" tone="secondary" className="px-0.5">
          {t("care.illness.hidden", { count: illnesses.length - MAX_VISIBLE_COUNT })}
        </Text>
      )}
    </View>
  );
}
