export const PRESCRIPTIONS_ELIGIBILITY = {
	summary: 'Refills, insulin, inhalers',
	items: [
		{
			name: 'Prescription drugs',
			status: 'eligible',
			synonyms: [
				'prescriptions',
				'rx',
				'medication',
				'medicine',
				'meds',
				'pills',
				'refills',
				'pharmacy',
				'antibiotics',
			],
		},
		{ name: 'Insulin', status: 'eligible' },
		{ name: 'Inhalers', status: 'eligible', synonyms: ['albuterol', 'asthma inhaler'] },
		{ name: 'Epinephrine injectors', status: 'eligible', synonyms: ['epipen'] },
		{
			name: 'Weight-loss drugs',
			status: 'needsLetter',
			synonyms: ['weight loss medication', 'diet pills', 'wegovy', 'zepbound', 'glp-1'],
		},
		{
			name: 'Imported drugs',
			status: 'notEligible',
			synonyms: ['imported medication', 'foreign pharmacy'],
		},
	],
};
