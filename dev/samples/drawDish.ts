import { parseToRgba } from 'color2k';
import { clamp, range } from 'es-toolkit';

export interface DishColors {
  table: string;
  food: string;
  toppings: string[];
}

interface Disc {
  x: number;
  y: number;
  radius: number;
  color: string;
  /** The width of the edge over which the color fades out. */
  blur?: number;
}

const WIDTH = 960;
const HEIGHT = 600;
const CHANNEL_COUNT = 3;
const TOPPING_COUNT = 46;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function paintDisc(pixels: Buffer, { x, y, radius, color, blur = 1.5 }: Disc): void {
  const [red, green, blue, alpha] = parseToRgba(color);
  const channels = [red, green, blue];
  const listSpan = (center: number, size: number) =>
    range(Math.max(0, Math.floor(center - radius)), Math.min(size, Math.ceil(center + radius)));
  const columns = listSpan(x, WIDTH);
  for (const row of listSpan(y, HEIGHT)) {
    for (const column of columns) {
      const coverage = alpha * clamp((radius - Math.sqrt((column - x) ** 2 + (row - y) ** 2)) / blur, 0, 1);
      channels.forEach((value, channel) => {
        const offset = (row * WIDTH + column) * CHANNEL_COUNT + channel;
        pixels[offset] = value * coverage + (pixels[offset] ?? 0) * (1 - coverage);
      });
    }
  }
}

function listBowlDiscs(x: number, y: number, radius: number, color: string): Disc[] {
  return [
    { x: x + 10, y: y + 18, radius: radius + 26, color: '#00000055', blur: 60 },
    { x, y, radius, color: '#fffdf8' },
    { x, y, radius: radius * 0.86, color: '#e9e2d6' },
    { x, y, radius: radius * 0.82, color },
  ];
}

/** A JPEG of a bowl seen from above. It is painted pixel by pixel, because the server turns sharp's SVG decoder off. */
export async function drawDish({ table, food, toppings }: DishColors): Promise<Buffer> {
  const pickTopping = (index: number) => toppings[index % toppings.length] ?? food;
  const toppingDiscs = range(TOPPING_COUNT).flatMap((index): Disc[] => {
    const distance = 168 * Math.sqrt((index + 0.5) / TOPPING_COUNT);
    const x = WIDTH / 2 + distance * Math.cos(index * GOLDEN_ANGLE);
    const y = HEIGHT / 2 + distance * Math.sin(index * GOLDEN_ANGLE);
    const radius = 24 / (1 + (index % toppings.length)) + (index % 4);
    return [
      { x: x + 2, y: y + 4, radius: radius + 4, color: '#00000030', blur: 8 },
      { x, y, radius, color: pickTopping(index) },
    ];
  });
  const discs = [
    ...listBowlDiscs(115, 470, 88, pickTopping(1)),
    ...listBowlDiscs(850, 140, 72, pickTopping(0)),
    ...listBowlDiscs(WIDTH / 2, HEIGHT / 2, 245, food),
    ...toppingDiscs,
  ];

  const pixels = Buffer.alloc(WIDTH * HEIGHT * CHANNEL_COUNT, Buffer.from(parseToRgba(table).slice(0, CHANNEL_COUNT)));
  for (const disc of discs) paintDisc(pixels, disc);
  const { default: sharp } = await import('sharp');
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: CHANNEL_COUNT } })
    .jpeg()
    .toBuffer();
}
