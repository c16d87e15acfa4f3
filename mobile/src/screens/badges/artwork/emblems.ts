import { once } from 'es-toolkit';
import type { BadgeId } from '../../../domain/badges/badges';
import { around, box, circle, closed, type Emblem } from './shapes';

const star = (x: number, y: number, r: number): string =>
  closed(around(5, at => `L${at(r)}L${at(r / 2, 0.5)}`, [x, y]));

/** Drawn when first shown, so that a launch pays nothing for them. */
export const emblems = once((): Record<BadgeId, Emblem> => ({
  firstStub: {
    areas: 'M5 12h35l3 4-3 4 3 4-3 4 3 4-3 4H5v-8a4 4 0 0 0 0-8Z',
    lines: star(24, 24.5, 7),
  },
  backAgain: {
    areas: 'M24 33l-7-7a4.8 4.8 0 0 1 7-6.5 4.8 4.8 0 0 1 7 6.5Z',
    lines: 'M42 26A18 18 0 1 1 39 14M40 6v9h-9',
  },
  parkWeather: {
    areas: circle(24, 24, 12),
    lines: around(8, at => `M${at(17)}L${at(21)}`) + 'M20 21v1M28 21v1M19 27q5 5 10 0',
  },
  regular: {
    areas: 'M7 19v-7a3 3 0 0 1 3-3h28a3 3 0 0 1 3 3v7Z',
    lines: box(7, 9, 34, 33, 3) + 'M16 5v8M32 5v8M17 30l5 5 9-10',
  },
  passholder: {
    areas: box(5, 16, 38, 26, 3),
    lines: circle(17, 26, 3.5) + 'M11 37q6-7 12 0M29 26h8M29 32h8M17 4l5 12M31 4l-5 12',
  },
  fullAlbum: {
    areas: 'M24 13Q15 7 4 10v27q11-3 20 3 9-6 20-3V10q-11-3-20 3Z',
    lines: box(9.5, 17, 9, 11, 1) + 'M24 13v27M30 18h8M30 24h8M30 30h4',
  },
  fireworks: {
    areas: star(24, 21, 6.5),
    lines: around(10, at => `M${at(11)}L${at(17)}M${at(19, 0.5)}h.1`, [24, 21]) + 'M24 42v3',
  },
  roundTheSun: {
    areas: circle(24, 24, 7) + circle(38, 10, 4.5),
    lines: around(8, at => `M${at(11)}L${at(13)}`) + 'M43 18A20 20 0 1 1 30 5',
  },
  parkRoyalty: {
    areas: 'M9 35 5 16l11 8 8-13 8 13 11-8-4 19Z' + circle(24, 8, 2.5),
    lines: 'M10 41h28M24 27v1',
  },

  allAboard: {
    areas: 'M6 35V13h14v10h17a4 4 0 0 1 4 4v8Z',
    lines:
      circle(13, 39, 4) +
      circle(33, 39, 4) +
      'M3 13h20M11 19h4v5h-4ZM30 23l-1-8h7l-1 8M32 10q0-5-6-5',
  },
  inASpin: {
    areas: 'M7 19h29v4a14.5 14.5 0 0 1-29 0Z',
    lines: 'M36 21h3a5 5 0 0 1 0 10h-5M7 42h30M13 27q4-3 8.5 0t8.5 0M10 12q11-7 23-1M30 5l4 6-7 2',
  },
  merryGoRound: {
    areas:
      'M5 19 24 8l19 11q-4.75 6-9.5 0-4.75 6-9.5 0-4.75 6-9.5 0-4.75 6-9.5 0Z' + box(6, 38, 36, 5),
    lines: 'M24 8V2l5 2-5 2M10 22v16M38 22v16M24 20v18M18 34l2-4h8l2 4M28 30l2-4 3 1',
  },
  bumperCrop: {
    areas: 'M7 35V22h7l4 7h8l3-6q12 1 12 12Z',
    lines: box(3, 35, 42, 7, 3.5) + 'M10 22V6h5M29 23l-3-5M23 20l5-4M21 4l3-1M21 9l3 2',
  },
  bigWheel: {
    areas: around(8, at => circle(...at(16, 0.5), 3.6), [24, 21]),
    lines:
      around(8, at => `M${at(0)}L${at(12, 0.5)}M${at(16, -0.2)}L${at(16, 0.2)}`, [24, 21]) +
      'M24 21v24M15 45h18',
  },
  seaLegs: {
    areas: 'M3 25q8 7 21 7t21-7q-2 18-21 18T3 25Z' + circle(24, 8, 3.5),
    lines: 'M22 11 13 30M26 11l9 19M16 37h.1M24 38h.1M32 37h.1M6 17l3-5M42 17l-3-5',
  },
  freeFall: {
    areas: box(12, 22, 24, 9, 3) + 'M17 10l7-7 7 7Z',
    lines:
      'M20 10v12M28 10v12M20 31v13M28 31v13M12 44h24M13 11v6M35 11v6M7 17v6M41 17v6M15 31v5M33 31v5',
  },
  fullSwing: {
    areas:
      'M9 15Q24-2 39 15Z' +
      circle(6, 30, 3.5) +
      circle(42, 30, 3.5) +
      circle(16, 34, 3.5) +
      circle(32, 34, 3.5),
    lines: 'M24 15v29M16 44h16M12 15 7 26M36 15l5 11M19 15l-2.5 15M29 15l2.5 15M24 6V3',
  },
  perpetualMotion: {
    areas: 'M24 24C17 12 3 13 3 24s14 12 21 0 21-11 21 0-14 12-21 0Z',
    lines: 'M24 5v6M21 8h6M24 37v6M21 40h6',
  },

  somewhereNew: {
    areas: 'M16 27C2 20 6 5 16 5s14 15 0 22Z',
    lines: 'M28 12C41 6 48 24 33 31q-6-3-8-7M16 27q1 9 8 17M33 31q-2 7-9 13M12 14q0-3 3-4',
  },
  dayTripper: {
    areas: 'M11 8h25l6 5.5-6 5.5H11ZM37 24H12l-6 5.5 6 5.5h25Z',
    lines: 'M24 3v5M24 19v5M24 35v10',
  },
  mapCollector: {
    areas: 'M5 12l13-5v29L5 41ZM30 12l13-5v29l-13 5Z',
    lines: 'M18 7l12 5M18 36l12 5M34.5 19l4 5M38.5 19l-4 5M10 29l3-3M23 23l2 1',
  },
  explorer: {
    areas: 'M33 15l-5 13-13 5 5-13Z',
    lines: circle(24, 24, 19) + around(4, at => `M${at(19)}L${at(15)}`) + 'M20 20l8 8',
  },
  alwaysPacked: {
    areas: box(6, 14, 36, 25, 4),
    lines: 'M18 14V7h12v7M14 14v25M34 14v25M13 39v3M35 39v3' + circle(24, 26.5, 3.5),
  },
  castleHopper: {
    areas: 'M5 21l5.5-11L16 21ZM32 21l5.5-11L43 21ZM18 15l6-12 6 12ZM20 41v-5a4 4 0 0 1 8 0v5Z',
    lines: 'M7 21v20h34V21M14 21v5h20v-5M20 15v11M28 15v11',
  },
  grandTour: {
    areas: 'M19 33C1 21 9 3 24 3s23 18 5 30Z',
    lines: 'M22 33C14 20 17 7 24 3c7 4 10 17 2 30M19 33l1 6M29 33l-1 6' + box(19, 39, 10, 6),
  },
  frequentFlyer: {
    areas: 'M4 21 43 6 35 38 23 30l-6 7-1-11Z',
    lines: 'M16 26 43 6 23 30M11 38l-3 4',
  },
  livingAtlas: {
    areas: circle(24, 24, 19),
    lines: 'M24 5c-12 9-12 29 0 38 12-9 12-29 0-38ZM7 17h34M7 31h34',
  },

  firstDrop: {
    areas: 'M4 41V24Q13 4 21 19t23 19v3Z',
    lines: 'M12 15v26M20 18v23M28 30v11M28 10l9 11-4 4-9-11ZM35 11h.1M40 17h.1',
  },
  handsUp: {
    areas: 'M9 28h30v6a5 5 0 0 1-5 5H14a5 5 0 0 1-5-5Z' + circle(24, 14, 5),
    lines: 'M18 28v-4L10 9M30 28v-4l8-15M18 24h12M16 39v4M32 39v4M16 33.5h.1M32 33.5h.1',
  },
  loopTheLoop: {
    areas: star(24, 20, 7),
    lines: 'M3 39C21 39 37 34 37 20a13 13 0 0 0-26 0C11 34 27 39 45 39M8 39v4M40 39v4M24 37v7',
  },
  thrillSeeker: {
    areas: 'M28 3 11 27h11l-3 18 18-26H25Z',
    lines: 'M8 12l4 3M4 21h3M40 35l-4-3M44 26h-3',
  },
  airtime: {
    areas: 'M12 35C8 18 22 6 40 7q0 9-5 16l-6 1 3 4q-8 8-20 7Z',
    lines: 'M7 41 29 17M22 42h9M36 36h5',
  },
  escapeVelocity: {
    areas: 'M24 3q13 11 7 31H17Q11 14 24 3Z',
    lines: circle(24, 18, 3.5) + 'M15 24l-6 7v7l8-4M33 24l6 7v7l-8-4M24 39v7M19 39v3M29 39v3',
  },
  topSpeed: {
    areas: 'M8 38a20 20 0 1 1 32 0Z',
    lines: circle(24, 29, 3) + 'M26 27l9-9M10 27h3M14 16l2 2M24 11v3M35 28h3',
  },
  nervesOfSteel: {
    areas: 'M24 41 7 24A10.5 10.5 0 0 1 24 13a10.5 10.5 0 0 1 17 11Z',
    lines: 'M8 25h8l3-6 5 13 4-10 2 3h10',
  },
  coasterLegend: {
    areas: 'M13 7h22v12a11 11 0 0 1-22 0Z' + box(15, 37, 18, 5),
    lines: 'M13 11H6q0 11 8 12M35 11h7q0 11-8 12M24 30v7M22 15l3-2v10',
  },

  homeTurf: { areas: 'M19 6h21l-5 7 5 7H19Z', lines: 'M19 4v30M5 43q14-18 38 0' },
  nextDoor: {
    areas: 'M4 23 24 6l20 17ZM19 42v-8a5 5 0 0 1 10 0v8Z',
    lines: 'M10 23v19h28V23M33 13V7h5v11',
  },
  packedLunch: {
    areas: 'M17 41V28h14v13Z',
    lines: 'M18 10q6-8 12 0l12 20q5 11-7 11H13Q1 41 6 30ZM21 19h.1M27 19h.1M24 14h.1',
  },
  pilgrim: {
    areas: 'M4 7q20 5 40 0l-3 8H7Z',
    lines: 'M14 15l-2 28M34 15l2 28M7 24h34M24 15v9M9 43h6M33 43h6',
  },
  bulletTrain: {
    areas: 'M4 13h14c10 0 13 8 22 12q8 8-3 9H4Z',
    lines: 'M4 28h24M4 40h40M9 20h3M18 18v3h15',
  },
  hotSprings: {
    areas: 'M4 34a20 9 0 0 0 40 0 20 6 0 0 0-40 0Z',
    lines: 'M15 23c-6-6 6-7 0-13M24 22c-7-8 7-9 0-17M33 23c-6-6 6-7 0-13M16 35q8 3 16 0',
  },
  lanternTrail: {
    areas: 'M17 10C6 15 6 33 17 38h14c11-5 11-23 0-28Z',
    lines: 'M17 10V6h14v4M17 38v4h14v-4M11 17h26M9 24h30M11 31h26M24 2v4M24 42v4',
  },
  blossomFront: {
    areas: closed(
      around(
        5,
        at =>
          `L${at(9, -0.5)}Q${at(19, -0.5)} ${at(21, -0.13)}L${at(17.5)}L${at(21, 0.13)}Q${at(19, 0.5)} ${at(9, 0.5)}`,
        [24, 25],
      ),
    ),
    lines: around(5, at => `M${at(0)}L${at(6)}`, [24, 25]),
  },
  topOfJapan: {
    areas: 'M3 40q8-7 12-17l5 4 4-5 4 5 5-4q4 10 12 17Z' + circle(39, 10, 4.5),
    lines: 'M15 23l4-11h10l4 11',
  },
}));
