import ErrorState from '../src/components/common/ErrorState';

export { default } from '../src/components/frame/RootStack';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }) {
  return <ErrorState title="Something went wrong" error={error} retry={retry} />;
}
