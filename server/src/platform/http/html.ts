import { micromark } from 'micromark';

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is safe to send. Only `html` and `renderMarkdown` make it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | Html[] | string | number | null | false;

/** A template tag that escapes every value that is not `Html`. Null and false render nothing. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}

/** Raw HTML in `markdown` is shown as text, and links with unsafe protocols are dropped. */
export function renderMarkdown(markdown: string): Html {
  return { markup: micromark(markdown) };
}

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (typeof value === 'object') {
    return value.markup;
  }
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}
