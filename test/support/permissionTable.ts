/**
 * What each person may do with a record that the owner added: read, create another, update, delete.
 * It is written out here, apart from `can`, so that each checks the other.
 */
const TABLE = `
                      owner  partner  carer  viewer  removed  stranger  link
  horses              rcud   r-u-     r---   r---    ----     ----      r---
  horseMembers        r-ud   r---     r---   r---    ----     ----      ----
  deletions           r--d   ----     ----   ----    ----     ----      ----
  careEvents          rcud   rcud     rcu-   r---    ----     ----      r---
  doses               rcud   rcud     rcu-   r---    ----     ----      rc--
  episodes            rcud   rcud     rc--   r---    ----     ----      ----
  journalEntries      rcud   rcud     rc--   r---    ----     ----      -c--
  measurements        rcud   rcud     rc--   r---    ----     ----      ----
  papers              rcud   rcud     rc--   r---    ----     ----      ----
  papers/invoice      rcud   rcud     ----   ----    ----     ----      ----
  expenses            rcud   rcud     ----   ----    ----     ----      ----
  expenses/yard       rcud   ----     ----   ----    ----     ----      ----
  treatments          rcud   rcud     r---   r---    ----     ----      r---
  treatmentSteps      rcud   rcud     r---   r---    ----     ----      r---
  rations             rcud   rcud     r---   r---    ----     ----      r---
  routines            rcud   rcud     r---   r---    ----     ----      ----
  competitionProfiles rcud   rcud     r---   r---    ----     ----      ----
  usualPractitioners  rcud   rcud     r---   r---    ----     ----      r---
  stableSheets        rcud   rcud     r---   r---    ----     ----      r---
  horses/other        rcud   ----     ----   ----    ----     ----      ----
  careEvents/other    rcud   ----     ----   ----    ----     ----      ----
  visits              rcud   ----     ----   ----    ----     ----      ----
  practitioners       rcud   ----     ----   ----    ----     ----      ----
  reminderSettings    rcud   ----     ----   ----    ----     ----      ----
  imports             rcud   ----     ----   ----    ----     ----      ----
  importChanges       rcud   ----     ----   ----    ----     ----      ----
  savedPlaces         rcud   ----     ----   ----    ----     ----      ----
  savedLoops          rcud   ----     ----   ----    ----     ----      ----
  avoidedPaths        rcud   ----     ----   ----    ----     ----      ----
  pathNotes           rcud   ----     ----   ----    ----     ----      ----
  noteVotes           rcud   ----     ----   ----    ----     ----      ----
  placeSuggestions    rcud   ----     ----   ----    ----     ----      ----
  emergencyContacts   rcud   ----     ----   ----    ----     ----      ----
`;

const [people, ...lines] = TABLE.trim()
  .split('\n')
  .map((line) => line.trim().split(/ +/));

/** Those with an account. A care link has calls of its own. */
export const PEOPLE = people.filter((person) => person !== 'link');

/** `rights` is by person. */
export const PERMISSIONS = lines.map(([row, ...rights]) => ({
  row,
  collection: row.split('/')[0] as any,
  rights: Object.fromEntries(people.map((person, index) => [person, rights[index]])),
}));
