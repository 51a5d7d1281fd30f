export { answerProduction } from './production';
export { marketRoutes } from './routes';
export { answerStats, marketStats } from './stats';
