import { carousel, coaster, ferrisWheel, windmill } from './rides';
import {
  cloud,
  crown,
  firework,
  hill,
  hillTop,
  pines,
  shimmer,
  skyline,
  stars,
  volcano,
} from './scenery';
import {
  around,
  box,
  dice,
  dot,
  glow,
  HEIGHT,
  line,
  picture,
  placed,
  repeat,
  shape,
  wash,
  WIDTH,
  type Point,
} from './svg';

const NEON = ['#ff5d8f', '#ff9f43', '#ffe066', '#5be7a9', '#4cc9f0', '#b28dff'];

function coasterAtSunset(): string {
  return picture(
    wash(0, 950, '#33296b', '#a3487f', '#f7775f', '#ffcf7d'),
    glow([1330, 560], 520, '#ffe3a1', 0.9),
    dot([1330, 560], 92, '#fff3cf'),
    cloud([1290, 250], 1.1, '#ffb59966'),
    cloud([190, 210], 0.8, '#ff9d9d44'),
    volcano([990, 400], 1.15, '#6a4287', '#ffe4e1'),
    hill(900, 30, 1, '#8c4a82'),
    hill(970, 34, 4, '#5c2f6b'),
    coaster(
      [
        [-160, 900],
        [450, 340],
        [930, 1000],
        [1290, 770],
        [1680, 1020],
      ],
      1160,
      390,
      ['#21133a', '#ffc857'],
    ),
    pines(1130, 1.2, '#2c1848'),
    pines(1195, 1.6, '#160c29'),
  );
}

function harbourWheel(): string {
  return picture(
    wash(0, 940, '#060a26', '#16205c', '#5a3585'),
    stars(620),
    glow([1390, 170], 170, '#cdd6ff', 0.5),
    dot([1390, 170], 46, '#f6f3e4'),
    skyline(930, 470, '#232462', 0.1),
    skyline(930, 270, '#10143c', 0.4),
    glow([800, 470], 620, '#9a6bff', 0.55),
    ferrisWheel([800, 930], 1.08, '#e9e6ff', NEON, true),
    wash(930, HEIGHT, '#231c5c', '#060a26'),
    box([0, 918], WIDTH, 20, '#080b26'),
    repeat(33, lamp => glow([lamp * 50, 918], 18, '#ffd98a') + dot([lamp * 50, 918], 4, '#fff')),
    shimmer([200, 935], 190, ['#e0b36c']),
    shimmer([1400, 935], 190, ['#e0b36c']),
    shimmer([800, 935], 400, NEON),
  );
}

function carouselInBlossom(): string {
  const roll = dice(5);
  const pinks = ['#c96396', '#ee8fb4', '#ffbfd4', '#ffe6ee'];
  const cherry = ([x, y]: Point, radius: number): string =>
    line(
      [
        [x - 16, 1020],
        [x + 8, y + 220],
        [x - 30, y],
      ],
      '#3a1f42',
      radius / 7,
    ) + crown([x, y], radius, pinks);
  return picture(
    wash(0, 1000, '#1d2a63', '#5d4d9e', '#e891a9', '#ffd3a1'),
    stars(420),
    hill(900, 26, 2, '#7d5290'),
    wash(990, HEIGHT, '#59346e', '#2a1a45'),
    cherry([130, 560], 280),
    cherry([1490, 520], 300),
    glow([800, 900], 760, '#ffb765', 0.55),
    carousel([800, 1060], 1.1),
    repeat(110, petal =>
      dot([roll(0, WIDTH), roll(260, HEIGHT)], roll(2, 6), pinks[2 + (petal % 2)], 0.85),
    ),
  );
}

function blueHill(): string {
  const roll = dice(8);
  const blues = ['#3f83e0', '#6aa9f4', '#a9d0ff', '#8bbdfa'];
  const flowers = repeat(1500, index => {
    const [x, near] = [roll(0, WIDTH), (index / 1500) ** 2.4];
    const top = hillTop(x, 900, 44, 3.4) + 8;
    const [centre, size]: [Point, number] = [[x, top + near * (HEIGHT - top)], 2 + near * 13];
    const petals = repeat(5, petal =>
      dot(around(centre, size * 1.1, petal / 5 + x), size * 0.8, blues[index % 4]),
    );
    return petals + dot(centre, size * 0.62, '#fff');
  });
  return picture(
    wash(0, 850, '#2b7de0', '#7cc0f7', '#e6f6ff'),
    cloud([260, 330], 1.5, '#fffffff0'),
    cloud([1440, 220], 1, '#ffffffd0'),
    cloud([560, 600], 0.7, '#ffffffb0'),
    hill(790, 24, 0.5, '#8ccfa6'),
    ferrisWheel([980, 895], 0.95, '#ffffff', ['#ef476f', '#ffc233', '#06b98a', '#ff8a3d']),
    hill(850, 34, 3.9, '#a6cdfb'),
    line(
      [
        [330, 860],
        [334, 740],
      ],
      '#4b3a2e',
      16,
    ),
    crown([334, 700], 105, ['#1f6b4a', '#35915a', '#6fbf6b']),
    hill(900, 44, 3.4, '#5b9bea'),
    wash(950, HEIGHT, '#2a6a9c00', '#1c5a72'),
    flowers,
  );
}

function fireworksOverTheBay(): string {
  return picture(
    wash(0, 1020, '#04061a', '#101646', '#3d2a6e', '#b4527a'),
    stars(500),
    firework([340, 400], 190, '#ff6b9d'),
    firework([1290, 300], 200, '#5fd4ff'),
    firework([800, 330], 290, '#ffc857'),
    firework([1090, 600], 110, '#9dffb0'),
    ferrisWheel([1390, 1010], 0.5, '#0a0c24', ['#ffd98a']),
    coaster(
      [
        [-120, 940],
        [210, 770],
        [430, 920],
        [720, 700],
        [1050, 970],
        [1200, 930],
        [1620, 1000],
      ],
      1010,
      650,
      ['#0a0c24', '#ff8fa8'],
    ),
    wash(1005, HEIGHT, '#2a1b52', '#04061a'),
    box([0, 996], WIDTH, 20, '#0a0c24'),
    shimmer([340, 1012], 140, ['#ff6b9d']),
    shimmer([800, 1012], 220, ['#ffc857']),
    shimmer([1290, 1012], 150, ['#5fd4ff']),
  );
}

function tulipsAndWindmills(): string {
  const roll = dice(2);
  const beds = ['#e5304b', '#ffc928', '#ff8fb1', '#fff6e8', '#ff7b2e', '#9b4dca'];
  const tulips = repeat(22, row => {
    const size = 0.2 * 1.095 ** row;
    const y = 790 + 300 * size;
    return repeat(Math.ceil(WIDTH / (46 * size)) + 1, column => {
      const x = (column + roll(-0.3, 0.3)) * 46 * size;
      const colour = beds[Math.floor(60.5 + (x - WIDTH / 2) / (330 * size)) % beds.length];
      const stem =
        row > 10
          ? line(
              [
                [0, 0],
                [2, 50],
              ],
              '#5aa850',
              5,
            )
          : '';
      const bloom = shape('M-19-42l11 11 8-15 8 15 11-11q8 42-19 44q-27-2-19-44', colour);
      return placed([x, y + roll(-9, 9) * size], size, stem, bloom);
    });
  });
  return picture(
    wash(0, 850, '#4aa3d8', '#a8dcec', '#ffeec9'),
    glow([240, 640], 480, '#fff6d6'),
    cloud([330, 270], 1.3, '#ffffffe6'),
    cloud([1400, 380], 0.95, '#ffffffcc'),
    hill(770, 26, 2.2, '#9cc7b4'),
    repeat(9, tree => crown([tree * 200, 815], 78, ['#3f8560', '#62a56b'])),
    windmill([380, 850], 0.52, 10),
    windmill([1380, 850], 0.4, 60),
    windmill([870, 850], 1.08, 38),
    wash(842, HEIGHT, '#4f9a4c', '#17492c'),
    tulips,
  );
}

export const SCENES = [
  { parkId: 'fuji-q-highland', draw: coasterAtSunset },
  { parkId: 'yokohama-cosmoworld', draw: harbourWheel },
  { parkId: 'yomiuriland', draw: carouselInBlossom },
  { parkId: 'hitachi-seaside-park-pleasure-garden', draw: blueHill },
  { parkId: 'nagashima-spa-land', draw: fireworksOverTheBay },
  { parkId: 'huis-ten-bosch', draw: tulipsAndWindmills },
];
