import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { useEffect, useState } from 'react';
import { registerFont } from './register-font';

let isRegistered = false;
let registration: Promise<void> | undefined;

/** Loads the font once. After a failure, the next call tries again. */
export function loadArabicFont(): Promise<void> {
  registration ??= registerFont('AmiriQuran_400Regular', AmiriQuran_400Regular).then(
    () => {
      isRegistered = true;
    },
    (error: unknown) => {
      registration = undefined;
      throw error;
    },
  );
  return registration;
}

/** True once the font has loaded, or has failed and left the text to the system font. */
export function useArabicFont(): boolean {
  const [isSettled, setIsSettled] = useState(isRegistered);
  useEffect(() => {
    if (!isSettled) void Promise.allSettled([loadArabicFont()]).then(() => setIsSettled(true));
  }, [isSettled]);
  return isSettled;
}
