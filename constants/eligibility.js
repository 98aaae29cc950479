import { DENTAL_ELIGIBILITY } from '@/constants/eligibilityLists/dental';
import { DOCTOR_VISITS_ELIGIBILITY } from '@/constants/eligibilityLists/doctorVisits';
import { FAMILY_CARE_ELIGIBILITY } from '@/constants/eligibilityLists/familyCare';
import { FIRST_AID_ELIGIBILITY } from '@/constants/eligibilityLists/firstAid';
import { MEDICAL_DEVICES_ELIGIBILITY } from '@/constants/eligibilityLists/medicalDevices';
import { MENTAL_HEALTH_ELIGIBILITY } from '@/constants/eligibilityLists/mentalHealth';
import { OTC_ELIGIBILITY } from '@/constants/eligibilityLists/otc';
import { PHYSICAL_THERAPY_ELIGIBILITY } from '@/constants/eligibilityLists/physicalTherapy';
import { PRESCRIPTIONS_ELIGIBILITY } from '@/constants/eligibilityLists/prescriptions';
import { SUNSCREEN_ELIGIBILITY } from '@/constants/eligibilityLists/sunscreen';
import { VISION_ELIGIBILITY } from '@/constants/eligibilityLists/vision';

// What plans usually decide, keyed by built-in category id. Each value is
// { summary, items: [{ name, status, synonyms? }] }; status is eligible, needsLetter or notEligible.
// When an unqualified term has variants with different statuses, make it a synonym of the ordinary
// variant, which then ranks first: "sunglasses" belongs to "Non-prescription sunglasses".
export const ELIGIBILITY = {
	vision: VISION_ELIGIBILITY,
	dental: DENTAL_ELIGIBILITY,
	prescriptions: PRESCRIPTIONS_ELIGIBILITY,
	firstAid: FIRST_AID_ELIGIBILITY,
	otc: OTC_ELIGIBILITY,
	sunscreen: SUNSCREEN_ELIGIBILITY,
	doctorVisits: DOCTOR_VISITS_ELIGIBILITY,
	mentalHealth: MENTAL_HEALTH_ELIGIBILITY,
	physicalTherapy: PHYSICAL_THERAPY_ELIGIBILITY,
	medicalDevices: MEDICAL_DEVICES_ELIGIBILITY,
	familyCare: FAMILY_CARE_ELIGIBILITY,
};
