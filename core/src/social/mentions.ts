import type { PublicProfile } from '../accounts';

// The "@" must start a word, so that an e-mail address is not a mention.
const MENTION_PATTERN = /(^|[\s(,"“‘])@([\p{L}\p{M}\p{N}_-]*)/gu;

/** An "@name" in a text. `start` is the index of the "@", and `end` is exclusive. */
export interface MentionToken {
  name: string;
  start: number;
  end: number;
}

function findMentionTokens(text: string): MentionToken[] {
  return Array.from(text.matchAll(MENTION_PATTERN), (match) => {
    const [matchedText, separator = '', name = ''] = match;
    return {
      name: name.toLowerCase(),
      start: match.index + separator.length,
      end: match.index + matchedText.length,
    };
  });
}

function getNameWords({ displayName }: PublicProfile): string[] {
  return displayName.toLowerCase().split(/\s+/);
}

/** `name` is a member's handle, or a first name that only one member has. */
function findNamedMember(name: string, members: PublicProfile[]): PublicProfile | undefined {
  const handleMatch = members.find(({ handle }) => handle === name);
  if (handleMatch) return handleMatch;
  const firstNameMatches = members.filter((member) => getNameWords(member)[0] === name);
  return firstNameMatches.length === 1 ? firstNameMatches[0] : undefined;
}

/** The tokens of `text` that name one of `members`. Any other "@name" is plain text. */
export function findMentions(
  text: string,
  members: PublicProfile[],
): (MentionToken & { userId: string })[] {
  return findMentionTokens(text).flatMap((token) => {
    const member = findNamedMember(token.name, members);
    return member ? [{ ...token, userId: member.id }] : [];
  });
}

export function findMentionTokenAt(text: string, cursorIndex: number): MentionToken | undefined {
  return findMentionTokens(text).find(
    ({ start, end }) => start < cursorIndex && cursorIndex <= end,
  );
}

/** The members whose handle, or any word of whose name, starts with the token's name. */
export function suggestMentions(token: MentionToken, members: PublicProfile[]): PublicProfile[] {
  return members.filter((member) =>
    [member.handle, ...getNameWords(member)].some((word) => word.startsWith(token.name)),
  );
}

export function completeMention(text: string, token: MentionToken, member: PublicProfile): string {
  return `${text.slice(0, token.start)}@${member.handle} ${text.slice(token.end).replace(/^ /, '')}`;
}
