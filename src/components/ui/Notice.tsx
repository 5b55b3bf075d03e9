import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { IllustrationName } from '@/constants/illustrations';
import { mergeClasses } from '@/utils/class-names';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

const tones = {
  premium: { container: 'bg-premium-tint', text: 'text-premium' },
  primary: { container: 'bg-primary-tint', text: 'text-primary' },
};

interface NoticeProps extends PropsWithChildren {
  title?: string;
  message: string;
  tone?: keyof typeof tones;
  icon?: LucideIcon;
  illustration?: IllustrationName;
  className?: string;
}

/** A tinted card that explains something. Children, such as a button, follow the message. */
export function Notice({
  title,
  message,
  tone = 'premium',
  icon,
  illustration,
  className,
  children,
}: NoticeProps) {
  const { container, text } = tones[tone];
  return (
    <Card className={mergeClasses('flex-row items-center gap-3', container, className)}>
      {illustration && <Illustration name={illustration} size={36} />}
      {icon && <Icon icon={icon} color={tone} />}
      <View className="flex-1 items-start gap-0.5">
        {title && (
          <Text variant="label" className={text}>
            {title}
          </Text>
        )}
        <Text variant="caption" className={text}>
          {message}
        </Text>
        {children}
      </View>
    </Card>
  );
}

interface NoticeActionProps {
  label: string;
  onPress(): void;
}

/** The action that resolves a notice. */
export function NoticeButton(props: NoticeActionProps) {
  return <Button size="small" className="mt-2" {...props} />;
}

/** A secondary action of a notice, shown as text. Pass the notice's `tone`. */
export function NoticeLink({
  tone = 'premium',
  ...props
}: NoticeActionProps & Pick<NoticeProps, 'tone'>) {
  return (
    <Button
      size="small"
      variant={tone === 'premium' ? 'premium' : 'ghost'}
      className="-mb-2 px-0"
      {...props}
    />
  );
}
