// Keyed by the result of getPlanBlocker.
export const PLAN_BLOCKERS = {
	deadlinePassed: {
		icon: 'timer-sand-complete',
		title: 'The deadline has passed',
		message: 'New purchases no longer count, but care you got in time may still be claimed.',
		link: { label: 'See your expenses', href: '/expenses' },
	},
	nothingLeft: {
		icon: 'check-circle-outline',
		title: 'Nothing left to spend',
		message: 'Your whole balance is accounted for, so there is nothing to plan.',
		link: { label: 'See your expenses', href: '/expenses' },
	},
	categoriesDone: {
		icon: 'format-list-checks',
		title: 'Every category is done',
		message: 'Mark one as Planned to get new steps, or add your own.',
		link: { label: 'Open the checklist', href: '/checklist' },
	},
};
