// A setting is declared once, and that gives it a flag, a SATCHEL_* variable and a check at start.
import type { Command } from 'commander';
import { z } from 'zod';

interface Setting<Schema extends z.ZodType = z.ZodType> {
  /** What the help calls the flag's value. Null for a flag that takes none. */
  value: string | null;
  about: string;
  /** Is given the text, or undefined. Its messages must not repeat the text: it may be a secret. */
  schema: Schema;
}

type Declared = Record<string, Setting>;
export type SettingsOf<All extends Declared> = {
  [Name in keyof All]: z.output<All[Name]['schema']>;
};

export const setting = <Schema extends z.ZodType>(value: string, about: string, schema: Schema) =>
  ({ value, about, schema }) satisfies Setting;

export const toggle = (about: string) => ({
  value: null,
  about,
  schema: z.stringbool('Give true or false.').default(false),
});

export function wholeNumber(min: number, max: number) {
  const fits = (text: string) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  return z.string().refine(fits, `Give a number from ${min} to ${max}.`).transform(Number);
}

const flagOf = (name: string) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
const variableOf = (name: string) => `SATCHEL_${name.replace(/[A-Z]/g, '_$&').toUpperCase()}`;

/** Gives `command` the settings. Its action finds them among its options, checked. */
export function withSettings(command: Command, declared: Declared): Command {
  for (const [name, { value, about, schema }] of Object.entries(declared)) {
    const usual = value && schema.safeParse(undefined).data;
    const notes = [variableOf(name), usual ? `default ${String(usual)}` : []].flat().join(', ');
    command.option(value ? `${flagOf(name)} <${value}>` : flagOf(name), `${about} (${notes})`);
  }
  return command.hook('preAction', () => {
    const problems = Object.entries(declared).flatMap(([name, { schema }]) => {
      const given = command.getOptionValue(name) ?? (process.env[variableOf(name)] || undefined);
      const { data, error } = schema.safeParse(given === undefined ? given : String(given));
      command.setOptionValue(name, data);
      const problem = given === undefined ? 'This is required.' : error?.issues[0]?.message;
      return error ? [`${flagOf(name)} (${variableOf(name)}): ${problem}`] : [];
    });
    if (problems.length > 0) throw new Error(problems.join('\n       '));
  });
}

/** A misspelt variable would otherwise leave its setting at the default without a word. */
export function unknownVariables(declared: Declared): string[] {
  const known = Object.keys(declared).map(variableOf);
  return Object.keys(process.env).filter((name) => /^SATCHEL_/.test(name) && !known.includes(name));
}
