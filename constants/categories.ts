import type { MoneyKind } from '@/schema';

import type { IconName } from './icons';

const expense = (name: string, nameEn: string, icon: IconName) => ({
  kind: 'expense' as MoneyKind,
  name,
  nameEn,
  icon,
});
const income = (name: string, nameEn: string, icon: IconName) => ({ kind: 'income' as MoneyKind, name, nameEn, icon });

/** What a new book starts with, in the order offered. A key gives its row's id, so it never changes. */
export const BUILT_IN_CATEGORIES = {
  groceries: expense('மளிகை', 'Groceries', 'basket'),
  fertiliser: expense('உரம்', 'Fertiliser', 'mdi:sack'),
  wages: expense('கூலி', 'Wages', 'mdi:shovel'),
  feed: expense('தீவனம்', 'Cattle feed', 'mdi:cow'),
  travel: expense('போக்குவரத்து', 'Travel', 'bus'),
  medical: expense('மருத்துவச் செலவு', 'Medical', 'medkit'),
  vegetables: expense('காய்கறி, பால்', 'Vegetables and milk', 'nutrition'),
  seeds: expense('விதை', 'Seeds', 'mdi:sprout'),
  pesticide: expense('பூச்சி மருந்து', 'Pesticide', 'bug'),
  machinery: expense('டிராக்டர், இயந்திரம்', 'Tractor and machines', 'construct'),
  vet: expense('கால்நடை மருத்துவம்', 'Vet', 'paw'),
  electricity: expense('கரண்ட் பில்', 'Electricity bill', 'flash'),
  fuel: expense('பெட்ரோல், கேஸ்', 'Fuel and gas', 'flame'),
  phone: expense('போன், டிவி', 'Phone and TV', 'phone-portrait'),
  education: expense('படிப்பு', 'Education', 'school'),
  clothes: expense('துணிமணி', 'Clothes', 'shirt'),
  house: expense('வீட்டு வாடகை, மராமத்து', 'House and rent', 'home'),
  festival: expense('கோயில், பண்டிகை', 'Temple and festivals', 'sparkles'),
  insurance: expense('காப்பீடு', 'Insurance', 'shield-checkmark'),
  otherExpense: expense('மற்ற செலவு', 'Other expense', 'pricetag'),
  cropSale: income('பயிர் விற்றது', 'Crop sale', 'mdi:barley'),
  milkSale: income('பால் பணம்', 'Milk money', 'water'),
  salary: income('சம்பளம்', 'Salary', 'briefcase'),
  wagesEarned: income('கூலி வரவு', 'Wages earned', 'mdi:hand-coin'),
  animalSale: income('கால்நடை விற்றது', 'Animal sale', 'mdi:cow'),
  business: income('வியாபாரம்', 'Business', 'storefront'),
  rent: income('வாடகை, குத்தகை', 'Rent and lease', 'key'),
  subsidy: income('மானியம், பென்ஷன்', 'Subsidy and pension', 'business'),
  remittance: income('வீட்டார் அனுப்பியது', 'Sent by family', 'people'),
  otherIncome: income('மற்ற வரவு', 'Other income', 'cash'),
};

export type CategoryKey = keyof typeof BUILT_IN_CATEGORIES;

/** Those that a family with no farm is offered last. */
export const FARM_CATEGORIES: CategoryKey[] = [
  'fertiliser',
  'wages',
  'feed',
  'seeds',
  'pesticide',
  'machinery',
  'vet',
  'cropSale',
  'milkSale',
  'animalSale',
];

export const CATEGORY_ICONS = [...new Set(Object.values(BUILT_IN_CATEGORIES).map(({ icon }) => icon))];
