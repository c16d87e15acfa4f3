/** One family for each weight, named as its file is: the only naming that both phones resolve. */
export const fonts = {
  latin: { regular: 'Geist-Regular', bold: 'Geist-Bold' },
  japanese: { regular: 'NotoSansJP-Regular', bold: 'NotoSansJP-Bold' },
} as const;

const JAPANESE = /[\u3000-\u9fff\uff00-\uffef]/;

/** Chosen by content, because a phone's own fallback loses the weight and may pick Chinese forms. */
export function fontFor(text: string, bold: boolean): string {
  return fonts[JAPANESE.test(text) ? 'japanese' : 'latin'][bold ? 'bold' : 'regular'];
}
