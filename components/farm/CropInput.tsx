/** Tags a form's record to a crop, through its optional `cropId`. */
export function CropInput() {
  return null;
}
