import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mergeClasses } from '@/utils/class-names';

const variantClasses = {
  hero: 'text-hero font-semibold',
  display: 'text-display font-bold',
  title: 'text-title font-semibold',
  heading: 'text-heading font-semibold',
  label: 'text-label font-semibold',
  body: 'text-body font-normal',
  caption: 'text-caption font-normal',
  small: 'text-small font-normal',
  tiny: 'text-tiny font-semibold',
};

export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantClasses;
}

export function Text({ variant = 'body', className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses('text-foreground', variantClasses[variant], className)}
      {...props}
    />
  );
}
