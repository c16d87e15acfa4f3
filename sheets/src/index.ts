export { readDelimited } from './delimited';
export { headerKey, splitAtHeader, type Table } from './header';
export { readSheets } from './read';
export { EPOCHS, SheetError, type Pace, type Row, type Sheet, type SheetFault } from './sheet';
export { csvHeader, csvWriter, unguard, type Cell } from './write';
