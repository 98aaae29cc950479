import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';

const getTextClassName = cva('', {
	variants: {
		variant: {
			title: 'font-display text-[30px] leading-[38px] tracking-[-0.6px]',
			heading: 'font-strong text-[20px] leading-[26px]',
			action: 'font-strong text-[17px] leading-[22px]',
			label: 'font-strong text-[16px] leading-[21px]',
			body: 'font-regular text-[16px] leading-[22px]',
			detailLabel: 'font-strong text-[14px] leading-[19px]',
			detail: 'font-regular text-[14px] leading-[19px]',
			section: 'font-strong text-[13px] uppercase leading-[18px] tracking-[0.5px]',
			captionLabel: 'font-strong text-[12px] leading-[16px]',
			caption: 'font-regular text-[12px] leading-[16px]',
			// FittedText sets the size of these.
			figure: 'font-display',
			lightFigure: 'font-strong',
		},
		// Each tone is also an Icon tone.
		tone: {
			foreground: 'text-foreground',
			mutedForeground: 'text-muted-foreground',
			primary: 'text-primary',
			primaryForeground: 'text-primary-foreground',
			warning: 'text-warning',
			destructive: 'text-destructive',
			card: 'text-card',
			white: 'text-white',
		},
	},
	defaultVariants: { variant: 'body', tone: 'foreground' },
});

// NativeWind ignores the tabular-nums class on a phone.
export const FIGURE_STYLE = { fontVariant: ['tabular-nums'] };

export function Text({ variant, tone, className, ...props }) {
	return (
		<NativeText
			className={getTextClassName({ variant, tone, className })}
			maxFontSizeMultiplier={2}
			{...props}
		/>
	);
}

export function DetailText(props) {
	return <Text variant="detail" tone="mutedForeground" {...props} />;
}
