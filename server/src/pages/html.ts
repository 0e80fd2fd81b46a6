import escapeHtml from 'escape-html';

export type Html = { readonly markup: string };
type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === false || content === null || content === undefined) return '';
  return typeof content === 'object' ? content.markup : escapeHtml(String(content));
}

/** Markup in which every value is escaped, unless it came from `html` itself. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return {
    markup: parts.map((part, index) => part.replace(/\s+/g, ' ') + render(values[index])).join(''),
  };
}
