export function registerWidgets(): void {}
export function useWidgetSync(): void {}
