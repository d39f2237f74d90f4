import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isSignedIn: false },
  reducers: {
    signedIn: () => ({ isSignedIn: true }),
    signedOut: () => ({ isSignedIn: false }),
  },
  selectors: {
    selectIsSignedIn: session => session.isSignedIn,
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
export const { selectIsSignedIn } = sessionSlice.selectors;
