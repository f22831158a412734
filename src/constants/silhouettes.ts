import spider from "@iconify-icons/game-icons/angular-spider";
import axolotl from "@iconify-icons/game-icons/axolotl";
import chameleon from "@iconify-icons/game-icons/chameleon-glyph";
import frog from "@iconify-icons/game-icons/frog";
import lizard from "@iconify-icons/game-icons/gecko";
import snake from "@iconify-icons/game-icons/sand-snake";
import scorpion from "@iconify-icons/game-icons/scorpion";
import constrictor from "@iconify-icons/game-icons/snake-spiral";
import tortoise from "@iconify-icons/game-icons/tortoise";
import turtle from "@iconify-icons/game-icons/turtle";

import type { SpeciesGroup } from "@/domain/species";

const SILHOUETTES = {
  axolotl,
  chameleon,
  constrictor,
  frog,
  lizard,
  scorpion,
  snake,
  spider,
  tortoise,
  turtle,
};

export const SILHOUETTE_GROUPS = Object.keys(SILHOUETTES) as SpeciesGroup[];

/** Returns an SVG document of the silhouette of `group`, filled with `currentColor`. */
export function getSilhouetteSvg(group: SpeciesGroup): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512">${SILHOUETTES[group].body}</svg>`;
}
