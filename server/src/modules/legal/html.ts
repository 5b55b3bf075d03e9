/** Markup that is safe to embed without escaping. */
export class Html {
  constructor(readonly source: string) {}
}

type Content = string | Html | Content[] | undefined;

function serializeContent(content: Content): string {
  if (content === undefined) return '';
  if (content instanceof Html) return content.source;
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return content.replaceAll(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Html {
  return new Html(String.raw({ raw: literals }, ...contents.map(serializeContent)));
}
