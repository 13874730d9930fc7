export { Categories } from './Categories';
export { CategoryForm } from './CategoryForm';
export { RateForm } from './RateForm';
export { Summary } from './Summary';
export { TransactionForm } from './TransactionForm';
