export * from './access';
export * from './assistant';
export * from './company';
export * from './imports';
export * from './records';
