import ErrorState from './ErrorState';
import Loading from './Loading';

/** A query's loading and error states. Once it has data, `children` is called with that. */
export default function Loaded({ query, children }) {
  if (query.isError) {
    return (
      <ErrorState title="This could not be loaded" error={query.error} retry={query.refetch} />
    );
  }
  return query.data === undefined ? <Loading /> : children(query.data);
}
