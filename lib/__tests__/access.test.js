import { MAX_EXPENSE_COUNT } from '@/constants/limits';
import { getAccess } from '@/lib/access';

it.each([
	{ isPro: false, expenseCount: 0, expectedSlotCount: 5 },
	{ isPro: false, expenseCount: 5, expectedSlotCount: 0 },
	{ isPro: false, expenseCount: 9, expectedSlotCount: 0 },
	{ isPro: true, expenseCount: MAX_EXPENSE_COUNT - 1, expectedSlotCount: 1 },
	{ isPro: true, expenseCount: MAX_EXPENSE_COUNT, expectedSlotCount: 0 },
])(
	'leaves $expectedSlotCount slots for isPro $isPro and expenseCount $expenseCount',
	({ isPro, expenseCount, expectedSlotCount }) => {
		expect(getAccess({ isPro, expenseCount }).expenseSlotCount).toBe(expectedSlotCount);
	},
);
