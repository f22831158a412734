import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { t } from "@/i18n";

export function OccupantBadge({ count }: { count: number }) {
  return (
    <View className="flex-row">
      <Badge
        icon={count > 0 ? "animal" : undefined}
        label={t("terrariums.animalCount", { count })}
      />
    </View>
  );
}
