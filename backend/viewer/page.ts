import { LANGUAGES } from '@licol/domain/common/language';
import { compact } from 'es-toolkit/array';
import { TEXTS } from './texts';

export const language =
  navigator.languages.flatMap((tag) => LANGUAGES.filter((ours) => tag.startsWith(ours)))[0] ?? 'en';
export const texts = TEXTS[language];
export const token = location.hash.slice(1);

document.documentElement.lang = language;
// Two links differ only by their fragment, which a browser does not load again.
addEventListener('hashchange', () => location.reload());

export const element = (id: string) => document.getElementById(id)!;

export type Child = Node | string | false | null | undefined;

/** Text gets onto a page through this or `show` alone, so that what a rider typed is never read as HTML. */
export function tag<Name extends keyof HTMLElementTagNameMap>(
  name: Name,
  className: string,
  ...children: Child[]
) {
  const made = Object.assign(document.createElement(name), { className });
  made.append(...compact(children));
  return made;
}

/** With no text, the element is hidden. */
export function show(id: string, text: string | null | undefined, href?: string) {
  const target = element(id);
  target.hidden = !text;
  // A screen reader would read an alert out again each time it is written.
  if (target.textContent !== text) target.textContent = text ?? '';
  if (href) target.setAttribute('href', href);
  else target.removeAttribute('href');
}

export function showMessage({ title, body, hint }: { title: string; body?: string; hint?: string }) {
  show('message-title', title);
  show('message-body', body);
  show('message-hint', hint);
}
