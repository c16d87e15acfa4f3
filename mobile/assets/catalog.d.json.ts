import type { Catalog } from '@hanken/contract';

declare const catalog: Catalog;
export default catalog;
