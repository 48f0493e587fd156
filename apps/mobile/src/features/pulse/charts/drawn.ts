export { ActivityChart } from './activity-chart';
export { PriceChart } from './price-chart';
