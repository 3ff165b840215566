import { sql } from 'kysely';

/**
 * A condition on `orders`: its baker has a rider who can deliver it. A rider who is pending deletion
 * takes no new job, so she counts only for an order that is already assigned to her.
 */
export const hasAvailableRider = sql<boolean>`(
  select rider_links.rider_id from rider_links join users on users.id = rider_links.rider_id
  where rider_links.baker_id = orders.baker_id and not away
    and (users.takes_new_business or users.id = orders.rider_id)
  limit 1
) is not null`;
