import regionAliases from './region-aliases.json';
import { listRegions, type Region } from './regions';

/** Comma-separated abbreviations, local names and well-known parts of each region. */
const ALIASES: Record<string, string | undefined> = regionAliases;

const IGNORED_WORDS = ['the', 'and', 'of'];
/** A shorter query occurs inside too many names. */
const MIN_INFIX_LENGTH = 4;

interface IndexEntry {
  region: Region;
  name: string;
  /** The normalized name and aliases. */
  terms: string[];
}

let cachedIndex: IndexEntry[] | null = null;

/** Lowercase words without accents or punctuation: "U.S.A." is "usa". */
function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/\bst\b[. ]+(?=\S)/g, 'saint ')
    .replaceAll('.', '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '')
    .join(' ')
    .replace(/^the /, '');
}

function buildIndex(): IndexEntry[] {
  const entries = listRegions().map((region) => {
    const name = normalizeName(region.name);
    const aliases = ALIASES[region.code]?.split(',').map(normalizeName) ?? [];
    return { region, name, terms: [name, ...aliases] };
  });
  return entries.sort((left, right) => (left.name < right.name ? -1 : 1));
}

function hasWordPrefixes(term: string, query: string): boolean {
  const queryWords = query.split(' ').filter((word) => !IGNORED_WORDS.includes(word));
  return queryWords.length > 0 && queryWords.every((word) => ` ${term}`.includes(` ${word}`));
}

function hasInfix(term: string, query: string): boolean {
  if (query.length < MIN_INFIX_LENGTH) return false;
  return term.replaceAll(' ', '').includes(query.replaceAll(' ', ''));
}

/** Lower is better; -1 is no match. */
function getMatchRank({ region, name, terms }: IndexEntry, query: string): number {
  return [
    terms.includes(query) || region.code.toLowerCase() === query,
    name.startsWith(query),
    terms.some((term) => hasWordPrefixes(term, query)),
    terms.some((term) => hasInfix(term, query)),
  ].indexOf(true);
}

/** The best match first. A blank query lists every region alphabetically. */
export function searchRegions(query: string): Region[] {
  cachedIndex ??= buildIndex();
  const normalizedQuery = normalizeName(query);
  return cachedIndex
    .map((entry, index) => ({ entry, index, rank: getMatchRank(entry, normalizedQuery) }))
    .filter(({ rank }) => rank !== -1)
    .sort((left, right) => left.rank - right.rank || left.index - right.index)
    .map(({ entry }) => entry.region);
}
