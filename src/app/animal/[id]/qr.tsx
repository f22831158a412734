import { QrScreen } from "@/components/labels/qr-screen";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useRouteAnimal } from "@/hooks/use-route-record";

export default function AnimalQrRoute() {
  const animal = useRouteAnimal();

  if (!animal) return <NotFoundScreen />;
  return <QrScreen kind="animal" id={animal.id} name={animal.name} caption={animal.species} />;
}
