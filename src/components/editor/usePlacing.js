import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { attempt } from '../../store/toast';
import { ask } from '../common/Dialog';
import { searchForPlace } from '../places/PlaceSearch';
import { isPermitted } from './permission';

const suggestSearch = (error) =>
  ask({
    icon: 'navigate-outline',
    title: error.message,
    body: error.detail,
    answers: [{ label: 'Search place', value: true }],
    dismissLabel: 'Not now',
  });

const askToSaveEarly = () =>
  ask({
    icon: 'navigate-outline',
    title: 'Still finding where you are',
    body: 'This can take a few more seconds.',
    answers: [{ label: 'Save without waiting', value: true }],
    dismissLabel: 'Wait',
  });

/** The ways to give the moment a place. */
export function usePlacing(editor) {
  const { places, device } = useServices();
  const [locating, setLocating] = useState(false);
  // A GPS answer counts only while it is the keeper's latest wish.
  const latestWish = useRef(null);

  useEffect(() => {
    attempt('name the place', editor.namePlace);
    return () => {
      latestWish.current = null;
    };
  }, [editor]);

  function stopLocating() {
    latestWish.current = null;
    setLocating(false);
  }

  function settleOn(place) {
    stopLocating();
    attempt('name the place', () => editor.setPlace(place));
  }

  async function search() {
    stopLocating();
    const found = await searchForPlace();
    if (found) settleOn(found);
  }

  async function locate() {
    if (!(await isPermitted(device, 'location')) || latestWish.current) return;
    const wish = Symbol('locate');
    latestWish.current = wish;
    setLocating(true);
    try {
      const here = await places.here();
      if (latestWish.current === wish) settleOn(here);
    } catch (error) {
      if (latestWish.current !== wish) return;
      stopLocating();
      if (await suggestSearch(error)) await search();
    }
  }

  return {
    locating,
    search,
    locate: () => attempt('ask for your location', locate),
    setPosition: (position) => settleOn(places.atPosition(position)),
    clear: () => settleOn(null),
    allowsSave: async () => !locating || askToSaveEarly(),
  };
}
