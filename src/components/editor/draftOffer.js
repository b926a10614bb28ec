import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../hooks/useServices';
import { recoverPickedMedia } from '../../services/editor';
import { attempt, showProblems } from '../../store/toast';
import { counted } from '../../utils/quantities';
import { ask } from '../common/Dialog';

/** There is room for one draft. Gives 'continue', 'discarded', or undefined for "not now". */
export async function offerDraft(drafts, draft) {
  const subject = draft.title.trim() ? `“${draft.title.trim()}”` : 'A moment';
  const media =
    draft.media.length > 0 ? `, with ${counted(draft.media.length, 'media item')},` : '';
  const uncopied =
    draft.uncopied > 0
      ? ` ${counted(draft.uncopied, 'item')} had not been copied yet, and must be added again.`
      : '';
  const answer = await ask({
    icon: 'create-outline',
    title: 'Continue your draft?',
    body: `${subject}${media} was still being ${draft.isNew ? 'written' : 'edited'} when Heartwood closed.${uncopied} Finish or discard it before you write another.`,
    answers: [
      { label: 'Continue', value: 'continue' },
      { label: 'Discard draft', kind: 'caution', value: 'discarded' },
    ],
    dismissLabel: 'Not now',
  });
  if (answer === 'discarded') await drafts.discard();
  return answer;
}

export function useDraftOfferAtStart() {
  const services = useServices();
  const pathname = usePathname();

  const offer = useEffectEvent(async () => {
    // A link straight to the editor gets the offer there.
    if (pathname === '/editor') return;
    await attempt('recover what the camera took', async () =>
      showProblems(await recoverPickedMedia(services)),
    );
    const draft = await services.drafts.load();
    if (draft && (await offerDraft(services.drafts, draft)) === 'continue') {
      router.navigate('/editor?draft=continue');
    }
  });

  useEffect(() => {
    attempt('open your draft', () => offer());
  }, []);
}
