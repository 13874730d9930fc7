export { AssetForm } from './AssetForm';
export { Chit } from './Chit';
export { ChitForm } from './ChitForm';
export { GoldRateForm } from './GoldRateForm';
export { MaturityForm } from './MaturityForm';
export { Policy } from './Policy';
export { PolicyForm } from './PolicyForm';
export { PremiumForm } from './PremiumForm';
