import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  decodePDFRawStream,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { latin1toString } from '@exodus/bytes/single-byte.js';

/** The kinds of resource that can be large. Content selects each by its name. */
const PRUNED_CATEGORIES = ['XObject', 'Font', 'Pattern', 'Shading'].map(name => PDFName.of(name));

/** It also matches inside strings and inline images, which only keeps more resources. */
const NAME_PATTERN = /\/[^\0\t\n\f\r ()<>[\]{}/%]+/g;

function decodeName(token: string): string {
  return token
    .slice(1)
    .replace(/#([\da-f]{2})/gi, (_, hexCode) => String.fromCharCode(parseInt(hexCode, 16)));
}

/** Returns `null` if the stream cannot be decoded. */
function readNames(stream: PDFObject | undefined): string[] | null {
  if (!(stream instanceof PDFRawStream) || stream.dict.has(PDFName.of('DecodeParms'))) {
    return null;
  }
  try {
    const tokens = latin1toString(decodePDFRawStream(stream).decode()).match(NAME_PATTERN);
    return [...new Set(tokens)].map(decodeName);
  } catch {
    return null;
  }
}

function listContentStreams(page: PDFDict): Array<PDFObject | undefined> {
  const contents = page.lookup(PDFName.Contents);
  if (contents instanceof PDFArray) {
    return contents.asArray().map(element => page.context.lookup(element));
  }
  return contents === undefined ? [] : [contents];
}

/** A form or a Type 3 font without resources of its own uses those of its page. */
function listDependentStreams(resource: PDFObject | undefined): Array<PDFObject | undefined> {
  const dictionary = resource instanceof PDFRawStream ? resource.dict : resource;
  if (!(dictionary instanceof PDFDict) || dictionary.has(PDFName.Resources)) {
    return [];
  }
  const glyphs = dictionary.lookup(PDFName.of('CharProcs'));
  if (glyphs instanceof PDFDict) {
    return glyphs.values().map(glyph => dictionary.context.lookup(glyph));
  }
  return dictionary.lookup(PDFName.of('Subtype')) === PDFName.of('Form') ? [resource] : [];
}

/**
 * Many PDFs give all pages one Resources dictionary, which would put every image in every chunk.
 * This replaces it with one that lists only what the content names.
 */
export class ResourcePruner {
  private readonly prunedObjects = new Set<PDFObject>();
  private readonly keysByCategory = new Map<PDFDict, Map<string, PDFName>>();

  /** Does nothing unless `object` is a page, a form or a pattern. */
  pruneResources(object: PDFObject): void {
    const owner = object instanceof PDFRawStream ? object.dict : object;
    if (!(owner instanceof PDFDict) || this.prunedObjects.has(object)) {
      return;
    }
    const resources = owner.lookup(PDFName.Resources);
    const isPage = owner.has(PDFName.Parent);
    if (resources instanceof PDFDict && (isPage || object instanceof PDFRawStream)) {
      this.prunedObjects.add(object);
      const streams = object instanceof PDFRawStream ? [object] : listContentStreams(owner);
      owner.set(PDFName.Resources, this.selectUsedResources(resources, streams));
    }
  }

  private selectUsedResources(
    resources: PDFDict,
    contentStreams: Array<PDFObject | undefined>,
  ): PDFDict {
    const usedResources = resources.clone();
    const categories = PRUNED_CATEGORIES.flatMap(categoryKey => {
      const category = resources.lookup(categoryKey);
      if (!(category instanceof PDFDict)) {
        return [];
      }
      const usedCategory = PDFDict.withContext(resources.context);
      usedResources.set(categoryKey, usedCategory);
      return [{ category, usedCategory }];
    });
    const streams = new Set(contentStreams);
    for (const stream of streams) {
      const names = readNames(stream);
      if (names === null) {
        return resources;
      }
      for (const { category, usedCategory } of categories) {
        for (const [key, value] of this.findEntries(category, names)) {
          usedCategory.set(key, value);
          listDependentStreams(category.lookup(key)).forEach(dependent => streams.add(dependent));
        }
      }
    }
    return usedResources;
  }

  /** The index keeps the time linear when thousands of pages share `category`. */
  private findEntries(category: PDFDict, names: string[]): Array<[PDFName, PDFObject]> {
    const keysByName =
      this.keysByCategory.get(category) ??
      new Map(category.keys().map(key => [key.decodeText(), key]));
    this.keysByCategory.set(category, keysByName);
    return names.flatMap(name => {
      const key = keysByName.get(name);
      const value = key && category.get(key);
      return key && value ? [[key, value]] : [];
    });
  }
}
