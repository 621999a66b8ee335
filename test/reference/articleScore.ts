import { renderVisibleText } from '../renderMarkdown';
import type { LabelledPage } from './articleData';

const SHINGLE_LENGTH = 4;

/** Returns every run of 4 words, or one shorter run if `text` has fewer words. */
function listShingles(text: string) {
  const words = text.match(/[\p{L}\p{N}_]+/gu) ?? [];
  return words
    .slice(0, Math.max(1, words.length - SHINGLE_LENGTH + 1))
    .map((_, index) => words.slice(index, index + SHINGLE_LENGTH).join(' '));
}

/** `precision` is `NaN` for an empty output. */
function scorePage(expectedText: string, markdown: string) {
  const expectedShingles = listShingles(expectedText);
  const actualShingles = listShingles(renderVisibleText(markdown));
  const unmatchedCounts = new Map<string, number>();
  for (const shingle of expectedShingles) {
    unmatchedCounts.set(shingle, (unmatchedCounts.get(shingle) ?? 0) + 1);
  }
  let matchCount = 0;
  for (const shingle of actualShingles) {
    const unmatchedCount = unmatchedCounts.get(shingle) ?? 0;
    if (unmatchedCount > 0) {
      unmatchedCounts.set(shingle, unmatchedCount - 1);
      matchCount += 1;
    }
  }
  return {
    precision: matchCount / actualShingles.length,
    recall: matchCount / expectedShingles.length,
  };
}

function getMean(values: number[]) {
  const definedValues = values.filter(value => !Number.isNaN(value));
  return definedValues.reduce((sum, value) => sum + value, 0) / definedValues.length;
}

/** `outputs` holds the Markdown of each page, in the order of `pages`. */
export function scorePages(pages: LabelledPage[], outputs: string[]) {
  const scores = pages.map((page, index) => scorePage(page.expectedText, outputs[index] ?? ''));
  const precision = getMean(scores.map(score => score.precision));
  const recall = getMean(scores.map(score => score.recall));
  return { precision, recall, f1: (2 * precision * recall) / (precision + recall) };
}
