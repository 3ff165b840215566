import { DAY, imageLimits, mediaEndpoints } from '@cake-market/contract';
import { spendTry, type Allowance } from '../../platform/allowance';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { deleteUnusedImages, storeImage } from './images';
import { assertStorageAvailable } from './limits';
import { privateImage } from './links';
import { serveImages } from './serveImages';

const uploads: Allowance = { name: 'upload', tries: imageLimits.uploadsPerDay, per: DAY };

export const media: Feature = {
  routes: implement(mediaEndpoints, {
    async uploadImage({ services, viewer, input }) {
      await assertStorageAvailable(services, viewer.id);
      await spendTry(services, uploads, viewer.id);
      return privateImage(services, await storeImage(services, viewer.id, input.bytes));
    },
  }),
  rawRoutes: serveImages,
  sweeps: [deleteUnusedImages],
};
