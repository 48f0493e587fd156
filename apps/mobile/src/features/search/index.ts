export { FindHomes } from './search-screen';
