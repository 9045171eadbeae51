/** A reason not to start that the operator can mend. It is printed without a stack. */
export class StartError extends Error {}

export function exitOnStartError(error: unknown): never {
  if (!(error instanceof StartError)) throw error;
  console.error(error.message);
  process.exit(1);
}
