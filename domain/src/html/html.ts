const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** Markup that `html` inserts without escaping. */
export interface Html {
  markup: string;
}

export type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

function renderValue(value: HtmlValue | undefined): string {
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  if (typeof value === 'string') return escapeHtml(value);
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every string. Null and false render nothing. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: parts.map((part, index) => part + renderValue(values[index])).join('') };
}
