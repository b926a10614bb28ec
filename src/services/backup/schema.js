import * as z from 'zod/mini';
import { DEFAULT_ICON, categoryName, momentText } from '../model';

const id = z.guid();
const count = z.int().check(z.nonnegative());
const orElse = (schema, fallback) =>
  z.pipe(
    z.nullish(schema),
    z.transform((value) => value ?? fallback),
  );

// Stored in one form, because SQLite orders times as text.
const instant = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((text) => new Date(text).toISOString()),
);

export const manifestSchema = z.object({
  createdAt: instant,
  counts: z.object({ moments: count, categories: count, media: count, places: count }),
});

const category = z.object({
  id,
  name: categoryName,
  color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
  icon: z.catch(z.string(), DEFAULT_ICON),
  sortIndex: z.int(),
  createdAt: instant,
});

const place = z.object({
  id,
  name: z.string().check(z.trim(), z.minLength(1)),
  formattedAddress: orElse(z.string(), ''),
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
  source: z.enum(['gps', 'search']),
  country: orElse(z.string(), null),
});

const moment = z.object({
  id,
  title: momentText.shape.title,
  note: orElse(momentText.shape.note, ''),
  occurredAt: instant,
  tzOffsetMin: z.int().check(z.gte(-1080), z.lte(1080)),
  categoryId: orElse(id, null),
  placeId: orElse(id, null),
  createdAt: instant,
  updatedAt: instant,
});

const mediaItem = z.object({
  id,
  momentId: id,
  kind: z.enum(['photo', 'video', 'audio']),
  fileUri: z.string().check(z.regex(/^media\/[\w-]+\.[a-z0-9]{1,8}$/i)),
  mimeType: z.string().check(z.minLength(1)),
  width: orElse(count, null),
  height: orElse(count, null),
  durationMs: orElse(count, null),
  bytes: count,
  position: count,
  createdAt: instant,
});

const settings = z.object({
  sortDirection: orElse(z.enum(['asc', 'desc']), 'desc'),
  collapsedYears: orElse(z.array(z.int()), []),
});

export const dataSchema = z.object({
  categories: z.array(category),
  places: z.array(place),
  moments: z.array(moment),
  media: z.array(mediaItem),
  settings: z.prefault(settings, {}),
});
