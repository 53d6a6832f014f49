/**
 * Something asked of the server that it will not do, with one sentence saying why. A route answers it as
 * `{error, message}`, and a command prints it. Thrown inside a write, it undoes that whole write.
 */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export const invalid = (message: string): Refusal => new Refusal(400, 'invalid', message);
export const notFound = (message: string): Refusal => new Refusal(404, 'not_found', message);
export const conflict = (message: string): Refusal => new Refusal(409, 'conflict', message);
