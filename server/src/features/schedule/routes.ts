import { scheduleEndpoints } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { getAvailability, getSchedule } from './calendar';
import { deleteOutsideOrder, getOutsideOrder, saveOutsideOrder } from './outsideOrders';
import { saveScheduleSettings, setDayClosed } from './settings';

export const schedule: Feature = {
  routes: implement(scheduleEndpoints, {
    getAvailability: ({ services, input }) => getAvailability(services, input.bakerId),
    getSchedule: ({ services, viewer, input }) => getSchedule(services, viewer.id, input.fromDay),
    saveScheduleSettings: ({ services, viewer, input }) =>
      services.transact((tx) => saveScheduleSettings(tx, viewer.id, input)),
    setDayClosed: ({ services, viewer, input }) =>
      services.transact((tx) => setDayClosed(tx, viewer.id, input)),
    getOutsideOrder: ({ services, viewer, input }) =>
      getOutsideOrder(services, viewer.id, input.id),
    saveOutsideOrder: ({ services, viewer, input }) =>
      services.transact((tx) => saveOutsideOrder(tx, viewer.id, input)),
    deleteOutsideOrder: ({ services, viewer, input }) =>
      services.transact((tx) => deleteOutsideOrder(tx, viewer.id, input.id)),
  }),
};
