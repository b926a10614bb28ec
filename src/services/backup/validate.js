import isNewer from 'semver/functions/gt.js';
import validVersion from 'semver/functions/valid.js';
import { Refusal } from '../../utils/errors';
import { byId, groupBy } from '../../utils/lists';
import { MAX_MEDIA } from '../model';
import { FORMAT_VERSION, damaged, notABackup } from './format';
import { dataSchema, manifestSchema } from './schema';

const LISTS = { categories: 'category', places: 'place', moments: 'moment', media: 'media item' };
const FIELD_NAMES = {
  color: 'colour',
  occurredAt: 'date',
  tzOffsetMin: 'time zone',
  lat: 'latitude',
  lon: 'longitude',
  fileUri: 'path',
};

const invalid = (detail) => new Refusal('The backup’s data is not valid', { detail });
const quoted = (text) => `“${Array.from(String(text)).slice(0, 60).join('')}”`;

export function validManifest(raw, appVersion) {
  if (!Number.isInteger(raw?.formatVersion) || raw.formatVersion < 1) throw notABackup();
  if (raw.formatVersion > FORMAT_VERSION) {
    const madeBy = validVersion(raw.appVersion);
    const wanted = madeBy && isNewer(madeBy, appVersion) ? ` to ${madeBy} or later` : '';
    throw new Refusal('Backup made by a newer version', {
      detail: `Update Heartwood${wanted}, then try again.`,
    });
  }
  const { data, error } = manifestSchema.safeParse(raw);
  if (error) throw damaged(`Its manifest has no valid ${error.issues[0].path.join('.')}.`, error);
  return data;
}

function describeRow(raw, list, row) {
  if (list === 'media') {
    const moment = raw.moments.find((each) => each.id === row?.momentId);
    return moment ? `A media item of ${quoted(moment.title)}` : 'A media item';
  }
  const name = row?.title ?? row?.name;
  return name ? `The ${LISTS[list]} ${quoted(name)}` : `A ${LISTS[list]}`;
}

function refusalFor(raw, { path: [list, index, field] }) {
  if (!LISTS[list] || index === undefined) {
    return invalid(`Its ${list ?? 'contents'} cannot be read.`);
  }
  const row = describeRow(raw, list, raw[list][index]);
  const detail = `${row} has no valid ${FIELD_NAMES[field] ?? field ?? 'fields'}.`;
  return field === 'fileUri'
    ? new Refusal('A media path is not valid', { detail })
    : invalid(detail);
}

function checkUnique(data, list, keyOf, what) {
  const seen = new Set();
  for (const row of data[list]) {
    if (seen.has(keyOf(row))) {
      throw invalid(`${describeRow(data, list, row)} has the same ${what} as another.`);
    }
    seen.add(keyOf(row));
  }
}

function checkReferences(data, list, field, target) {
  const targets = byId(data[target]);
  const orphan = data[list].find((row) => row[field] !== null && !targets.has(row[field]));
  if (orphan) {
    throw invalid(
      `${describeRow(data, list, orphan)} has a ${LISTS[target]} that is not in the backup.`,
    );
  }
}

/** The backup's rows in the data model's form, with unknown fields dropped. */
export function validData(raw, manifest) {
  const { data, error } = dataSchema.safeParse(raw);
  if (error) throw refusalFor(raw, error.issues[0]);

  for (const list of Object.keys(LISTS)) {
    checkUnique(data, list, (row) => row.id, 'id');
    if (data[list].length < manifest.counts[list]) {
      throw damaged(
        `It should list ${manifest.counts[list]} ${list}, but lists ${data[list].length}.`,
      );
    }
  }
  checkUnique(data, 'media', (item) => item.fileUri, 'file');
  checkReferences(data, 'moments', 'categoryId', 'categories');
  checkReferences(data, 'moments', 'placeId', 'places');
  checkReferences(data, 'media', 'momentId', 'moments');

  const strips = groupBy(data.media, (item) => item.momentId);
  const overfull = data.moments.find((moment) => strips.get(moment.id)?.length > MAX_MEDIA);
  if (overfull) {
    throw invalid(`${describeRow(data, 'moments', overfull)} has over ${MAX_MEDIA} media items.`);
  }
  return data;
}
