import * as z from 'zod/mini';
import { formatNumber } from '../utils/quantities';
import { countCodePoints } from '../utils/text';
import { MINUTE_MS } from '../utils/time';

// The rules for what people enter. Forms and Restore both check against these.

export const MAX_MEDIA = 30;
export const MAX_VIDEO_MS = 10 * MINUTE_MS;
export const MAX_RECORDING_MS = 60 * MINUTE_MS;

export const MEDIA_NOUNS = { photo: 'photo', video: 'video', audio: 'recording' };

const atMost = (limit, subject) =>
  z.refine((text) => text.length <= limit || countCodePoints(text) <= limit, {
    error: ({ input }) =>
      `${subject} can have up to ${formatNumber(limit)} characters. This one has ${formatNumber(countCodePoints(input))}.`,
  });

export const momentText = z.object({
  title: z
    .string()
    .check(z.trim(), z.minLength(1, 'Give this moment a title.'), atMost(120, 'A title')),
  note: z.string().check(atMost(5000, 'A note')),
});

export const categoryName = z
  .string()
  .check(z.trim(), z.minLength(1, 'Give this category a name.'), atMost(40, 'A name'));

export const CATEGORY_COLORS = {
  '#2F7FB8': 'Blue',
  '#E07B39': 'Orange',
  '#8F4A72': 'Plum',
  '#3F9A5E': 'Green',
  '#D4555A': 'Red',
  '#B8891B': 'Ochre',
  '#23969A': 'Teal',
  '#7466C9': 'Violet',
  '#D0659F': 'Pink',
  '#8A7263': 'Brown',
};

/** Ionicons names, with what a screen reader calls them. */
export const CATEGORY_ICONS = {
  pricetag: 'Tag',
  heart: 'Heart',
  happy: 'Smile',
  people: 'People',
  home: 'House',
  paw: 'Paw',
  airplane: 'Aeroplane',
  car: 'Car',
  boat: 'Boat',
  bonfire: 'Campfire',
  sunny: 'Sun',
  snow: 'Snowflake',
  leaf: 'Leaf',
  flower: 'Flower',
  walk: 'Walker',
  bicycle: 'Bicycle',
  football: 'Football',
  barbell: 'Weights',
  trophy: 'Trophy',
  'musical-notes': 'Notes',
  'color-palette': 'Palette',
  camera: 'Camera',
  book: 'Book',
  school: 'School',
  briefcase: 'Briefcase',
  hammer: 'Hammer',
  restaurant: 'Cutlery',
  gift: 'Gift',
  balloon: 'Balloon',
  star: 'Star',
};
export const DEFAULT_ICON = 'pricetag';

/** Stands for "no category" wherever categories are listed. */
export const UNCATEGORISED = {
  id: null,
  name: 'Uncategorised',
  color: '#7C8085',
  icon: 'ellipse-outline',
};
