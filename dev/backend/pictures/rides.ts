import { around, box, dot, glow, line, placed, repeat, ring, shape, type Point } from './svg';

/** Stands on `at`, 780 high at a scale of 1. */
export function ferrisWheel(
  at: Point,
  scale: number,
  steel: string,
  colours: string[],
  lit = false,
): string {
  const hub: Point = [0, -430];
  const spokes = repeat(48, index => {
    const colour = lit ? colours[Math.floor((index / 48) * colours.length)] : steel;
    const brace = [0, 1, 2].map(step =>
      around(hub, step === 1 ? 310 : 340, (index + step / 2) / 48),
    );
    return line([hub, brace[0]], colour, index % 2 ? 2 : 4) + line(brace, colour, 2.5);
  });
  const cabins = repeat(24, index => {
    const colour =
      colours[lit ? Math.floor((index / 24) * colours.length) : index % colours.length];
    return placed(
      around(hub, 340, index / 24),
      1,
      lit ? glow([0, 20], 60, colour, 0.7) : '',
      box([-19, 2], 38, 42, colour, 15),
      box([-13, 10], 26, 14, '#fffbeee0', 5),
    );
  });
  return placed(
    at,
    scale,
    spokes,
    ...[340, 310, 190].map(radius => ring(hub, radius, steel, radius / 60)),
    cabins,
    line([[-150, 0], hub, [150, 0]], steel, 15),
    line([[-80, 0], hub, [80, 0]], steel, 6),
    dot(hub, 32, steel),
    dot(hub, 16, colours[0]),
  );
}

/** A track through the crests and dips given, on trestles, with a train that starts at `trainX`. */
export function coaster(
  turns: Point[],
  ground: number,
  trainX: number,
  [frame, rail]: string[],
): string {
  function trackAt(x: number): Point {
    const next = Math.max(
      1,
      turns.findIndex(([turnX]) => turnX >= x),
    );
    const [[x0, y0], [x1, y1]] = turns.slice(next - 1);
    return [x, y0 + ((y1 - y0) * (1 - Math.cos((Math.PI * (x - x0)) / (x1 - x0)))) / 2];
  }
  const track = Array.from({ length: 321 }, (_, step) => trackAt(step * 5));
  const trestles = repeat(40, bay => {
    const [left, right] = [trackAt(bay * 40), trackAt(bay * 40 + 40)];
    const storeys = Math.floor((ground - Math.max(left[1], right[1])) / 56);
    const braces = repeat(storeys, storey => {
      const [from, to] = (bay + storey) % 2 ? [left[0], right[0]] : [right[0], left[0]];
      const y = ground - storey * 56;
      return line(
        [
          [from, y],
          [to, y - 56],
          [from, y - 56],
        ],
        frame,
        2,
      );
    });
    return line([left, [left[0], ground]], frame, 4.5) + braces;
  });
  const train = repeat(5, car => {
    const [x, y] = trackAt(trainX + car * 44);
    const tilt = (Math.atan(trackAt(x + 1)[1] - y) * 180) / Math.PI;
    const rider =
      dot([0, -52], 8, frame) +
      line(
        [
          [-15, -68],
          [-6, -38],
          [6, -38],
          [15, -68],
        ],
        frame,
        5,
      );
    return `<g transform="translate(${x} ${y}) rotate(${tilt})">${rider}${box([-24, -34], 48, 25, rail, 9)}</g>`;
  });
  return trestles + line(track, frame, 18) + line(track, rail, 6) + train;
}

const HORSE =
  'M-58-14Q-30-26 14-20Q24-56 46-66l4-14 9 13 27 30q2 12-11 11l-19-9Q56-12 52 2l30 8 6 34-9 2-8-25-32-1Q0 30-32 20l-16 22-34 14-4-8 28-16 2-22Q-70 0-68-4q-12 8-10 30Q-100 0-80-16q10-6 22 2z';

/** Stands on `at`, 900 wide at a scale of 1. */
export function carousel(at: Point, scale: number): string {
  const [cream, red, gold, teal] = ['#fff4dc', '#d9455f', '#f4b942', '#1f7a80'];
  const edge = (index: number): number => -450 * Math.cos((Math.PI * index) / 13);
  const canopy = repeat(13, index => {
    const [from, to, fill] = [edge(index), edge(index + 1), index % 2 ? cream : red];
    return (
      shape(`M0-730Q${from * 0.35}-570 ${from}-500H${to}Q${to * 0.35}-570 0-730`, fill) +
      shape(`M${from}-450C${from}-390 ${to}-390 ${to}-450z`, fill)
    );
  });
  const horses = repeat(5, index => {
    const [x, y] = [(index - 2) * 168, index % 2 ? -250 : -170];
    const saddle = shape('M-30-21q20-4 38-1v20q-19 16-38 0z', index % 2 ? red : teal);
    const mane = line(
      [
        [44, -64],
        [26, -48],
        [16, -24],
      ],
      gold,
      9,
    );
    return (
      line(
        [
          [x, -450],
          [x, -50],
        ],
        gold,
        8,
      ) + placed([x + 8, y], 1, shape(HORSE, '#fff'), saddle, mane, dot([60, -52], 3, '#40204a'))
    );
  });
  const bulbs = (y: number): string =>
    repeat(23, index => {
      const bulb: Point = [(index - 11) * 39, y];
      return glow(bulb, 24, '#ffe9a8') + dot(bulb, 6, '#fffdf2');
    });
  return placed(
    at,
    scale,
    box([-425, -460], 850, 420, '#7a2f55'),
    glow([0, -280], 470, '#ffc25e'),
    box([-70, -460], 140, 420, '#e58a4e'),
    horses,
    ...[-425, 425].map(x =>
      line(
        [
          [x, -450],
          [x, -50],
        ],
        cream,
        16,
      ),
    ),
    line(
      [
        [0, -720],
        [0, -810],
      ],
      gold,
      6,
    ),
    shape('M2-810l80 22-80 24z', red),
    canopy,
    box([-462, -504], 924, 56, teal, 14),
    box([-465, -62], 930, 44, teal, 10),
    box([-500, -20], 1000, 28, cream, 10),
    bulbs(-476),
    bulbs(-40),
  );
}

export function windmill(at: Point, scale: number, turned: number): string {
  const wood = '#4b3327';
  const sail =
    box([60, 0], 250, 62, '#fffaf0') +
    repeat(11, slat =>
      line(
        [
          [60 + slat * 25, 0],
          [60 + slat * 25, 62],
        ],
        wood,
        2.5,
      ),
    ) +
    line(
      [
        [60, 62],
        [310, 62],
      ],
      wood,
      3,
    ) +
    line(
      [
        [0, 0],
        [318, 0],
      ],
      wood,
      9,
    );
  return placed(
    at,
    scale,
    shape('M-125 0l55-370h140l55 370z', '#8a5a44'),
    shape('M45 0l-20-370h45l55 370z', '#6e4535'),
    shape('M-84-360q10-100 84-110q74 10 84 110z', '#2f4d48'),
    box([-160, -130], 320, 14, wood, 4),
    box([-30, -84], 52, 110, '#2f4d48', 26),
    box([-20, -240], 32, 46, '#ffeec2', 8),
    placed(
      [0, -390],
      1,
      repeat(4, index => `<g transform="rotate(${turned + index * 90})">${sail}</g>`),
    ),
    dot([0, -390], 16, '#d9455f'),
  );
}
