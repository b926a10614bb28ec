import { create } from 'zustand';

// In a category filter, undefined means every moment and null means Uncategorised.
export const useBrowsing = create(() => ({
  timelineCategoryId: undefined,
  gridCategoryId: undefined,
  momentToReveal: null,
}));

/** Has the timeline scroll to a moment when it is next in view. */
export const revealMoment = (id) => useBrowsing.setState({ momentToReveal: id });
