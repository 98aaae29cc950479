export const ELIGIBILITY_STATUSES = {
	eligible: { label: 'Usually eligible', icon: 'check-circle', tone: 'primary' },
	needsLetter: { label: 'Usually needs a letter', icon: 'file-document-edit', tone: 'warning' },
	notEligible: { label: 'Usually not eligible', icon: 'close-circle', tone: 'destructive' },
};
