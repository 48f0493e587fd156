export { ReadModel } from './read-model';
export { searchFeature } from './routes';
export { addBit, bitFrom, countBits, emptyBitset, intersect, type Bitset } from './bitset';
export { FacetIndex, type Priced } from './facet-index';
export { sortGently } from './sorted';
