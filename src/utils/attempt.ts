/** The outcome of a step that can fail for a reason that the user should read. */
export type Attempt<T = void> = { ok: true; value: T } | Failure;

export interface Failure {
  ok: false;
  message: string;
}

export function succeed<T>(value: T): Attempt<T> {
  return { ok: true, value };
}

export function fail(message: string): Failure {
  return { ok: false, message };
}
