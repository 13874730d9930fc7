import { DISTRICTS } from '@/constants/districts';

export interface Place {
  lat: number;
  lon: number;
  /** An IANA name, such as Asia/Kolkata. */
  tz: string;
}

interface Whereabouts {
  lat: number | null;
  lon: number | null;
  district: string | null;
}

export const districtNamed = (name: string | null) => DISTRICTS.find(({ en }) => en === name);

/** The GPS fix, else the district, else nothing. */
export function placeOf({ lat, lon, district }: Whereabouts, tz: string): Place | null {
  const spot = lat !== null && lon !== null ? { lat, lon } : districtNamed(district);
  return spot ? { lat: spot.lat, lon: spot.lon, tz } : null;
}

/**
 * Until a place is chosen, dates are those of a calendar printed here. Times of day never are. The zone goes by its old
 * name, because Hermes on an iPhone outside India throws on Asia/Kolkata.
 */
export const CHENNAI = placeOf({ lat: null, lon: null, district: 'Chennai' }, 'Asia/Calcutta')!;
