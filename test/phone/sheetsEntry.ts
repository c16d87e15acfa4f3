import * as sheets from '@hanken/sheets';

Object.assign(globalThis, { sheets });
