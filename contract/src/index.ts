export * from './auth';
export * from './catalog';
export * from './errors';
export * from './limits';
export * from './paths';
export * from './photos';
