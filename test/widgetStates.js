import { buildWidgetSnapshot } from '@/lib/widgetSnapshot';
import { buildExpense, buildPlanStep, buildPlanYear } from '@/test/builders';

const UNFILED_EXPENSE = buildExpense({ amount: 22000, claimStatus: 'unfiled' });
const YEAR_WITH_CLAIMS_DEADLINE = buildPlanYear({ balance: 30000, claimsDeadline: '2027-03-31' });

/** buildWidgetSnapshot overrides for each state that the widgets can show. */
export const WIDGET_STATES = {
	setup: { planYears: [] },
	counting: {},
	nextStep: { planSteps: [buildPlanStep()] },
	oneDayLeft: { today: '2026-12-30' },
	lastDay: { today: '2026-12-31' },
	nothingAtRisk: { expenses: [buildExpense({ amount: 80000 })] },
	unfiledClaim: { expenses: [UNFILED_EXPENSE] },
	filing: {
		planYears: [YEAR_WITH_CLAIMS_DEADLINE],
		expenses: [UNFILED_EXPENSE],
		today: '2027-01-10',
	},
	deadlinePassed: { today: '2027-01-10' },
	free: { isPro: false, planSteps: [buildPlanStep()] },
};

export const DEFAULT_TODAY = '2026-11-16';

/** Defaults to a Pro user with $800.00 at risk and 45 days left. */
export function buildSnapshot(overrides = {}) {
	return buildWidgetSnapshot({
		planYears: [buildPlanYear()],
		expenses: [],
		planSteps: [],
		isPro: true,
		currencyCode: 'USD',
		today: DEFAULT_TODAY,
		now: '2026-11-16T15:00:00.000Z',
		...overrides,
	});
}
