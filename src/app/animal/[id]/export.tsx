import { ExportScreen } from "@/components/report/export-screen";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useRouteAnimal } from "@/hooks/use-route-record";

export default function ExportRoute() {
  const animal = useRouteAnimal();

  if (!animal) return <NotFoundScreen />;
  return <ExportScreen key={animal.id} animal={animal} />;
}
