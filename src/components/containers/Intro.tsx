import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** The large title and explanation that open a form. */
export function Intro({ title, description }: { title: string; description: string }) {
  return (
    <View className="gap-1.5 pt-2">
      <Text role="heading" variant="title" className="text-accent">
        {title}
      </Text>
      <Text className="text-muted-foreground">{description}</Text>
    </View>
  );
}
