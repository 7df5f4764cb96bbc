@import './style.css';

:root {
  --line: #e2e8f0;
  --warning: #b45309;
  --warning-tint: #fffbeb;
}

.day,
.horses,
.horse,
.horse > *,
.part {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.horse .part {
  gap: 8px;
}
.day {
  width: 100%;
  max-width: 620px;
  margin: 0 auto;
  padding: 20px 16px 40px;
}
.day h1::first-letter {
  text-transform: uppercase;
}
.horse {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: white;
}
.horse h2 {
  font-size: 28px;
  font-style: italic;
  line-height: 1.15;
}
.horse strong {
  color: var(--ink);
  font-size: 17px;
  font-weight: 900;
}
.part {
  padding-top: 14px;
  border-top: 1px solid var(--hairline);
}
.lines {
  display: grid;
  flex: 1;
  white-space: pre-line;
}
.caption {
  color: var(--ink);
  font-weight: 700;
}

.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warning-tint);
  color: var(--warning);
  font-weight: 700;
}
.notice.fault {
  background: var(--danger-tint);
  color: var(--danger);
}
.stale {
  position: sticky;
  top: 8px;
  z-index: 1;
  box-shadow: var(--shadow);
}

button,
textarea {
  border: 0;
  font: inherit;
}
button:enabled {
  cursor: pointer;
}
.button:disabled,
.row:active {
  opacity: 0.7;
}
textarea {
  min-height: 88px;
  padding: 12px 16px;
  border: 1.5px solid var(--line);
  border-radius: 18px;
  background: var(--page);
  color: var(--ink);
  /* An iPhone zooms in on anything smaller. */
  font-size: 16px;
  resize: vertical;
}

.row {
  --tone: var(--subtle);
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 12px;
  border-radius: 18px;
  background: var(--page);
  color: var(--body);
  text-align: left;
  text-decoration: none;
}
.row .label {
  color: var(--tone);
}
.row.due {
  --tone: var(--warning);
}
.row.missed {
  --tone: var(--danger);
}
.row.given {
  --tone: var(--success);
  background: var(--success-tint);
}
.row .button {
  flex: none;
  min-height: 48px;
  padding-inline: 14px;
}
.tick {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border: 3px solid var(--tone);
  border-radius: 50%;
}
.given .tick {
  background: var(--tone);
}
.given .tick::before {
  content: '';
  width: 10px;
  height: 18px;
  margin-top: -4px;
  border: solid white;
  border-width: 0 4px 4px 0;
  transform: rotate(45deg);
}
.skipped .tick::before {
  content: '';
  width: 16px;
  border-top: 3px solid var(--tone);
}
