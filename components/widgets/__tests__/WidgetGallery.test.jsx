import { render, screen } from '@testing-library/react-native';

import { WidgetGallery } from '@/components/widgets/WidgetGallery';
import { getWidgetContent } from '@/lib/widgetSnapshot';
import { buildSnapshot, DEFAULT_TODAY, WIDGET_STATES } from '@/test/widgetStates';

jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

function renderGallery(stateName) {
	const { today = DEFAULT_TODAY, isPro = true } = WIDGET_STATES[stateName];
	const content = getWidgetContent(buildSnapshot(WIDGET_STATES[stateName]), today);
	render(<WidgetGallery content={content} isPro={isPro} />);
}

it('labels each of the four previews with the countdown', () => {
	renderGallery('counting');

	expect(screen.getAllByRole('img', { name: /45 days left\. \$800 at risk\./ })).toHaveLength(4);
});

it('shows the next step in the Countdown previews only', () => {
	renderGallery('nextStep');

	expect(screen.getAllByText(/Eye exam and new glasses/)).toHaveLength(2);
});

it('replaces the day count after the deadline', () => {
	renderGallery('deadlinePassed');

	expect(screen.getAllByText('Deadline passed')).toHaveLength(3);
	expect(screen.queryByText('0')).toBeNull();
});

it("shows the user's own figures in the Pro previews on the free tier", () => {
	renderGallery('free');

	expect(screen.getAllByText('45')).toHaveLength(3);
	expect(screen.getAllByText('Needs Pro')).toHaveLength(2);
});

it('names no tier for a Pro user', () => {
	renderGallery('counting');

	expect(screen.queryByText(/^(Free|Needs Pro)$/)).toBeNull();
});
