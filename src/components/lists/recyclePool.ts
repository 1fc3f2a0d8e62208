/**
 * The `maxItemsInRecyclePool` of a FlashList that often loses rows before its end. A pooled cell can
 * keep an index beyond the new length, which throws: https://github.com/Shopify/flash-list/issues/2440
 * Without a pool more rows mount during scrolling, so a long list that only grows keeps the default.
 */
export const DISABLED_RECYCLE_POOL_SIZE = 0;
