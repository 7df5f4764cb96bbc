/**
 * What each person may do with a record that the owner added: read, create another, update, delete.
 * It is written out here, apart from `can`, so that each checks the other.
 */
const TABLE = `
                      owner  partner  carer  viewer  removed  stranger
  horses              rcud   r-u-     r---   r---    ----     ----
  horseMembers        r-ud   r---     r---   r---    ----     ----
  deletions           r--d   ----     ----   ----    ----     ----
  careEvents          rcud   rcud     rcu-   r---    ----     ----
  doses               rcud   rcud     rcu-   r---    ----     ----
  episodes            rcud   rcud     rc--   r---    ----     ----
  journalEntries      rcud   rcud     rc--   r---    ----     ----
  measurements        rcud   rcud     rc--   r---    ----     ----
  papers              rcud   rcud     rc--   r---    ----     ----
  papers/invoice      rcud   rcud     ----   ----    ----     ----
  expenses            rcud   rcud     ----   ----    ----     ----
  expenses/yard       rcud   ----     ----   ----    ----     ----
  treatments          rcud   rcud     r---   r---    ----     ----
  treatmentSteps      rcud   rcud     r---   r---    ----     ----
  rations             rcud   rcud     r---   r---    ----     ----
  routines            rcud   rcud     r---   r---    ----     ----
  competitionProfiles rcud   rcud     r---   r---    ----     ----
  usualPractitioners  rcud   rcud     r---   r---    ----     ----
  stableSheets        rcud   rcud     r---   r---    ----     ----
  horses/other        rcud   ----     ----   ----    ----     ----
  careEvents/other    rcud   ----     ----   ----    ----     ----
  visits              rcud   ----     ----   ----    ----     ----
  practitioners       rcud   ----     ----   ----    ----     ----
  reminderSettings    rcud   ----     ----   ----    ----     ----
  imports             rcud   ----     ----   ----    ----     ----
  importChanges       rcud   ----     ----   ----    ----     ----
  savedPlaces         rcud   ----     ----   ----    ----     ----
  savedLoops          rcud   ----     ----   ----    ----     ----
  avoidedPaths        rcud   ----     ----   ----    ----     ----
  pathNotes           rcud   ----     ----   ----    ----     ----
  noteVotes           rcud   ----     ----   ----    ----     ----
  placeSuggestions    rcud   ----     ----   ----    ----     ----
  emergencyContacts   rcud   ----     ----   ----    ----     ----
`;

const [people, ...lines] = TABLE.trim()
  .split('\n')
  .map((line) => line.trim().split(/ +/));

export const PEOPLE = people;

/** `rights` is by person. */
export const PERMISSIONS = lines.map(([row, ...rights]) => ({
  row,
  collection: row.split('/')[0] as any,
  rights: Object.fromEntries(people.map((person, index) => [person, rights[index]])),
}));
