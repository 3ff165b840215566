import { endpoints, type Endpoint } from '@cake-market/contract';
import type { MarketOptions } from '../market';
import { smallPhoto } from '../pictures';
import { accountCases } from './accounts';
import { bakerCases } from './bakers';
import { chatCases } from './chat';
import { designCases } from './designs';
import type { EndpointCases } from './fixture';
import { orderCases } from './orders';
import { quoteCases } from './quotes';
import { scheduleCases } from './schedule';
import { staffCases } from './staff';
import { supportCases } from './support';

const casesByEndpoint: EndpointCases = {
  ...accountCases,
  ...bakerCases,
  ...scheduleCases,
  ...designCases,
  ...chatCases,
  ...quoteCases,
  ...orderCases,
  ...staffCases,
  ...supportCases,
};

export const endpointCases = Object.entries(casesByEndpoint).flatMap(([name, cases]) =>
  [cases].flat().map((endpointCase, index) => ({
    ...endpointCase,
    name,
    title: Array.isArray(cases) ? `${name}, case ${index + 1}` : name,
    endpoint: endpoints[name] as Endpoint,
  })),
);

/** Rendering full-size previews would dominate the run time. */
export const caseMarketOptions: MarketOptions = {
  providers: { imageGenerator: { generate: async () => [smallPhoto] } },
};
