import { listAnimals, readAnimal, saveAnimal } from '@/services/farm/animals';
import { cropChoices, cropReport, listCrops, saveCrop } from '@/services/farm/crops';
import { listFields, readField, saveField } from '@/services/farm/fields';
import { listHarvests, readSale, saveHarvest } from '@/services/farm/harvests';
import { farmHub } from '@/services/farm/hub';
import { litresLogged, milkMonth, milkSheet, milkWeek, setMilk } from '@/services/farm/milk';
import { listMilkBills, nextMilkBill, overlappingBill, saveMilkBill } from '@/services/farm/milkBills';

import { endpoints } from './api';

export const {
  useFarmHubQuery,
  useFieldsQuery,
  useFieldQuery,
  useCropsInfiniteQuery,
  useCropChoicesQuery,
  useCropReportQuery,
  useHarvestsInfiniteQuery,
  useAnimalsInfiniteQuery,
  useAnimalQuery,
  useSaleQuery,
  useMilkSheetQuery,
  useMilkWeekQuery,
  useMilkMonthQuery,
  useLitresLoggedQuery,
  useMilkBillsInfiniteQuery,
  useNextMilkBillQuery,
  useOverlappingBillQuery,
  useLazyOverlappingBillQuery,
  useSaveFieldMutation,
  useSaveCropMutation,
  useSaveHarvestMutation,
  useSaveAnimalMutation,
  useSetMilkMutation,
  useSaveMilkBillMutation,
} = endpoints(({ query, paged, mutation }) => ({
  farmHub: query(farmHub),
  fields: query(listFields),
  field: query(readField),
  crops: paged(listCrops),
  cropChoices: query(cropChoices),
  cropReport: query(cropReport),
  harvests: paged(listHarvests),
  animals: paged(listAnimals),
  sale: query(readSale),
  animal: query(readAnimal),
  milkSheet: query(milkSheet),
  milkWeek: query(milkWeek),
  milkMonth: query(milkMonth),
  litresLogged: query(litresLogged),
  milkBills: paged(listMilkBills),
  nextMilkBill: query(nextMilkBill),
  overlappingBill: query(overlappingBill),
  saveField: mutation(saveField),
  saveCrop: mutation(saveCrop),
  saveHarvest: mutation(saveHarvest),
  saveAnimal: mutation(saveAnimal),
  setMilk: mutation(setMilk),
  saveMilkBill: mutation(saveMilkBill),
}));
