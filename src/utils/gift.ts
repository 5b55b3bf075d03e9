import { illustrations, type IllustrationName } from '@/constants/illustrations';

/** A gift that is newer than this version of the app gets the generic illustration. */
export function getGiftIllustration({ icon }: { icon: string }): IllustrationName {
  return icon in illustrations ? (icon as IllustrationName) : 'gift';
}
