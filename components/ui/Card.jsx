import { cx } from 'class-variance-authority';
import { Children, Fragment } from 'react';
import { View } from 'react-native';

export function Card({ className, ...props }) {
	return <View className={cx('overflow-hidden rounded-card bg-card', className)} {...props} />;
}

export function Divider({ className }) {
	return <View className={cx('h-px bg-border', className)} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children, ...props }) {
	return (
		<Card {...props}>
			{Children.toArray(children).map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Divider className="mx-4" />}
					{row}
				</Fragment>
			))}
		</Card>
	);
}
