export type FarmRoutes = {
  MilkSheet: { date?: string } | undefined;
  MilkMonth: { month?: string } | undefined;
  MilkBills: undefined;
  MilkBillForm: { id?: string } | undefined;
  Fields: undefined;
  Field: { id: string };
  FieldForm: { id?: string } | undefined;
  Crops: undefined;
  Crop: { id: string };
  CropForm: { id?: string; fieldId?: string } | undefined;
  Harvests: undefined;
  HarvestForm: { id?: string; cropId?: string } | undefined;
  Animals: undefined;
  Animal: { id: string };
  AnimalForm: { id?: string; status?: 'sold' } | undefined;
};
