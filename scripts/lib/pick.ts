import { fail } from './run';

/** The choices that the command line names, or all of them when it names none. */
export function pickByArguments<T>(
  choices: Record<string, T>,
  names: string[] = process.argv.slice(2),
): [string, T][] {
  const unknown = names.find((name) => !Object.hasOwn(choices, name));
  if (unknown !== undefined) fail(`"${unknown}" is not one of: ${Object.keys(choices).join(', ')}.`);
  return Object.entries(choices).filter(([name]) => names.length === 0 || names.includes(name));
}
