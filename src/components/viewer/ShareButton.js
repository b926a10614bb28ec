import { useServices } from '../../hooks/useServices';
import { MEDIA_NOUNS } from '../../services/model';
import { attempt } from '../../store/toast';
import IconButton from '../common/IconButton';

export default function ShareButton({ item }) {
  const { media } = useServices();
  const noun = MEDIA_NOUNS[item.kind];
  const share = () => attempt(`share the ${noun}`, () => media.share(item));
  if (media.isMissing(item)) return null;
  return (
    <IconButton label={`Share this ${noun}`} icon="share-outline" kind="onPhoto" onPress={share} />
  );
}
