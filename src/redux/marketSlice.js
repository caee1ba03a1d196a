import {createSlice} from '@reduxjs/toolkit';
import {marketApi} from '~services/marketApi';
import {getMarketDate} from '~utils/calendarDates';

/** Sign-in needs the market's country, so every signed-in screen finds `config` loaded. */
export const marketSlice = createSlice({
  name: 'market',
  /** @type {{config: import('~services/generated/apiSchema').MarketConfig | null}} */
  initialState: {config: null},
  reducers: {},
  extraReducers: builder => {
    builder.addMatcher(marketApi.endpoints.getMarket.matchFulfilled, (state, {payload}) => {
      state.config = payload ?? state.config;
    });
  },
  selectors: {
    selectMarket: state => state.config,
    selectToday: state => getMarketDate(state.config.utcOffsetMinutes),
  },
});

export const {selectMarket, selectToday} = marketSlice.selectors;
