import { Refusal, type ProblemCode } from '@cake-market/contract';
import { accountAtom } from '../../../platform/accountStorage';
import type { SelectedBaker } from '../../bakers/search/useBakerSelection';
import { openDesignConversation } from '../../chat/designRequests';
import type { DesignView } from '../../designs/designView';

interface UnavailableBaker extends SelectedBaker {
  designId: string;
  code: ProblemCode;
}

/** The bakers whom the latest request could not reach. */
export const unavailableBakersAtom = accountAtom<UnavailableBaker[]>('unavailableBakers', []);

/** These concern one baker. Any other error fails the whole request. */
const BAKER_PROBLEM_CODES: ProblemCode[] = ['no_new_business', 'user_blocked', 'not_found'];

export async function openAvailableConversations(
  bakers: SelectedBaker[],
  design: DesignView,
): Promise<{ conversationIds: string[]; unavailableBakers: UnavailableBaker[] }> {
  const results = await Promise.all(
    bakers.map((baker) =>
      openDesignConversation(baker.id, design).catch((error: unknown): UnavailableBaker => {
        if (!(error instanceof Refusal && BAKER_PROBLEM_CODES.includes(error.code))) throw error;
        return { ...baker, designId: design.id, code: error.code };
      }),
    ),
  );
  return {
    conversationIds: results.filter((result) => typeof result === 'string'),
    unavailableBakers: results.filter((result) => typeof result !== 'string'),
  };
}
