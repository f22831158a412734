import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import type { ReactNode } from "react";

import { AppProviders } from "@/components/shell/app-providers";

import type { FakeServices } from "./fakes/fake-services";
import { fakeViews } from "./fakes/fake-views";

/** Runs the pending promises and the timers of the next `durationMs`. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes over `services`. After `screen.unmount()`, a second call relaunches. */
export async function launchApp(services: FakeServices, initialUrl = "/") {
  const appServices = { ...services, views: fakeViews };
  const app = await renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders services={appServices}>{children}</AppProviders>
    ),
  });
  await advanceTime();
  return app;
}

export async function press(name: string | RegExp, role = "button") {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function openTab(label: string) {
  await fireEvent.press(screen.getByLabelText(`${label} tab`));
  await advanceTime();
}

/** Fills a text, number, date (`YYYY-MM-DD`) or time (`HH:mm`) field. */
export async function fillField(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setSwitch(label: string, value: boolean) {
  await fireEvent(screen.getByLabelText(label), "valueChange", value);
  await advanceTime();
}

export async function answerDialog(services: FakeServices, buttonLabel: string) {
  await act(async () => services.dialogs.pressButton(buttonLabel));
  await advanceTime();
}

/** Returns the app to the foreground, at the local time `now` if given. */
export async function enterForeground(services: FakeServices, now?: string) {
  if (now) jest.setSystemTime(new Date(now));
  await act(async () => services.device.enterForeground());
  await advanceTime();
}
