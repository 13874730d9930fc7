import { listAnimalEvents, saveAnimalEvent } from '@/services/farm/animalEvents';
import { animalPage } from '@/services/farm/animalPage';
import { listAnimals, readAnimal, saveAnimal } from '@/services/farm/animals';
import { cropReport, listSeasons } from '@/services/farm/cropReports';
import { cropChoices, listCrops, saveCrop } from '@/services/farm/crops';
import { dairyMonth } from '@/services/farm/dairy';
import { listFields, readField, saveField } from '@/services/farm/fields';
import { listHarvests, readHarvest, saveHarvest } from '@/services/farm/harvests';
import { farmHub } from '@/services/farm/hub';
import { litresLogged, milkMonth, milkSheet, milkWeek, setMilk } from '@/services/farm/milk';
import { listMilkBills, nextMilkBill, overlappingBill, saveMilkBill } from '@/services/farm/milkBills';
import { goodsOnSale, saveSale } from '@/services/farm/sales';

import { endpoints } from './api';

export const {
  useFarmHubQuery,
  useFieldsQuery,
  useFieldQuery,
  useCropsInfiniteQuery,
  useCropChoicesQuery,
  useCropReportQuery,
  useSeasonsInfiniteQuery,
  useHarvestsInfiniteQuery,
  useHarvestQuery,
  useAnimalsInfiniteQuery,
  useAnimalQuery,
  useAnimalPageQuery,
  useAnimalEventsInfiniteQuery,
  useGoodsOnSaleQuery,
  useDairyMonthQuery,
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
  useSaveAnimalEventMutation,
  useSaveSaleMutation,
  useSetMilkMutation,
  useSaveMilkBillMutation,
} = endpoints(({ query, paged, mutation }) => ({
  farmHub: query(farmHub),
  fields: query(listFields),
  field: query(readField),
  crops: paged(listCrops),
  cropChoices: query(cropChoices),
  cropReport: query(cropReport),
  seasons: paged(listSeasons),
  harvests: paged(listHarvests),
  harvest: query(readHarvest),
  animals: paged(listAnimals),
  animal: query(readAnimal),
  animalPage: query(animalPage),
  animalEvents: paged(listAnimalEvents),
  goodsOnSale: query(goodsOnSale),
  dairyMonth: query(dairyMonth),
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
  saveAnimalEvent: mutation(saveAnimalEvent),
  saveSale: mutation(saveSale),
  setMilk: mutation(setMilk),
  saveMilkBill: mutation(saveMilkBill),
}));
