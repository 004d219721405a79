import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** A smaller change of the clock offset is network latency. */
const CLOCK_TOLERANCE_MS = 2000;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    hasNetwork: true,
    isServerReachable: true,
    /** The server's clock minus the device's. */
    clockOffsetMs: 0,
  },
  reducers: {
    networkChanged(state, {payload: hasNetwork}: PayloadAction<boolean>) {
      state.hasNetwork = hasNetwork;
    },
    requestSettled(
      state,
      {payload}: PayloadAction<{isServerReachable: boolean; clockOffsetMs?: number}>,
    ) {
      const {isServerReachable, clockOffsetMs = state.clockOffsetMs} = payload;
      state.isServerReachable = isServerReachable;
      if (Math.abs(clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = clockOffsetMs;
      }
    },
  },
});

export const {networkChanged, requestSettled} = connectionSlice.actions;
