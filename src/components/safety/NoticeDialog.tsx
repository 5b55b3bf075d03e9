import { useTranslation } from 'react-i18next';
import { AuthorizedImage } from '@/components/ui/AuthorizedImage';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useIsAppCovered } from '@/context/app-cover';
import { useDependencies } from '@/context/dependencies';
import { useNextNotice } from '@/hooks/use-notices';
import { ViolationCard } from './ViolationCard';

const photoStyle = {
  width: 88,
  height: 110,
  borderRadius: 14,
  alignSelf: 'center',
  marginBottom: 12,
} as const;

/** Shows each warning and hidden photo until the member has read it. */
export function NoticeDialog() {
  const { t } = useTranslation();
  const { navigationRef } = useDependencies();
  const { notice, acknowledge } = useNextNotice();
  if (useIsAppCovered() || !notice) return null;

  const { id, kind, reason, photo } = notice;
  return (
    <Dialog
      key={id}
      illustration={photo ? undefined : 'warning'}
      title={t(`safety.notice.${kind}.title`)}
      message={t(`safety.notice.${kind}.message`)}
      onClose={() => acknowledge(id)}
    >
      {photo && (
        <AuthorizedImage
          photo={photo}
          size="tile"
          accessibilityLabel={t('safety.notice.hiddenPhoto')}
          style={photoStyle}
        />
      )}
      <ViolationCard reason={reason} />
      <Button label={t('safety.notice.acknowledge')} onPress={() => acknowledge(id)} />
      <Button
        variant="ghost"
        label={t('safety.readRules')}
        onPress={() => {
          acknowledge(id);
          navigationRef.navigate('Legal', { slug: 'terms' });
        }}
      />
    </Dialog>
  );
}
