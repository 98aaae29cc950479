// Title tiers by built-in category id, in descending minCost (cents). A tier whose title needs an
// appointment also has a sameDayTitle. Titles are copied to calendar events, so none has an amount.
export const STEP_TITLE_TIERS = {
	vision: [
		{
			minCost: 60_100,
			title: 'Eye exams, glasses and contacts for the family',
			sameDayTitle: 'Buy glasses, prescription sunglasses and contacts',
		},
		{
			minCost: 25_000,
			title: 'Eye exam and new glasses',
			sameDayTitle: 'Buy glasses or contacts with your prescription',
		},
		{ minCost: 8_000, title: 'Get an eye exam', sameDayTitle: 'Buy contacts or spare glasses' },
		{ minCost: 1_000, title: 'Buy contact solution or reading glasses' },
		{ minCost: 0, title: 'Put the rest toward contact solution' },
	],
	dental: [
		{
			minCost: 60_100,
			title: 'Crown or other dental work you have put off',
			sameDayTitle: 'Pay recent dental bills and buy a night guard',
		},
		{
			minCost: 25_000,
			title: 'Cleaning and dental work',
			sameDayTitle: 'Pay recent dental bills and buy a night guard',
		},
		{
			minCost: 7_500,
			title: 'Get a dental cleaning',
			sameDayTitle: 'Buy a night guard or pay a recent dental bill',
		},
		{ minCost: 2_000, title: 'Buy a night guard' },
		{ minCost: 0, title: 'Put the rest toward a dental bill' },
	],
	prescriptions: [
		{ minCost: 15_100, title: 'Fill three-month supplies of your prescriptions' },
		{ minCost: 4_000, title: 'Refill prescriptions' },
		{ minCost: 1_000, title: 'Refill a prescription' },
		{ minCost: 0, title: 'Put the rest toward a prescription' },
	],
	firstAid: [
		{ minCost: 8_100, title: 'Buy first aid kits, supports and cold packs' },
		{ minCost: 3_500, title: 'Restock the first aid kit' },
		{ minCost: 1_000, title: 'Buy bandages and a cold pack' },
		{ minCost: 0, title: 'Put the rest toward bandages' },
	],
	otc: [
		{ minCost: 7_000, title: 'Restock the medicine cabinet' },
		{ minCost: 3_500, title: 'Buy pain, cold and allergy relief' },
		{ minCost: 1_000, title: 'Buy pain relief or cold medicine' },
		{ minCost: 0, title: 'Put the rest toward pain relief' },
	],
	sunscreen: [
		{ minCost: 5_000, title: 'Buy sunscreen for the family' },
		{ minCost: 2_500, title: 'Buy sunscreen and SPF lip balm' },
		{ minCost: 1_000, title: 'Buy sunscreen' },
		{ minCost: 0, title: 'Put the rest toward SPF lip balm' },
	],
	doctorVisits: [
		{
			minCost: 20_100,
			title: 'Specialist visits and tests you have put off',
			sameDayTitle: 'Pay recent doctor bills and buy home test kits',
		},
		{
			minCost: 10_000,
			title: 'Checkup and lab work',
			sameDayTitle: 'Pay recent doctor bills and buy home test kits',
		},
		{
			minCost: 2_500,
			title: 'See your doctor',
			sameDayTitle: 'Buy a home test kit or pay a recent doctor bill',
		},
		{ minCost: 0, title: 'Put the rest toward a copay' },
	],
	mentalHealth: [
		{
			minCost: 15_000,
			title: 'Therapy or psychiatry sessions',
			sameDayTitle: 'Refill medication and pay recent therapy bills',
		},
		{
			minCost: 3_000,
			title: 'Go to a therapy session',
			sameDayTitle: 'Refill medication or pay a recent therapy bill',
		},
		{ minCost: 0, title: 'Put the rest toward a therapy copay' },
	],
	physicalTherapy: [
		{
			minCost: 12_000,
			title: 'Physical therapy or chiropractic sessions',
			sameDayTitle: 'Buy a TENS unit, supports and heat wraps',
		},
		{
			minCost: 4_000,
			title: 'Go to a physical therapy session',
			sameDayTitle: 'Buy a joint support and heat wraps',
		},
		{ minCost: 1_000, title: 'Buy kinesiology tape or a heat wrap' },
		{ minCost: 0, title: 'Put the rest toward kinesiology tape' },
	],
	medicalDevices: [
		{ minCost: 20_100, title: 'Buy hearing aids, CPAP gear or a device you need' },
		{ minCost: 9_000, title: 'Buy a blood pressure monitor and heating pad' },
		{ minCost: 4_000, title: 'Buy a blood pressure monitor' },
		{ minCost: 1_500, title: 'Buy a heating pad' },
		{ minCost: 0, title: 'Put the rest toward a heating pad' },
	],
	familyCare: [
		{ minCost: 5_000, title: 'Restock period and family planning products' },
		{ minCost: 1_000, title: 'Buy period products' },
		{ minCost: 0, title: 'Put the rest toward period products' },
	],
	other: [
		{
			minCost: 2_500,
			title: 'Get other care you have put off',
			sameDayTitle: 'Buy other health items you need',
		},
		{ minCost: 0, title: 'Put the rest toward a health item you need' },
	],
};

// The name of the custom category follows the prefix.
export const CUSTOM_TITLE_PREFIX = 'Spend on';
