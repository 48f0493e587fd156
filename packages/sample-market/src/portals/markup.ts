const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Makes a value safe as the text or an attribute of HTML or XML. */
export const escaped = (value: string | number): string => String(value).replace(/[&<>"]/g, (mark) => ENTITIES[mark]!);

/** Elements in the order given. Null leaves one out. */
export function elements(values: Record<string, string | number | null>): string {
  return Object.entries(values)
    .map(([name, value]) => (value === null ? '' : `<${name}>${escaped(value)}</${name}>`))
    .join('');
}

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';
