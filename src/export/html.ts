import escapeHtml from 'escape-html';

/** Markup that `html` has already escaped. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | readonly Html[] | false | undefined;

function serializeValue(value: HtmlValue): string {
  if (value === false || value === undefined) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string, so that user text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index]));
  return { markup: parts.join('') };
}
