// Renders the app icon, the launch mark and the map pins from their SVG sources.
const { mkdir } = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');

const MOBILE = path.resolve(__dirname, '..');
const TICKET = 'assets/icon/ticket.svg';
const ANDROID_RES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/Hanken/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SCALES = { '': 1, '@2x': 2, '@3x': 3 };

/** A black square whose corners are rounded by that share of its side. */
function ground(radius) {
  return Buffer.from(`<svg viewBox="0 0 1 1"><rect width="1" height="1" rx="${radius}"/></svg>`);
}

/** Stacks SVG layers, each a `[source, pixels]`, centred on a clear square. */
async function draw(pixels, layers) {
  const inputs = layers.map(async ([svg, size = pixels]) => {
    const source = typeof svg === 'string' ? path.join(MOBILE, svg) : svg;
    return { input: await sharp(source).resize(size).png().toBuffer() };
  });
  const create = { width: pixels, height: pixels, channels: 4, background: 'transparent' };
  return sharp({ create }).composite(await Promise.all(inputs));
}

async function save(file, image) {
  const target = path.join(MOBILE, file);
  await mkdir(path.dirname(target), { recursive: true });
  await (await image).png({ compressionLevel: 9 }).toFile(target);
}

async function renderAndroid() {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const icon = `${ANDROID_RES}/mipmap-${density}/ic_launcher`;
    await save(`${icon}.png`, draw(48 * scale, [[ground(0.2)], [TICKET]]));
    await save(`${icon}_round.png`, draw(48 * scale, [[ground(0.5)], [TICKET, 44 * scale]]));
    // A launcher shows the middle 72 of an adaptive icon's 108 points, in a shape of its choosing.
    await save(`${icon}_foreground.png`, draw(108 * scale, [[TICKET, 64 * scale]]));
  }
}

async function renderIos() {
  // Xcode derives the other sizes, and the App Store refuses an icon with an alpha channel.
  const icon = await draw(1024, [[ground(0)], [TICKET]]);
  await save(`${IOS_IMAGES}/AppIcon.appiconset/icon.png`, icon.removeAlpha());
  for (const [suffix, scale] of Object.entries(SCALES)) {
    await save(`${IOS_IMAGES}/Ticket.imageset/ticket${suffix}.png`, draw(160 * scale, [[TICKET]]));
  }
}

async function renderPins() {
  const lost = ['assets/pins/source/lost.svg'];
  for (const status of ['visited', 'unvisited', 'closed']) {
    const pin = [`assets/pins/source/${status}.svg`];
    for (const [suffix, scale] of Object.entries(SCALES)) {
      await save(`assets/pins/${status}${suffix}.png`, draw(44 * scale, [pin]));
      await save(`assets/pins/${status}-lost${suffix}.png`, draw(44 * scale, [pin, lost]));
    }
  }
}

Promise.all([renderAndroid(), renderIos(), renderPins()]);
