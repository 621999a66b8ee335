import { PDFArray, PDFDict, PDFName, PDFPageLeaf, PDFRef, type PDFContext } from '@cantoo/pdf-lib';
import { FileError } from '../fileError';

export interface PageTree {
  /** In reading order. */
  pageRefs: PDFRef[];
  /** The catalog, the pages and the nodes between them. */
  nodeRefs: Set<PDFRef>;
}

const INHERITED_KEYS = PDFPageLeaf.InheritableEntries.map(name => PDFName.of(name));

/**
 * Lists the pages, gives each the attributes that it inherits, and makes `parentRef` its parent.
 * Unlike the library's own traversal, it throws on a missing page instead of leaving it out.
 */
export function flattenPageTree(context: PDFContext, parentRef: PDFRef): PageTree {
  const pageRefs: PDFRef[] = [];
  const nodeRefs = new Set<PDFRef>();

  function visitNode(ref: unknown, parent: PDFDict | null): void {
    const node = ref instanceof PDFRef ? context.lookup(ref) : undefined;
    if (!(ref instanceof PDFRef) || !(node instanceof PDFDict)) {
      throw new FileError('unreadable', `Page tree node ${ref} is not a dictionary`);
    }
    for (const key of INHERITED_KEYS) {
      const value = node.get(key) ?? parent?.get(key);
      if (value !== undefined) {
        node.set(key, value);
      }
    }
    const children = node.lookup(PDFName.of('Kids'));
    if (children instanceof PDFArray && nodeRefs.has(ref)) {
      throw new FileError('unreadable', `Page tree node ${ref} occurs twice`);
    }
    nodeRefs.add(ref);
    if (children instanceof PDFArray) {
      children.asArray().forEach(childRef => visitNode(childRef, node));
    } else {
      node.set(PDFName.Parent, parentRef);
      pageRefs.push(ref);
    }
  }

  visitNode(getCatalog(context).get(PDFName.of('Pages')), null);
  if (pageRefs.length === 0) {
    throw new FileError('unreadable', 'The PDF has no pages');
  }
  if (context.trailerInfo.Root instanceof PDFRef) {
    nodeRefs.add(context.trailerInfo.Root);
  }
  return { pageRefs, nodeRefs };
}

export function getCatalog(context: PDFContext): PDFDict {
  const catalog = context.lookup(context.trailerInfo.Root);
  if (!(catalog instanceof PDFDict)) {
    throw new FileError('unreadable', 'The PDF has no catalog');
  }
  return catalog;
}
