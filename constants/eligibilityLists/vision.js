export const VISION_ELIGIBILITY = {
	summary: 'Exams, glasses, contacts',
	items: [
		{
			name: 'Eye exams',
			status: 'eligible',
			synonyms: ['optometrist', 'ophthalmologist', 'eye doctor', 'eye test', 'vision exam'],
		},
		{
			name: 'Prescription glasses',
			status: 'eligible',
			synonyms: [
				'glasses',
				'eyeglasses',
				'prescription eyeglasses',
				'frames',
				'lenses',
				'bifocals',
				'progressives',
			],
		},
		{
			name: 'Prescription sunglasses',
			status: 'eligible',
			synonyms: ['rx sunglasses', 'prescription sun glasses'],
		},
		{
			name: 'Contact lenses',
			status: 'eligible',
			synonyms: ['contacts', 'prescription contacts', 'acuvue'],
		},
		{
			name: 'Contact lens solution',
			status: 'eligible',
			synonyms: ['contact solution', 'saline solution', 'lens case'],
		},
		{ name: 'Reading glasses', status: 'eligible', synonyms: ['readers'] },
		{ name: 'Eye drops', status: 'eligible', synonyms: ['artificial tears', 'visine', 'systane'] },
		{ name: 'LASIK', status: 'eligible', synonyms: ['laser eye surgery', 'prk'] },
		{
			name: 'Non-prescription blue-light glasses',
			status: 'needsLetter',
			synonyms: ['blue light glasses', 'blue light lenses', 'computer glasses'],
		},
		{
			name: 'Non-prescription sunglasses',
			status: 'notEligible',
			synonyms: ['sunglasses', 'shades'],
		},
		{ name: 'Clip-on shades', status: 'notEligible', synonyms: ['clip-on sunglasses'] },
		{
			name: 'Cosmetic contacts',
			status: 'notEligible',
			synonyms: ['colored contacts', 'costume contacts', 'non-prescription contacts'],
		},
		{
			name: 'Eyewear warranties',
			status: 'notEligible',
			synonyms: ['warranty', 'glasses warranty', 'protection plan'],
		},
	],
};
