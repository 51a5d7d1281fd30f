export { DrawnMap as HomeMap } from './DrawnMap';
