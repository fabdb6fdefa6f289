const PUSH_PARAMS = 'PUSH_PARAMS';

export const pushParams = (changes) => ({ type: PUSH_PARAMS, payload: changes });

/** Extends the tab router so that a change of a tab's params is a step in its history, which Back undoes. */
export const withParamHistory = (router) => ({
  getStateForAction(state, action, options) {
    if (action.type !== PUSH_PARAMS) return router.getStateForAction(state, action, options);

    const current = state.routes[state.index];
    const merged = Object.entries({ ...current.params, ...action.payload });
    const params = Object.fromEntries(merged.filter(([, value]) => value !== undefined && value !== null));
    if (JSON.stringify(params) === JSON.stringify(current.params ?? {})) return state;

    const step = (stepParams) => ({ type: 'route', key: current.key, params: stepParams });
    return {
      ...state,
      routes: state.routes.map((route) => (route === current ? { ...route, params, path: undefined } : route)),
      history: [...state.history.slice(0, -1), step(current.params), step(params)],
    };
  },
});
