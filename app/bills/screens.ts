export { Bill } from './Bill';
export { BillForm } from './BillForm';
export { BillPaymentForm } from './BillPaymentForm';
export { Bills } from './Bills';
export { Limits } from './Limits';
export { SpendingLimitForm } from './SpendingLimitForm';
