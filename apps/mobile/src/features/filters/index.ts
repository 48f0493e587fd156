export type { FieldsProps } from './choices';
export { describeFilters, FILTER_SECTIONS, type FilterPhrase, type FilterSection } from './describe';
export { DealToggle, FilterFields } from './filter-fields';
