export const DENTAL_ELIGIBILITY = {
	summary: 'Cleanings, fillings, braces',
	items: [
		{
			name: 'Dental cleanings',
			status: 'eligible',
			synonyms: ['dentist', 'teeth cleaning', 'dental exam', 'dental checkup'],
		},
		{ name: 'Dental X-rays', status: 'eligible' },
		{ name: 'Fillings', status: 'eligible', synonyms: ['cavity'] },
		{ name: 'Crowns', status: 'eligible' },
		{ name: 'Root canals', status: 'eligible' },
		{ name: 'Extractions', status: 'eligible', synonyms: ['tooth extraction', 'wisdom teeth'] },
		{
			name: 'Braces',
			status: 'eligible',
			synonyms: ['orthodontist', 'orthodontics', 'invisalign', 'aligners', 'retainers'],
		},
		{ name: 'Dentures', status: 'eligible', synonyms: ['denture adhesive'] },
		{ name: 'Night guards', status: 'eligible', synonyms: ['bite guard', 'occlusal guard'] },
		{ name: 'Medicated toothpaste', status: 'needsLetter', synonyms: ['prescription toothpaste'] },
		{
			name: 'Toothpaste',
			status: 'notEligible',
			synonyms: ['sensodyne', 'crest', 'colgate', 'whitening toothpaste'],
		},
		{
			name: 'Toothbrushes',
			status: 'notEligible',
			synonyms: ['electric toothbrush', 'sonicare', 'oral-b'],
		},
		{ name: 'Floss', status: 'notEligible', synonyms: ['dental floss'] },
		{ name: 'Mouthwash', status: 'notEligible', synonyms: ['mouth rinse', 'listerine'] },
		{
			name: 'Teeth whitening',
			status: 'notEligible',
			synonyms: ['whitening', 'tooth whitening', 'whitening strips', 'bleaching'],
		},
		{ name: 'Cosmetic veneers', status: 'notEligible', synonyms: ['veneers'] },
	],
};
