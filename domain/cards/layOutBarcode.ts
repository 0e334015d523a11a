import type { BarcodeSymbol } from './encodeBarcode';

/** The space for a barcode, in points. */
interface BarcodeArea {
  width: number;
  height: number;
  pixelRatio: number;
}

/** An SVG of `width` by `height` points, quiet zones included. `path` holds the dark modules. */
interface BarcodeLayout {
  width: number;
  height: number;
  viewBox: string;
  path: string;
}

// In points. One point is about 0.16 mm on a phone.
const MIN_BAR_MODULE_SIZE = 1;
const PREFERRED_BAR_MODULE_SIZE = 1.5;
const MAX_BAR_MODULE_SIZE = 4;
const MIN_QR_MODULE_SIZE = 2;
const MAX_QR_MODULE_SIZE = 10;
const BAR_LENGTH = 132;

/** A whole number of pixels, since a scanner misreads bars whose edges are blurred or unevenly rounded. */
function fitModuleSize(moduleCount: number, length: number, maxModuleSize: number, pixelRatio: number): number {
  return Math.floor(Math.min(Math.floor(length) / moduleCount, maxModuleSize) * pixelRatio) / pixelRatio;
}

function listDarkRuns(row: string, quietZone: number): { start: number; length: number }[] {
  return [...row.matchAll(/1+/g)].map((match) => ({ start: quietZone + match.index, length: match[0].length }));
}

function buildRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function buildLayout(rectangles: string[], columnCount: number, rowCount: number, moduleSize: number): BarcodeLayout {
  // react-native-svg truncates its size to whole points, so the view box absorbs the rounding.
  const width = Math.ceil(columnCount * moduleSize);
  const height = Math.ceil(rowCount * moduleSize);
  return { width, height, viewBox: `0 0 ${width / moduleSize} ${height / moduleSize}`, path: rectangles.join('') };
}

function layOutQr({ rows, quietZone }: BarcodeSymbol, area: BarcodeArea): BarcodeLayout | null {
  const moduleCount = rows.length + 2 * quietZone;
  const moduleSize = fitModuleSize(moduleCount, Math.min(area.width, area.height), MAX_QR_MODULE_SIZE, area.pixelRatio);
  if (moduleSize < MIN_QR_MODULE_SIZE) return null;
  const rectangles = rows.flatMap((row, rowIndex) =>
    listDarkRuns(row, quietZone).map(({ start, length }) => buildRectangle(start, quietZone + rowIndex, length, 1)),
  );
  return buildLayout(rectangles, moduleCount, moduleCount, moduleSize);
}

function layOutBars({ rows, quietZone }: BarcodeSymbol, area: BarcodeArea): BarcodeLayout | null {
  const row = rows.join('');
  const moduleCount = row.length + 2 * quietZone;
  const fitLength = (length: number) => fitModuleSize(moduleCount, length, MAX_BAR_MODULE_SIZE, area.pixelRatio);
  const isRotated = fitLength(area.width) < Math.min(PREFERRED_BAR_MODULE_SIZE, fitLength(area.height));
  const moduleSize = fitLength(isRotated ? area.height : area.width);
  if (moduleSize < MIN_BAR_MODULE_SIZE) return null;
  const barLength = Math.floor(BAR_LENGTH / moduleSize);
  const runs = listDarkRuns(row, quietZone);
  if (isRotated) {
    const rotatedBars = runs.map(({ start, length }) => buildRectangle(0, start, barLength, length));
    return buildLayout(rotatedBars, barLength, moduleCount, moduleSize);
  }
  const bars = runs.map(({ start, length }) => buildRectangle(start, 0, length, barLength));
  return buildLayout(bars, moduleCount, barLength, moduleSize);
}

/** A linear barcode whose bars would be thin is rotated. Null when the symbol cannot be drawn large enough to scan. */
export function layOutBarcode(symbol: BarcodeSymbol, area: BarcodeArea): BarcodeLayout | null {
  return symbol.rows.length > 1 ? layOutQr(symbol, area) : layOutBars(symbol, area);
}
