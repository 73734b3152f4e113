/** On a phone every screen is already in the installed app. */
export function preloadScreens(): void {}
