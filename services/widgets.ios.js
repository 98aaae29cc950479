import { createWidget } from 'expo-widgets';

import WIDGET_CATALOG from '@/constants/widgetCatalog.json';
import { WidgetLayout } from '@/widgets/WidgetLayout';

export function createWidgetsService() {
	let widgets;

	return {
		async writeSnapshot(snapshot) {
			// createWidget stores the layout in the app group, so it waits for the first write.
			widgets ??= WIDGET_CATALOG.map(({ name }) => createWidget(name, WidgetLayout));
			// UserDefaults rejects null values, so the snapshot is stored as one JSON string.
			const props = { snapshotJson: JSON.stringify(snapshot) };
			widgets.forEach((widget) => widget.updateSnapshot(props));
		},
	};
}
