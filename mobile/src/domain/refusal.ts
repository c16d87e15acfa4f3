/** Something that a rule does not allow. The message is the key of the text that explains it. */
export class Refusal extends Error {
  constructor(
    key: string,
    readonly values: Record<string, string | number> = {},
  ) {
    super(key);
    this.name = 'Refusal';
  }
}
