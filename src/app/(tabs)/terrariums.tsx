import { TerrariumsScreen } from "@/components/terrariums/terrariums-screen";
import { PausableTab } from "@/components/shell/pausable-tab";

export default function TerrariumsRoute() {
  return (
    <PausableTab>
      <TerrariumsScreen />
    </PausableTab>
  );
}
