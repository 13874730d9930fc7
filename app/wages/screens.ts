export { AdvanceForm } from './AdvanceForm';
export { Settle } from './Settle';
export { Settlement } from './Settlement';
export { WageSheet } from './WageSheet';
export { Worker } from './Worker';
export { WorkerForm } from './WorkerForm';
export { Workers } from './Workers';
