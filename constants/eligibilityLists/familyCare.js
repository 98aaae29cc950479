export const FAMILY_CARE_ELIGIBILITY = {
	summary: 'Period products, contraception, tests',
	items: [
		{
			name: 'Tampons',
			status: 'eligible',
			synonyms: ['period products', 'menstrual products', 'feminine hygiene', 'tampax'],
		},
		{
			name: 'Period pads',
			status: 'eligible',
			synonyms: ['pads', 'menstrual pads', 'sanitary pads', 'panty liners'],
		},
		{ name: 'Menstrual cups', status: 'eligible', synonyms: ['period cup', 'menstrual disc'] },
		{ name: 'Period underwear', status: 'eligible', synonyms: ['thinx'] },
		{
			name: 'Contraception',
			status: 'eligible',
			synonyms: [
				'contraceptives',
				'birth control',
				'birth control pills',
				'condoms',
				'iud',
				'plan b',
			],
		},
		{ name: 'Pregnancy tests', status: 'eligible' },
		{
			name: 'Fertility tests',
			status: 'eligible',
			synonyms: ['ovulation test', 'fertility monitor'],
		},
		{ name: 'Prenatal vitamins', status: 'eligible', synonyms: ['prenatals'] },
		{ name: 'Doulas', status: 'needsLetter' },
		{ name: 'Diapers', status: 'notEligible', synonyms: ['baby diapers', 'pampers', 'huggies'] },
		{ name: 'Baby wipes', status: 'notEligible' },
		{
			name: 'Ordinary baby formula',
			status: 'notEligible',
			synonyms: ['formula', 'infant formula'],
		},
		{ name: 'Ordinary underwear', status: 'notEligible', synonyms: ['underwear'] },
		{ name: 'Child care', status: 'notEligible', synonyms: ['daycare', 'babysitter', 'nanny'] },
	],
};
