/** A browser holds several phones, named by a letter. Each has its own files and script, and is in one tab at a time. */
const NAMES = [...'abcdefghijklmnopqrstuvwxyz'];
const REMEMBERED = 'suvadi.phone';

export const storageName = (phone: string) => `suvadi.phone.${phone}`;
export const addressOf = (phone: string) => `127.0.0.${NAMES.indexOf(phone) + 1}`;
export const urlOf = (phone: string) => `/?phone=${phone}`;

/** Takes `?phone=` out of the address, so that the app's navigator never sees it, and remembers it for this tab. */
export function phoneOfThisTab(): string {
  const url = new URL(location.href);
  const asked = url.searchParams.get('phone')?.toLowerCase();
  if (asked && NAMES.includes(asked)) {
    sessionStorage.setItem(REMEMBERED, asked);
    url.searchParams.delete('phone');
    history.replaceState(null, '', url);
  }
  return sessionStorage.getItem(REMEMBERED) ?? 'a';
}

/** Resolves when no other tab has the phone, and holds it until this page goes. */
export const holdPhone = (phone: string) =>
  new Promise<void>((held, failed) => {
    navigator.locks.request(storageName(phone), () => new Promise(() => held())).catch(failed);
  });

export async function freePhone(): Promise<string> {
  const { held = [] } = await navigator.locks.query();
  return NAMES.find((phone) => !held.some(({ name }) => name === storageName(phone))) ?? 'a';
}
