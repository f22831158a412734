import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { StackScreen } from "@/components/ui/stack-screen";
import { t } from "@/i18n";

export function NotFoundScreen({ subject = "record" }: { subject?: "record" | "page" }) {
  return (
    <StackScreen>
      <ScreenScrollView>
        <EmptyState
          illustration={{ icon: "search" }}
          title={t(`common.notFound.${subject}Title`)}
          message={t(`common.notFound.${subject}Message`)}
        >
          <Button label={t("common.notFound.action")} onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </ScreenScrollView>
    </StackScreen>
  );
}
