import { BreedingScreen } from "@/components/breeding/breeding-screen";
import { PausableTab } from "@/components/shell/pausable-tab";

export default function BreedingRoute() {
  return (
    <PausableTab>
      <BreedingScreen />
    </PausableTab>
  );
}
