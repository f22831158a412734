import type { FieldValues } from "react-hook-form";

import { SwitchField } from "@/components/form/choice-fields";
import type { FieldProps } from "@/components/form/field-props";
import { RowPanel } from "@/components/ui/panel";
import { t } from "@/i18n";

/** Reverses "No eggs this time" from the form of the cancelled event. */
export function LayCancelledField<Draft extends FieldValues, Values>(
  props: Omit<FieldProps<Draft, Values, boolean>, "label">,
) {
  return (
    <RowPanel>
      <SwitchField
        {...props}
        label={t("breeding.actions.cancelLay")}
        description={t("breeding.expected.cancelledHint")}
      />
    </RowPanel>
  );
}
