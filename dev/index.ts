// Must precede NativeWind's runtime, which reads the darkMode flag on load.
import "./tailwind.css";
import "./preview.css";
import "@expo/metro-runtime";

import { startPreview } from "./start-preview";

void startPreview();
