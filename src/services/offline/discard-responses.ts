import type { StoreThunk } from '../../redux';
import { baseApi } from '../api/base-api';

/** Forgets the responses that may have caused a render error. The saved card stays. */
export function discardResponses(): StoreThunk {
  return (dispatch, _getState, { savedResponses }) => {
    savedResponses.removeUnpinnedResponses();
    dispatch(baseApi.util.resetApiState());
  };
}
