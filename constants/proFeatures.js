// `pitch` leads the Paywall when the user reached for the feature; `href` is where it continues.
export const PRO_FEATURES = {
	plan: {
		icon: 'calendar-check-outline',
		title: 'Step-by-step spending plan',
		detail: 'Dated steps for your calendar',
		pitch: 'Get a plan to use it.',
		continueLabel: 'Go to your plan',
		href: '/plan',
	},
	expenses: {
		icon: 'infinity',
		title: 'Unlimited expenses',
		detail: 'Keep every receipt',
		pitch: 'Keep logging every purchase.',
		continueLabel: 'Log your expense',
	},
	widgets: {
		icon: 'widgets-outline',
		title: 'All widgets',
		detail: 'Lock Screen and Home Screen',
		pitch: 'Keep the countdown in sight.',
		continueLabel: 'See your widgets',
		href: '/widgets',
	},
	reminders: {
		icon: 'bell-outline',
		title: 'Reminders',
		detail: '60, 30, 14, 7 and 1 day before',
		pitch: 'Get reminded in time.',
		continueLabel: 'Go to reminders',
		href: '/reminders',
	},
	calculator: {
		icon: 'calculator-variant-outline',
		title: 'Contribution calculator',
		detail: 'Get next year’s amount right',
		pitch: 'Set aside the right amount next year.',
		continueLabel: 'Open the calculator',
		href: '/calculator',
	},
};
