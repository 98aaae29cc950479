export const DOCTOR_VISITS_ELIGIBILITY = {
	summary: 'Copays, physicals, vaccines',
	items: [
		{
			name: 'Office visits',
			status: 'eligible',
			synonyms: [
				'doctor',
				'doctor visit',
				'doctor appointment',
				'specialist',
				'dermatologist',
				'pediatrician',
				'urgent care',
				'telehealth',
			],
		},
		{ name: 'Copays', status: 'eligible', synonyms: ['copayments'] },
		{ name: 'Deductibles', status: 'eligible' },
		{ name: 'Coinsurance', status: 'eligible' },
		{
			name: 'Physicals',
			status: 'eligible',
			synonyms: ['physical exam', 'annual physical', 'checkup'],
		},
		{
			name: 'Vaccines',
			status: 'eligible',
			synonyms: ['vaccinations', 'immunizations', 'flu shot'],
		},
		{ name: 'Lab tests', status: 'eligible', synonyms: ['lab work', 'blood test', 'blood work'] },
		{
			name: 'Scans and X-rays',
			status: 'eligible',
			synonyms: ['x-rays', 'mri', 'ct scan', 'ultrasound', 'mammogram'],
		},
		{
			name: 'Hospital care',
			status: 'eligible',
			synonyms: ['emergency room', 'ambulance', 'surgery'],
		},
		{
			name: 'Nutrition counseling',
			status: 'needsLetter',
			synonyms: ['nutritionist', 'dietitian'],
		},
		{
			name: 'Insurance premiums',
			status: 'notEligible',
			synonyms: ['insurance', 'health insurance', 'dental insurance', 'vision insurance', 'cobra'],
		},
		{
			name: 'Cosmetic surgery',
			status: 'notEligible',
			synonyms: ['plastic surgery', 'cosmetic botox', 'fillers', 'hair removal'],
		},
		{
			name: 'Veterinary care',
			status: 'notEligible',
			synonyms: ['vet', 'pets', 'pet medicine', 'pet food', 'dog food', 'cat food'],
		},
	],
};
