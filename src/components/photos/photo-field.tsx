import { useController, type FieldValues } from "react-hook-form";
import { ActivityIndicator, Pressable, View } from "react-native";

import type { FieldProps } from "@/components/form/field-props";
import { FieldError } from "@/components/form/field-row";
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { RecordImage } from "@/components/ui/record-image";
import { Text } from "@/components/ui/text";
import type { SpeciesGroup } from "@/domain/species";
import { usePhotoImport } from "@/hooks/photos/use-photo-import";
import { useSystemSettingsAction } from "@/hooks/use-system-settings";
import { useSheet } from "@/hooks/use-sheet";
import { useThemeColors } from "@/hooks/use-theme";
import { t } from "@/i18n";
import type { PhotoSource } from "@/services/photo-picker";

const PHOTO_SOURCES: PhotoSource[] = ["camera", "library"];

type PhotoFieldProps<Draft extends FieldValues, Values> = FieldProps<Draft, Values> & {
  /** With `groups`, selects the artwork that shows while there is no photo. */
  recordId: string;
  groups: readonly SpeciesGroup[];
};

/** The draft holds a stored `photoUri`, or "" for none. It draws its own panel. */
export function PhotoField<Draft extends FieldValues, Values>({
  control,
  name,
  label,
  recordId,
  groups,
}: PhotoFieldProps<Draft, Values>) {
  const colors = useThemeColors();
  const systemSettingsAction = useSystemSettingsAction();
  const sheet = useSheet();
  const { field } = useController({ control, name });
  const { state, importPhoto } = usePhotoImport(field.onChange);
  const photoUri: string = field.value;
  const isImporting = state.status === "importing";
  const idleLabel = photoUri ? t("photos.change") : t("photos.add");
  const buttonLabel = isImporting ? t("photos.importing") : idleLabel;

  const sourceActions = PHOTO_SOURCES.map((source): SheetAction => ({
    label: t(`photos.source.${source}`),
    icon: source,
    onPress: () => importPhoto(source),
  }));
  const removeAction: SheetAction = {
    label: t("photos.remove"),
    icon: "delete",
    isDestructive: true,
    onPress: () => field.onChange(""),
  };

  return (
    <View className="gap-2">
      <Pressable
        role="button"
        aria-label={buttonLabel}
        aria-busy={isImporting}
        disabled={isImporting}
        onPress={sheet.open}
        className="overflow-hidden rounded-panel border border-border bg-panel active:opacity-80"
      >
        <View className="h-32 bg-input">
          <RecordImage record={{ id: recordId, photoUri }} groups={groups} silhouetteSize={76} />
        </View>
        <View className="min-h-11 flex-row items-center justify-center gap-2 px-3.5 py-2">
          {isImporting ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name="camera" size={20} tone="accent" />
          )}
          <Text variant="bodyStrong" tone="accent" className="shrink">
            {buttonLabel}
          </Text>
        </View>
      </Pressable>
      {state.status === "failed" && <FieldError message={t("photos.failed")} />}
      {state.status === "denied" && (
        <Banner
          icon="lock"
          tone="warning"
          title={t(`photos.denied.${state.source}.title`)}
          message={t(`photos.denied.${state.source}.message`)}
          action={systemSettingsAction}
        />
      )}
      <ActionSheet
        controller={sheet}
        title={label}
        actions={photoUri ? [...sourceActions, removeAction] : sourceActions}
      />
    </View>
  );
}
