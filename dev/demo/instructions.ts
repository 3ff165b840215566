import { findAccount } from '../../server/src/features/accounts/users';
import type { Reader } from '../../server/src/platform/services';
import { DEMO_PASSWORD, demoEmails } from './accounts';
import { demoBakery, otherCityBakeries } from './bakeries';

/** Returns an empty string if the database has no demo data. */
export async function formatDemoInstructions(reader: Reader): Promise<string> {
  if (!(await findAccount(reader, demoEmails.customer))) return '';
  return `
Sample accounts, each with the password ${DEMO_PASSWORD}

  Customer       ${demoEmails.customer}
  Baker          ${demoEmails.baker}
  Rider          ${demoEmails.delivery}

To see the sample bakers, set “Deliver to” on the Bakers tab to ${demoBakery.locality}.
There are more in ${otherCityBakeries.map(({ locality }) => locality).join('; ')}.
`;
}
