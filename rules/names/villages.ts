import { distinct, groupBy } from '@/utils/collections';

import { hasTamil, tidyLine } from '../text';
import { differInTamil, plainSpelling, sameName, wholeNameKeys } from '.';

/**
 * A key for each spelling, shared by those of one village. Tamil spellings that differ are different villages, as
 * புதூர் and புத்தூர் are. One in English letters joins the Tamil one that sounds like it, if there is just one.
 */
export function villageKeys(spellings: readonly string[]) {
  const inTamil = groupBy(
    distinct(spellings)
      .filter(hasTamil)
      .flatMap((village) => wholeNameKeys(village).map((sound) => ({ sound, key: plainSpelling(village) }))),
    ({ sound }) => sound,
  );
  function keyOf(village: string) {
    if (hasTamil(village)) return plainSpelling(village);
    const sounds = wholeNameKeys(village);
    const alike = distinct(sounds.flatMap((sound) => inTamil.get(sound) ?? []).map(({ key }) => key));
    return alike.length > 1 ? `=${plainSpelling(village)}` : (alike[0] ?? sounds[0] ?? village);
  }
  return new Map(distinct(spellings).map((village) => [village, keyOf(village)]));
}

/** The name that is left of "murugan melur" or "மேலூர் முருகன்", as typed to tell namesakes apart. */
export function withoutVillage(typed: string, village: string) {
  const words = tidyLine(typed).split(/[ ,]+/);
  const isVillage = (text: string) => text !== '' && sameName(text, village) && !differInTamil(text, village);
  for (let cut = 1; cut < words.length; cut++) {
    const [before, after] = [words.slice(0, cut).join(' '), words.slice(cut).join(' ')];
    const name = isVillage(after) ? before : isVillage(before) ? after : '';
    // An initial alone is no name: K. Palani may be of Palani.
    if (/[^. ]{3}/.test(name)) return name;
  }
  return tidyLine(typed);
}

/** Lets a village that is wider than the line break where its words join: திருத்துறைப்|பூண்டி. */
export const withBreaks = (village: string) =>
  village.replace(/(?:[கசதபமனலர]்|ை)(?=[க-ஹ](?!்).{3})|.(?=புரம்)/g, '$&\u200b');
