import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { logProblem } from '../utils/errors';

const haptic = (type) => () =>
  notificationAsync(type).catch((error) => logProblem('Could not give haptic feedback.', error));

export const basics = {
  appVersion: Constants.expoConfig.version,
  defaultPlaceServer: Constants.expoConfig.extra.placeServer,
  newId: randomUUID,
  locale: {
    languageTag: getLocales()[0].languageTag,
    uses24hourClock: getCalendars()[0].uses24hourClock ?? true,
  },
  haptics: {
    saved: haptic(NotificationFeedbackType.Success),
    deleted: haptic(NotificationFeedbackType.Warning),
  },
};
