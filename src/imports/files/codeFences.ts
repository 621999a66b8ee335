export interface CodeFence {
  /** The start of the opening line, or -1 if the fence was opened before the text. */
  start: number;
  /** The start of the line after the closing one, or `Infinity` if the fence is not closed. */
  end: number;
  /** The opening run of backticks or tildes. */
  marker: string;
}

/** Any indentation is accepted, since a fence can be inside a list item. */
const FENCE_LINE_PATTERN = /^[ \t]*(`{3,}|~{3,})(.*)\n?/gm;

/** Finds Markdown's fenced code blocks. `openMarker` is that of a fence which `text` starts in. */
export function findCodeFences(text: string, openMarker: string | null): CodeFence[] {
  const fences: CodeFence[] =
    openMarker === null ? [] : [{ start: -1, end: Infinity, marker: openMarker }];
  if (!text.includes('```') && !text.includes('~~~')) {
    return fences;
  }
  for (const match of text.matchAll(FENCE_LINE_PATTERN)) {
    const [line, marker = '', infoString = ''] = match;
    const lastFence = fences[fences.length - 1];
    if (lastFence?.end === Infinity) {
      if (marker.startsWith(lastFence.marker) && infoString.trim() === '') {
        lastFence.end = match.index + line.length;
      }
    } else if (marker.startsWith('~') || !infoString.includes('`')) {
      fences.push({ start: match.index, end: Infinity, marker });
    }
  }
  return fences;
}

/** Returns the fence that a cut at `index` would divide. */
export function findEnclosingFence(fences: CodeFence[], index: number): CodeFence | undefined {
  let low = 0;
  let high = fences.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((fences[middle]?.end ?? Infinity) <= index) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  const fence = fences[low];
  return fence !== undefined && fence.start < index ? fence : undefined;
}
