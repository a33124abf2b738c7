import { newerCopy } from '@pickleball/core/plans/plan';
import { planSchema, type AnswerRequest, type Plan, type PlanFields } from '@pickleball/core/plans/schema';
import { errorCode } from '@/lib/apiErrors';
import type { StoredValue } from '@/services/storedValues';
import type { AppDispatch, AppThunk } from '@/store';
import { baseApi } from './baseApi';

/** The server's latest word on each plan. Screens draw from it, so they read the same offline. */
export const SEEN_PLANS: StoredValue<Plan[] | undefined> = {
  key: 'plans',
  scope: 'owner',
  schema: planSchema.array(),
  fallback: undefined,
};

function changeSeenPlans(change: (plans: Plan[]) => Plan[]): AppThunk<Promise<void>> {
  // The server still has them, and a full device already says so when a match cannot be saved.
  return (_dispatch, _getState, { values }) =>
    values.update(SEEN_PLANS, (plans) => change(plans ?? [])).catch(() => {});
}

interface Request<Result> {
  queryFulfilled: Promise<{ data: Result }>;
  dispatch: AppDispatch;
}

const planPath = (id: string): string => `/api/plans/${encodeURIComponent(id)}`;

function latestOf(seen: Plan[], arrived: Plan): Plan {
  const held = seen.find(({ id }) => id === arrived.id);
  return newerCopy(held, arrived);
}

async function rememberPlan(
  { id }: { id: string },
  { queryFulfilled, dispatch }: Request<Plan>,
): Promise<void> {
  const others = (plans: Plan[]): Plan[] => plans.filter((plan) => plan.id !== id);
  await queryFulfilled.then(
    ({ data }) => dispatch(changeSeenPlans((plans) => [...others(plans), latestOf(plans, data)])),
    ({ error }) => (errorCode(error) === 'not_found' ? dispatch(changeSeenPlans(others)) : undefined),
  );
}

async function rememberList(_none: void, { queryFulfilled, dispatch }: Request<Plan[]>): Promise<void> {
  await queryFulfilled.then(
    ({ data }) => dispatch(changeSeenPlans((plans) => data.map((plan) => latestOf(plans, plan)))),
    () => {},
  );
}

const reading = { providesTags: ['Plans'] } as const;
const changing = { invalidatesTags: ['Plans'], onQueryStarted: rememberPlan } as const;

export const plansApi = baseApi.enhanceEndpoints({ addTagTypes: ['Plans'] }).injectEndpoints({
  endpoints: (build) => ({
    plans: build.query<Plan[], void>({ ...reading, query: () => '/api/plans', onQueryStarted: rememberList }),
    plan: build.query<Plan, { id: string }>({
      ...reading,
      query: ({ id }) => planPath(id),
      onQueryStarted: rememberPlan,
    }),
    savePlan: build.mutation<Plan, PlanFields & { id: string }>({
      ...changing,
      query: ({ id, ...body }) => ({ url: planPath(id), method: 'PUT', body }),
    }),
    cancelPlan: build.mutation<Plan, { id: string }>({
      ...changing,
      query: ({ id }) => ({ url: `${planPath(id)}/cancel`, method: 'POST' }),
    }),
    answerPlan: build.mutation<Plan, AnswerRequest & { id: string }>({
      ...changing,
      query: ({ id, ...body }) => ({ url: `${planPath(id)}/answer`, method: 'PUT', body }),
    }),
  }),
});

export const {
  usePlansQuery,
  usePlanQuery,
  useLazyPlanQuery,
  useSavePlanMutation,
  useCancelPlanMutation,
  useAnswerPlanMutation,
} = plansApi;
