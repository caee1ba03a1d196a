import {api} from './api';

export const marketApi = api.injectEndpoints({
  endpoints: build => ({
    getMarket: build.query({query: () => ({url: '/config'})}),
  }),
});

export const {useGetMarketQuery} = marketApi;
