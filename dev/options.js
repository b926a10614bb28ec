const NAMES = ['moments', 'offline', 'deny', 'notoken', 'sample'];

// The router rewrites the address, so the tab remembers the last options that it was given.
const given = new URLSearchParams(window.location.search);
if (NAMES.some((name) => given.has(name))) sessionStorage.setItem('options', given);
const params = new URLSearchParams(sessionStorage.getItem('options') ?? '');

export const options = {
  moments: params.has('moments') ? Number(params.get('moments')) : null,
  offline: params.has('offline'),
  hasMapToken: !params.has('notoken'),
  denied: params.get('deny')?.split(',') ?? [],
};

export const openStore = (part) => caches.open(`heartwood-${options.moments ?? 'sample'}-${part}`);
