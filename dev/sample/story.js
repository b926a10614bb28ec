export const CATEGORIES = {
  Ada: ['#E07B39', 'happy'],
  Travel: ['#2F7FB8', 'airplane'],
  Music: ['#8F4A72', 'musical-notes'],
  Garden: ['#3F9A5E', 'leaf'],
  Running: ['#D4555A', 'walk'],
};

// Wall clock with hours east of UTC, title, category, place, media, note.
// prettier-ignore
export const STORY = [
  ['2026-11-14T22:40', 1, 'The sky finally opened', 'Travel', 'reine', ['aurora', 'fjord', 'video', 'audio'], 'Three nights of cloud, then this. We stood on the jetty until Ada fell asleep in her mittens.'],
  ['2026-11-02T07:15', 0, 'Chorus for the second song', 'Music', null, ['audio'], 'Woke up humming it. Recorded it before the kettle boiled.'],
  ['2026-10-18T16:20', 1, 'Ada flew the kite herself', 'Ada', 'portobello', ['kite', 'sail'], 'She let go only twice.'],
  ['2026-08-21T21:10', 1, 'Camp below the Three Sisters', 'Travel', 'glencoe', ['camp', 'forest', 'alps'], 'No signal, no wind, a great many midges.'],
  ['2026-06-27T09:30', 1, 'The poppies came up', 'Garden', null, ['meadow'], 'From the packet we thought was too old.'],
  ['2026-05-24T11:52', 1, 'First half marathon', 'Running', 'edinburgh', [], '1:52:10. Walked the last water station and regret nothing.'],
  ['2025-12-31T23:30', 0, 'New Year over the river', 'Travel', 'lisbon', ['city'], ''],
  ['2025-09-12T06:05', 3, 'Balloons before breakfast', 'Travel', 'goreme', ['balloons'], 'Ada counted to eleven and started again.'],
  ['2025-07-06T20:45', 1, 'First time in the sea', 'Ada', 'portobello', ['sail'], 'Up to the knees, for four seconds.'],
  ['2025-03-04T17:10', 0, 'First steps', 'Ada', null, ['audio'], 'From the sofa to the laundry basket.'],
  ['2024-09-09T15:05', 2, 'Over the pass at last', 'Travel', 'kandersteg', ['alps', 'forest'], 'The best campsite so far was just below the lake.'],
  ['2024-02-11T04:26', 0, 'Ada is here', 'Ada', 'edinburgh', ['dawn'], '3.4 kg, and a great deal of hair. This was the view from the ward.'],
  ['2023-10-03T18:00', 1, 'A night in the dunes', 'Travel', 'merzouga', ['dunes'], ''],
  ['2023-04-15T10:00', 1, 'Planted the apple tree', 'Garden', null, ['meadow'], 'A James Grieve, as tall as my shoulder.'],
  ['2023-01-20T13:00', 1, 'Blue hour at noon', 'Travel', 'tromso', ['fjord'], ''],
  ['2021-05-01T12:00', 1, 'Got the keys', null, 'edinburgh', [], 'Chips on the floor of an empty kitchen.'],
];
