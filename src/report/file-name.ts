import { t } from "@/i18n";

/** At 4 bytes per code point, this keeps a file name below the limit of 255 bytes. */
const MAX_CODE_POINT_COUNT = 60;
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}_-]+/gu;

/**
 * Returns a file name with the letters, digits and hyphens of `name`, or the app's name when it has
 * none. `extension` has no leading dot.
 */
export function createFileName(name: string, extension: string): string {
  const words = name.replace(UNSAFE_CHARACTERS_PATTERN, " ").trim();
  const baseName = [...words].slice(0, MAX_CODE_POINT_COUNT).join("").trim();
  return `${/[\p{L}\p{N}]/u.test(baseName) ? baseName : t("common.appName")}.${extension}`;
}
