import { createSelector } from '@reduxjs/toolkit';

import { getAccess } from '@/lib/access';

export const selectIsPro = (state) => state.entitlement.isPro;
export const selectIsPurchasePending = (state) => state.session.isPurchasePending;

export const selectAccess = createSelector(
	[selectIsPro, (state) => state.expenses.length],
	(isPro, expenseCount) => getAccess({ isPro, expenseCount }),
);
