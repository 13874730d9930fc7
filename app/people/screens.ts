export { FamilyLinkForm } from './FamilyLinkForm';
export { Person } from './Person';
export { PersonForm } from './PersonForm';
export { Villages } from './Villages';
