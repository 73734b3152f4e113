// A browser has no home-screen widgets.
export function registerWidgets(): void {}
export function useWidgetSync(): void {}
