import escapeHtml from 'escape-html';

/** HTML that is safe to insert as it is. Only `markup` makes one from text. */
export interface Markup {
  html: string;
}

type Content = string | number | false | Markup | readonly Content[];

function render(content: Content): string {
  if (content === false) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'html' in content ? content.html : content.map(render).join('');
}

/** A template in which every inserted string is escaped, so that users' text stays text. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { html: parts.map((part, index) => part + render(contents[index] ?? false)).join('') };
}
