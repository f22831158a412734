import { AnimalForm } from "@/components/animal-form/animal-form";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useRouteAnimal } from "@/hooks/use-route-record";

export default function EditAnimalRoute() {
  const animal = useRouteAnimal();

  if (!animal) return <NotFoundScreen />;
  return <AnimalForm key={animal.id} animal={animal} />;
}
