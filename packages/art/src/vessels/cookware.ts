import {
  type Art,
  at,
  border,
  bow,
  box,
  castShadow,
  CENTRE,
  clip,
  fill,
  glow,
  line,
  mottle,
  ORIGIN,
  oval,
  piece,
  place,
  ramp,
  ring,
  roughen,
  scatter,
  SHADOW,
  type Shape,
  sleeve,
  soft,
  solid,
  type Spot,
  type Tones,
} from '../kit/index.ts';

export const TERRACOTTA: Tones = ['#7A3418', '#B9602F', '#DC8C52'];
export const IRON: Tones = ['#17151A', '#35323A', '#5E5A62'];
export const COPPER: Tones = ['#7C3A1A', '#C8743C', '#F6BE8A'];
export const STEEL: Tones = ['#6C7076', '#B9BDC0', '#F1F2EE'];
export const CREAMWARE: Tones = ['#BBA988', '#F4EBD8', '#FFFDF6'];
export const BLUE_ENAMEL: Tones = ['#1B3A5C', '#2F5D8A', '#6C9AC4'];
export const WOOD: Tones = ['#8A5528', '#CF9A5C', '#E4B87C'];
export const WALNUT: Tones = ['#43260F', '#7C4C28', '#9A663A'];

/** The rim, inner wall and floor that every pot and baking dish shares. */
function hollowWare(outline: (inset: number) => Shape, tones: Tones, lining: Tones, contents: Art): Art {
  return [
    castShadow(outline(0), 13, 0.45),
    solid(outline(0), tones, { plump: 0.25, shadow: 0 }),
    border(outline(5), tones[2], 2, 0.7),
    ramp(outline(11), 'down', [lining[0], lining[1], lining[2]]),
    fill(outline(22), lining[1]),
    border(outline(11), tones[0], 1.4),
    clip(outline(11), contents, at([5, 7], soft(4, border(outline(4), SHADOW, 15, 0.32)))),
  ];
}

const handle = (spot: Spot, path: string, [edge, body, light]: Tones, width: number): Art => [
  at([4, 7], at(spot, line(path, SHADOW, width + 2, 0.25))),
  at(spot, line(path, edge, width + 2), line(path, body, width - 1)),
  at([-1, -1.5], at(spot, line(path, light, width * 0.2, 0.7))),
];

const EAR = 'M-8 -34C32 -36 32 36 -8 34';

/** A round two-handled pot from overhead. */
export const pot = (tones: Tones, lining: Tones, ...contents: Art[]): Art => [
  ring([200, 200, 178, 178, -40], 2).map((spot) => handle(spot, EAR, tones, 13)),
  hollowWare((inset) => oval(CENTRE, 178 - inset), tones, lining, contents),
];

/** A frying pan whose handle runs out of the lower right corner. */
export const pan = (tones: Tones, lining: Tones, ...contents: Art[]): Art => [
  handle([320, 320, 45], 'M0 -12Q30 -4 130 -6M0 12Q30 4 130 6', tones, 16),
  hollowWare((inset) => oval(CENTRE, 182 - inset), tones, lining, contents),
];

/** An oblong oven dish, turned by `degrees`. Its contents do not turn. */
export const bakingDish = (tones: Tones, degrees: number, ...contents: Art[]): Art => [
  ring([200, 200, 178, 178, degrees], 2).map((spot) => handle(spot, EAR, tones, 13)),
  hollowWare(
    (inset) => box([200, 200, degrees], 180 - inset, 140 - inset, 44 - inset),
    tones,
    CREAMWARE,
    contents,
  ),
];

export function board(outline: Shape, degrees: number, tones = WOOD): Art {
  const plank = box(ORIGIN, 240, 200);
  const grain = at([200, 200, degrees], mottle(plank, tones[0], { size: 2.4, streak: 26, opacity: 0.35 }));
  return [
    castShadow(outline, 13),
    solid(outline, tones, { detail: grain, plump: 0.12, thickness: 7, shadow: 0 }),
  ];
}

/** A square of the straw paper that fried food is served on. */
export function strawPaper(spot: Spot, halfWidth: number): Art {
  const sheet = roughen(box(ORIGIN, halfWidth, halfWidth, 1), 1, 14);
  const creases = scatter([0, 0, halfWidth], 14).map((crease) =>
    at(crease, line('M-50 0L0 3L44 -2', '#B08E50', 0.7, 0.4)),
  );
  return piece(spot, sheet, ['#BE9C5C', '#E8D09A', '#F3E2B6'], { detail: creases, plump: 0, shadow: 0.25 });
}

export const spoon = (spot: Spot, tones = STEEL): Art => [
  piece(
    spot,
    sleeve(place(bow(62, 0), [78, 0]), (share) => 2.6 + share * 4),
    tones,
    { gloss: 0.6 },
  ),
  piece(spot, oval(ORIGIN, 25, 16), tones, {
    detail: glow(oval([-2, -2], 19, 11), tones[0], 0.7),
    gloss: 0.8,
  }),
];
