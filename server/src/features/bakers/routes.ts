import { bakerEndpoints } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { deletePortfolioItem, listPortfolio, savePortfolioItem } from './portfolio';
import { getBaker, getBakery, saveBakery, saveBasePrices, setBakeryPaused } from './profiles';
import { searchBakers } from './search';

export const bakers: Feature = {
  routes: implement(bakerEndpoints, {
    searchBakers: ({ services, viewer, input }) => searchBakers(services, viewer.id, input),
    getBaker: ({ services, input }) => getBaker(services, input.id),
    listPortfolio: ({ services, input }) => listPortfolio(services, input),
    getBakery: ({ services, viewer }) => getBakery(services, viewer.id),
    saveBakery: ({ services, viewer, input }) =>
      services.transact((tx) => saveBakery(tx, viewer.id, input)),
    saveBasePrices: ({ services, viewer, input }) =>
      services.transact((tx) => saveBasePrices(tx, viewer.id, input.basePrices)),
    setBakeryPaused: ({ services, viewer, input }) =>
      services.transact((tx) => setBakeryPaused(tx, viewer.id, input.isPaused)),
    savePortfolioItem: ({ services, viewer, input }) =>
      services.transact((tx) => savePortfolioItem(tx, viewer.id, input)),
    deletePortfolioItem: ({ services, viewer, input }) =>
      services.transact((tx) => deletePortfolioItem(tx, viewer.id, input.imageId)),
  }),
};
