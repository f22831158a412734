import { useLocalSearchParams } from "expo-router";

import { AnimalForm } from "@/components/animal-form/animal-form";

export default function NewAnimalRoute() {
  const { terrariumId } = useLocalSearchParams<{ terrariumId?: string }>();

  return <AnimalForm terrariumId={terrariumId} />;
}
