export const safetyTables = [
  `CREATE TABLE unsent_positions (account_id TEXT NOT NULL, session_id TEXT NOT NULL, at TEXT NOT NULL,
     lat REAL NOT NULL, lng REAL NOT NULL, PRIMARY KEY (session_id, at)) WITHOUT ROWID`,
];

/** `column` holds one alarm as the first version stored it, whose SMS went to every contact. */
function upgradedAlarm(table: string, column: string) {
  const contacts = `FROM records WHERE account_id = ${table}.account_id AND collection = 'emergencyContacts'`;
  return `json_set(${column},
    '$.kind', 'fall',
    '$.token', substr(${column} ->> 'url', -32),
    '$.display', iif(${column} ->> 'aside', 'bar', 'card'),
    '$.expiresAt', iif(${column} ->> '$.answer.raisedAt' IS NULL, NULL, (${column} ->> 'deadline') + 12 * 3600000),
    '$.answer.numbers', json((SELECT json_group_object(records.id, record ->> 'phoneE164') ${contacts})),
    '$.textedTo', json((SELECT json_group_array(record ->> 'phoneE164') ${contacts} AND ${column} ->> 'composer' = 'opened')))`;
}

/** The one alarm and the one live share each become a list. A share that has ended lives on in its job alone. */
export const safetyChanges = [
  `DELETE FROM saved_values WHERE key IN ('fallAlarm', 'liveShare') AND (value = 'null' OR value ->> 'ended')`,
  `UPDATE saved_values SET key = 'liveShares', value = json_array(json_set(value, '$.wanted', json('true')))
   WHERE key = 'liveShare'`,
  `UPDATE saved_values SET key = 'alarms', value = json_array(${upgradedAlarm('saved_values', 'value')})
   WHERE key = 'fallAlarm'`,
  `UPDATE outbox SET payload = ${upgradedAlarm('outbox', 'payload')} WHERE kind = 'fallAlarm'`,
];
