export const WIDTH = 1600;
export const HEIGHT = 1200;

export type Point = [x: number, y: number];
type Dice = (from: number, to: number) => number;

/** Repeatable randomness, so that a scene is the same each time. */
export function dice(seed: number): Dice {
  let state = seed * 7919;
  return (from, to) => {
    state = (state * 48271) % 2147483647;
    return from + (state / 2147483647) * (to - from);
  };
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function around([x, y]: Point, radius: number, turns: number): Point {
  const angle = turns * 2 * Math.PI;
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

export function dot([x, y]: Point, radius: number, fill: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function box([x, y]: Point, width: number, height: number, fill: string, round = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
}

export function line(points: Point[], stroke: string, width: number, opacity = 1): string {
  return `<path d="M${points.join(' ')}" fill="none" stroke="${stroke}" stroke-width="${width}"
    stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function ring(centre: Point, radius: number, stroke: string, width: number): string {
  const points = Array.from({ length: 97 }, (_, step) => around(centre, radius, step / 96));
  return line(points, stroke, width);
}

export function shape(outline: string, fill: string): string {
  return `<path d="${outline}" fill="${fill}"/>`;
}

export function placed([x, y]: Point, scale: number, ...parts: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`;
}

function gradient(kind: string, axis: string, colours: string[]): [tag: string, paint: string] {
  const id = kind + colours.join('').replaceAll('#', '');
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return [`<${kind} id="${id}" ${axis}>${stops.join('')}</${kind}>`, `url(#${id})`];
}

/** A full-width band that fades through the colours from top to bottom. */
export function wash(top: number, bottom: number, ...colours: string[]): string {
  const [tag, paint] = gradient('linearGradient', 'x2="0" y2="1"', colours);
  return tag + box([0, top], WIDTH, bottom - top, paint);
}

export function glow(centre: Point, radius: number, colour: string, opacity = 1): string {
  const [tag, paint] = gradient('radialGradient', '', [colour, `${colour}55`, `${colour}00`]);
  return tag + dot(centre, radius, paint, opacity);
}

export function picture(...parts: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${parts.join('')}</svg>`;
}
