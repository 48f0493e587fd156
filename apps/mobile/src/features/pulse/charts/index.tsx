export { ActivityChart, PriceChart } from './drawn';
