import { screen } from "expo-router/testing-library";
import jsQR from "jsqr";

const IMAGE_SIZE = 410;
const CHANNEL_COUNT = 4;

/** A QR code drawn as horizontal strokes, inside a square `viewBox`. */
type CodeDrawing = { path: string; strokeWidth: number; origin: number; size: number };

function parseStrokes(path: string) {
  const strokes: { left: number; right: number; y: number }[] = [];
  let [x, y] = [0, 0];
  for (const [, command, parameters = ""] of path.matchAll(/([A-Za-z])([^A-Za-z]*)/g)) {
    const [first = 0, second = 0] = parameters.trim().split(" ").map(Number);
    const left = x;
    if (command === "M" || command === "L") [x, y] = [first, second];
    else if (command === "m" || command === "h") [x, y] = [x + first, y + second];
    else throw new RangeError(`Unsupported path command "${command}"`);
    if (command === "L" || command === "h") strokes.push({ left, right: x, y });
  }
  return strokes;
}

/** Rasterizes the drawing and reads it with jsQR, which shares no code with the encoder. */
function decodeDrawing({ path, strokeWidth, origin, size }: CodeDrawing): string {
  const pixels = new Uint8ClampedArray(IMAGE_SIZE * IMAGE_SIZE * CHANNEL_COUNT).fill(255);
  const toPixel = (coordinate: number) => Math.round(((coordinate - origin) / size) * IMAGE_SIZE);
  for (const { left, right, y } of parseStrokes(path)) {
    for (let row = toPixel(y - strokeWidth / 2); row < toPixel(y + strokeWidth / 2); row++) {
      const getOffset = (x: number) => (row * IMAGE_SIZE + toPixel(x)) * CHANNEL_COUNT;
      pixels.fill(0, getOffset(left), getOffset(right));
    }
  }
  const code = jsQR(pixels, IMAGE_SIZE, IMAGE_SIZE, { inversionAttempts: "dontInvert" });
  if (!code) throw new Error("The drawing contains no readable QR code");
  return code.data;
}

/** Returns the text of the code on the open QR screen. */
export function decodeRenderedCode(): string {
  const image = screen.getByRole("img", { name: /^QR code of/ });
  const [svg] = image.queryAll((element) => element.type.startsWith("RNSVGSvgView"));
  const [path] = image.queryAll((element) => element.type === "RNSVGPath");
  return decodeDrawing({
    path: path?.props.d,
    strokeWidth: path?.props.strokeWidth,
    origin: svg?.props.minX,
    size: svg?.props.vbWidth,
  });
}

/** Returns the text of the code in the HTML of a label. */
export function decodePrintedCode(html = ""): string {
  const [, size, path = ""] =
    /viewBox="0 0 (\d+) .*<path stroke="#000000" d="([^"]+)"/.exec(html) ?? [];
  return decodeDrawing({ path, strokeWidth: 1, origin: 0, size: Number(size) });
}
