import {
  type Area,
  type Art,
  at,
  blob,
  border,
  bow,
  castShadow,
  dot,
  dust,
  fill,
  GLINT,
  jitter,
  line,
  mix,
  mottle,
  type Part,
  place,
  roughen,
  scatter,
  seeded,
  SHADOW,
  type Shape,
  sleeve,
  soft,
  solid,
  spindle,
  type Tones,
} from '../kit/index.ts';

export const TOMATO_SAUCE: Tones = ['#9C2410', '#CE3E1C', '#E8642E'];
export const RAGU: Tones = ['#622410', '#9E4620', '#C46C36'];
export const PAN_JUICES: Tones = ['#96581A', '#CE943C', '#EBC070'];
export const BROTH: Tones = ['#B97A1C', '#E2AC3E', '#F4D070'];
export const MOZZARELLA: Tones = ['#E2C284', '#FCF2D2', '#FFFDF2'];
const OLIVE_OIL = '#D9B52A';

export const outlineOf = ([x, y, width, height = width, degrees = 0]: Area, wobble = 0.06): Shape =>
  blob([x, y, degrees], width, height, wobble, 18);

/** Short wet highlights, all facing the light. */
export const sheen = (area: Area, count: number, opacity = 0.6): Art =>
  scatter(area, count, 8).map(([x, y, turn = 0, scale = 1]) =>
    fill(place(spindle(bow(2 + turn / 110, 1.5), 0.8), [x, y, -50 + turn / 12, scale]), GLINT, opacity),
  );

/** A smooth, glossy pool. */
export function pool(area: Area, tones: Tones, wobble = 0.06): Art {
  const outline = outlineOf(area, wobble);
  const detail = mottle(outline, tones[2], { size: 30, opacity: 0.3 });
  return solid(outline, tones, { detail, plump: 0.2, gloss: 0.55, shadow: 0.1 });
}

/** A thick sauce with pulp in it, and a halo where its oil has parted. */
export function sugo(area: Area, tones: Tones = TOMATO_SAUCE): Art {
  const outline = roughen(outlineOf(area), 2.2, 9);
  const [, , width, height = width] = area;
  const amount = (width * height) / 130;
  const detail = [
    mottle(outline, tones[0], { size: 7, opacity: 0.6 }),
    mottle(outline, tones[2], { size: 3.5, cover: 0.25, opacity: 0.8, crisp: true }),
    dust(area, amount, '#F2A23A', 1.6, 0.6),
    sheen(area, amount / 2, 0.5),
  ];
  return [border(outline, '#E8922A', 6, 0.5), solid(outline, tones, { detail, plump: 0.25, shadow: 0.15 })];
}

/** A small spoonful of sauce that clings to whatever lies under it. */
export const dab =
  ([edge, body, light]: Tones, radius = 8): Part =>
  (spot) => {
    const [x, y] = spot;
    const smear = roughen(blob(spot, radius * 1.3, radius * 0.75, 0.35, 8), radius * 0.2, radius * 0.45);
    return [
      fill(place(smear, [0.6, 1]), edge, 0.55),
      fill(smear, body, 0.92),
      dust([x, y, radius * 0.6], 5, light, radius * 0.28, 0.9),
      dust([x, y, radius * 0.7], 4, edge, radius * 0.2, 0.6),
      sheen([x - 1, y - 1, radius * 0.3], 1, 0.5),
    ];
  };

/** A thread of oil, honey or caramel, which swells and thins as it falls. */
export function drizzle(spine: Shape, colour: string, halfWidth = 2, opacity = 0.8): Art {
  const thread = sleeve(spine, (share) => halfWidth * (0.75 + 0.35 * Math.sin(share * 17)));
  return [fill(thread, colour, opacity), at([-0.5, -0.6], line(spine, GLINT, halfWidth * 0.3, 0.55))];
}

export const oilDrops = (area: Area, count: number, colour = OLIVE_OIL, scale = 1): Art =>
  scatter(area, count, 9).map((spot) => {
    const radius = seeded(spot)(1.6, 5) * scale;
    const drop = blob(spot, radius, radius * 0.85);
    return [
      fill(drop, colour, 0.6),
      border(drop, mix(colour, SHADOW, 0.2), 0.5, 0.45),
      dot([spot[0] - radius * 0.35, spot[1] - radius * 0.35], radius * 0.2, GLINT, 0.85),
    ];
  });

/** The shadow and dark core under a heap, so that gaps between its pieces look deep. */
export const bed = (area: Area, colour: string): Art => [
  castShadow(outlineOf(area), 9, 0.45),
  fill(outlineOf(area), colour),
];

/** Cheese that has slumped and spread, browned to the given opacity. */
export const meltedCheese =
  (radius: number, browning: number, [edge, body, light]: Tones = MOZZARELLA): Part =>
  (spot) => {
    const slump = jitter(blob(spot, radius * 1.1, radius * 0.8, 0.22, 13), radius * 0.16);
    return [
      soft(2, border(slump, '#F2B850', 6, 0.7)),
      solid(slump, [edge, body, light], {
        detail: [
          mottle(slump, '#E8A838', { size: 8, cover: 0.35, opacity: browning }),
          mottle(slump, '#9A4A12', { size: 4, cover: 0.1, opacity: browning }),
        ],
        plump: 0.3,
        gloss: 0.8,
        shadow: 0.1,
      }),
    ];
  };
