import { zodResolver } from "@hookform/resolvers/zod";
import { router, usePreventRemove, type Href } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useForm, useFormState, type DefaultValues, type FieldValues } from "react-hook-form";
import type { z } from "zod";

import { t } from "@/i18n";
import { useServices } from "@/services/services-context";

import { goBack } from "../navigation";
import { useAction } from "../use-action";

/** What `FormScreen` needs of a form. */
export type FormController = {
  status: "editing" | "invalid" | "saving" | "failed";
  submit(): Promise<void>;
};

/** Stores a change. It may return the route that replaces the form; the default is to go back. */
type Commit = () => Href | void | Promise<Href | void>;

type RecordFormOptions<Draft extends FieldValues, Values> = {
  schema: z.ZodType<Values, Draft>;
  /** Read once, on mount. */
  defaultValues: DefaultValues<Draft>;
  onSave(values: Values): ReturnType<Commit>;
};

/** Owns a draft: validates it, saves it once, keeps it after a failure and asks before leaving. */
export function useRecordForm<Draft extends FieldValues, Values>({
  schema,
  defaultValues,
  onSave,
}: RecordFormOptions<Draft, Values>) {
  const { dialogs } = useServices();
  const runAction = useAction();
  const { control, handleSubmit, setValue, subscribe, trigger } = useForm<Draft, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isDirty, isSubmitted, errors } = useFormState({ control });
  const [commitStatus, setCommitStatus] = useState<"editing" | "saving" | "failed">("editing");
  // Navigation waits for the render that lifts the removal guard.
  const [exit, setExit] = useState<{ navigate(): void }>();
  const isCommittingRef = useRef(false);

  usePreventRemove(isDirty && !exit, async ({ repeat }) => {
    const isConfirmed = await dialogs.showDialog({
      title: t("form.discardTitle"),
      message: t("form.discardMessage"),
      confirmLabel: t("form.discardConfirm"),
      cancelLabel: t("form.discardCancel"),
      isDestructive: true,
    });
    if (isConfirmed) setExit({ navigate: repeat });
  });

  useEffect(() => exit?.navigate(), [exit]);

  // react-hook-form revalidates only the changed field, but a rule can span several fields.
  useEffect(() => {
    if (!isSubmitted) return;
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  /** Runs `commit` and closes the form. Calls after the first are ignored unless it failed. */
  async function commitAndClose(commit: Commit): Promise<void> {
    if (isCommittingRef.current) return;
    isCommittingRef.current = true;
    setCommitStatus("saving");
    isCommittingRef.current = await runAction(
      async () => {
        const href = await commit();
        setExit({ navigate: href ? () => router.replace(href) : goBack });
      },
      () => setCommitStatus("failed"),
    );
  }

  function submit(): Promise<void> {
    return handleSubmit((values) => commitAndClose(() => onSave(values)))();
  }

  const status: FormController["status"] =
    Object.keys(errors).length > 0 ? "invalid" : commitStatus;
  return { control, setValue, status, submit, commitAndClose };
}
