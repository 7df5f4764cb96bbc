import { LANGUAGES } from '@licol/domain/common/language';
import { TEXTS } from './texts';

export const language =
  navigator.languages.flatMap((tag) => LANGUAGES.filter((ours) => tag.startsWith(ours)))[0] ?? 'en';
export const texts = TEXTS[language];
export const token = location.hash.slice(1);

document.documentElement.lang = language;
// Two links differ only by their fragment, which a browser does not load again.
addEventListener('hashchange', () => location.reload());

export const element = (id: string) => document.getElementById(id)!;

/** The one way text gets onto the page, so a rider's name is never read as HTML. With none, the element is hidden. */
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
