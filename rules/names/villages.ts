import { DISTRICTS } from '@/constants/districts';
import { TOWN_NAMES } from '@/constants/towns';
import { distinct, groupBy } from '@/utils/collections';

import { hasTamil, tidyLine } from '../text';
import { differInTamil, plainSpelling, sameInitial, sameName, splitInitial, wholeNameKeys } from '.';
import { romanise } from './romanise';

let towns: Map<string, string[]> | undefined;

function townsBySpelling() {
  const districts = Object.fromEntries(DISTRICTS.map(({ en, ta }) => [en, [ta, ...(TOWN_NAMES[en] ?? [])]]));
  const all = Object.entries({ ...TOWN_NAMES, ...districts }).map(([en, others]) => [...others, en]);
  return new Map(all.flatMap((names) => names.map((name) => [plainSpelling(name), names])));
}

/** All the names of a well-known town, a Tamil one first. Any other village has only its own. */
export const villageNames = (village: string) => (towns ??= townsBySpelling()).get(plainSpelling(village)) ?? [village];

const TELLING_CONSONANTS = /(?<=[aeiouy])(?:tt?|ll|nn|mm)(?=[aeiouy])|(?<=^[^aeiou]*[aeiou]+)(?:kk|pp)/g;

/** What the sound of a name drops, though it tells Pudur from Puthur, -padi from -patti and Velur from Vellur. */
function consonantsOf(village: string) {
  const plain = plainSpelling(village);
  // Where a second word begins with த, English writes it either way.
  const readings = hasTamil(plain)
    ? [plain, plain.replace(/(?<=..[^்])த(?!்)/g, 'த்த')].map(romanise)
    : [plain.replace(/(?:th?)+/g, 'tt').replace(/d+h?/g, 't')];
  return distinct(readings.map((reading) => reading.match(TELLING_CONSONANTS)?.join() ?? ''));
}

const exactSounds = (village: string) =>
  consonantsOf(village).flatMap((consonants) => wholeNameKeys(village).map((sound) => `${sound} ${consonants}`));

/** Sorts the spellings of one village together, and next to those that sound like it. */
export const villageOrder = (village: string) => exactSounds(villageNames(village)[0]!)[0] ?? village;

/**
 * A key for each spelling, shared by those that are surely one village. Tamil spellings that differ are different
 * villages, as புதூர் and புத்தூர் are. One in English letters joins the Tamil one that it spells, if no other is like it.
 */
export function villageKeys(spellings: readonly string[]) {
  const tamilNames = distinct(distinct(spellings).flatMap(villageNames)).filter(hasTamil);
  const bySound = groupBy(
    tamilNames.flatMap((name) => wholeNameKeys(name).map((sound) => ({ sound, name }))),
    ({ sound }) => sound,
  );
  function keyOf(spelling: string): string {
    const village = villageNames(spelling)[0]!;
    if (hasTamil(village)) return plainSpelling(village);
    const alike = wholeNameKeys(village).flatMap((sound) => bySound.get(sound)?.map(({ name }) => name) ?? []);
    const sounds = exactSounds(village);
    const spelt = alike.find((name) => exactSounds(name).some((sound) => sounds.includes(sound)));
    return spelt && distinct(alike.map(keyOf)).length === 1 ? keyOf(spelt) : (sounds[0] ?? village);
  }
  return new Map(distinct(spellings).map((village) => [village, keyOf(village)]));
}

export const sameVillage = (a: string, b: string) => new Set(villageKeys([a, b]).values()).size === 1;

/** The name that is left of "murugan melur" or "மேலூர் முருகன்", as typed to tell namesakes apart. */
export function withoutVillage(typed: string, village: string) {
  const words = tidyLine(typed).split(/[ ,]+/);
  const isVillage = (text: string) => text !== '' && sameVillage(text, village);
  for (let cut = 1; cut < words.length; cut++) {
    const [before, after] = [words.slice(0, cut).join(' '), words.slice(cut).join(' ')];
    const name = isVillage(after) ? before : isVillage(before) ? after : '';
    // An initial alone is no name: K. Palani may be of Palani.
    if (/[^. ]{3}/.test(name)) return name;
  }
  return tidyLine(typed);
}

export interface NameReading {
  name: string;
  village: string;
}

/** How a search may be read as a name and this village, the likelier first. Many a name begins with a place: பழனி சாமி. */
export function nameReadings(typed: string, village: string): [NameReading, ...NameReading[]] {
  const whole = { name: tidyLine(typed), village: '' };
  const parted = { name: withoutVillage(typed, village), village };
  if (parted.name === whole.name) return [whole];
  return whole.name.startsWith(parted.name) ? [parted, whole] : [whole, parted];
}

/** Whether a search is all of a person's name, with nothing more than their initial and then their village. */
export function namesInFull(typed: string, person: NameReading & { fullName: string }) {
  const isSame = (a: string, b: string) => sameName(a, b) && !differInTamil(a, b);
  return [typed, nameReadings(typed, person.village)[0].name].some((text) => {
    const { initial, name } = splitInitial(text);
    const initialFits = !initial || sameInitial(initial, splitInitial(person.fullName).initial);
    return isSame(text, person.fullName) || (initialFits && isSame(name, person.name));
  });
}

/** Lets a village that is wider than the line break where its words join: திருத்துறைப்|பூண்டி. */
export const withBreaks = (village: string) =>
  village.replace(/(?:[கசதபமனலர]்|ை)(?=[க-ஹ](?!்).{3})|.(?=புரம்)/g, '$&\u200b');
