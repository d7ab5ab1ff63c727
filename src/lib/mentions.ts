// At the start or after a space, so that an email address opens no list.
const trailing = /(?<=^|\s)[@＠]([^@＠\n]{0,64})$/;

/** What follows an `@` at the end of the text, unless it is a name that was already chosen. */
export function mentionBeingTyped(body: string, chosen: { name: string }[]): string | null {
  const typed = trailing.exec(body)?.[1];
  return typed === undefined || chosen.some(({ name }) => typed.startsWith(`${name} `))
    ? null
    : typed;
}

export const withMention = (body: string, name: string) =>
  body.replace(trailing, () => `@${name} `);

/** Those whose names have not been deleted from the text again. */
export const stillMentioned = <Person extends { name: string }>(body: string, chosen: Person[]) =>
  chosen.filter(({ name }) => body.includes(`@${name}`));
