export { MoiCounter } from './MoiCounter';
export { MoiEntryForm } from './MoiEntryForm';
export { MoiEvent } from './MoiEvent';
export { MoiEventForm } from './MoiEventForm';
export { MoiEvents } from './MoiEvents';
