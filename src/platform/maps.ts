import { Linking, Platform } from 'react-native';

/** Opens the device's maps app at `placeName`. Rejects if no app handles the link. */
export async function openDirections(placeName: string): Promise<void> {
  const destination = encodeURIComponent(placeName);
  await Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${destination}`,
      android: `geo:0,0?q=${destination}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
    }),
  );
}
