import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/class-names';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

const tones = {
  accent: { container: 'bg-accent', text: 'text-accent-foreground', color: 'accent-foreground' },
  promotion: { container: 'bg-promotion', text: 'text-white', color: 'white' },
  primary: {
    container: 'bg-primary',
    text: 'text-primary-foreground',
    color: 'primary-foreground',
  },
  tinted: { container: 'bg-primary-tint', text: 'text-primary', color: 'primary' },
  premium: { container: 'bg-premium-tint', text: 'text-premium', color: 'premium' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof tones;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'accent', icon, className }: BadgeProps) {
  const { container, text, color } = tones[tone];
  return (
    <View
      className={mergeClasses(
        'flex-row items-center justify-center gap-1 rounded-full px-2 py-0.5',
        container,
        className,
      )}
    >
      {icon && <Icon icon={icon} size={11} color={color} />}
      <Text variant="tiny" className={text} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count, className }: { count: number; className?: string }) {
  if (count === 0) return null;
  const label = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
  return <Badge label={label} className={mergeClasses('min-w-[18px] px-[5px]', className)} />;
}
