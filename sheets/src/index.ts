export { readDelimited } from './delimited';
export { headerKey, splitAtHeader, type Table } from './header';
export { SheetError, type Row, type SheetFault } from './sheet';
