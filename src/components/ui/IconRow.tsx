import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface IconRowProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

/** A list row with an icon where others have an avatar. Children follow the text. */
export function IconRow({ icon, title, subtitle, children }: IconRowProps) {
  return (
    <View className="flex-row items-center gap-3 py-2">
      <View className="size-12 items-center justify-center rounded-full bg-primary-tint">
        <Icon icon={icon} color="primary" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2} className="text-muted-foreground">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
