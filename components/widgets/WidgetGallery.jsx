import { Card } from '@/components/ui/Card';
import { GradientCard } from '@/components/ui/GradientCard';
import { Row } from '@/components/ui/Row';
import { DaysLeftPreview, MoneyAtRiskPreview } from '@/components/widgets/CompactPreviews';
import {
	MediumCountdownPreview,
	SmallCountdownPreview,
} from '@/components/widgets/CountdownPreviews';
import WIDGET_CATALOG from '@/constants/widgetCatalog.json';
import { PREVIEW_WALLPAPER_GRADIENT } from '@/constants/widgets';

const PREVIEWS_BY_FAMILY = {
	accessoryRectangular: MoneyAtRiskPreview,
	accessoryCircular: DaysLeftPreview,
	systemSmall: SmallCountdownPreview,
	systemMedium: MediumCountdownPreview,
};

function WidgetCard({ widget, content, isPro }) {
	const tierText = widget.isFree ? 'Free' : 'Needs Pro';
	return (
		<Card>
			<GradientCard colors={PREVIEW_WALLPAPER_GRADIENT} className="items-center gap-3 p-3">
				{widget.supportedFamilies.map((family) => {
					const Preview = PREVIEWS_BY_FAMILY[family];
					return <Preview key={family} content={content} />;
				})}
			</GradientCard>
			<Row title={widget.displayName} detail={widget.description} value={isPro ? null : tierText} />
		</Card>
	);
}

/** `content` is the result of getWidgetContent. */
export function WidgetGallery({ content, isPro }) {
	return WIDGET_CATALOG.map((widget) => (
		<WidgetCard key={widget.name} widget={widget} content={content} isPro={isPro} />
	));
}
