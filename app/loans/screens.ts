export { DebtScreen as Loan, DebtScreen as Pledge } from './DebtScreen';
export { LoanForm } from './LoanForm';
export { PledgeForm } from './PledgeForm';
export { RepaymentForm } from './RepaymentForm';
