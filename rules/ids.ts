import { v5 } from 'uuid';

const NAMESPACE = '5c0f3b1e-7a54-4d2b-9b6e-53757661646a';

/** The id of a row that is unique by nature, such as a milk slot, so that two phones make one row and not two. */
export const derivedId = (...key: (string | number)[]) => v5(JSON.stringify(key), NAMESPACE);
