import { TerrariumForm } from "@/components/terrariums/terrarium-form";

export default function NewTerrariumRoute() {
  return <TerrariumForm />;
}
