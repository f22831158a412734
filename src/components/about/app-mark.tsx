import { Image } from "expo-image";

const SIZE = 96;

/** The app icon. Decorative: the app's name stands beside it. */
export function AppMark() {
  return (
    <Image
      accessibilityLabel=""
      source={require("../../../assets/images/about-icon.png")}
      style={{ width: SIZE, height: SIZE, borderRadius: SIZE / 4 }}
    />
  );
}
