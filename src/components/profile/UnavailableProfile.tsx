import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/containers/Header';
import { Screen } from '@/components/containers/Screen';
import { ScrollBody } from '@/components/containers/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ProfilePaging } from '@/hooks/use-profile-swipe';

/** The same for a blocked, blocking, suspended or deleted member. */
export function UnavailableProfile({ paging }: { paging: ProfilePaging }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGoingBackward = paging.entryStep < 0;
  const canContinue = isGoingBackward ? paging.hasPrevious : paging.hasNext;
  return (
    <Screen>
      <StackHeader />
      <ScrollBody>
        <EmptyState
          illustration="magnifier"
          title={t('profile.detail.unavailableTitle')}
          message={t('profile.detail.unavailableMessage')}
        >
          {canContinue && (
            <Button
              label={t(isGoingBackward ? 'profile.detail.previous' : 'profile.detail.next')}
              onPress={() => paging.onStep(isGoingBackward ? -1 : 1)}
            />
          )}
          <Button
            label={t('profile.detail.goBack')}
            variant={canContinue ? 'ghost' : 'primary'}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
