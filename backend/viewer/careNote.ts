import { derivedId } from '@licol/domain/common/derivedId';
import type { LinkNote } from '@licol/domain/sharing/careLink';
import { faultWords } from './careCalls';
import { faultNotice } from './careHorse';
import { words } from './careTexts';
import { tag } from './page';

/** It stays in place while the page is redrawn, and keeps its text until the server has it. */
export function noteForm(horseId: string, send: (path: string, note: LinkNote) => Promise<unknown>) {
  const field = Object.assign(tag('textarea', ''), { id: `note-${horseId}`, required: true });
  const label = Object.assign(tag('label', 'label', words.note), { htmlFor: field.id });
  const button = tag('button', 'button', words.send);
  const fault = faultNotice();
  const form = tag('form', 'part', label, field, fault, button);
  // The id stays until a send succeeds, so that a lost answer makes no second note. `randomUUID` would need HTTPS.
  const newId = () => derivedId(String(Date.now()), String(Math.random()));
  let id = newId();

  async function submit() {
    button.disabled = field.readOnly = fault.hidden = true;
    try {
      await send(`/notes/${id}`, { horseId, notes: field.value });
      form.reset();
      id = newId();
    } catch (error) {
      Object.assign(fault, { hidden: false, textContent: faultWords(error, words.noteNotSaved) });
    }
    button.disabled = field.readOnly = false;
  }

  form.addEventListener('submit', (event) => {
    event.preventDefault();
    void submit();
  });
  addEventListener('beforeunload', (event) => field.value && event.preventDefault());
  return form;
}
