import { attempt, showToast } from '../../store/toast';
import { counted } from '../../utils/quantities';
import { ask } from '../common/Dialog';

function questionAbout({ count }) {
  if (count === 0) {
    return {
      body: 'It has no moments.',
      answers: [{ label: 'Delete category', kind: 'danger', value: { withMoments: false } }],
    };
  }
  const moments = counted(count, 'moment');
  return {
    body: `It has ${moments}. Deleting a moment erases its photos, videos and recordings too, and cannot be undone.`,
    answers: [
      { label: `Move ${moments} to Uncategorised`, value: { withMoments: false } },
      { label: `Delete ${moments} too`, kind: 'caution', value: { withMoments: true } },
    ],
  };
}

export async function deleteCategory({ categories, device }, category) {
  const choice = await ask({
    icon: 'trash-outline',
    title: `Delete “${category.name}”?`,
    ...questionAbout(category),
  });
  if (!choice) return;
  await attempt('delete the category', async () => {
    await categories.remove(category.id, choice);
    device.haptics.deleted();
    showToast('Category deleted');
  });
}
