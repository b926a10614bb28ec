import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useOnline } from '../../hooks/useOnline';
import { useServices } from '../../hooks/useServices';
import { present } from '../../store/overlays';
import { Offline, describeCause } from '../../utils/errors';
import BackBar from '../common/BackBar';
import Group from '../common/Group';
import Loading from '../common/Loading';
import Notice from '../common/Notice';
import Page from '../common/Page';
import Row from '../common/Row';
import Screen from '../common/Screen';
import SearchBox from '../common/SearchBox';
import Text from '../common/Text';
import { useOverlay } from '../common/useOverlay';
import ChosenPlace from './ChosenPlace';
import PlaceList from './PlaceList';
import Suggestions from './Suggestions';

/** Resolves with the place that the keeper picked, if any. */
export const searchForPlace = () => present(PlaceSearch);

function PlaceSearch({ close }) {
  const { placeSearch } = useServices();
  const online = useOnline();
  const [text, setText] = useState('');
  const [submitted, setSubmitted] = useState(null);
  const [chosen, setChosen] = useState(null);
  const { shown, dismiss } = useOverlay(() => close(chosen));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(1 - shown.get()) * 100}%` }],
  }));

  // Nominatim's policy bans search-as-you-type, so only a submit sends anything. Each text has a
  // query of its own, which keeps a late answer from replacing a newer one.
  const results = useQuery({
    queryKey: ['place search', submitted],
    queryFn: () => placeSearch.search(submitted),
    enabled: submitted !== null,
    staleTime: 'static',
    gcTime: 0,
  });

  function type(typed) {
    setText(typed);
    setSubmitted(null);
    setChosen(null);
  }

  function submit() {
    if (results.isError) results.refetch();
    else setSubmitted(text.trim() || null);
  }

  function pick(place) {
    Keyboard.dismiss();
    setChosen(place);
  }

  // A search can be tried even offline: iOS may miss the network's return while in the background.
  const isIdle = !results.data && !results.isFetching;
  const problem = isIdle && (online ? results.error : new Offline());
  return (
    <Animated.View role="dialog" aria-label="Search place" style={[StyleSheet.absoluteFill, slide]}>
      <Screen hasFields>
        <BackBar onBack={dismiss}>
          <SearchBox
            autoFocus
            label="Town, street or landmark"
            value={text}
            onChangeText={type}
            onSubmitEditing={submit}
          />
        </BackBar>
        <Page>
          {problem && <Notice icon="cloud-offline-outline" message={describeCause(problem)} />}
          {isIdle && text.trim() !== '' && (
            <Group>
              <Row
                icon="search"
                title={`Search for “${text.trim()}”`}
                detail="Sends only this text"
                onPress={submit}
              />
            </Group>
          )}
          {results.isFetching && <Loading />}
          {results.data?.length === 0 && (
            <Notice
              icon="map-outline"
              message="No place has that name. Try another spelling, or a town nearby."
            />
          )}
          {results.data && (
            <PlaceList heading="Results" places={results.data} chosen={chosen} onPick={pick} />
          )}
          {isIdle && <Suggestions text={text} chosen={chosen} onPick={pick} />}
          <Text variant="meta" color="muted" centered>
            Place names © OpenStreetMap contributors
          </Text>
        </Page>
        {chosen && <ChosenPlace place={chosen} onDone={dismiss} />}
      </Screen>
    </Animated.View>
  );
}
