import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocalDate, getReportDates } from '../../domain/reportDates';
import type { IsoDate, ReportDates, Timestamp } from '../../domain/types';

interface DeviceState {
  isOffline: boolean;
  currentTime: Timestamp;
  /** The calendar date in the phone's time zone. */
  localDate: IsoDate;
  reportDates: ReportDates;
}

const initialState: DeviceState = {
  isOffline: false,
  currentTime: 0,
  localDate: getLocalDate(0),
  reportDates: getReportDates(0),
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setOffline(state, { payload: isOffline }: PayloadAction<boolean>) {
      state.isOffline = isOffline;
    },
    setCurrentTime(state, { payload: time }: PayloadAction<Timestamp>) {
      state.currentTime = time;
      state.localDate = getLocalDate(time);
      // Assigning by field keeps the object's identity until a date changes.
      Object.assign(state.reportDates, getReportDates(time));
    },
  },
});

export const { setOffline, setCurrentTime } = deviceSlice.actions;
