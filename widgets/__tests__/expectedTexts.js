// The Text views of each state and family, in reading order.
export const EXPECTED_TEXTS = {
	setup: {
		accessoryRectangular: 'Set up your FSA | Open Spendby to start the countdown.',
		accessoryCircular: 'Set up',
		systemSmall: 'Set up your FSA | Open Spendby to start the countdown.',
		systemMedium: 'Set up your FSA | Open Spendby to start the countdown.',
	},
	counting: {
		accessoryRectangular: 'FSA at risk | $800.00 | Spend by Dec 31',
		accessoryCircular: '45 | days',
		systemSmall: '45 | days left | $800.00 | at risk | Spend by Dec 31',
		systemMedium: '45 | days left | Money at risk | $800.00 | Deadline | Thu, Dec 31',
	},
	nextStep: {
		accessoryRectangular: 'FSA at risk | $800.00 | Spend by Dec 31',
		accessoryCircular: '45 | days',
		systemSmall: '45 | days left | $800.00 | at risk | Dec 10 · Eye exam and new glasses',
		systemMedium:
			'45 | days left | Money at risk | $800.00 | Next · Dec 10 | Eye exam and new glasses',
	},
	oneDayLeft: {
		accessoryRectangular: 'FSA at risk | $800.00 | Spend by Dec 31',
		accessoryCircular: '1 | day',
		systemSmall: '1 | day left | $800.00 | at risk | Spend by Dec 31',
		systemMedium: '1 | day left | Money at risk | $800.00 | Deadline | Thu, Dec 31',
	},
	lastDay: {
		accessoryRectangular: 'FSA at risk | $800.00 | Today is the last day',
		accessoryCircular: 'Last day',
		systemSmall: 'Last day | $800.00 | at risk | Spend by Dec 31',
		systemMedium: 'Last day | Money at risk | $800.00 | Deadline | Thu, Dec 31',
	},
	nothingAtRisk: {
		accessoryRectangular: 'FSA at risk | $0.00 | Deadline Dec 31',
		accessoryCircular: '45 | days',
		systemSmall: '45 | days left | $0.00 | at risk | Deadline Dec 31',
		systemMedium: '45 | days left | Money at risk | $0.00 | Deadline | Thu, Dec 31',
	},
	unfiledClaim: {
		accessoryRectangular: 'FSA at risk | $580.00 | $220 to claim',
		accessoryCircular: '45 | days',
		systemSmall: '45 | days left | $580.00 | at risk · $220 to claim | Spend by Dec 31',
		systemMedium:
			'45 | days left | Money at risk | $580.00 | $220 to claim | Deadline | Thu, Dec 31',
	},
	filing: {
		accessoryRectangular: 'FSA to claim | $220.00 | 80 days to file',
		accessoryCircular: '80 | to file',
		systemSmall: '80 | days to file | $220.00 | to claim · $80 lost | File by Mar 31',
		systemMedium:
			'80 | days to file | Still to claim | $220.00 | $80 lost | Deadline passed | File claims by Mar 31',
	},
	deadlinePassed: {
		accessoryRectangular: 'FSA money lost | $800.00 | Deadline passed',
		accessoryCircular: 'Ended',
		systemSmall: 'Deadline passed | $800.00 | lost | Ended Dec 31, 2026',
		systemMedium: 'Deadline passed | Money lost | $800.00 | Ended | Dec 31, 2026',
	},
	free: {
		accessoryRectangular: 'FSA at risk | $800.00 | Spend by Dec 31',
		accessoryCircular: 'Pro',
		systemSmall: 'Unlock with Pro | See your days left and your next step.',
		systemMedium: 'Unlock with Pro | See your days left and your next step.',
	},
};
