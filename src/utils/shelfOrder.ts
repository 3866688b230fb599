import type {Item} from '../types/api';

/** Compares by code point. `localeCompare` would reorder the server's sort keys. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function compareShelfOrder(left: Item, right: Item): number {
  return compareText(left.normalizedCallNumber, right.normalizedCallNumber);
}

type SubsequenceNode = {item: Item; previous: SubsequenceNode | undefined};

/** Returns the index of the first of the sorted `nodes` whose item sorts after `item`. */
function findUpperBound(nodes: readonly SubsequenceNode[], item: Item): number {
  let lowIndex = 0;
  let highIndex = nodes.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareShelfOrder(nodes[middleIndex]!.item, item) <= 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Returns a longest non-decreasing subsequence of `items`, in O(n log n). */
export function findLongestOrderedSubsequence(items: readonly Item[]): Item[] {
  // tails[i] ends the subsequence of length i + 1 that has the lowest last call number.
  const tails: SubsequenceNode[] = [];
  for (const item of items) {
    const index = findUpperBound(tails, item);
    tails[index] = {item, previous: tails[index - 1]};
  }
  const subsequence: Item[] = [];
  for (let node = tails.at(-1); node; node = node.previous) {
    subsequence.push(node.item);
  }
  return subsequence.reverse();
}
