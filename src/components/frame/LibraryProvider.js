import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { createQueryClient } from '../../hooks/queries';
import { DateFormatsContext } from '../../hooks/useDates';
import { ServicesContext } from '../../hooks/useServices';
import { openServices } from '../../services';
import { createDateFormats } from '../../utils/dateFormats';
import ErrorState from '../common/ErrorState';

async function openLibrary(device) {
  const services = await openServices(device);
  return {
    services,
    queryClient: createQueryClient(services.db),
    dates: createDateFormats(device.locale),
  };
}

export default function LibraryProvider({ device, children }) {
  const [library, setLibrary] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (library || error) SplashScreen.hide();
    else openLibrary(device).then(setLibrary, setError);
  }, [device, library, error]);

  if (error) {
    return (
      <ErrorState
        title="Your moments could not be opened"
        error={error}
        retry={() => setError(null)}
      />
    );
  }
  if (!library) return null;
  return (
    <ServicesContext value={library.services}>
      <DateFormatsContext value={library.dates}>
        <QueryClientProvider client={library.queryClient}>{children}</QueryClientProvider>
      </DateFormatsContext>
    </ServicesContext>
  );
}
