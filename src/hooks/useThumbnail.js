import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from './useServices';

/** The address of an item's thumbnail, which is made now if it is missing. */
export function useThumbnail(item) {
  const { media, thumbnails } = useServices();
  // A path and not a flag, because a recycled cell keeps its state.
  const [unreadablePath, setUnreadablePath] = useState(null);
  const isMissing = !item.thumbUri || item.thumbUri === unreadablePath;

  const repair = useQuery({
    queryKey: ['thumbnail', item.fileUri],
    queryFn: ({ signal }) => thumbnails.ensure(item.id, signal),
    enabled: isMissing,
  });

  const path = isMissing ? repair.data : item.thumbUri;
  return {
    uri: path ? media.uriOf(path) : null,
    unavailable: !path && !repair.isPending,
    onError: () => setUnreadablePath(item.thumbUri),
  };
}
