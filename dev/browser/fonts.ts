import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import geistBold from '../../mobile/assets/fonts/Geist-Bold.ttf';
import geistRegular from '../../mobile/assets/fonts/Geist-Regular.ttf';
import notoBold from '../../mobile/assets/fonts/NotoSansJP-Bold.ttf';
import notoRegular from '../../mobile/assets/fonts/NotoSansJP-Regular.ttf';

/** A phone's fonts are part of the app, so these must also be there offline, for a capture. */
async function hold(url: string): Promise<string> {
  const response = await fetch(url);
  return URL.createObjectURL(await response.blob());
}

function face(family: string, url: string): string {
  return `@font-face { font-family: ${family}; src: url(${url}); }`;
}

async function textFaces(weight: string, files: [string, string]): Promise<string[]> {
  const [geist, noto] = await Promise.all(files.map(hold));
  return [
    // A phone falls back on its own Japanese font, which this computer may lack. Of two faces
    // with one name, the later is tried first.
    face(`Geist-${weight}`, noto),
    face(`Geist-${weight}`, geist),
    face(`NotoSansJP-${weight}`, noto),
  ];
}

/** Declares a family for each file, as the phones do, and resolves once text can be measured. */
export async function loadFonts(): Promise<void> {
  const faces = await Promise.all([
    textFaces('Regular', [geistRegular, notoRegular]),
    textFaces('Bold', [geistBold, notoBold]),
    hold(icons).then(url => face('MaterialDesignIcons', url)),
  ]);
  const style = document.createElement('style');
  style.textContent = faces.flat().join('\n');
  document.head.append(style);
  await Promise.all([...document.fonts].map(font => font.load()));
}
