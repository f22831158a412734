import { router } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { Animal } from "@/domain/animal";
import { useWeights } from "@/hooks/weight/use-weights";
import { t } from "@/i18n";

import { WeightCard } from "./weight-card";

export function WeightOverview({ animal }: { animal: Animal }) {
  const weights = useWeights(animal.id);
  const [first] = weights;
  const last = weights.at(-1);
  const logButton = (
    <Button
      label={t("care.weight.log")}
      icon="add"
      variant="tonal"
      onPress={() => router.navigate(`/animal/${animal.id}/log/weight`)}
    />
  );

  if (!first || !last) {
    return (
      <EmptyState
        illustration={{ icon: "weight" }}
        title={t("care.weight.emptyTitle")}
        message={t("care.weight.emptyMessage", { name: animal.name })}
      >
        {logButton}
      </EmptyState>
    );
  }
  return (
    <View className="gap-3">
      {/* The key moves the selection to a newly logged weight. */}
      <WeightCard key={last.id} weights={weights} first={first} last={last} />
      {logButton}
    </View>
  );
}
