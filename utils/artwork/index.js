export * from './catalog';
export * from './renderSvg';
export * from './style';
