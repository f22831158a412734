import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTime } from "./app-driver";

/** Shows the open Scan screen a code that contains `text`. */
export async function scanCode(text: string) {
  await fireEvent.changeText(screen.getByTestId("code-scanner"), text);
  await advanceTime();
}
