import type { Screens } from '@/types/routes';
import type { FarmRoutes } from '@/types/routes/farm';

import { Animal } from './Animal';
import { AnimalForm } from './AnimalForm';
import { Animals } from './Animals';
import { Crop } from './Crop';
import { CropForm } from './CropForm';
import { Crops } from './Crops';
import { Field } from './Field';
import { FieldForm } from './FieldForm';
import { Fields } from './Fields';
import { HarvestForm } from './HarvestForm';
import { Harvests } from './Harvests';
import { MilkBillForm } from './MilkBillForm';
import { MilkBills } from './MilkBills';
import { MilkMonth } from './MilkMonth';
import { MilkSheet } from './MilkSheet';

export const farmScreens: Screens<FarmRoutes> = {
  Animal,
  AnimalForm,
  Animals,
  Crop,
  CropForm,
  Crops,
  Field,
  FieldForm,
  Fields,
  HarvestForm,
  Harvests,
  MilkBillForm,
  MilkBills,
  MilkMonth,
  MilkSheet,
};
