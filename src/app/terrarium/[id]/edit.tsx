import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { TerrariumForm } from "@/components/terrariums/terrarium-form";
import { useRouteTerrarium } from "@/hooks/use-route-record";

export default function EditTerrariumRoute() {
  const terrarium = useRouteTerrarium();

  if (!terrarium) return <NotFoundScreen />;
  return <TerrariumForm key={terrarium.id} terrarium={terrarium} />;
}
