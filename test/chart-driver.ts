import { fireEvent, screen } from "expo-router/testing-library";

/** Gives the weight chart a width, without which it draws nothing, and returns it. */
export async function layOutWeightChart() {
  const chart = screen.getByRole("img", { name: /^Weight chart/ });
  await fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320, height: 200 } } });
  return chart;
}
