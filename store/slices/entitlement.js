import { createSlice } from '@reduxjs/toolkit';

export const entitlementSlice = createSlice({
	name: 'entitlement',
	initialState: { isPro: false, transactionId: null, verifiedAt: null },
	reducers: {
		entitlementChanged: (entitlement, { payload }) => payload,
	},
});

export const { entitlementChanged } = entitlementSlice.actions;
