import { QrScreen } from "@/components/labels/qr-screen";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useRouteTerrarium } from "@/hooks/use-route-record";
import { useFormatter } from "@/hooks/use-runtime";
import { describeDimensions } from "@/i18n/describe-terrarium";

export default function TerrariumQrRoute() {
  const terrarium = useRouteTerrarium();
  const formatter = useFormatter();

  if (!terrarium) return <NotFoundScreen />;
  const caption = describeDimensions(terrarium, formatter);
  return <QrScreen kind="terrarium" id={terrarium.id} name={terrarium.name} caption={caption} />;
}
