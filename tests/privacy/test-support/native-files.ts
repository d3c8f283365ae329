import fs from 'node:fs';
import path from 'node:path';

/** The text of every file below `directory` whose relative, slash-separated path matches. */
export function readMatchingFiles(directory: string, pathPattern: RegExp): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => pathPattern.test(relativePath.replaceAll(path.sep, '/')))
    .map((relativePath) => fs.readFileSync(path.join(directory, relativePath), 'utf8'));
}

/** The distinct values of the first capture group, sorted. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}

/** Applies the manifest merger's rule for permissions: their union, minus `tools:node="remove"`. */
export function mergePermissions(manifests: string[]): string[] {
  const elements = manifests.join('\n').match(/<uses-permission[^>]*>/g) ?? [];
  const listNames = (selectedElements: string[]) =>
    listMatches(selectedElements.join('\n'), /android:name="(?:android\.permission\.)?([^"]+)"/g);
  const removedNames = listNames(elements.filter((element) => element.includes('node="remove"')));
  return listNames(elements).filter((name) => !removedNames.includes(name));
}

/** Removes the whitespace between XML elements. */
export function compactXml(xml: string): string {
  return xml.replace(/>\s+</g, '><');
}
