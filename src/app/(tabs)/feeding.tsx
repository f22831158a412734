import { FeedingScreen } from "@/components/feeding/feeding-screen";
import { PausableTab } from "@/components/shell/pausable-tab";

export default function FeedingRoute() {
  return (
    <PausableTab>
      <FeedingScreen />
    </PausableTab>
  );
}
