import type {
  CommonActions,
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

type StackState = StackNavigationState<ParamListBase>;
type NavigateAction = Extract<CommonActions.Action, { type: 'NAVIGATE' }>;

/** By default these remove the top screen, whichever screen dispatched them. */
const REMOVAL_ACTION_TYPES = ['GO_BACK', 'POP', 'POP_TO', 'REPLACE'];

/** True for a link to the top screen's route with another id, such as from one order to another. */
function isLinkToSibling({ routes, index }: StackState, action: NavigationAction): boolean {
  if (action.type !== 'NAVIGATE' || index === 0) return false;
  const { name, path, params } = (action as NavigateAction).payload;
  const topRoute = routes[index];
  if (!path || name !== topRoute?.name) return false;

  const topParams: Record<string, unknown> = { ...topRoute.params };
  return Object.entries(params ?? {}).some(
    ([key, value]) => key in topParams && topParams[key] !== value,
  );
}

function replaceRoutes<State extends StackState>(
  state: State,
  routes: StackState['routes'],
): State {
  return { ...state, routes, index: routes.length - 1 };
}

export function overrideStackRouter<State extends StackState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      // A form closes itself after its request, when it may be covered or already closed.
      if (action.source && REMOVAL_ACTION_TYPES.includes(action.type)) {
        const sourceIndex = state.routes.findIndex(({ key }) => key === action.source);
        if (sourceIndex === -1) return state;

        const coveringRoutes = state.routes.slice(sourceIndex + 1);
        const uncoveredState = replaceRoutes(state, state.routes.slice(0, sourceIndex + 1));
        const nextState = router.getStateForAction(uncoveredState, action, options) as State | null;
        return nextState && replaceRoutes(nextState, [...nextState.routes, ...coveringRoutes]);
      }

      // NAVIGATE would reuse the screen, so its open sheet and drafts would apply to the new id.
      if (isLinkToSibling(state, action)) {
        return router.getStateForAction(state, { ...action, type: 'PUSH' }, options);
      }

      return router.getStateForAction(state, action, options);
    },
  };
}
