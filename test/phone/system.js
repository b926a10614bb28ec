import { useEffect } from 'react';
import { permission, phone } from '.';

export const location = {
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: async () => phone.locationOn,
  getCurrentPositionAsync: async () => ({ coords: await phone.position }),
  requestForegroundPermissionsAsync: permission('location'),
  async getForegroundPermissionsAsync() {
    if (phone.denied.includes('location')) return { status: 'denied' };
    return { status: phone.asked.includes('location') ? 'granted' : 'undetermined' };
  },
};

const networkListeners = new Set();

export function setOnline(online) {
  phone.online = online;
  networkListeners.forEach((listener) => listener({ isConnected: online }));
}

export const netInfo = {
  configure(configuration) {
    netInfo.configuration = configuration;
  },
  fetch: async () => ({ isConnected: phone.online }),
  addEventListener(listener) {
    networkListeners.add(listener);
    listener({ isConnected: phone.online });
    return () => networkListeners.delete(listener);
  },
};

export const sharing = {
  shareAsync: async (uri, { mimeType }) =>
    phone.shared.push({ name: uri.split('/').pop(), mimeType, bytes: phone.files.get(uri) }),
};

export const haptics = {
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: async (type) => phone.haptics.push(type),
};

function holdScreenOn() {
  phone.keptAwake = true;
  return () => {
    phone.keptAwake = false;
  };
}

export const keepAwake = { useKeepAwake: () => useEffect(holdScreenOn, []) };

export const localization = {
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
};
