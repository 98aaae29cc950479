import { cx } from 'class-variance-authority';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { useServices } from '@/context/ServicesContext';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 150;

function SwitchTrack({ isOn }) {
	const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0, THUMB_DURATION_MS);
	return (
		<View className={cx('w-[51px] rounded-full p-0.5', isOn ? 'bg-primary' : 'bg-gray-400/50')}>
			<View
				className="h-[27px] w-[27px] rounded-full bg-white"
				style={{ transform: [{ translateX }] }}
			/>
		</View>
	);
}

/** The whole row is the switch, which a platform switch alone would leave under 44 points tall. */
export function SwitchRow({ isOn, onChange, ...props }) {
	const { haptics } = useServices();

	function toggleSwitch() {
		haptics.playSelection();
		onChange(!isOn);
	}

	return (
		<Row
			role="switch"
			aria-checked={isOn}
			trailing={<SwitchTrack isOn={isOn} />}
			onPress={toggleSwitch}
			{...props}
		/>
	);
}
