export const SUNSCREEN_ELIGIBILITY = {
	summary: 'SPF 15 and up, SPF lip balm',
	items: [
		{
			name: 'Broad-spectrum sunscreen, SPF 15 or more',
			status: 'eligible',
			synonyms: [
				'sunscreen',
				'sunblock',
				'sun cream',
				'spf',
				'sunscreen spf 15',
				'sunscreen spf 30',
				'sunscreen spf 45',
				'sunscreen spf 50',
				'sunscreen spf 70',
				'sunscreen spf 100',
				'baby sunscreen',
			],
		},
		{
			name: 'Lip balm with SPF 15 or more',
			status: 'eligible',
			synonyms: ['spf lip balm', 'spf chapstick'],
		},
		{
			name: 'Sun-protective clothing',
			status: 'needsLetter',
			synonyms: ['upf clothing', 'sun hat', 'rash guard'],
		},
		{
			name: 'Sunscreen below SPF 15',
			status: 'notEligible',
			synonyms: ['tanning oil', 'sunscreen spf 4', 'sunscreen spf 8', 'sunscreen spf 10'],
		},
		{ name: 'Plain lip balm', status: 'notEligible', synonyms: ['lip balm', 'chapstick'] },
		{
			name: 'Moisturizer',
			status: 'notEligible',
			synonyms: ['lotion', 'cream', 'face cream', 'hand cream', 'skin care'],
		},
		{ name: 'Makeup', status: 'notEligible', synonyms: ['cosmetics'] },
	],
};
