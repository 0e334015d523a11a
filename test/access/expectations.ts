// The status that each caller gets. `stranger` owns another household, and `nobody` sends no token.
// The owner goes last, because some of their requests end the household as it was.
export const NO_MEMBER = { nobody: 401, stranger: 403, removed: 403, child: 403, adult: 403, owner: 403 };

export const OWNER_ONLY = { ...NO_MEMBER, owner: 200 };
export const ADULTS = { ...OWNER_ONLY, adult: 200 };
export const MEMBERS = { ...ADULTS, child: 200 };
/** For a row that belongs to the adult. */
export const ADULT_ONLY = { ...NO_MEMBER, adult: 200 };
export const SIGNED_IN = { ...MEMBERS, stranger: 200, removed: 200 };
export const PUBLIC = { ...SIGNED_IN, nobody: 200 };

/** For a request that names nothing of the family's, and so acts on the stranger's own household. */
export const OWN_HOUSEHOLD = { stranger: 200 };
