export const CODE_LENGTH = 6;

/** Returns the digits of a typed code, or the code inside a pasted sentence. */
export function parseCode(text: string): string {
  const embeddedCode = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0];
  return (embeddedCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
