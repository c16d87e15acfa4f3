import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { memoize } from 'es-toolkit';
import geistBold from '../../mobile/assets/fonts/Geist-Bold.ttf';
import geistRegular from '../../mobile/assets/fonts/Geist-Regular.ttf';
import notoBold from '../../mobile/assets/fonts/NotoSansJP-Bold.ttf';
import notoRegular from '../../mobile/assets/fonts/NotoSansJP-Regular.ttf';

interface Face {
  family: string;
  url: string;
  isFallback?: boolean;
}

/**
 * A family for each file, as on the phones. They fall back on a Japanese font of their own, which
 * this computer may lack, so Noto backs Geist: of two faces with one name, the later is tried first.
 */
const FACES: Face[] = [
  { family: 'Geist-Regular', url: notoRegular, isFallback: true },
  { family: 'Geist-Bold', url: notoBold, isFallback: true },
  { family: 'Geist-Regular', url: geistRegular },
  { family: 'Geist-Bold', url: geistBold },
  { family: 'NotoSansJP-Regular', url: notoRegular },
  { family: 'NotoSansJP-Bold', url: notoBold },
  { family: 'MaterialDesignIcons', url: icons },
];

/** Anything but Latin letters, punctuation and icons. */
const BEYOND_GEIST = /[^\s!-\u017F\u2010-\u2026\p{Private_Use}]/u;

async function rulesOf(faces: Face[], sourceOf: (url: string) => Promise<string>): Promise<string> {
  const rules = faces.map(
    async ({ family, url }) =>
      `@font-face { font-family: ${family}; src: url("${await sourceOf(url)}"); }`,
  );
  return (await Promise.all(rules)).join('\n');
}

/** Held from the launch, so that a capture works offline as it does on a phone. */
const fileAt = memoize(async (url: string): Promise<Blob> => (await fetch(url)).blob());

const objectUrlOf = memoize(async (url: string) => URL.createObjectURL(await fileAt(url)));

const dataUrlOf = memoize(async (url: string): Promise<string> => {
  const reader = new FileReader();
  reader.readAsDataURL(await fileAt(url));
  return new Promise(resolve => (reader.onload = () => resolve(String(reader.result))));
});

/** Resolves once text can be measured. */
export async function loadFonts(): Promise<void> {
  const style = document.createElement('style');
  style.textContent = await rulesOf(FACES, objectUrlOf);
  document.head.append(style);
  await Promise.all([...document.fonts].map(font => font.load()));
}

/** The rules that a picture of `element` needs, in order, with their files inside them. */
export async function embeddedFonts(element: Element): Promise<string> {
  const elements = [element, ...element.querySelectorAll('*')];
  const needed = FACES.filter(({ family, isFallback }) =>
    elements.some(
      each =>
        getComputedStyle(each).fontFamily.includes(family) &&
        (!isFallback || BEYOND_GEIST.test(each.textContent)),
    ),
  );
  return rulesOf(needed, dataUrlOf);
}
