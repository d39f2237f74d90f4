import React from 'react';

import { translateError } from '../../services/api/error-messages';
import Banner from '../feedback/Banner';

/** Shows a mutation's `error`, if it has one. */
function ApiErrorBanner({
  error,
}: {
  error: unknown;
}): React.JSX.Element | null {
  return error ? (
    <Banner tone="danger" message={translateError(error)} />
  ) : null;
}

export default ApiErrorBanner;
