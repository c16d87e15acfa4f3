import { range } from 'es-toolkit';
import type { Dice } from './dice';

type Context = OffscreenCanvasRenderingContext2D;

/** The scene is drawn on this grid, and scaled to the photo. */
const WIDTH = 400;
const HEIGHT = 300;

const LIGHTS = [
  { sky: '#2F80ED', horizon: '#CDEBFF', sun: '#FFFFFF', hills: '#7FB3D5', steel: '#16324F' },
  { sky: '#5B2A86', horizon: '#FFB35C', sun: '#FFE9A8', hills: '#B5546B', steel: '#24102F' },
  { sky: '#070B2B', horizon: '#4A4E9E', sun: '#F4F1DE', hills: '#262A63', steel: '#05061A' },
  { sky: '#1BA8A0', horizon: '#FDF3C4', sun: '#FFFFFF', hills: '#79C2A4', steel: '#0F3D3E' },
  { sky: '#E8618C', horizon: '#FFE0C2', sun: '#FFF8EE', hills: '#D98A9E', steel: '#42183A' },
];
const CARS = ['#F87171', '#FBBF24', '#34D399', '#60A5FA'];

function disc(context: Context, x: number, y: number, radius: number, colour: string): void {
  context.fillStyle = colour;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

function line(context: Context, width: number, points: number[][]): void {
  context.lineWidth = width;
  context.stroke(new Path2D(`M${points.join(' ')}`));
}

function drawWheel(context: Context, dice: Dice): void {
  const [x, y, radius] = [dice.between(120, 280), dice.between(130, 160), dice.between(80, 105)];
  const rim = range(17).map(step => {
    const angle = (step * Math.PI) / 8;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
  line(context, 2.5, rim);
  line(context, 5, [
    [x - 50, HEIGHT],
    [x, y],
    [x + 50, HEIGHT],
  ]);
  rim.forEach((point, index) => {
    line(context, 1, [[x, y], point]);
    disc(context, point[0], point[1] + 5, 7, CARS[index % CARS.length]);
  });
}

function drawCoaster(context: Context, dice: Dice): void {
  const [crest, span] = [dice.between(120, 280), dice.between(32, 48)];
  const heightAt = (x: number): number =>
    185 - 115 * Math.cos((x - crest) / span) * Math.exp(-(((x - crest) / 190) ** 2));
  line(
    context,
    4,
    range(0, WIDTH + 1, 2).map(x => [x, heightAt(x)]),
  );
  for (const x of range(0, WIDTH, 14)) {
    line(context, 1, [
      [x, heightAt(x)],
      [x, HEIGHT],
      [x + 14, heightAt(x + 14)],
    ]);
  }
  CARS.forEach((colour, index) => {
    const x = crest + 10 * (index - 1);
    disc(context, x, heightAt(x) - 7, 5.5, colour);
  });
}

/** A JPEG of a Ferris wheel or a coaster against the sky. It needs a browser's canvas. */
export function drawPhoto(dice: Dice, size: { width: number; height: number }): Promise<Blob> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d')!;
  const light = dice.pick(LIGHTS);
  context.scale(size.width / WIDTH, size.height / HEIGHT);

  const sky = context.createLinearGradient(0, 0, 0, HEIGHT);
  sky.addColorStop(0, light.sky);
  sky.addColorStop(0.85, light.horizon);
  context.fillStyle = sky;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  disc(context, dice.between(40, 360), dice.between(50, 170), dice.between(16, 32), light.sun);
  context.fillStyle = light.hills;
  context.fill(new Path2D(`M0 240 Q100 ${dice.between(170, 260)} 200 235 T400 220 V300 H0`));

  context.strokeStyle = light.steel;
  context.lineJoin = 'round';
  dice.pick([drawWheel, drawCoaster])(context, dice);
  for (const x of range(0, WIDTH + 1, 16)) {
    disc(context, x, HEIGHT, dice.between(14, 30), light.steel);
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}
