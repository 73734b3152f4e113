export { useWidgetSync } from './use-widget-sync';
export { registerWidgets } from './widget-host';
