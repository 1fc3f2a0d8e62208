/**
 * The `maxItemsInRecyclePool` of a FlashList that often loses rows before its end. A pooled cell can
 * keep an index beyond the new length, which throws: https://github.com/Shopify/flash-list/issues/2440
 * The unfiltered chat list and the thread shrink too, but keep their pool and use ListErrorBoundary:
 * without a pool more rows mount during scrolling, and a thread can return blank from another screen.
 */
export const DISABLED_RECYCLE_POOL_SIZE = 0;
