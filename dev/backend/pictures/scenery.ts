import {
  around,
  box,
  dice,
  dot,
  glow,
  HEIGHT,
  line,
  placed,
  repeat,
  shape,
  WIDTH,
  type Point,
} from './svg';

export function stars(bottom: number): string {
  const roll = dice(3);
  return repeat(150, () => {
    const y = roll(0, bottom);
    return dot([roll(0, WIDTH), y], roll(1, 2.8), '#fff', 1 - y / bottom);
  });
}

export function cloud(at: Point, scale: number, fill: string): string {
  const outline =
    'M-150 0a42 42 0 0 1 22-78a62 62 0 0 1 112-34a50 50 0 0 1 84 30a42 42 0 1 1 30 82z';
  return placed(at, scale, shape(outline, fill));
}

export function hillTop(x: number, level: number, swell: number, phase: number): number {
  return level + swell * (Math.sin(x / 330 + phase) + Math.sin(x / 140 + phase * 3) / 5);
}

export function hill(level: number, swell: number, phase: number, fill: string): string {
  const top = repeat(81, step => ` ${step * 20} ${hillTop(step * 20, level, swell, phase)}`);
  return shape(`M0 ${HEIGHT}${top}V${HEIGHT}z`, fill);
}

export function pines(level: number, size: number, fill: string): string {
  const roll = dice(level);
  const pine = shape('M0-100l18 36h-9l19 34h-11l21 36h-76l21-36h-11l19-34h-9z', fill);
  const trees = repeat(Math.ceil(44 / size), index =>
    placed([index * 38 * size + roll(-12, 12), level], size * roll(0.55, 1.15), pine),
  );
  return trees + box([0, level], WIDTH, HEIGHT - level, fill);
}

/** A tree's crown, lit from above by the later colours. */
export function crown([x, y]: Point, radius: number, colours: string[]): string {
  const roll = dice(Math.abs(x) + y);
  return repeat(colours.length, layer =>
    repeat(46, () => {
      const reach = radius * Math.sqrt(roll(0, 1)) * (1 - layer * 0.08);
      const [dx, dy] = around([0, 0], reach, roll(0, 1));
      const size = (radius * roll(0.14, 0.28)) / (1 + layer * 0.6);
      return dot([x + dx, y + dy * 0.7 - layer * radius * 0.08], size, colours[layer]);
    }),
  );
}

export function volcano(at: Point, scale: number, rock: string, snow: string): string {
  return placed(
    at,
    scale,
    shape('M-820 470Q-300 330-62 8l30-8 34 9 32-7 30 8Q300 330 820 470z', rock),
    shape(
      'M-196 158Q-120 86-62 8l30-8 34 9 32-7 30 8Q120 86 194 156l-72-34 10 62-62-68-22 84-42-88-46 76-14-78-66 70 12-62z',
      snow,
    ),
  );
}

export function skyline(level: number, tallest: number, wall: string, lit: number): string {
  const roll = dice(tallest);
  return repeat(20, index => {
    const [left, floors] = [index * 84 + roll(-20, 0), Math.round(roll(0.25, 1) * (tallest / 22))];
    const top = level - floors * 22;
    const windows = repeat((floors - 1) * 4, pane =>
      roll(0, 1) < lit
        ? box(
            [left + 9 + (pane % 4) * 16, top + 12 + Math.floor(pane / 4) * 22],
            8,
            10,
            '#ffd98ab0',
          )
        : '',
    );
    return box([left, top], 74, level - top, wall) + windows;
  });
}

/** Streaks of light on water, below whatever shines at `x`. */
export function shimmer([x, top]: Point, spread: number, colours: string[]): string {
  const roll = dice(x);
  return repeat(Math.round(spread * 0.7), () => {
    const [across, depth] = [roll(0, 1), roll(0, 1) ** 1.5];
    const [middle, y] = [x + spread * (2 * across - 1), top + 10 + depth * (HEIGHT - top)];
    const half = roll(8, 26) * (1 + depth * 1.5);
    const colour = colours[Math.floor(across * colours.length)];
    return line(
      [
        [middle - half, y],
        [middle + half, y],
      ],
      colour,
      3 + depth * 3,
      0.8 - depth * 0.6,
    );
  });
}

export function firework(centre: Point, radius: number, colour: string): string {
  const roll = dice(radius);
  const sparks = repeat(108, index => {
    const reach = radius * [1, 0.72, 0.42][index % 3] * roll(0.9, 1.04);
    const trail = [0.62, 0.8, 1].map((part): Point => {
      const [x, y] = around(centre, reach * part, index / 108);
      return [x, y + (reach * part ** 3) / 12];
    });
    return line(trail, colour, radius / 70, 0.85) + dot(trail[2], radius / 62, '#fff8e6');
  });
  return glow(centre, radius * 1.5, colour, 0.5) + sparks + glow(centre, radius / 5, '#ffffff');
}
