import { escape } from 'es-toolkit/string';

interface Html {
  markup: string;
}

export type Content = Html | string | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') return escape(content);
  return 'markup' in content ? content.markup : content.map(render).join('');
}

/** Escapes every string put into it, so that a rider's text stays text. */
export const markup = (parts: TemplateStringsArray, ...contents: Content[]): Html => ({
  markup: parts.map((part, index) => part + render(contents[index])).join(''),
});
