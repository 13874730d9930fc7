import { texts } from '.';

/** A heading, choice or list title of an export. An area may keep those of its own tables among its own texts. */
export const exportText = (key: string) =>
  [texts.exporting!, ...Object.values(texts)].find((section) => key in section)?.[key];
