export const MENTAL_HEALTH_ELIGIBILITY = {
	summary: 'Therapy, psychiatry',
	items: [
		{
			name: 'Therapy for a diagnosed condition',
			status: 'eligible',
			synonyms: ['therapy', 'therapist', 'psychotherapy', 'psychologist', 'online therapy'],
		},
		{ name: 'Psychiatry', status: 'eligible', synonyms: ['psychiatrist'] },
		{
			name: 'Addiction treatment',
			status: 'eligible',
			synonyms: ['rehab', 'substance use treatment'],
		},
		{
			name: 'Counseling without a diagnosis',
			status: 'needsLetter',
			synonyms: ['counseling', 'counselor'],
		},
		{
			name: 'Marriage counseling',
			status: 'notEligible',
			synonyms: ['couples counseling', 'couples therapy', 'marriage therapy'],
		},
		{ name: 'Life coaching', status: 'notEligible', synonyms: ['life coach'] },
	],
};
