import { useState } from 'react';
import { useSelector } from 'react-redux';

import { SettingsSubscreen } from '@/components/layout/SettingsSubscreen';
import { UnlockButton } from '@/components/pro/LockedFeature';
import { DetailText } from '@/components/ui/Text';
import { AddWidgetGuide } from '@/components/widgets/AddWidgetGuide';
import { WidgetGallery } from '@/components/widgets/WidgetGallery';
import { useServices } from '@/context/ServicesContext';
import { useToday } from '@/hooks/useToday';
import { getWidgetContent } from '@/lib/widgetSnapshot';
import { selectIsPro } from '@/store/selectors/access';
import { selectWidgetSnapshot } from '@/store/selectors/widgets';

export default function WidgetsScreen() {
	const { clock } = useServices();
	const [openedAt] = useState(() => clock.getNow().toISOString());
	const snapshot = useSelector((state) => selectWidgetSnapshot(state, openedAt));
	const isPro = useSelector(selectIsPro);
	const content = getWidgetContent(snapshot, useToday());

	return (
		<SettingsSubscreen title="Widgets">
			<DetailText className="px-1">
				{isPro
					? 'Widgets keep counting while Spendby is closed. This is what yours show today.'
					: 'Widgets stay up to date while Spendby is closed. Money at risk is free; Pro adds your days left and your next step.'}
			</DetailText>
			{!isPro && <UnlockButton feature="widgets" />}
			{content && <WidgetGallery content={content} isPro={isPro} />}
			<AddWidgetGuide />
		</SettingsSubscreen>
	);
}
