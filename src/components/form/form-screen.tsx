import { useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { SheetHeader, type SheetHeaderProps } from "@/components/ui/sheet-header";
import { SaveLockContext } from "@/hooks/forms/save-lock-context";
import type { FormController } from "@/hooks/forms/use-record-form";
import { goBack } from "@/hooks/navigation";
import { t } from "@/i18n";

import { FieldError } from "./field-row";

/** Keeps the error or the suggestions below the focused input visible too. */
const FOCUSED_INPUT_CLEARANCE = 64;

type FormScreenProps = SheetHeaderProps & {
  form: FormController;
  children: ReactNode;
};

/** The frame of a modal form. Save stays above the keyboard. */
export function FormScreen({ form, children, ...headerProps }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const [isSaveLocked, setIsSaveLocked] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  // iOS presents a form as a page sheet, which starts below the status bar.
  const topInset = Platform.OS === "ios" ? 0 : insets.top;
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: topInset, paddingBottom: insets.bottom }}
    >
      <SheetHeader {...headerProps} onClose={goBack} />
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        bottomOffset={footerHeight + FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-3 px-4 pb-6">
          <SaveLockContext value={setIsSaveLocked}>{children}</SaveLockContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          className="gap-1 bg-background px-4 py-3"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {form.status === "invalid" && <FieldError message={t("form.hasErrors")} />}
          {form.status === "failed" && <FieldError message={t("form.saveFailed")} />}
          <Button
            label={t("common.save")}
            isBusy={form.status === "saving" || isSaveLocked}
            onPress={form.submit}
          />
        </View>
      </KeyboardStickyView>
    </View>
  );
}
