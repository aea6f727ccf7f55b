import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';

import { selectContentVersion } from '../../util/state/contentSlice';
import ErrorFallback from './ErrorFallback';

/** Replaces children that throw while rendering. Another content version renders them again. */
export default function ErrorBoundary({ children }) {
  const contentVersion = useSelector(selectContentVersion);
  return (
    <ReactErrorBoundary FallbackComponent={ErrorFallback} resetKeys={[contentVersion]}>
      {children}
    </ReactErrorBoundary>
  );
}
