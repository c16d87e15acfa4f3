// A spreadsheet stores `June 2019` as the first of that month, and only the cell's format says that
// no day was meant. read-excel-file gives no formats, so those cells are made text before it reads.

/** `mmm-yy`, and Japanese Excel's `yyyy年m月`. */
const BUILT_IN = ['17', '34', '52', '55'];
const NUMBER_CELL = /<c\b((?: r="\w+"| s="\d+"| t="n")+)><v>(\d{1,6})(?:\.\d+)?<\/v>/g;
const DAY = 86_400_000;

function attribute(tag: string, name: string): string {
  return tag.split(` ${name}="`)[1]?.split('"')[0] ?? '';
}

/** Whether each of a workbook's cell styles shows a year but no day. */
function monthStyles(styles: string): boolean[] {
  const custom = (styles.match(/<numFmt [^<>]*>/g) ?? []).filter(tag => {
    const code = attribute(tag, 'formatCode').replace(/&quot;.*?&quot;|\[[^[\]]*\]/g, '');
    return /y/i.test(code) && !/d/i.test(code);
  });
  const ids = new Set([...BUILT_IN, ...custom.map(tag => attribute(tag, 'numFmtId'))]);
  const cellStyles = styles.split(/<\/?cellXfs\b/)[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyles.map(tag => ids.has(attribute(tag, 'numFmtId')));
}

/** Gives a function that rewrites such cells in a sheet's XML as `2019-06`. */
export function monthsAsText(styles: string, epoch: number): (rows: string) => string {
  const isMonth = monthStyles(styles);
  function rewrite(cell: string, attributes: string, serial: string): string {
    if (!isMonth[Number(attribute(attributes, 's'))]) {
      return cell;
    }
    const month = new Date(epoch + Number(serial) * DAY).toISOString().slice(0, 7);
    return `<c${attributes.replace(' t="n"', '')} t="str"><v>${month}</v>`;
  }
  return rows => (isMonth.includes(true) ? rows.replace(NUMBER_CELL, rewrite) : rows);
}
