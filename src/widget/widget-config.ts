// The layout registry build resolves relative imports only; `@/` would be an empty module.
import { FONT_FAMILIES, palette } from "../constants/theme";
import { widget } from "../i18n/en/widget";

/** Equal to the widget's `name` in app.json. */
export const WIDGET_NAME = "FeedingWidget";

/** A layout is serialized and cannot import, so these values are part of its props. */
export const STATIC_PROPS = { fonts: FONT_FAMILIES, palette, texts: widget.layout };
