/** Markup that is safe to insert into a document as it is. */
export interface Html {
  readonly markup: string;
}

/** Null and false render nothing, which allows `${condition && html`…`}`. */
type HtmlValue = Html | string | number | null | false | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value except `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + renderValue(values[index] ?? null));
  return { markup: parts.join('') };
}

/** Exempts `markup` from escaping. It must contain no user input. */
export function trustMarkup(markup: string): Html {
  return { markup };
}
