import { staffEndpoints } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { createLinkCode, joinBaker } from './linkCodes';

export const staff: Feature = {
  routes: implement(staffEndpoints, {
    createLinkCode: ({ services, viewer }) => createLinkCode(services, viewer.id),
    joinBaker: ({ services, viewer, input, request }) =>
      joinBaker(services, viewer.id, input.code, request.ip),
  }),
};
