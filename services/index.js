import { createBillingService } from './billing';
import { createCalendarService } from './calendar';
import { createClockService } from './clock';
import { createEntitlementCacheService } from './entitlementCache';
import { createHapticsService } from './haptics';
import { createIdsService } from './ids';
import { createImagePickerService } from './imagePicker';
import { createNotificationsService } from './notifications';
import { createPlanModelService } from './planModel';
import { createReceiptsService } from './receipts';
import { createStorageService } from './storage';
import { createSystemService } from './system';
import { createWidgetsService } from './widgets';

// Factories reference their libraries only inside methods, so that Metro's inlineRequires loads
// each library at its first use instead of at launch.
export function createDeviceServices() {
	const clock = createClockService();
	return {
		storage: createStorageService(),
		clock,
		ids: createIdsService(),
		haptics: createHapticsService(),
		system: createSystemService(),
		entitlementCache: createEntitlementCacheService(),
		billing: createBillingService(),
		imagePicker: createImagePickerService(),
		receipts: createReceiptsService(),
		calendar: createCalendarService(clock),
		notifications: createNotificationsService(),
		planModel: createPlanModelService(),
		widgets: createWidgetsService(),
	};
}
