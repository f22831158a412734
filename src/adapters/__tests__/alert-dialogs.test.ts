import { Alert } from "react-native";

import { alertDialogs } from "../alert-dialogs";

function showDeleteDialog() {
  const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  const answer = alertDialogs.showDialog({
    title: "Delete?",
    confirmLabel: "Delete",
    cancelLabel: "Cancel",
    isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

it("styles the cancel button and the destructive button", () => {
  expect(showDeleteDialog().buttons).toMatchObject([
    { text: "Cancel", style: "cancel" },
    { text: "Delete", style: "destructive" },
  ]);
});

it("resolves with true for the confirm button", async () => {
  const { answer, buttons } = showDeleteDialog();

  buttons[1].onPress();

  expect(await answer).toBe(true);
});

it("resolves with false when Android dismisses the dialog", async () => {
  const { answer, options } = showDeleteDialog();

  options.onDismiss();

  expect(await answer).toBe(false);
});
