export const PHYSICAL_THERAPY_ELIGIBILITY = {
	summary: 'Sessions, chiropractic, acupuncture',
	items: [
		{
			name: 'Physical therapy',
			status: 'eligible',
			synonyms: ['physical therapist', 'physiotherapy', 'pt'],
		},
		{ name: 'Chiropractic care', status: 'eligible', synonyms: ['chiropractor'] },
		{ name: 'Acupuncture', status: 'eligible', synonyms: ['acupuncturist'] },
		{ name: 'TENS units', status: 'eligible', synonyms: ['tens machine'] },
		{ name: 'Kinesiology tape', status: 'eligible', synonyms: ['kt tape'] },
		{ name: 'Massage', status: 'needsLetter', synonyms: ['massage therapy', 'massage therapist'] },
		{
			name: 'Massage devices',
			status: 'needsLetter',
			synonyms: ['massage gun', 'massager', 'theragun'],
		},
		{
			name: 'Gym fees',
			status: 'needsLetter',
			synonyms: ['gym', 'gym membership', 'health club', 'personal trainer'],
		},
		{ name: 'Weight-loss programs', status: 'needsLetter', synonyms: ['weight watchers', 'noom'] },
		{
			name: 'Exercise for general health',
			status: 'notEligible',
			synonyms: [
				'exercise',
				'fitness classes',
				'yoga',
				'pilates',
				'exercise equipment',
				'treadmill',
				'peloton',
			],
		},
	],
};
