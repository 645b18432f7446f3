import { getPageKey } from './keys';
import { isTestSummary } from './testRecord';
import { createSetChange } from './writeQueue';

export const PAGE_SIZE = 30;

const isPage = (value) => value.every(isTestSummary);

/** Returns a page's test summaries, oldest first, or null when the page is unreadable. */
export function readPage(database, profileId, pageIndex) {
  return database.readList(getPageKey(profileId, pageIndex), isPage);
}

export function createPageChange(profileId, pageIndex, summaries) {
  return createSetChange(getPageKey(profileId, pageIndex), summaries);
}

/** Returns the newest page, or the one after it when it is full or unreadable. */
export async function findWritablePage(database, profileId, pageCount) {
  for (let pageIndex = Math.max(0, pageCount - 1); ; pageIndex += 1) {
    const summaries = await readPage(database, profileId, pageIndex);
    if (summaries && summaries.length < PAGE_SIZE) {
      return { pageIndex, summaries };
    }
  }
}

/**
 * Returns the newest `limit` summaries that satisfy `filter`, newest first. It stops reading
 * pages at `limit`.
 */
export async function readSummaries(
  database,
  { profileId, pageCount, limit = Infinity, filter = () => true },
) {
  const summaries = [];
  let hasUnreadablePage = false;
  let pageIndex = pageCount - 1;
  for (; pageIndex >= 0 && summaries.length < limit; pageIndex -= 1) {
    const page = await readPage(database, profileId, pageIndex);
    if (page) {
      summaries.push(...page.filter(filter).reverse());
    } else {
      hasUnreadablePage = true;
    }
  }
  return {
    summaries: summaries.slice(0, limit),
    hasMore: pageIndex >= 0 || summaries.length > limit,
    hasUnreadablePage,
  };
}
