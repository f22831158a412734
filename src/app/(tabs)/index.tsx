import { AnimalsScreen } from "@/components/animals/animals-screen";
import { PausableTab } from "@/components/shell/pausable-tab";

export default function AnimalsRoute() {
  return (
    <PausableTab>
      <AnimalsScreen />
    </PausableTab>
  );
}
