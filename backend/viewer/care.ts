import { localTime, SECOND } from '@licol/domain/common/time';
import type { LinkTick } from '@licol/domain/sharing/careLink';
import type { CarePage, PageHorse } from '@licol/domain/sharing/carePage';
import { callServer, faultWords, Refusal } from './careCalls';
import { doseId, horseParts, isTickedHere, type Attempt } from './careHorse';
import { noteForm } from './careNote';
import { dayWords, momentWords, words } from './careTexts';
import { element, show, showMessage, tag, texts } from './page';

const REFRESH_EVERY = 10 * SECOND;

const attempts = new Map<string, Attempt>();
const cards = new Map<string, { card: HTMLElement; parts: HTMLElement; drawn?: string }>();
let page: CarePage | undefined;
let [lastAsked, lastTaken] = [0, 0];

function drawHorse(horse: PageHorse, shown: CarePage) {
  if (!cards.has(horse.id)) {
    const parts = tag('div', '');
    cards.set(horse.id, { parts, card: tag('section', 'horse', parts, noteForm(horse.id, exchange)) });
  }
  const entry = cards.get(horse.id)!;
  const state = JSON.stringify([
    horse,
    shown.today,
    [...attempts.values()].filter(({ horseId }) => horseId === horse.id),
  ]);
  if (entry.drawn !== state)
    entry.parts.replaceChildren(
      ...horseParts(horse, shown, { attempts, onTick: (attempt) => void tick(attempt) }),
    );
  entry.drawn = state;
  return entry.card;
}

function showOnly(message: Parameters<typeof showMessage>[0] | null) {
  element('message').hidden = !message;
  element('day').hidden = !!message;
  if (message) showMessage(message);
}

function draw() {
  if (!page) return;
  const { today, firstDay, lastDay, horses } = page;
  if (horses.length === 0)
    return showOnly(today < firstDay ? words.notYet(dayWords(firstDay)) : words.noHorses);
  showOnly(null);
  show('today', dayWords(today));
  show('intro', words.intro(page.name, page.ownerName));
  show('terms', words.terms(dayWords(lastDay)));
  const focusedId = document.activeElement?.id;
  const drawn = horses.map((horse) => drawHorse(horse, page!));
  const list = element('horses');
  // Moving a card would close the keyboard on a note being typed.
  if (drawn.length !== list.children.length || drawn.some((card, index) => card !== list.children[index]))
    list.replaceChildren(...drawn);
  if (focusedId) document.getElementById(focusedId)?.focus({ preventScroll: true });
}

/** An answer that a later one has overtaken is dropped. */
async function exchange(path?: string, body?: object) {
  const asked = ++lastAsked;
  const answer = await callServer(path, body);
  if (asked < lastTaken && !body) return;
  // A read that left while this write travelled may not hold it.
  lastTaken = body ? ++lastAsked : asked;
  page = answer;
  // A tick whose answer was lost may have been saved all the same.
  for (const dose of page.horses.flatMap(({ doses }) => doses))
    if (attempts.get(doseId(dose))?.isGiven === isTickedHere(dose)) attempts.delete(doseId(dose));
  show('freshness', words.fresh(localTime(page.readAt, page.zone).time));
  show('stale', null);
  draw();
}

async function tick(attempt: Attempt) {
  const id = doseId(attempt.dose);

  attempts.set(id, attempt);
  draw();
  const { treatmentId, day, time, dose } = attempt.dose;
  try {
    await exchange('/doses', { treatmentId, day, time, dose, isGiven: attempt.isGiven } satisfies LinkTick);
    attempts.delete(id);
  } catch (error) {
    attempts.set(id, { ...attempt, fault: faultWords(error, words.tickNotSaved) });
    void refresh();
  }
  draw();
}

async function refresh() {
  const takenBefore = lastTaken;
  try {
    await exchange();
  } catch (error) {
    const isGone = error instanceof Refusal && error.code === 'not_found';
    if (isGone) page = undefined;
    else if (lastTaken > takenBefore) return;
    show('freshness', page && words.offline);
    if (page) show('stale', words.stale(momentWords(page.readAt, page.zone)));
    else showOnly(isGone ? words.gone : words.unreachable);
  }
}

const refreshIfSeen = () => void (document.hidden || refresh());

showOnly(texts.connecting);
void refresh();
setInterval(refreshIfSeen, REFRESH_EVERY);
for (const event of ['visibilitychange', 'online', 'offline']) addEventListener(event, refreshIfSeen);
