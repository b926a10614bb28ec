import { router } from 'expo-router';
import { useBrowsing } from '../../store/browsing';

// `navigate`, unlike `push`, opens one screen on a double tap.

export const openMoment = (id) => router.navigate({ pathname: '/moment/[id]', params: { id } });

export const openNewMoment = (category) =>
  router.navigate({ pathname: '/editor', params: category?.id ? { categoryId: category.id } : {} });

export const openRestore = () => router.navigate('/restore');

/** Goes to the timeline from anywhere, filtered to `category` if there is one. */
export function openTimeline(category) {
  useBrowsing.setState({ timelineCategoryId: category?.id, momentToReveal: null });
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
