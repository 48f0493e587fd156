export { quotaOf, spendQuota, type Allowance } from './quota';
