export { TerrariumsScreen as default } from "@/components/terrariums/terrariums-screen";
