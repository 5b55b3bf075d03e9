import { LinearGradient } from 'expo-linear-gradient';

/** Darkens the bottom of a photo, so that white text on it stays readable. */
export function CaptionScrim() {
  return (
    <LinearGradient
      colors={['rgba(0,0,0,0)', 'rgba(0,0,0,0.6)', 'rgba(0,0,0,0.8)']}
      locations={[0, 0.4, 1]}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height: '48%' }}
    />
  );
}
