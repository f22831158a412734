import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { TerrariumDetailScreen } from "@/components/terrariums/terrarium-detail-screen";
import { useRouteTerrarium } from "@/hooks/use-route-record";

export default function TerrariumRoute() {
  const terrarium = useRouteTerrarium();

  if (!terrarium) return <NotFoundScreen />;
  return <TerrariumDetailScreen key={terrarium.id} terrarium={terrarium} />;
}
