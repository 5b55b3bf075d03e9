import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WelcomePortraits } from '@/components/auth/WelcomePortraits';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useAppSelector } from '@/hooks/use-store';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const hasSessionExpired = useAppSelector((state) => state.session.memberId !== null);
  const [isAdult, setIsAdult] = useState(false);
  const [hasAcceptedTerms, setHasAcceptedTerms] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isConfirmed = isAdult && hasAcceptedTerms;

  const renderLink = (slug: 'terms' | 'privacy') => (
    <Text
      role="link"
      className="text-[14px] font-semibold underline"
      onPress={() => navigation.navigate('Legal', { slug })}
    />
  );

  const footer = (
    <View className="px-2">
      <Checkbox
        label={t('auth.welcome.ageConfirmation')}
        isChecked={isAdult}
        onChange={setIsAdult}
      />
      <Checkbox
        label={t('auth.welcome.termsConfirmation')}
        isChecked={hasAcceptedTerms}
        onChange={setHasAcceptedTerms}
      >
        <Trans
          i18nKey="auth.welcome.termsWithLinks"
          components={{ terms: renderLink('terms'), privacy: renderLink('privacy') }}
        />
      </Checkbox>
      {hasSubmitted && !isConfirmed && (
        <FieldError message={t('auth.welcome.confirmationsRequired')} />
      )}
      <Button
        icon={Mail}
        label={t('auth.welcome.continueWithEmail')}
        className="mt-3"
        onPress={() => (isConfirmed ? navigation.navigate('Email') : setHasSubmitted(true))}
      />
    </View>
  );

  return (
    <Screen>
      <ScrollBody footer={footer} className={isCompact ? 'gap-3 px-6 pt-4' : 'gap-8 px-6 pt-7'}>
        <WelcomePortraits />
        <View className="gap-2">
          <Wordmark size={isCompact ? 'medium' : 'large'} />
          <Text role="heading" variant={isCompact ? 'title' : 'display'} className="font-bold">
            {t('auth.welcome.headline')}
          </Text>
          <Text className="text-muted-foreground">
            {t(hasSessionExpired ? 'auth.welcome.sessionExpired' : 'auth.welcome.tagline')}
          </Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}
