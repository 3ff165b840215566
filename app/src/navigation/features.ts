export { hasTabs } from './routeTable';
