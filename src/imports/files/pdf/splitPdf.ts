import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { FileError } from '../fileError';
import { getChunkPath, type Preparation, type PreparedChunk } from '../preparation';
import { loadPdf } from './loadPdf';
import { flattenPageTree, getCatalog, type PageTree } from './pdfPages';
import { ResourcePruner } from './pdfResources';
import {
  FILE_OVERHEAD_BYTE_COUNT,
  measureObject,
  serializeInBlocks,
  type PdfObjects,
} from './pdfWriter';

const LOADED_FRACTION = 0.4;
const PLANNED_FRACTION = 0.6;

interface ChunkPlan {
  firstPageIndex: number;
  pageRefs: PDFRef[];
  objects: PdfObjects;
  /** An upper bound on the size of the file. */
  byteCount: number;
}

function listChildren(object: PDFObject): PDFObject[] {
  if (object instanceof PDFStream) {
    // An indirect Length becomes direct.
    object.updateDict();
    return object.dict.values();
  }
  if (object instanceof PDFDict) {
    return object.values();
  }
  return object instanceof PDFArray ? object.asArray() : [];
}

/** Assigns consecutive pages, with the objects that they need, to chunks. */
class ChunkPlanner {
  readonly catalogRef: PDFRef;
  readonly pageTree: PageTree;
  private readonly context: PDFContext;
  private readonly pagesRef: PDFRef;
  private readonly resourcePruner = new ResourcePruner();

  constructor(context: PDFContext) {
    this.context = context;
    this.pagesRef = context.nextRef();
    this.pageTree = flattenPageTree(context, this.pagesRef);
    this.catalogRef = context.register(
      context.obj({
        Type: 'Catalog',
        Pages: this.pagesRef,
        // Without it, hidden layers would show.
        OCProperties: getCatalog(context).get(PDFName.of('OCProperties')),
      }),
    );
  }

  createPlan(firstPageIndex: number): ChunkPlan {
    const plan: ChunkPlan = { firstPageIndex, pageRefs: [], objects: new Map(), byteCount: 0 };
    const rootNode = this.context.obj({ Type: 'Pages', Kids: [], Count: 1_000_000 });
    const { objects, byteCount } = this.collectNewObjects(plan, this.catalogRef);
    const overhead = FILE_OVERHEAD_BYTE_COUNT + measureObject(this.pagesRef, rootNode);
    return { ...plan, objects, byteCount: byteCount + overhead };
  }

  /** Returns `false`, and leaves `plan` unchanged, if the page would exceed `maxByteCount`. */
  addPage(plan: ChunkPlan, pageRef: PDFRef, maxByteCount: number): boolean {
    const { objects, byteCount } = this.collectNewObjects(plan, pageRef);
    const newByteCount = plan.byteCount + byteCount + `${pageRef} `.length;
    if (newByteCount > maxByteCount) {
      return false;
    }
    objects.forEach((object, ref) => plan.objects.set(ref, object));
    plan.pageRefs.push(pageRef);
    plan.byteCount = newByteCount;
    return true;
  }

  listObjects({ objects, pageRefs }: ChunkPlan): PdfObjects {
    const rootNode = this.context.obj({ Type: 'Pages', Kids: pageRefs, Count: pageRefs.length });
    return new Map(objects).set(this.pagesRef, rootNode);
  }

  /** Links to other pages are not followed. A reference to an absent object means null in PDF. */
  private collectNewObjects(plan: ChunkPlan, rootRef: PDFRef) {
    const objects: PdfObjects = new Map();
    const stack: PDFObject[] = [rootRef];
    let byteCount = 0;
    for (let item = stack.pop(); item !== undefined; item = stack.pop()) {
      if (!(item instanceof PDFRef)) {
        listChildren(item).forEach(child => stack.push(child));
        continue;
      }
      const object = this.context.lookup(item);
      const isOtherPage = item !== rootRef && this.pageTree.nodeRefs.has(item);
      if (object && !isOtherPage && !objects.has(item) && !plan.objects.has(item)) {
        this.resourcePruner.pruneResources(object);
        objects.set(item, object);
        byteCount += measureObject(item, object);
        stack.push(object);
      }
    }
    return { objects, byteCount };
  }
}

async function planChunks(
  preparation: Preparation,
  planner: ChunkPlanner,
  maxByteCount: number,
): Promise<ChunkPlan[]> {
  const { pageRefs } = planner.pageTree;
  let plan = planner.createPlan(0);
  const plans = [plan];
  for (const [index, pageRef] of pageRefs.entries()) {
    if (!planner.addPage(plan, pageRef, maxByteCount)) {
      plan = planner.createPlan(index);
      plans.push(plan);
      if (!planner.addPage(plan, pageRef, maxByteCount)) {
        throw new FileError('pageTooLarge', `Page ${index + 1} exceeds ${maxByteCount} bytes`);
      }
    }
    await preparation.completeStep(
      LOADED_FRACTION + ((PLANNED_FRACTION - LOADED_FRACTION) * index) / pageRefs.length,
    );
  }
  return plans;
}

/** Writes the input as PDFs of consecutive pages, each of at most `maxByteCount` bytes. */
export async function splitPdf(
  preparation: Preparation,
  maxByteCount: number,
): Promise<PreparedChunk[]> {
  const planner = new ChunkPlanner(await loadPdf(preparation, LOADED_FRACTION));
  const plans = await planChunks(preparation, planner, maxByteCount);
  const totalByteCount = plans.reduce((sum, plan) => sum + plan.byteCount, 0);
  const chunks: PreparedChunk[] = [];
  let writtenByteCount = 0;
  for (const [index, plan] of plans.entries()) {
    const path = getChunkPath(preparation, index);
    let byteSize = 0;
    for (const block of serializeInBlocks(planner.listObjects(plan), planner.catalogRef)) {
      await preparation.fileSystem.appendBytes(path, block);
      byteSize += block.length;
      writtenByteCount += block.length;
      await preparation.completeStep(
        PLANNED_FRACTION + ((1 - PLANNED_FRACTION) * writtenByteCount) / totalByteCount,
      );
    }
    chunks.push({
      path,
      byteSize,
      characterCount: null,
      pageFrom: plan.firstPageIndex + 1,
      pageTo: plan.firstPageIndex + plan.pageRefs.length,
    });
  }
  return chunks;
}
