import { BRAND_GRADIENT, URGENCY_GRADIENTS } from '@/constants/colors';

export const APP_URL = 'spendby:///';

// A widget replaces this token with the calendar days from today to the range's countdownDate.
export const DAY_COUNT_TOKEN = '{dayCount}';

// The Swift and Android resources repeat this prompt for the time before the first launch.
export const SETUP_PROMPT = {
	icon: 'hourglass',
	title: 'Set up your FSA',
	shortTitle: 'Set up',
	message: 'Open Spendby to start the countdown.',
	colors: URGENCY_GRADIENTS.expired,
	url: APP_URL,
	accessibilityLabel: 'Set up your FSA. Open Spendby to start the countdown.',
};

export const LOCKED_PROMPT = {
	icon: 'lock',
	title: 'Unlock with Pro',
	shortTitle: 'Pro',
	message: 'See your days left and your next step.',
	colors: BRAND_GRADIENT,
	url: `${APP_URL}paywall?feature=widgets`,
	accessibilityLabel: 'This widget is part of Spendby Pro. Open Spendby to unlock it.',
};

// Stands for the wallpaper behind the previews on the Widgets screen.
export const PREVIEW_WALLPAPER_GRADIENT = ['#1C2545', '#0E1020'];
