import fs from 'node:fs';
import path from 'node:path';

import {DOMParser} from '@xmldom/xmldom';
import plist from 'plist';

export const resolvePath = (...segments) =>
  path.resolve(__dirname, '../..', ...segments);

export const readText = filePath =>
  fs.readFileSync(resolvePath(filePath), 'utf8');

export const readPlist = filePath => plist.parse(readText(filePath));

export function readXmlElements(filePath, tagName) {
  const xml = new DOMParser().parseFromString(readText(filePath), 'text/xml');
  return Array.from(xml.getElementsByTagName(tagName));
}

/** Returns the files below `directory` whose path matches `pattern`. */
export const findFiles = (directory, pattern) =>
  fs
    .readdirSync(resolvePath(directory), {recursive: true})
    .map(filePath => path.join(directory, filePath))
    .filter(filePath => pattern.test(filePath));
