import {
	COST_BANDS,
	COST_INCREMENT,
	DEFAULT_COST_BAND,
	MIN_PLAN_PERCENT,
} from '@/constants/planRules';
import { sumAmounts } from '@/lib/money';

export function getCostBand(categoryId) {
	return COST_BANDS[categoryId] ?? DEFAULT_COST_BAND;
}

/** Rounds remaining down to whole currency units, unless that is below MIN_PLAN_PERCENT of it. */
export function getPlanTotal(remaining) {
	const roundedTotal = remaining - (remaining % 100);
	return roundedTotal * 100 >= remaining * MIN_PLAN_PERCENT ? roundedTotal : remaining;
}

/** Splits amount in proportion to weights. Shares round up to COST_INCREMENT and sum to amount. */
function splitAmount(amount, weights) {
	let unassignedAmount = amount;
	let unassignedWeight = weights.reduce((total, weight) => total + weight, 0);
	return weights.map((weight) => {
		if (weight === 0) return 0;
		const exactShare = (unassignedAmount * weight) / unassignedWeight;
		const roundedShare = Math.ceil(exactShare / COST_INCREMENT) * COST_INCREMENT;
		const share = Math.min(roundedShare, unassignedAmount);
		unassignedAmount -= share;
		unassignedWeight -= weight;
		return share;
	});
}

/** Weights an amount outside the bands: supplies get none of it unless every band is a supply. */
function getOutOfBandWeights(bands) {
	const hasOnlySupplies = bands.every((band) => band.isSupply);
	return bands.map((band) => (hasOnlySupplies || !band.isSupply ? band.max : 0));
}

/** Returns one cost in cents for each of bands. The costs sum to planTotal. */
export function allocateCosts(planTotal, bands) {
	const minTotal = sumAmounts(bands, 'min');
	const maxTotal = sumAmounts(bands, 'max');

	if (planTotal < minTotal) {
		const reductions = splitAmount(minTotal - planTotal, getOutOfBandWeights(bands));
		return bands.map((band, index) => band.min - reductions[index]);
	}
	if (planTotal > maxTotal) {
		const excesses = splitAmount(planTotal - maxTotal, getOutOfBandWeights(bands));
		return bands.map((band, index) => band.max + excesses[index]);
	}
	const bandWidths = bands.map((band) => band.max - band.min);
	const increases = splitAmount(planTotal - minTotal, bandWidths);
	return bands.map((band, index) => band.min + increases[index]);
}
