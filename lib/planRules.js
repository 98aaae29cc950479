import {
	APPOINTMENT_LEAD_DAYS,
	CATEGORY_PRIORITY,
	DEADLINE_MARGIN_DAYS,
	MAX_RULES_STEP_COUNT,
} from '@/constants/planRules';
import { CUSTOM_TITLE_PREFIX, STEP_TITLE_TIERS } from '@/constants/planTitles';
import { addCalendarDays, countDaysBetween } from '@/lib/dates';
import { sumAmounts } from '@/lib/money';
import { allocateCosts, getCostBand, getPlanTotal } from '@/lib/planCosts';

function getPriorityIndex(category) {
	const index = CATEGORY_PRIORITY.indexOf(category.id);
	return index === -1 ? CATEGORY_PRIORITY.length : index;
}

/** Returns the planned categories, or all that are not done if none is planned, by priority. */
export function listCandidateCategories(categories) {
	const hasPlannedCategory = categories.some((category) => category.state === 'planned');
	return categories
		.filter(({ state }) => (hasPlannedCategory ? state === 'planned' : state !== 'done'))
		.sort((first, second) => getPriorityIndex(first) - getPriorityIndex(second));
}

export function isAboveCostBand({ categoryId, estCost }) {
	return estCost > getCostBand(categoryId).max;
}

/** Selects, in order, each candidate whose band minimum fits in the unreserved part of planTotal. */
function selectAffordableCategories(candidates, planTotal) {
	const selectedCategories = [];
	let unreservedAmount = planTotal;
	for (const category of candidates) {
		const { min } = getCostBand(category.id);
		if (min <= unreservedAmount && selectedCategories.length < MAX_RULES_STEP_COUNT) {
			selectedCategories.push(category);
			unreservedAmount -= min;
		}
	}
	return selectedCategories;
}

function findCheapestCategory(candidates) {
	return candidates.reduce((cheapest, category) =>
		getCostBand(category.id).min < getCostBand(cheapest.id).min ? category : cheapest,
	);
}

function selectCategories(candidates, planTotal) {
	const affordableCategories = selectAffordableCategories(candidates, planTotal);
	if (affordableCategories.length === 0) return [findCheapestCategory(candidates)];

	const bands = affordableCategories.map((category) => getCostBand(category.id));
	const wouldStockpile =
		bands.every((band) => band.isSupply) && planTotal > sumAmounts(bands, 'max');
	const nonSupplyCategory = candidates.find((category) => !getCostBand(category.id).isSupply);
	if (!wouldStockpile || !nonSupplyCategory) return affordableCategories;

	// nonSupplyCategory takes the excess, which keeps the supplies inside their bands.
	const supplyCategories = affordableCategories.slice(0, MAX_RULES_STEP_COUNT - 1);
	return candidates.filter(
		(category) => category === nonSupplyCategory || supplyCategories.includes(category),
	);
}

function getStepTitle({ category, estCost, daysLeft }) {
	const tiers = STEP_TITLE_TIERS[category.id];
	if (!tiers) return `${CUSTOM_TITLE_PREFIX} ${category.name}`;

	const { title, sameDayTitle = title } = tiers.find((tier) => estCost >= tier.minCost);
	return daysLeft < APPOINTMENT_LEAD_DAYS ? sameDayTitle : title;
}

/**
 * Returns [{ title, categoryId, estCost, targetDate }] by date. `categories` are Category records
 * in checklist order. Returns [] when remaining is 0, deadline has passed or every one is done.
 */
export function generateRulesPlan({ remaining, today, deadline, categories }) {
	const candidates = listCandidateCategories(categories);
	const daysLeft = countDaysBetween(today, deadline);
	if (remaining <= 0 || daysLeft < 0 || candidates.length === 0) return [];

	const planTotal = getPlanTotal(remaining);
	const selectedCategories = selectCategories(candidates, planTotal);
	const bands = selectedCategories.map((category) => getCostBand(category.id));
	const costs = allocateCosts(planTotal, bands);
	const lastDayOffset = Math.max(0, daysLeft - DEADLINE_MARGIN_DAYS);

	return selectedCategories.map((category, index) => {
		const estCost = costs[index];
		const dayOffset = Math.round((lastDayOffset * (index + 1)) / selectedCategories.length);
		return {
			title: getStepTitle({ category, estCost, daysLeft }),
			categoryId: category.id,
			estCost,
			targetDate: addCalendarDays(today, dayOffset),
		};
	});
}
