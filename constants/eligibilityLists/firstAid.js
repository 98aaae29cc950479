export const FIRST_AID_ELIGIBILITY = {
	summary: 'Bandages, kits, thermometers',
	items: [
		{ name: 'First aid kits', status: 'eligible', synonyms: ['first aid'] },
		{ name: 'Bandages', status: 'eligible', synonyms: ['band-aids', 'gauze', 'medical tape'] },
		{ name: 'Cold packs', status: 'eligible', synonyms: ['ice packs'] },
		{ name: 'Hot packs', status: 'eligible', synonyms: ['heat packs', 'heat wraps'] },
		{
			name: 'Joint supports',
			status: 'eligible',
			synonyms: ['knee brace', 'ankle brace', 'wrist brace', 'back brace', 'splint', 'sling'],
		},
		{ name: 'Thermometers', status: 'eligible' },
		{ name: 'Antibiotic ointment', status: 'eligible', synonyms: ['neosporin', 'bacitracin'] },
		{ name: 'Antiseptics', status: 'eligible', synonyms: ['rubbing alcohol', 'hydrogen peroxide'] },
		{ name: 'Hand sanitizer', status: 'eligible', synonyms: ['purell'] },
		{
			name: 'Protective face masks',
			status: 'eligible',
			synonyms: ['n95', 'kn95', 'surgical masks'],
		},
		{ name: 'Soap', status: 'notEligible', synonyms: ['hand soap', 'body wash'] },
	],
};
