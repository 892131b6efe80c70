import type { InviteKind } from '@/queries/invites';

export interface ParsedInvite {
  code: string;
  /** Known only when the text holds a link. */
  kind?: InviteKind;
}

const CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{10}$/;
const LINK_PATTERN = /\/(team-)?invite\/((?:[0-9a-z-]|%20)+)/i;
const SEPARATOR_PATTERN = /[\s\u200b-\u200f\u2010-\u2015-]|%20/g;
const GROUP_LENGTH = 5;

/** Returns the canonical Crockford base32 form of `text`, or null if it is not a code. */
function normaliseCode(text: string): string | null {
  const code = text
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}

/** Words such as "volleyball" normalise to a code too. They score 0, and a phone number scores 1. */
function scoreCandidate(candidate: string): number {
  const hasLetter = /[a-z]/i.test(candidate);
  const isCanonical = CODE_PATTERN.test(candidate);
  if (!hasLetter) return 1;
  return (/\d/.test(candidate) ? 2 : 0) + (isCanonical ? 2 : 0);
}

function findCodeInMessage(message: string): string | null {
  const words = message.split(/[^0-9a-z]+/i);
  const [bestCandidate] = words
    .map((word, index) => (word.length === GROUP_LENGTH ? word + (words[index + 1] ?? '') : word))
    .filter((candidate) => normaliseCode(candidate) !== null && scoreCandidate(candidate) > 0)
    .sort((first, second) => scoreCandidate(second) - scoreCandidate(first));
  return bestCandidate === undefined ? null : normaliseCode(bestCandidate);
}

/** Returns the invite of the link that `text` contains. */
export function parseInviteLink(text: string): Required<ParsedInvite> | null {
  const [, teamPrefix, typedCode = ''] = LINK_PATTERN.exec(text) ?? [];
  const code = normaliseCode(typedCode);
  return code ? { code, kind: teamPrefix ? 'team' : 'tournament' } : null;
}

/** Finds the invite in a typed code, a link, or a message that contains either. */
export function parseInvite(text: string): ParsedInvite | null {
  // NFKC maps the full-width characters of East Asian keyboards to ASCII.
  const plainText = text.normalize('NFKC');
  const code = normaliseCode(plainText) ?? findCodeInMessage(plainText);
  return parseInviteLink(plainText) ?? (code ? { code } : null);
}

/** "K7M2Q X9PDA". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`;
}
